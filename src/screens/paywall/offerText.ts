import {
  formatPrice,
  getMonthlyEquivalent,
  hasAvailableTrial,
  type Offer,
  type Plan,
} from '@domain/entitlement/offers';
import { addDays, type LocalDate } from '@domain/time/localDate';

import { formatDate } from '@/copy/dates';

export const PLAN_NAMES: Record<Plan, string> = { annual: 'Annual', monthly: 'Monthly' };
export const BILLING_PERIODS: Record<Plan, string> = { annual: 'a year', monthly: 'a month' };

export function formatBilledPrice(offer: Offer): string {
  return `${formatPrice(offer.price, offer.currency)} ${BILLING_PERIODS[offer.plan]}`;
}

export function describeOffer(offer: Offer): string {
  if (offer.plan === 'monthly') return 'Billed every month';
  const equivalent = `${formatPrice(getMonthlyEquivalent(offer), offer.currency)} a month`;
  return hasAvailableTrial(offer)
    ? `${offer.trialDays} days free · ${equivalent}`
    : `Works out at ${equivalent}`;
}

export function describeRenewal(offer: Offer, purchaseDate: LocalDate): string {
  const firstCharge = hasAvailableTrial(offer)
    ? `Free until ${formatDate(addDays(purchaseDate, offer.trialDays), 'medium')}, then ${formatBilledPrice(offer)}.`
    : `${formatBilledPrice(offer)}, charged today.`;
  return `${firstCharge} Renews automatically unless you cancel in your store settings at least 24 hours before.`;
}
