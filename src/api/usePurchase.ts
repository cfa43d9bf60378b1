import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Offer, Plan } from '@domain/entitlement/offers';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/providers/services';
import { useSession } from '@/providers/session';
import type { PurchaseOutcome } from '@/services/billing/Billing';

import { runRemoteOperation } from './apiClient';

const OFFERS_TIMEOUT_MS = 15_000;

/** Loads the offers again whenever the connection changes. */
export function useOffers(): UseQueryResult<Offer[]> {
  const { billing, network } = useServices();
  return useQuery({
    queryKey: ['offers', useIsOnline()],
    queryFn: () => runRemoteOperation(network, OFFERS_TIMEOUT_MS, billing.getOffers),
  });
}

/** A purchase has no timeout, because the store's own sheet waits for the user. */
export function usePurchase(): UseMutationResult<PurchaseOutcome | 'offline', Error, Plan> {
  const { billing, network } = useServices();
  const { entitlements } = useSession();
  return useMutation({
    async mutationFn(plan) {
      if (!(await network.isOnline())) return 'offline';
      const outcome = await billing.purchase(plan).catch((): PurchaseOutcome => 'failed');
      await entitlements.verifyEntitlement();
      return outcome;
    },
  });
}
