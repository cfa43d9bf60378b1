import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from './PhotoFiles';

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createDevicePhotoFiles(): PhotoFiles {
  // The system may purge Paths.cache, and saved photos must display offline.
  const directory = new Directory(Paths.document, 'progress-photos');
  return {
    readBytes: (uri) => new File(uri).bytes(),
    async getCachedUri(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : null;
    },
    async writeCachedFile(fileName, bytes) {
      directory.create({ idempotent: true });
      // An interrupted write must not leave a truncated photo under its final name.
      const temporaryFile = new File(directory, `${fileName}.tmp`);
      const file = new File(directory, fileName);
      temporaryFile.write(bytes);
      temporaryFile.moveSync(file, { overwrite: true });
      return file.uri;
    },
    deleteCachedFile: async (fileName) => deleteIfExists(new File(directory, fileName)),
    clearCache: async () => deleteIfExists(directory),
  };
}
