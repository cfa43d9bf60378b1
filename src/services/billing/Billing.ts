import type { Entitlement } from '@domain/entitlement/entitlement';
import type { Offer, Plan } from '@domain/entitlement/offers';

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'failed';

export interface Billing {
  /** Resolves to the annual offer, then the monthly one. Empty when no store is connected. */
  getOffers(): Promise<Offer[]>;
  purchase(plan: Plan): Promise<PurchaseOutcome>;
  /** Resolves to the entitlement after the store's purchases have been restored. */
  restore(): Promise<Entitlement>;
  /** Rejects when the entitlement cannot be verified. */
  getEntitlement(): Promise<Entitlement>;
  openSubscriptionSettings(): Promise<void>;
}
