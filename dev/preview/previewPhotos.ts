import type { PhotoFiles } from '@/services/mediaStore/PhotoFiles';
import { encodeJpeg, pickFromLibrary } from '@/services/photos/expoImages';
import type { Photos } from '@/services/photos/Photos';

/** The browser's file picker and canvas. A temporary file is an object URL. */
export function createPreviewPhotos(): Photos {
  return {
    pickFromLibrary,
    encodeJpeg,
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    // Object URLs do not outlive the page.
    deleteTemporaryFiles: async () => undefined,
  };
}

/** Keeps the cached progress photos in memory, so a reload downloads them again. */
export function createPreviewPhotoFiles(): PhotoFiles {
  const urisByFileName = new Map<string, string>();
  return {
    readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    getCachedUri: async (fileName) => urisByFileName.get(fileName) ?? null,
    async writeCachedFile(fileName, bytes) {
      const uri = URL.createObjectURL(new Blob([bytes.slice()], { type: 'image/jpeg' }));
      urisByFileName.set(fileName, uri);
      return uri;
    },
    deleteCachedFile: async (fileName) => void urisByFileName.delete(fileName),
    clearCache: async () => urisByFileName.clear(),
  };
}
