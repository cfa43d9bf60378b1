import { ApiError } from '@domain/contracts/common';

import type { MediaStore } from '@/services/mediaStore/MediaStore';
import type { Network } from '@/services/network/Network';

import { requireOnline } from './fakeNetwork';

export interface FakeMediaStore extends MediaStore {
  /** The uploaded photos, by reference. */
  remotePhotos: Map<string, { uri: string; isProgressPhoto: boolean }>;
  /** The URIs of the photos that are on the device, by reference. */
  cachedUris: Map<string, string>;
}

export function createFakeMediaStore(network: Network): FakeMediaStore {
  const remotePhotos: FakeMediaStore['remotePhotos'] = new Map();
  const cachedUris = new Map<string, string>();
  let uploadCount = 0;
  return {
    remotePhotos,
    cachedUris,
    async upload(uri, { isProgressPhoto, onReference }) {
      await requireOnline(network);
      const photoRef = `media/${++uploadCount}`;
      await onReference?.(photoRef);
      remotePhotos.set(photoRef, { uri, isProgressPhoto });
      if (isProgressPhoto) cachedUris.set(photoRef, uri);
      return photoRef;
    },
    async get(photoRef) {
      if (!cachedUris.has(photoRef)) await requireOnline(network);
      const uri = cachedUris.get(photoRef) ?? remotePhotos.get(photoRef)?.uri;
      if (!uri) throw new ApiError('invalidInput', `The photo ${photoRef} does not exist.`);
      return uri;
    },
    async delete(photoRef) {
      await requireOnline(network);
      remotePhotos.delete(photoRef);
      cachedUris.delete(photoRef);
    },
    clearCache: async () => cachedUris.clear(),
  };
}
