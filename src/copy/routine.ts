import { formatPrice } from '@domain/entitlement/offers';
import { PERIOD_LABELS, type Period } from '@domain/routine/routine';

export const REST_DAY_LABELS: Record<Period, string> = { AM: 'Not today', PM: 'Not tonight' };

export function getRoutineTitle(period: Period): string {
  return `${PERIOD_LABELS[period]} routine`;
}

/** Catalogue prices are approximate, so they are shown without cents. */
export function formatApproximatePrice(amount: number, currency: string): string {
  return formatPrice(Math.round(amount), currency).replace('.00', '');
}
