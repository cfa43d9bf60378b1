import * as z from 'zod/mini';

import type { Progress } from '../progress/progress';
import type { Period } from '../routine/routine';
import { addDays, localDateSchema, type LocalDate } from '../time/localDate';

/** All that the widgets and Siri know while the app is closed. Its size is constant. */
export const snapshotSchema = z.object({
  date: localDateSchema,
  /** The fill of each ring on `date`, from 0 to 1. Only a complete routine has 1. */
  fractions: z.object({ AM: z.number(), PM: z.number() }),
  streak: z.int(),
  /** The last date that `streak` accounts for. The streak lasts until the end of the next date. */
  streakEndDate: localDateSchema,
});

export type Snapshot = z.infer<typeof snapshotSchema>;

export function createSnapshot(
  date: LocalDate,
  fractions: Snapshot['fractions'],
  { currentStreak, lastActiveDate }: Progress,
): Snapshot {
  const isDateCounted = lastActiveDate !== null && lastActiveDate >= date;
  return {
    date,
    fractions,
    streak: currentStreak,
    streakEndDate: isDateCounted ? lastActiveDate : addDays(date, -1),
  };
}

/** Returns null when `json` is null or was written in another format. */
export function parseSnapshot(json: string | null): Snapshot | null {
  return snapshotSchema.safeParse(JSON.parse(json ?? 'null')).data ?? null;
}

export function getStreakOn(snapshot: Snapshot, date: LocalDate): number {
  return date <= addDays(snapshot.streakEndDate, 1) ? snapshot.streak : 0;
}

export function getFractionsOn(snapshot: Snapshot, date: LocalDate): Snapshot['fractions'] {
  return date === snapshot.date ? snapshot.fractions : { AM: 0, PM: 0 };
}

/** Returns `snapshot` with the routine of `period` complete on `date`. It is idempotent. */
export function addCompletion(snapshot: Snapshot, date: LocalDate, period: Period): Snapshot {
  const ringChanges = date >= snapshot.date && {
    date,
    fractions: { ...getFractionsOn(snapshot, date), [period]: 1 },
  };
  const streakChanges = date > snapshot.streakEndDate && {
    streak: getStreakOn(snapshot, date) + 1,
    streakEndDate: date,
  };
  return { ...snapshot, ...ringChanges, ...streakChanges };
}
