import sharp, { type Sharp } from 'sharp';

import { ApiError } from '@domain/contracts/common';

import { limitImageSize } from '../../functions/src/skin/photo';

const UPLOAD_SIDE_PIXELS = 1280;
const UPLOAD_JPEG_QUALITY = 92;

export function encodeUpload(pipeline: Sharp): Promise<Buffer> {
  return pipeline.jpeg({ quality: UPLOAD_JPEG_QUALITY }).toBuffer();
}

/** Returns the JPEG that the app uploads for `imagePath`: upright, resized and without EXIF. */
export async function prepareUpload(imagePath: string): Promise<Buffer> {
  try {
    const upright = sharp(imagePath, { autoOrient: true });
    return await encodeUpload(limitImageSize(upright, UPLOAD_SIDE_PIXELS));
  } catch (error) {
    throw new ApiError('invalidInput', `imagePath "${imagePath}" is unreadable: ${String(error)}`);
  }
}
