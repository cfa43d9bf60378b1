import * as z from 'zod/mini';

import type { CallableResponse } from '@domain/contracts/callables';
import { skinAnswersSchema } from '@domain/profile/profile';

import { createCoachReply } from '../../functions/src/coach/createCoachReply';
import { createRequest } from '../coach/createRequest';

export { benchmarkCoach as benchmark } from '../coach/benchmarkCoach';
export { evaluateCoach as evaluate } from '../coach/evaluateCoach';

const inputSchema = z.object({ message: z.string(), profile: skinAnswersSchema });

export async function predict(
  input: unknown,
): Promise<Omit<CallableResponse<'coachReply'>, 'suggestions'>> {
  const { message, profile } = inputSchema.parse(input);
  const { text, topicId, escalationLevel } = await createCoachReply(
    createRequest(message, profile),
  );
  return { text, topicId, escalationLevel };
}
