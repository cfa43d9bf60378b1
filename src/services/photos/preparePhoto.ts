import { MAX_IMAGE_BYTES } from '@domain/contracts/common';

import type { JpegFormat, JpegPhoto, Photos } from './Photos';

export const LABEL_FORMAT: JpegFormat = { maxEdgePixels: 1600, quality: 0.8 };
export const SELFIE_FORMAT: JpegFormat = { maxEdgePixels: 1280, quality: 0.92 };

/** The size is reduced instead of the quality, because JPEG artefacts change the skin scores. */
const EDGE_SCALES = [1, 0.85, 0.7, 0.5];
const MAX_BASE64_LENGTH = (MAX_IMAGE_BYTES / 3) * 4;

type PhotoEncoder = Pick<Photos, 'encodeJpeg' | 'deleteTemporaryFile'>;

/** Never rejects: the next launch deletes a file that is left. */
export function discardTemporaryFile(photos: PhotoEncoder, uri: string): Promise<void> {
  return photos.deleteTemporaryFile(uri).catch(() => undefined);
}

/** Encodes `sourceUri` within MAX_IMAGE_BYTES, and deletes the source file on every outcome. */
export async function preparePhoto(
  photos: PhotoEncoder,
  sourceUri: string,
  { maxEdgePixels, quality }: JpegFormat,
): Promise<JpegPhoto> {
  try {
    for (const scale of EDGE_SCALES) {
      const format = { maxEdgePixels: Math.round(maxEdgePixels * scale), quality };
      const photo = await photos.encodeJpeg(sourceUri, format);
      if (photo.base64.length <= MAX_BASE64_LENGTH) return photo;
      await discardTemporaryFile(photos, photo.uri);
    }
    throw new Error(`${sourceUri} exceeds ${MAX_IMAGE_BYTES} bytes at every size.`);
  } finally {
    await discardTemporaryFile(photos, sourceUri);
  }
}
