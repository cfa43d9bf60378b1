import sharp, { type Sharp } from 'sharp';

import { ApiError, MAX_IMAGE_BYTES } from '@domain/contracts/common';

const MAX_INPUT_PIXELS = 16_000_000;
const MAX_SIDE_PIXELS = 1280;
/** Excludes SVG, whose rendering time the pixel limit does not bound. */
const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

/** 8-bit sRGB pixels in row-major order, with three interleaved channels. */
export interface RgbImage {
  data: Uint8Array;
  width: number;
  height: number;
}

export function openRgbImage({ data, width, height }: RgbImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

export async function readRgbImage(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function limitImageSize(pipeline: Sharp, maxSidePixels: number): Sharp {
  return pipeline.resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true });
}

/** Decodes `image` upright. Throws `invalidInput` when it is corrupt or exceeds a size limit. */
export async function decodePhoto(image: Buffer): Promise<RgbImage> {
  if (image.length > MAX_IMAGE_BYTES) {
    throw new ApiError(
      'invalidInput',
      `image has ${image.length} bytes; the limit is ${MAX_IMAGE_BYTES}.`,
    );
  }
  try {
    const pipeline = sharp(image, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS });
    const { format } = await pipeline.metadata();
    if (!PHOTO_FORMATS.includes(format)) throw new Error(`format "${format}" is not supported`);
    return await readRgbImage(limitImageSize(pipeline, MAX_SIDE_PIXELS).flatten());
  } catch (error) {
    throw new ApiError('invalidInput', `image cannot be decoded: ${String(error)}`);
  }
}
