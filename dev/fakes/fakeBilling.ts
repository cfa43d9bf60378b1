import { FREE_ENTITLEMENT, type Entitlement } from '@domain/entitlement/entitlement';
import { hasAvailableTrial, type Offer, type Plan } from '@domain/entitlement/offers';

import type { Billing, PurchaseOutcome } from '@/services/billing/Billing';
import type { Clock } from '@/services/clock/Clock';
import type { Network } from '@/services/network/Network';

import { requireOnline } from './fakeNetwork';

const MS_PER_DAY = 86_400_000;
const PLAN_DAYS: Record<Plan, number> = { annual: 365, monthly: 30 };
const ANNUAL_OFFER: Offer = {
  plan: 'annual',
  price: 39.99,
  currency: 'USD',
  trialDays: 7,
  isTrialEligible: true,
};
const MONTHLY_OFFER: Offer = {
  plan: 'monthly',
  price: 6.99,
  currency: 'USD',
  trialDays: 0,
  isTrialEligible: false,
};

/** Where the entitlement is kept: in memory for tests, and in the emulator for `npm run dev`. */
export interface EntitlementSource {
  read(): Promise<Entitlement>;
  write(entitlement: Entitlement): Promise<void>;
}

export interface FakeBilling extends Billing {
  purchaseOutcome: PurchaseOutcome;
  isTrialUsed: boolean;
  /** The purchase that `restore` finds in the store account. */
  restorableEntitlement: Entitlement | null;
  openSettingsCount: number;
  setEntitlement(entitlement: Entitlement): Promise<void>;
  /** Grants a paid annual subscription that starts now. */
  grantPro(): Promise<void>;
}

function createMemorySource(): EntitlementSource {
  let current = FREE_ENTITLEMENT;
  return { read: async () => current, write: async (entitlement) => void (current = entitlement) };
}

export function createFakeBilling(
  { clock, network }: { clock: Clock; network: Network },
  source: EntitlementSource = createMemorySource(),
): FakeBilling {
  function createEntitlement(plan: Plan, inTrial: boolean): Entitlement {
    const dayCount = inTrial ? ANNUAL_OFFER.trialDays : PLAN_DAYS[plan];
    const expiresAt = new Date(clock.getNow().epochMs + dayCount * MS_PER_DAY).toISOString();
    return { isPro: true, plan, expiresAt, inTrial };
  }

  const billing: FakeBilling = {
    purchaseOutcome: 'purchased',
    isTrialUsed: false,
    restorableEntitlement: null,
    openSettingsCount: 0,
    setEntitlement: source.write,
    grantPro: () => source.write(createEntitlement('annual', false)),
    async getOffers() {
      await requireOnline(network);
      return [{ ...ANNUAL_OFFER, isTrialEligible: !billing.isTrialUsed }, MONTHLY_OFFER];
    },
    async purchase(plan) {
      const inTrial = (await billing.getOffers()).some(
        (offer) => offer.plan === plan && hasAvailableTrial(offer),
      );
      if (billing.purchaseOutcome !== 'purchased') return billing.purchaseOutcome;
      billing.restorableEntitlement = createEntitlement(plan, inTrial);
      billing.isTrialUsed ||= inTrial;
      await source.write(billing.restorableEntitlement);
      return 'purchased';
    },
    async restore() {
      await requireOnline(network);
      if (billing.restorableEntitlement) await source.write(billing.restorableEntitlement);
      return source.read();
    },
    async getEntitlement() {
      await requireOnline(network);
      return source.read();
    },
    async openSubscriptionSettings() {
      billing.openSettingsCount += 1;
    },
  };
  return billing;
}
