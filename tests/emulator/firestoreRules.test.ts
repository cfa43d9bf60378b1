import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  Bytes,
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { MAX_IMAGE_BYTES } from '@domain/contracts/common';

import {
  EMULATOR_FIREBASE_CONFIG,
  EMULATOR_PORTS,
  LOOPBACK_HOST,
} from '../../dev/emulator/emulatorConfig';
import { adminFirestore, DAY_MS, grantPro } from './support/admin';

let environment;
let uid;
let owner;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_FIREBASE_CONFIG.projectId,
    firestore: { host: LOOPBACK_HOST, port: EMULATOR_PORTS.firestore },
  });
});

beforeEach(() => {
  uid = randomUUID();
  owner = environment.authenticatedContext(uid).firestore();
});

afterAll(() => environment.cleanup());

function createBytes(byteCount) {
  return Bytes.fromUint8Array(new Uint8Array(byteCount));
}

function createPhoto(fields = {}) {
  return { bytes: createBytes(10), isProgressPhoto: true, expiresAt: null, ...fields };
}

function uploadPhoto(photo) {
  return setDoc(doc(owner, `users/${uid}/media/photo`), photo);
}

/** Tries every operation on `path`, and resolves to the names of those that the rules allow. */
async function listAllowedOperations(firestore, path) {
  const target = doc(firestore, path);
  const operations = {
    create: () => setDoc(target, createPhoto()),
    get: () => getDoc(target),
    list: () => getDocs(target.parent),
    update: () => updateDoc(target, { isProgressPhoto: true }),
    overwrite: () => setDoc(target, createPhoto()),
    delete: () => deleteDoc(target),
  };
  const allowedOperations = [];
  for (const [name, runOperation] of Object.entries(operations)) {
    const storedDocument = adminFirestore.doc(path);
    await (name === 'create' ? storedDocument.delete() : storedDocument.set({ count: 1 }));
    try {
      await runOperation();
      allowedOperations.push(name);
    } catch (error) {
      expect(error.code).toBe('permission-denied');
    }
  }
  return allowedOperations;
}

describe.each([
  ['users/{uid}/entitlement/current', ['get']],
  ['users/{uid}/usage/ingredientRatings', ['get', 'list']],
  ['users/{uid}/media/photo', ['create', 'get', 'list', 'delete']],
  ['users/{uid}', []],
  ['users/{uid}/entitlement/other', []],
  ['users/{uid}/profile/current', []],
  ['users/{uid}/media/photo/copies/first', []],
  ['settings/{uid}', []],
])('%s', (pathTemplate, ownerOperations) => {
  const getPath = () => pathTemplate.replace('{uid}', uid);

  beforeEach(() => grantPro(uid));

  test(`allows the Pro owner exactly [${ownerOperations}]`, async () => {
    expect(await listAllowedOperations(owner, getPath())).toEqual(ownerOperations);
  });

  test('allows another Pro user nothing', async () => {
    await grantPro('otherUser');
    const otherUser = environment.authenticatedContext('otherUser').firestore();
    expect(await listAllowedOperations(otherUser, getPath())).toEqual([]);
  });

  test('allows a signed-out client nothing', async () => {
    const signedOutClient = environment.unauthenticatedContext().firestore();
    expect(await listAllowedOperations(signedOutClient, getPath())).toEqual([]);
  });
});

test('a free user cannot grant himself Pro', async () => {
  const expiresAt = new Date(Date.now() + DAY_MS);
  const entitlement = { isPro: true, plan: 'annual', inTrial: false, expiresAt };
  await assertFails(setDoc(doc(owner, `users/${uid}/entitlement/current`), entitlement));
});

test('a user cannot query the photos of all users', async () => {
  await assertFails(getDocs(collectionGroup(owner, 'media')));
});

describe('without Pro', () => {
  test('a user who never subscribed cannot upload', async () => {
    await assertFails(uploadPhoto(createPhoto()));
  });

  test.each([
    ['has expired', { expiresAt: new Date(Date.now() - 1000) }],
    ['has no expiry', { expiresAt: null }],
    ['is revoked', { isPro: false }],
  ])('a user whose entitlement %s cannot upload', async (_description, fields) => {
    await grantPro(uid);
    await adminFirestore.doc(`users/${uid}/entitlement/current`).update(fields);
    await assertFails(uploadPhoto(createPhoto()));
  });

  test('a user whose Pro ended can still read and delete his photos', async () => {
    await grantPro(uid);
    await uploadPhoto(createPhoto());
    await grantPro(uid, -1000);
    expect((await getDocs(collection(owner, `users/${uid}/media`))).size).toBe(1);
    await assertSucceeds(deleteDoc(doc(owner, `users/${uid}/media/photo`)));
  });
});

describe("a Pro user's upload", () => {
  const inOneHour = new Date(Date.now() + DAY_MS / 24);
  const inTwoDays = new Date(Date.now() + 2 * DAY_MS);

  beforeEach(() => grantPro(uid));

  test.each([
    ['has the maximum size', { bytes: createBytes(MAX_IMAGE_BYTES) }],
    ['is temporary and expires soon', { isProgressPhoto: false, expiresAt: inOneHour }],
  ])('is accepted when it %s', async (_description, fields) => {
    await assertSucceeds(uploadPhoto(createPhoto(fields)));
  });

  test.each([
    ['is one byte too large', { bytes: createBytes(MAX_IMAGE_BYTES + 1) }],
    ['is empty', { bytes: createBytes(0) }],
    ['holds text instead of bytes', { bytes: 'AAAA' }],
    ['has an extra field', { note: 'text' }],
    ['has a non-boolean isProgressPhoto', { isProgressPhoto: 'true' }],
    ['is temporary and never expires', { isProgressPhoto: false }],
    ['is temporary and expires after a day', { isProgressPhoto: false, expiresAt: inTwoDays }],
    ['has a non-timestamp expiry', { isProgressPhoto: false, expiresAt: 'tomorrow' }],
    ['is a progress photo that expires', { expiresAt: inOneHour }],
  ])('is refused when it %s', async (_description, fields) => {
    await assertFails(uploadPhoto(createPhoto(fields)));
  });

  test.each(['bytes', 'isProgressPhoto', 'expiresAt'])('is refused without %s', async (field) => {
    const photo = createPhoto();
    delete photo[field];
    await assertFails(uploadPhoto(photo));
  });
});
