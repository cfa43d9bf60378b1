import type { Routine } from '../routine/routine';
import type { LocalDate } from '../time/localDate';

export interface ScorePoint {
  date: LocalDate;
  value: number;
}

/** Both dates are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

function isInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

/** Returns the last of `points` on each date of `range`, oldest first. */
export function selectDailyPoints(points: readonly ScorePoint[], range: DateRange): ScorePoint[] {
  return [...new Map(points.map((point) => [point.date, point])).values()]
    .filter(({ date }) => isInRange(date, range))
    .sort((first, second) => first.date.localeCompare(second.date));
}

/** Returns the distinct dates in `range` on which the steps of a routine changed. */
export function listRoutineChangeDates(
  routines: readonly Routine[],
  range: DateRange,
): LocalDate[] {
  // A version with unchanged steps inherits its `startDate`, which can be that of the first one.
  const quizDate = routines.find(({ version }) => version === 1)?.startDate;
  return [...new Set(routines.map(({ startDate }) => startDate))]
    .filter((date) => date !== quizDate && isInRange(date, range))
    .sort();
}
