import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getErrorCode } from '@/copy/errors';
import { useHasProfile } from '@/hooks/useRegimen';
import { useServices } from '@/providers/services';
import { useSession } from '@/providers/session';

import { runRemoteOperation } from './apiClient';

const SIGN_IN_TIMEOUT_MS = 10_000;

/** An offline attempt is repeated on reconnection, and a refused one by the user. */
function shouldRetry(_failureCount: number, error: Error): boolean {
  return !['offline', 'signInRefused'].includes(getErrorCode(error));
}

/**
 * Signs in in the background. Without a profile it only finishes a pending deletion, so no
 * account exists before the quiz or after Delete all data.
 */
export function useAccountConnection(): UseQueryResult<string | null> {
  const { backend, network } = useServices();
  const { finishPendingDeletion } = useSession();
  const hasProfile = useHasProfile();
  return useQuery({
    queryKey: ['accountConnection', hasProfile],
    async queryFn() {
      await finishPendingDeletion();
      return hasProfile ? runRemoteOperation(network, SIGN_IN_TIMEOUT_MS, backend.signIn) : null;
    },
    retry: shouldRetry,
    refetchOnMount: false,
    retryOnMount: false,
  });
}
