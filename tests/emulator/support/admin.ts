import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import {
  EMULATOR_FIREBASE_CONFIG,
  EMULATOR_PORTS,
  LOOPBACK_HOST,
} from '../../../dev/emulator/emulatorConfig';

process.env.METADATA_SERVER_DETECTION = 'none';
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;

const app = initializeApp({ projectId: EMULATOR_FIREBASE_CONFIG.projectId });
afterAll(() => deleteApp(app));

export const adminFirestore = getFirestore(app);
export const adminAuth = getAuth(app);

export const DAY_MS = 86_400_000;

/** Grants Pro until `remainingMs` from now. A negative value gives an expired subscription. */
export async function grantPro(uid, remainingMs = DAY_MS) {
  await adminFirestore.doc(`users/${uid}/entitlement/current`).set({
    isPro: true,
    plan: 'annual',
    inTrial: false,
    expiresAt: new Date(Date.now() + remainingMs),
  });
}

/** `window` is `yyyy-mm` for ingredientRatings and `yyyy-mm-dd` for every other quota. */
export async function setUsage(uid, quotaId, window, count) {
  const usage = { window, count, requestHashes: [] };
  await adminFirestore.doc(`users/${uid}/usage/${quotaId}`).set(usage);
}

export async function getUsageCount(uid, quotaId) {
  return (await adminFirestore.doc(`users/${uid}/usage/${quotaId}`).get()).get('count') ?? 0;
}

/** Stores `bytes` as the app's media store does, and resolves to the photoRef. */
export async function storePhoto(uid, bytes, { isProgressPhoto = false } = {}) {
  const expiresAt = isProgressPhoto ? null : new Date(Date.now() + DAY_MS);
  const media = adminFirestore.collection(`users/${uid}/media`);
  return (await media.add({ bytes, isProgressPhoto, expiresAt })).path;
}

export async function documentExists(path) {
  return (await adminFirestore.doc(path).get()).exists;
}

/** Resolves to the data of every document under `users/{uid}`, by path relative to it. */
export async function readUserDocuments(uid) {
  const collections = await adminFirestore.doc(`users/${uid}`).listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const documents = snapshots.flatMap((snapshot) => snapshot.docs);
  return Object.fromEntries(
    documents.map((document) => [`${document.ref.parent.id}/${document.id}`, document.data()]),
  );
}

export async function accountExists(uid) {
  return (await adminAuth.getUsers([{ uid }])).users.length === 1;
}
