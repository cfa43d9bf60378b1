import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import * as z from 'zod/mini';

import { ApiError } from '@domain/contracts/common';

export interface LabelPhoto {
  imagePath: string;
  expectedNames: string[];
}

const UPLOAD_SIDE_LENGTH = 1600;
const UPLOAD_JPEG_QUALITY = 80;

const manifestRowSchema = z.object({ file: z.string(), expected: z.array(z.string()) });

/** Reads `label-photos/labels.jsonl` under `dataDirectory`, or `labels.jsonl` directly in it. */
export async function loadLabelPhotos(dataDirectory: string): Promise<LabelPhoto[]> {
  const subdirectory = join(dataDirectory, 'label-photos');
  const photoDirectory = existsSync(subdirectory) ? subdirectory : dataDirectory;
  const manifest = await readFile(join(photoDirectory, 'labels.jsonl'), 'utf8');
  return manifest
    .trim()
    .split('\n')
    .map((line) => manifestRowSchema.parse(JSON.parse(line)))
    .map(({ file, expected }) => ({
      imagePath: join(photoDirectory, file),
      expectedNames: expected,
    }));
}

/** Returns the JPEG that the app uploads for `imagePath`, turned clockwise by `degrees`. */
export async function prepareUpload(imagePath: string, degrees = 0): Promise<Buffer> {
  try {
    return await sharp(imagePath, { autoOrient: true })
      .rotate(degrees)
      .resize(UPLOAD_SIDE_LENGTH, UPLOAD_SIDE_LENGTH, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: UPLOAD_JPEG_QUALITY })
      .toBuffer();
  } catch (error) {
    throw new ApiError('invalidInput', `imagePath "${imagePath}" is unreadable: ${String(error)}`);
  }
}
