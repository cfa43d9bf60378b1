import { inMemoryPersistence } from 'firebase/auth';
import { addDoc, Bytes, collection } from 'firebase/firestore/lite';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { CallableName, CallableRequest } from '@domain/contracts/callables';

import type { Backend } from '@/services/backend/Backend';
import { createFirebaseBackend } from '@/services/backend/firebaseBackend';
import { createFirebaseClient, type FirebaseClient } from '@/services/firebase/firebaseClient';

import { connectToEmulators } from '../../dev/emulator/connectToEmulators';
import { EMULATOR_FIREBASE_CONFIG, LOOPBACK_HOST } from '../../dev/emulator/emulatorConfig';
import {
  SAMPLE_COACH_REQUEST,
  SAMPLE_PLAN_REQUEST,
  SAMPLE_PROFILE,
  SAMPLE_RATING_REQUEST,
} from '../../dev/emulator/sampleRequests';
import { setEmulatorEntitlement } from '../../dev/emulator/setEmulatorEntitlement';
import { ROOT_DIRECTORY } from '../../dev/scripts/projectPaths';

export interface EmulatorApp {
  client: FirebaseClient;
  backend: Backend;
}

const HOUR_MS = 3_600_000;

export function createEmulatorApp(): EmulatorApp {
  const client = createFirebaseClient(EMULATOR_FIREBASE_CONFIG, inMemoryPersistence);
  connectToEmulators(client, LOOPBACK_HOST);
  return { client, backend: createFirebaseBackend(client) };
}

function readSample(fileName: string): Buffer {
  return readFileSync(path.join(ROOT_DIRECTORY, 'dev/samples', fileName));
}

async function uploadSelfie({ client, backend }: EmulatorApp): Promise<string> {
  const media = collection(client.firestore, `users/${await backend.signIn()}/media`);
  const photo = await addDoc(media, {
    bytes: Bytes.fromUint8Array(readSample('selfie.jpg')),
    isProgressPhoto: false,
    expiresAt: new Date(Date.now() + HOUR_MS),
  });
  return photo.path;
}

const REQUEST_FACTORIES: {
  [Name in CallableName]: (app: EmulatorApp) => Promise<CallableRequest<Name>>;
} = {
  analyzeSkin: async (app) => ({ photoRef: await uploadSelfie(app), profile: SAMPLE_PROFILE }),
  recognizeLabel: async () => ({ imageBase64: readSample('label.jpg').toString('base64') }),
  rateIngredients: async () => SAMPLE_RATING_REQUEST,
  coachReply: async () => SAMPLE_COACH_REQUEST,
  weeklyPlan: async () => SAMPLE_PLAN_REQUEST,
  deleteAccount: async () => ({}),
};

/**
 * Signs in as a new user, so that no quota runs out, and resolves to a payload for `name`. The user
 * is Pro except for rateIngredients, whose slower path is the one that counts a free rating.
 */
export async function prepareRequest(app: EmulatorApp, name: CallableName): Promise<object> {
  await app.client.auth.signOut();
  await app.backend.signIn();
  await setEmulatorEntitlement(app.client, {
    isPro: name !== 'rateIngredients',
    plan: 'monthly',
    expiresAt: new Date(Date.now() + HOUR_MS).toISOString(),
    inTrial: false,
  });
  return { ...(await REQUEST_FACTORIES[name](app)), utcOffsetMinutes: 0 };
}
