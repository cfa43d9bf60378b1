import { MAX_IMAGE_BYTES } from '@domain/contracts/common';

import { createFirestoreMediaStore } from '@/services/mediaStore/firestoreMediaStore';

import { adminFirestore, DAY_MS, documentExists, grantPro, storePhoto } from './support/admin';
import { launchApp } from './support/appClient';
import { dropConnection, interceptRequests } from './support/networkFaults';

const PHOTO_URI = 'camera/photo.jpg';
const PHOTO_BYTES = Uint8Array.from({ length: 256 }, (_, index) => index);
const PROGRESS_PHOTO = { isProgressPhoto: true };
const TEMPORARY_PHOTO = { isProgressPhoto: false };

async function setUpMediaStore(photoBytes = PHOTO_BYTES) {
  const { client, backend } = await launchApp();
  const uid = await backend.signIn();
  await grantPro(uid);
  const cache = new Map();
  const files = {
    readBytes: async () => photoBytes,
    getCachedUri: async (fileName) => (cache.has(fileName) ? fileName : null),
    writeCachedFile: jest.fn(async (fileName, bytes) => {
      cache.set(fileName, bytes);
      return fileName;
    }),
    deleteCachedFile: async (fileName) => void cache.delete(fileName),
    clearCache: async () => cache.clear(),
  };
  return { mediaStore: createFirestoreMediaStore({ client, backend, files }), uid, cache, files };
}

test('downloads the bytes that were uploaded', async () => {
  const { mediaStore, cache } = await setUpMediaStore();
  const photoRef = await mediaStore.upload(PHOTO_URI, PROGRESS_PHOTO);
  await mediaStore.clearCache();
  expect(cache.size).toBe(0);
  expect(cache.get(await mediaStore.get(photoRef))).toEqual(PHOTO_BYTES);
});

test('gives a saved progress photo without a connection', async () => {
  const { mediaStore, cache } = await setUpMediaStore();
  const photoRef = await mediaStore.upload(PHOTO_URI, PROGRESS_PHOTO);
  interceptRequests('http', dropConnection);
  expect(cache.get(await mediaStore.get(photoRef))).toEqual(PHOTO_BYTES);
});

test('does not cache an upload for analysis', async () => {
  const { mediaStore, cache } = await setUpMediaStore();
  await mediaStore.upload(PHOTO_URI, TEMPORARY_PHOTO);
  expect(cache.size).toBe(0);
});

test('an upload for analysis expires within hours, even when the device date is wrong', async () => {
  const { mediaStore } = await setUpMediaStore();
  const serverTimeMs = Date.now();
  jest.spyOn(Date, 'now').mockReturnValue(serverTimeMs + 30 * DAY_MS);
  const photoRef = await mediaStore.upload(PHOTO_URI, TEMPORARY_PHOTO);
  jest.restoreAllMocks();
  const expiresAt = (await adminFirestore.doc(photoRef).get()).get('expiresAt');
  expect((expiresAt.toMillis() - serverTimeMs) / 3_600_000).toBeCloseTo(2, 1);
});

test('uploads a photo of the maximum size', async () => {
  const { mediaStore } = await setUpMediaStore(new Uint8Array(MAX_IMAGE_BYTES));
  expect(await documentExists(await mediaStore.upload(PHOTO_URI, TEMPORARY_PHOTO))).toBe(true);
});

test.each([0, MAX_IMAGE_BYTES + 1])('refuses a photo of %i bytes', async (byteCount) => {
  const { mediaStore } = await setUpMediaStore(new Uint8Array(byteCount));
  await expect(mediaStore.upload(PHOTO_URI, TEMPORARY_PHOTO)).rejects.toMatchObject({
    code: 'invalidInput',
  });
});

test('reports an upload after Pro ended as proRequired', async () => {
  const { mediaStore, uid } = await setUpMediaStore();
  await grantPro(uid, -1000);
  await expect(mediaStore.upload(PHOTO_URI, PROGRESS_PHOTO)).rejects.toMatchObject({
    code: 'proRequired',
  });
});

test('saves a progress photo when the disk cache is full', async () => {
  const { mediaStore, files } = await setUpMediaStore();
  files.writeCachedFile.mockRejectedValue(new Error('ENOSPC'));
  expect(await documentExists(await mediaStore.upload(PHOTO_URI, PROGRESS_PHOTO))).toBe(true);
});

test('an upload that finishes after clearCache writes no file', async () => {
  const { mediaStore, cache } = await setUpMediaStore();
  await Promise.all([mediaStore.upload(PHOTO_URI, PROGRESS_PHOTO), mediaStore.clearCache()]);
  expect(cache.size).toBe(0);
});

test('a download that finishes after clearCache writes no file', async () => {
  const { mediaStore, uid, cache } = await setUpMediaStore();
  const photoRef = await storePhoto(uid, Buffer.from(PHOTO_BYTES), PROGRESS_PHOTO);
  await Promise.allSettled([mediaStore.get(photoRef), mediaStore.clearCache()]);
  expect(cache.size).toBe(0);
});

test('deletes the document and the cached copy, also when repeated', async () => {
  const { mediaStore, cache } = await setUpMediaStore();
  const photoRef = await mediaStore.upload(PHOTO_URI, PROGRESS_PHOTO);
  await mediaStore.delete(photoRef);
  await mediaStore.delete(photoRef);
  expect(await documentExists(photoRef)).toBe(false);
  expect(cache.size).toBe(0);
});

test("deletes the cached copy of an earlier account's photo", async () => {
  const { mediaStore, cache } = await setUpMediaStore();
  cache.set('photo.jpg', PHOTO_BYTES);
  await mediaStore.delete('users/earlierAccount/media/photo');
  expect(cache.size).toBe(0);
});

test('rejects a photo that does not exist', async () => {
  const { mediaStore, uid } = await setUpMediaStore();
  await expect(mediaStore.get(`users/${uid}/media/missing`)).rejects.toMatchObject({
    code: 'invalidInput',
  });
});
