import * as z from 'zod/mini';

import {
  skinAnalysisSchema,
  type RejectionReason,
  type SkinAnalysis,
} from '@domain/contracts/analyzeSkin';
import { skinAnswersSchema } from '@domain/profile/profile';

import { analyzeSkinPhoto } from '../../functions/src/skin/analyzeSkinPhoto';
import { prepareUpload } from '../skin/prepareUpload';

export { benchmarkSkin as benchmark } from '../skin/benchmarkSkin';
export { evaluateSkin as evaluate } from '../skin/evaluateSkin';

const inputSchema = z.object({ imagePath: z.string(), profile: skinAnswersSchema });

export async function predict(input: unknown): Promise<SkinAnalysis | { error: RejectionReason }> {
  const { imagePath, profile } = inputSchema.parse(input);
  const response = await analyzeSkinPhoto(await prepareUpload(imagePath), { profile });
  return response.status === 'done'
    ? skinAnalysisSchema.parse(response)
    : { error: response.reason };
}
