export type Plan = 'annual' | 'monthly';

export interface Offer {
  plan: Plan;
  /** The amount billed each period, in major units of `currency`. */
  price: number;
  /** An ISO 4217 code. */
  currency: string;
  /** 0 when the plan has no trial. */
  trialDays: number;
  /** False when this store account has already used the trial. */
  isTrialEligible: boolean;
}

const MONTHS_PER_YEAR = 12;

export function formatPrice(amount: number, currency: string): string {
  return new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(amount);
}

export function getMonthlyEquivalent(annualOffer: Offer): number {
  return annualOffer.price / MONTHS_PER_YEAR;
}

/** Returns the annual plan's saving over 12 monthly payments, rounded down so it is never overstated. */
export function getSavingPercent(annualOffer: Offer, monthlyOffer: Offer): number {
  return Math.max(
    0,
    Math.floor(100 * (1 - getMonthlyEquivalent(annualOffer) / monthlyOffer.price)),
  );
}

export function hasAvailableTrial(offer: Offer): boolean {
  return offer.trialDays > 0 && offer.isTrialEligible;
}
