import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { JpegFormat, JpegPhoto } from './Photos';

/** The system picker needs no permission. */
export async function pickFromLibrary(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
  return assets?.[0]?.uri ?? null;
}

/** The manipulator applies the EXIF orientation on load, and saves pixels without metadata. */
export async function encodeJpeg(uri: string, format: JpegFormat): Promise<JpegPhoto> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.min(1, format.maxEdgePixels / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  try {
    const saved = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: format.quality,
      base64: true,
    });
    if (!saved.base64) throw new Error(`saveAsync returned no base64 for ${uri}.`);
    return { uri: saved.uri, base64: saved.base64 };
  } finally {
    // A decoded camera photo holds about 50 MB until it is released.
    [context, original, resized].forEach((sharedObject) => sharedObject.release());
  }
}
