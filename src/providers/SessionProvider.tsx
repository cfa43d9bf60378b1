import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { createApiClient } from '@/api/apiClient';
import { saveOrReport } from '@/components/saveOrReport';
import { DeletingScreen, LoadFailedScreen, LoadingScreen } from '@/screens/launch/LaunchScreens';
import { openDatabase } from '@/store/database';
import { deleteLocalData, resumeLocalDeletion, type DeletionGuard } from '@/store/dataDeletion';
import { createEntitlementStore } from '@/store/entitlementStore';

import { SessionContext, type Session } from './session';

type SessionState =
  | { status: 'loading' | 'failed' | 'deleting' }
  | { status: 'ready'; session: Session; queryClient: QueryClient };

/** By default react-query queues requests while offline. Basin reports the failure instead. */
function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

async function openSession(
  { services, finishPendingDeletion }: DeletionGuard,
  setState: (state: SessionState) => void,
): Promise<SessionState> {
  await resumeLocalDeletion(services);
  const database = await openDatabase(services);

  async function deleteAllData(): Promise<void> {
    setState({ status: 'deleting' });
    await database.close();
    // When the server cannot be reached, the marker stays and useAccountConnection tries again.
    if (await saveOrReport(deleteLocalData(services)))
      await finishPendingDeletion().catch(() => undefined);
    setState({ status: 'loading' });
  }

  const session: Session = {
    database,
    api: createApiClient(services),
    entitlements: createEntitlementStore(database.entitlement, services),
    finishPendingDeletion,
    deleteAllData: () => void deleteAllData(),
  };
  return { status: 'ready', session, queryClient: createQueryClient() };
}

interface SessionProviderProps {
  deletionGuard: DeletionGuard;
  children: ReactNode;
}

/** Renders `children` only once local data has been read. */
export function SessionProvider({ deletionGuard, children }: SessionProviderProps): ReactElement {
  const [state, setState] = useState<SessionState>({ status: 'loading' });

  useEffect(() => {
    if (state.status === 'loading') {
      openSession(deletionGuard, setState).then(setState, () => setState({ status: 'failed' }));
    }
  }, [deletionGuard, state]);

  switch (state.status) {
    case 'loading':
      return <LoadingScreen />;
    case 'failed':
      return <LoadFailedScreen onRetry={() => setState({ status: 'loading' })} />;
    case 'deleting':
      return <DeletingScreen />;
    case 'ready':
      return (
        <SessionContext value={state.session}>
          <QueryClientProvider client={state.queryClient}>{children}</QueryClientProvider>
        </SessionContext>
      );
  }
}
