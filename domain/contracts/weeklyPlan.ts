import * as z from 'zod/mini';

import { skinAnswersSchema } from '../profile/profile';
import { checkInSummarySchema } from '../progress/checkIn';
import { routineLogSchema } from '../progress/routineLog';
import { PERIODS, routinePlansSchema, STEP_TYPES, stepPlanSchema } from '../routine/routine';
import { scanSummarySchema } from './analyzeSkin';

export const PLAN_WINDOW_DAYS = 7;
export const MIN_PLAN_CHECK_IN_COUNT = 3;

export const planChangeSchema = z.object({
  period: z.enum(PERIODS),
  stepType: z.enum(STEP_TYPES),
  /** A change of frequency is a swap that keeps the active. */
  action: z.enum(['add', 'remove', 'swap']),
  before: z.nullable(stepPlanSchema),
  after: z.nullable(stepPlanSchema),
  /** What changes, as one sentence for the user. */
  detail: z.string(),
  /** The evidence for the change, as one sentence for the user. */
  reason: z.string(),
});

/** Each list covers the last PLAN_WINDOW_DAYS days, from oldest to newest. */
export const weeklyPlanRequestSchema = z.object({
  profile: skinAnswersSchema,
  routines: routinePlansSchema,
  logs: z.array(routineLogSchema).check(z.maxLength(PLAN_WINDOW_DAYS * PERIODS.length)),
  checkIns: z.array(checkInSummarySchema).check(z.maxLength(PLAN_WINDOW_DAYS)),
  /** The last scan of each day. */
  scans: z.array(scanSummarySchema).check(z.maxLength(PLAN_WINDOW_DAYS)),
});

export const weeklyPlanResponseSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('proposed'),
    summary: z.string(),
    changes: z.array(planChangeSchema),
  }),
  z.object({ status: z.literal('tooFewCheckIns'), missingCheckInCount: z.int() }),
]);

export type PlanChange = z.infer<typeof planChangeSchema>;
