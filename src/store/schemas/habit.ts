import * as z from 'zod/mini';

import { localDateSchema } from '@domain/time/localDate';

export const habitStateSchema = z.object({
  isReminderEnabled: z.object({ AM: z.boolean(), PM: z.boolean() }),
  /** The `lastActiveDate` of the lapse for which Comeback was last shown. */
  acknowledgedLapseDate: z.nullable(localDateSchema),
});

export type HabitState = z.infer<typeof habitStateSchema>;

export const DEFAULT_HABIT_STATE: HabitState = {
  isReminderEnabled: { AM: true, PM: true },
  acknowledgedLapseDate: null,
};
