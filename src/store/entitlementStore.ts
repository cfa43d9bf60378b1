import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  getAccessStatus,
  type AccessStatus,
  type VerifiedEntitlement,
} from '@domain/entitlement/access';
import type { Entitlement } from '@domain/entitlement/entitlement';

import { runRemoteOperation } from '@/api/apiClient';
import type { Services } from '@/services/Services';

import type { StoredDocument } from './persistence/storedDocument';

/** A locked action waits this long for the check, then relies on the last known value. */
const VERIFICATION_WAIT_MS = 3000;

export interface EntitlementStore {
  lastKnown: StoreApi<VerifiedEntitlement | null>;
  /** The time of the last check, successful or not. */
  lastAttemptAtMs: StoreApi<number>;
  /** Asks Billing for the entitlement. Never rejects: a failure keeps the last known value. */
  verifyEntitlement(): Promise<AccessStatus>;
  /** Records an entitlement that Billing has just returned. */
  recordEntitlement(entitlement: Entitlement): void;
  /** Remembers what the user tapped, so that a purchase can return him to it. */
  setLockedAction(action: (() => void) | undefined): void;
  runLockedAction(): void;
}

export function createEntitlementStore(
  stored: StoredDocument<VerifiedEntitlement | null>,
  { billing, clock, network }: Pick<Services, 'billing' | 'clock' | 'network'>,
): EntitlementStore {
  const lastKnown = createStore(() => stored.state.getState());
  const lastAttemptAtMs = createStore(() => 0);
  let lockedAction: (() => void) | undefined;
  let requestCount = 0;
  let recordedRequestIndex = 0;

  function recordEntitlement(entitlement: Entitlement, requestIndex = ++requestCount): void {
    // A slow reply from before a purchase must not replace the result of a later check.
    if (requestIndex < recordedRequestIndex) return;
    recordedRequestIndex = requestIndex;
    const verified = { entitlement, verifiedAtMs: clock.getNow().epochMs };
    lastAttemptAtMs.setState(verified.verifiedAtMs, true);
    lastKnown.setState(verified, true);
    // The stored value is a cache, and full storage must not deny a subscriber access.
    stored.update(() => verified).catch(() => undefined);
  }

  return {
    lastKnown,
    lastAttemptAtMs,
    recordEntitlement,
    async verifyEntitlement() {
      const requestIndex = ++requestCount;
      await runRemoteOperation(network, VERIFICATION_WAIT_MS, async () =>
        recordEntitlement(await billing.getEntitlement(), requestIndex),
      ).catch(() => undefined);
      lastAttemptAtMs.setState(clock.getNow().epochMs, true);
      return getAccessStatus(lastKnown.getState(), lastAttemptAtMs.getState());
    },
    setLockedAction(action) {
      lockedAction = action;
    },
    runLockedAction() {
      const action = lockedAction;
      lockedAction = undefined;
      action?.();
    },
  };
}
