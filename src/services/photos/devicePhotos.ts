import { Directory, File, Paths } from 'expo-file-system';

import { encodeJpeg, pickFromLibrary } from './expoImages';
import type { Photos } from './Photos';

/** The cache directories of expo-camera, expo-image-picker and expo-image-manipulator. */
const OUTPUT_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

export const devicePhotos: Photos = {
  pickFromLibrary,
  encodeJpeg,
  async deleteTemporaryFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  async deleteTemporaryFiles() {
    OUTPUT_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
      .filter((directory) => directory.exists)
      .forEach((directory) => directory.delete());
  },
};
