import * as z from 'zod/mini';

import { skinAnswersSchema } from '@domain/profile/profile';
import { generateRoutines } from '@domain/routine/generateRoutines';
import type { RoutineSteps } from '@domain/routine/routine';

const inputSchema = z.object({ profile: skinAnswersSchema });

export async function predict(input: unknown): Promise<RoutineSteps> {
  return generateRoutines(inputSchema.parse(input).profile);
}
