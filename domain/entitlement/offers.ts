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
