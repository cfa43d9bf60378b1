import { addDays, type LocalDate } from '@domain/time/localDate';
import { getWallClock, toEpochMs, type TimeOfDay } from '@domain/time/zonedTime';

import type { Clock } from '@/services/clock/Clock';

export interface FakeClock extends Clock {
  /** Sets the wall clock. `timeZone` defaults to the current one. */
  setTime(date: LocalDate, time: TimeOfDay, timeZone?: string): void;
  /** Keeps the wall-clock time. */
  advanceDays(dayCount: number): void;
  advanceMs(durationMs: number): void;
}

/** A Wednesday. */
export const START_DATE: LocalDate = '2027-03-24';

/** Stands still at 07:30 on START_DATE in New York until it is moved. */
export function createFakeClock(): FakeClock {
  let now = { epochMs: 0, timeZone: 'America/New_York' };
  const setTime: FakeClock['setTime'] = (date, time, timeZone = now.timeZone) => {
    now = { epochMs: toEpochMs(date, time, timeZone), timeZone };
  };
  setTime(START_DATE, '07:30');
  return {
    getNow: () => now,
    setTime,
    advanceDays(dayCount) {
      const { date, time } = getWallClock(now);
      setTime(addDays(date, dayCount), time);
    },
    advanceMs(durationMs) {
      now = { ...now, epochMs: now.epochMs + durationMs };
    },
  };
}
