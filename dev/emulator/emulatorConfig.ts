import type { FirebaseConfig } from '@/services/firebase/firebaseConfig';

import firebaseJson from '../../firebase.json';

export const LOOPBACK_HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: firebaseJson.emulators.auth.port,
  firestore: firebaseJson.emulators.firestore.port,
  functions: firebaseJson.emulators.functions.port,
};

/** A project id that starts with `demo-` never reaches a real Firebase project. */
export const EMULATOR_FIREBASE_CONFIG: FirebaseConfig = {
  apiKey: 'demo-api-key',
  projectId: 'demo-basin',
  appId: '1:0:web:demo',
};
