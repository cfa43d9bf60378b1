import { CALLABLE_TIMEOUTS_MS, runRemoteOperation } from '@/api/apiClient';
import type { Services } from '@/services/Services';

import { KEY_PREFIX } from './persistence/entryStorage';

/** Its value is the part of the deletion that is still to do: `local`, then `remote`. */
export const PENDING_DELETION_KEY = 'pendingDeletion';

async function deleteEntries({ storage }: Services): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}

async function clearDevice(services: Services): Promise<void> {
  await deleteEntries(services);
  services.liveActivities.endAll();
  services.voice.publish(null);
  services.voice.acknowledgeLogs(services.voice.listQueuedLogIds());
  await Promise.all([
    services.widgets.publish(null),
    services.reminders.cancelAll(),
    services.mediaStore.clearCache(),
    services.photos.deleteTemporaryFiles(),
  ]);
}

/** Finishes a wipe of the device that was interrupted. It runs before the database opens. */
export async function resumeLocalDeletion(services: Services): Promise<void> {
  if ((await services.storage.getItem(PENDING_DELETION_KEY)) !== 'local') return;
  await clearDevice(services);
  await services.storage.setItem(PENDING_DELETION_KEY, 'remote');
}

/** Deletes the account if a deletion is pending, and rejects with an ApiError while it cannot. */
async function resumeRemoteDeletion({ storage, network, backend }: Services): Promise<void> {
  if ((await storage.getItem(PENDING_DELETION_KEY)) === null) return;
  await runRemoteOperation(network, CALLABLE_TIMEOUTS_MS.deleteAccount, () =>
    backend.deleteAccount(),
  );
  await storage.multiRemove([PENDING_DELETION_KEY]);
}

/**
 * Wipes the device and marks the account for deletion. Only the auth record and the marker
 * remain, until the remote deletion succeeds. The database must be closed first.
 */
export async function deleteLocalData(services: Services): Promise<void> {
  const writeMarker = (): Promise<void> => services.storage.setItem(PENDING_DELETION_KEY, 'local');
  // Full storage has room for the marker only after the entries are gone.
  await writeMarker().catch(() => deleteEntries(services).then(writeMarker));
  await resumeLocalDeletion(services);
}

export interface DeletionGuard {
  /** Finish a pending deletion before they upload, purchase or otherwise use the old account. */
  services: Services;
  finishPendingDeletion(): Promise<void>;
}

export function createDeletionGuard(services: Services): DeletionGuard {
  const { backend, billing, mediaStore } = services;
  let runningDeletion: Promise<void> | null = null;

  /** Callers share one attempt, so that a second one cannot delete the account that follows. */
  function finishPendingDeletion(): Promise<void> {
    runningDeletion ??= resumeRemoteDeletion(services).finally(() => (runningDeletion = null));
    return runningDeletion;
  }

  function guardOperation<Parameters extends unknown[], Result>(
    operation: (...parameters: Parameters) => Promise<Result>,
  ): (...parameters: Parameters) => Promise<Result> {
    return async (...parameters) => {
      await finishPendingDeletion();
      return operation(...parameters);
    };
  }

  return {
    finishPendingDeletion,
    services: {
      ...services,
      backend: {
        signIn: guardOperation(() => backend.signIn()),
        invoke: (name, payload) => backend.invoke(name, payload),
        getRatingCount: guardOperation((month) => backend.getRatingCount(month)),
        deleteAccount: () => backend.deleteAccount(),
      },
      billing: {
        getOffers: () => billing.getOffers(),
        purchase: guardOperation((plan) => billing.purchase(plan)),
        restore: guardOperation(() => billing.restore()),
        getEntitlement: guardOperation(() => billing.getEntitlement()),
        openSubscriptionSettings: () => billing.openSubscriptionSettings(),
      },
      mediaStore: {
        upload: guardOperation((uri, options) => mediaStore.upload(uri, options)),
        get: (photoRef) => mediaStore.get(photoRef),
        delete: (photoRef) => mediaStore.delete(photoRef),
        clearCache: () => mediaStore.clearCache(),
      },
    },
  };
}
