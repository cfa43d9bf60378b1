import * as z from 'zod/mini';

import { addDays, localDateSchema } from '../time/localDate';
import { getRoutineDate, getUtcOffsetMinutes, type ZonedTime } from '../time/zonedTime';

export const travelLogSchema = z.object({
  lastSeen: z.nullable(z.object({ date: localDateSchema, utcOffsetMinutes: z.int() })),
  /** Dates lost by flying west across the date line. */
  excusedDates: z.array(localDateSchema),
});

export type TravelLog = z.infer<typeof travelLogSchema>;

/** A larger gain in UTC offset means that the shorter route was west across the date line. */
const DATE_LINE_OFFSET_GAIN_MINUTES = 12 * 60;

/** Records where the device is at `now`. Returns `log` itself when nothing has changed. */
export function recordVisit(log: TravelLog, now: ZonedTime): TravelLog {
  const date = getRoutineDate(now);
  const utcOffsetMinutes = getUtcOffsetMinutes(now);
  const { lastSeen, excusedDates } = log;
  if (lastSeen?.date === date && lastSeen.utcOffsetMinutes === utcOffsetMinutes) return log;

  const hasLostDate =
    lastSeen !== null &&
    date > lastSeen.date &&
    utcOffsetMinutes - lastSeen.utcOffsetMinutes > DATE_LINE_OFFSET_GAIN_MINUTES;
  return {
    lastSeen: { date, utcOffsetMinutes },
    excusedDates: hasLostDate ? [...new Set([...excusedDates, addDays(date, -1)])] : excusedDates,
  };
}
