import type { Auth } from 'firebase/auth';
import { Bytes, collection, deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore/lite';

import { ApiError, MAX_IMAGE_BYTES } from '@domain/contracts/common';

import type { Backend } from '../backend/Backend';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { hasErrorCode, throwApiError } from '../firebase/firebaseErrors';
import type { MediaStore, UploadOptions } from './MediaStore';
import type { PhotoFiles } from './PhotoFiles';

interface MediaStoreDependencies {
  client: FirebaseClient;
  backend: Pick<Backend, 'signIn'>;
  files: PhotoFiles;
}

const MIN_UPLOAD_LIFETIME_MS = 60 * 60 * 1000;

/** Counts from the ID token's expiry, which the server set: the device clock may be wrong. */
async function getUploadExpiry(auth: Auth): Promise<Date> {
  if (!auth.currentUser) throw new ApiError('signInRefused');
  const { expirationTime } = await auth.currentUser.getIdTokenResult();
  return new Date(Date.parse(expirationTime) + MIN_UPLOAD_LIFETIME_MS);
}

function getCacheFileName(photoRef: string): string {
  return `${photoRef.split('/').pop()}.jpg`;
}

/** Keeps each photo in the document `users/{uid}/media/{mediaId}`, whose path is its reference. */
export function createFirestoreMediaStore({
  client: { auth, firestore },
  backend,
  files,
}: MediaStoreDependencies): MediaStore {
  // Incremented by clearCache, so that a transfer that finishes afterwards writes no file.
  let cacheGeneration = 0;

  async function uploadPhoto(
    uri: string,
    { isProgressPhoto, onReference }: UploadOptions,
  ): Promise<string> {
    const startGeneration = cacheGeneration;
    const bytes = await files.readBytes(uri);
    if (bytes.length === 0 || bytes.length > MAX_IMAGE_BYTES) {
      const message = `The photo has ${bytes.length} bytes; expected 1 to ${MAX_IMAGE_BYTES}.`;
      throw new ApiError('invalidInput', message);
    }
    const photo = doc(collection(firestore, `users/${await backend.signIn()}/media`));
    const expiresAt = isProgressPhoto ? null : await getUploadExpiry(auth);
    await onReference?.(photo.path);
    try {
      await setDoc(photo, { bytes: Bytes.fromUint8Array(bytes), isProgressPhoto, expiresAt });
    } catch (error) {
      throw hasErrorCode(error, 'permission-denied') ? new ApiError('proRequired') : error;
    }
    if (isProgressPhoto && startGeneration === cacheGeneration) {
      // The photo is saved even when the disk is full, and `get` downloads it again.
      await Promise.allSettled([files.writeCachedFile(getCacheFileName(photo.path), bytes)]);
    }
    return photo.path;
  }

  async function getPhotoUri(photoRef: string): Promise<string> {
    const startGeneration = cacheGeneration;
    const cachedUri = await files.getCachedUri(getCacheFileName(photoRef));
    if (cachedUri) return cachedUri;
    await backend.signIn();
    const bytes: unknown = (await getDoc(doc(firestore, photoRef))).get('bytes');
    if (!(bytes instanceof Bytes) || startGeneration !== cacheGeneration) {
      throw new ApiError('invalidInput', `The photo ${photoRef} does not exist.`);
    }
    return files.writeCachedFile(getCacheFileName(photoRef), bytes.toUint8Array());
  }

  async function deletePhoto(photoRef: string): Promise<void> {
    const uid = await backend.signIn();
    // History restored from a device backup can refer to the photos of an earlier account.
    if (photoRef.startsWith(`users/${uid}/`)) await deleteDoc(doc(firestore, photoRef));
    await files.deleteCachedFile(getCacheFileName(photoRef));
  }

  return {
    upload: (uri, options) => uploadPhoto(uri, options).catch(throwApiError),
    get: (photoRef) => getPhotoUri(photoRef).catch(throwApiError),
    delete: (photoRef) => deletePhoto(photoRef).catch(throwApiError),
    clearCache() {
      cacheGeneration += 1;
      return files.clearCache();
    },
  };
}
