import { httpsCallable } from 'firebase/functions';

import type { Entitlement } from '@domain/entitlement/entitlement';

import type { FirebaseClient } from '@/services/firebase/firebaseClient';
import { throwApiError } from '@/services/firebase/firebaseErrors';

/** Has the emulator-only function store `entitlement` for the user signed in to `client`. */
export async function setEmulatorEntitlement(
  client: FirebaseClient,
  entitlement: Entitlement,
): Promise<void> {
  await httpsCallable(client.functions, 'setTestEntitlement')(entitlement).catch(throwApiError);
}
