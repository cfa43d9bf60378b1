import { createContext, useContext } from 'react';

import type { ApiClient } from '@/api/apiClient';
import type { Database } from '@/store/database';
import type { EntitlementStore } from '@/store/entitlementStore';

/** Valid from a successful read of local data until that data is deleted. */
export interface Session {
  database: Database;
  api: ApiClient;
  entitlements: EntitlementStore;
  /** Deletes an account whose local data is already gone. Resolves when none is pending. */
  finishPendingDeletion(): Promise<void>;
  /** Deletes all local and remote data, and replaces this session with an empty one. */
  deleteAllData(): void;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionProvider.');
  return session;
}

export function useDatabase(): Database {
  return useSession().database;
}
