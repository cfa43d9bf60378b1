import * as z from 'zod/mini';

import { ACTIVE_IDS } from '../routine/actives';
import { PERIODS, STEP_TYPES } from '../routine/routine';
import { localDateSchema } from '../time/localDate';

export const stepLogSchema = z.object({
  stepType: z.enum(STEP_TYPES),
  activeIngredientId: z.nullable(z.enum(ACTIVE_IDS)),
  status: z.enum(['done', 'skipped']),
});

/** Identified by (date, period), so a new routine version neither undoes nor repeats it. */
export const routineLogSchema = z.object({
  date: localDateSchema,
  period: z.enum(PERIODS),
  routineId: z.string(),
  status: z.enum(['open', 'complete']),
  completedAt: z.nullable(z.iso.datetime()),
  steps: z.array(stepLogSchema).check(z.maxLength(STEP_TYPES.length)),
});

export type StepLog = z.infer<typeof stepLogSchema>;
export type RoutineLog = z.infer<typeof routineLogSchema>;
