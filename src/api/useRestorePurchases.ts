import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { isProAt } from '@domain/entitlement/entitlement';

import { getErrorCode } from '@/copy/errors';
import { useServices } from '@/providers/services';
import { useSession } from '@/providers/session';

import { runRemoteOperation } from './apiClient';

/** Long enough for the user to sign in to the store. */
const RESTORE_TIMEOUT_MS = 120_000;

export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'offline' | 'storeUnreachable';

export function useRestorePurchases(): UseMutationResult<RestoreOutcome, Error, void> {
  const { billing, clock, network } = useServices();
  const { entitlements } = useSession();
  return useMutation({
    async mutationFn() {
      try {
        const entitlement = await runRemoteOperation(network, RESTORE_TIMEOUT_MS, billing.restore);
        entitlements.recordEntitlement(entitlement);
        return isProAt(entitlement, clock.getNow().epochMs) ? 'restored' : 'nothingToRestore';
      } catch (error) {
        return getErrorCode(error) === 'offline' ? 'offline' : 'storeUnreachable';
      }
    },
  });
}
