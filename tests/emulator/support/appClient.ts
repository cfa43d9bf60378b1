import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { createFirebaseBackend } from '@/services/backend/firebaseBackend';
import { createFirebaseClient } from '@/services/firebase/firebaseClient';

import { connectToEmulators } from '../../../dev/emulator/connectToEmulators';
import { EMULATOR_FIREBASE_CONFIG, LOOPBACK_HOST } from '../../../dev/emulator/emulatorConfig';

// Node resolves a build of Auth that has no AsyncStorage persistence, so load the phone's build.
jest.mock('firebase/auth', () => {
  const { dirname, join } = jest.requireActual('node:path');
  const manifestPath = require.resolve('@firebase/auth/package.json');
  const manifest = jest.requireActual(manifestPath);
  return jest.requireActual(join(dirname(manifestPath), manifest['react-native']));
});

let runningClient = null;

async function closeApp() {
  if (runningClient) await deleteApp(runningClient.auth.app);
  runningClient = null;
}

afterEach(closeApp);

/** Creates the app's real adapters. Pass an earlier launch's `storage` to simulate a restart. */
export async function launchApp(storage = new Map()) {
  await closeApp();
  const persistence = getReactNativePersistence({
    getItem: async (key) => storage.get(key) ?? null,
    setItem: async (key, value) => void storage.set(key, value),
    removeItem: async (key) => void storage.delete(key),
  });
  const client = createFirebaseClient(EMULATOR_FIREBASE_CONFIG, persistence);
  connectToEmulators(client, LOOPBACK_HOST);
  runningClient = client;
  return { client, backend: createFirebaseBackend(client), storage };
}
