import * as z from 'zod/mini';

import { planChangeSchema } from '@domain/contracts/weeklyPlan';
import { checkInSummarySchema } from '@domain/progress/checkIn';
import { localDateSchema } from '@domain/time/localDate';

/** The most recent weekly plan. */
export const weeklyPlanSchema = z.nullable(
  z.object({
    id: z.string(),
    weekStart: localDateSchema,
    proposedDate: localDateSchema,
    /** The routine version that `changes` apply to. A proposal for another version is void. */
    routineVersion: z.int(),
    /** The check-ins that the plan is based on. */
    checkIns: z.array(checkInSummarySchema),
    /** The date on which this plan or an earlier one last changed the routines. */
    lastChangeDate: z.nullable(localDateSchema),
    summary: z.string(),
    changes: z.array(planChangeSchema),
    state: z.enum(['proposed', 'accepted', 'declined']),
  }),
);

export type WeeklyPlan = NonNullable<z.infer<typeof weeklyPlanSchema>>;
