import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, setLogLevel, type Firestore } from 'firebase/firestore/lite';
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
  // Firestore logs the body of a failed request, which for an upload is the user's photo.
  setLogLevel('silent');
  const app = initializeApp(config);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
