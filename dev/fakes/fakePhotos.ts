import type { Photos } from '@/services/photos/Photos';

import { getSampleUri, type SampleName } from './samplePhotos';

export interface FakePhotos extends Photos {
  /** What the user picks in the library. Null cancels. */
  librarySample: SampleName | null;
  /** The files that were encoded or written, and are not deleted yet. */
  temporaryUris: Set<string>;
}

const EMPTY_JPEG_BASE64 = '/9j/2Q==';

export function createFakePhotos(): FakePhotos {
  const temporaryUris = new Set<string>();
  let fileCount = 0;
  const photos: FakePhotos = {
    librarySample: 'selfie',
    temporaryUris,
    pickFromLibrary: async () => photos.librarySample && getSampleUri(photos.librarySample),
    async encodeJpeg(sourceUri) {
      // The fragment makes the URI unique, and the image still loads.
      const uri = `${sourceUri}#${++fileCount}`;
      temporaryUris.add(sourceUri).add(uri);
      return { uri, base64: EMPTY_JPEG_BASE64 };
    },
    deleteTemporaryFile: async (uri) => void temporaryUris.delete(uri),
    deleteTemporaryFiles: async () => temporaryUris.clear(),
  };
  return photos;
}
