import * as z from 'zod/mini';

import type { RatedIngredient } from '@domain/contracts/rateIngredients';
import { skinAnswersSchema } from '@domain/profile/profile';

import { rateLabelText } from '../../functions/src/ingredients/rateLabelText';
import { recognizeLabelText } from '../../functions/src/label/recognizeLabelText';
import { prepareUpload } from '../label/photos';

export { benchmarkLabels as benchmark } from '../label/benchmarkLabels';
export { evaluateLabels as evaluate } from '../label/evaluateLabels';

const inputSchema = z.object({ imagePath: z.string(), profile: skinAnswersSchema });

export async function predict(input: unknown): Promise<{ text: string; items: RatedIngredient[] }> {
  const { imagePath, profile } = inputSchema.parse(input);
  const text = await recognizeLabelText(await prepareUpload(imagePath));
  return { text, items: rateLabelText(text, profile) };
}
