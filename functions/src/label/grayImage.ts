import sharp, { type Sharp } from 'sharp';

import { ApiError, MAX_IMAGE_BYTES } from '@domain/contracts/common';

/** One byte per pixel, in row-major order. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** The app uploads at most 1600 x 1600 pixels. This limit still admits a 12-megapixel original. */
const MAX_PIXEL_COUNT = 13_000_000;
const MAX_SIDE_LENGTH = 1600;
/** sharp also renders SVG, whose cost no pixel limit bounds. */
const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

// No image is processed twice, so the operation cache would only hold memory.
sharp.cache(false);

async function toGrayImage(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline.grayscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

function toPipeline({ pixels, width, height }: GrayImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

/** Throws ApiError('invalidInput') when `encodedImage` is too large or is not an image. */
export async function decodeImage(encodedImage: Buffer): Promise<GrayImage> {
  if (encodedImage.length > MAX_IMAGE_BYTES) {
    throw new ApiError(
      'invalidInput',
      `The image has ${encodedImage.length} bytes; the limit is ${MAX_IMAGE_BYTES}.`,
    );
  }
  try {
    const pipeline = sharp(encodedImage, { autoOrient: true, limitInputPixels: MAX_PIXEL_COUNT });
    const { format } = await pipeline.metadata();
    if (!PHOTO_FORMATS.includes(format)) throw new Error(`format "${format}" is not supported`);
    return await toGrayImage(
      pipeline
        .resize(MAX_SIDE_LENGTH, MAX_SIDE_LENGTH, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' }),
    );
  } catch (error) {
    throw new ApiError('invalidInput', `The image cannot be decoded: ${String(error)}`);
  }
}

export function resizeImage(image: GrayImage, width: number, height: number): Promise<GrayImage> {
  return toGrayImage(toPipeline(image).resize(width, height, { fit: 'fill' }));
}

/** Rotates `image` clockwise. */
export function rotateImage(image: GrayImage, degrees: number): Promise<GrayImage> {
  return toGrayImage(toPipeline(image).rotate(degrees, { background: 'gray' }));
}
