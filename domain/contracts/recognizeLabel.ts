import * as z from 'zod/mini';

import { MAX_IMAGE_BYTES } from './common';

export const DAILY_LABEL_RECOGNITION_LIMIT = 100;

export const recognizeLabelRequestSchema = z.object({
  imageBase64: z.string().check(z.minLength(1), z.maxLength(Math.ceil(MAX_IMAGE_BYTES / 3) * 4)),
});

/** `text` is empty when the image holds no readable text. */
export const recognizeLabelResponseSchema = z.object({ text: z.string() });
