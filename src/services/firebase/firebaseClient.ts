import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

import type { FirebaseConfig } from './firebaseConfig';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** On a phone, `persistence` is `getReactNativePersistence(AsyncStorage)`. */
export function createFirebaseClient(
  config: FirebaseConfig,
  persistence: Persistence,
): FirebaseClient {
  const app = initializeApp(config);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
