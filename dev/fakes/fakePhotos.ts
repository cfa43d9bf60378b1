import type { Photos } from '@/services/photos/Photos';

export type FakePhotos = Photos;

export function createFakePhotos(): FakePhotos {
  return { pickFromLibrary: async () => null, deleteTemporaryFiles: async () => undefined };
}
