import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseClient } from '@/services/firebase/firebaseClient';

import { EMULATOR_PORTS } from './emulatorConfig';

/** Call it synchronously after createFirebaseClient, before Auth verifies the stored account. */
export function connectToEmulators(client: FirebaseClient, host: string): void {
  const authUrl = `http://${host}:${EMULATOR_PORTS.auth}`;
  connectAuthEmulator(client.auth, authUrl, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(client.functions, host, EMULATOR_PORTS.functions);
}
