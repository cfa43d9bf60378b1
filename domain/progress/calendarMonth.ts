import type { Period } from '../routine/routine';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonth,
  getWeekStart,
  listDates,
  type LocalDate,
  type LocalMonth,
} from '../time/localDate';
import { listCompletedPeriods, type MonthSummaries } from './monthSummary';

export interface CalendarDay {
  date: LocalDate;
  completedPeriods: Period[];
  /** True when this day and the one before it belong to the same streak. */
  joinsPrevious: boolean;
  joinsNext: boolean;
}

/** Returns the weeks of `month`, Monday to Sunday, with null for each day of another month. */
export function listCalendarWeeks(
  month: LocalMonth,
  summaries: MonthSummaries,
  excusedDates: readonly LocalDate[],
): (CalendarDay | null)[][] {
  const isComplete = (date: LocalDate): boolean => listCompletedPeriods(summaries, date).length > 0;
  const isInStreak = (date: LocalDate): boolean =>
    isComplete(date) || (excusedDates.includes(date) && isComplete(addDays(date, -1)));
  const createDay = (date: LocalDate): CalendarDay => ({
    date,
    completedPeriods: listCompletedPeriods(summaries, date),
    joinsPrevious: isInStreak(date) && isInStreak(addDays(date, -1)),
    joinsNext: isInStreak(date) && isInStreak(addDays(date, 1)),
  });

  const firstMonday = getWeekStart(`${month}-01`);
  const weekCount = Math.ceil(countDaysBetween(firstMonday, `${addMonths(month, 1)}-01`) / 7);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    listDates(addDays(firstMonday, weekIndex * 7), 7).map((date) =>
      getMonth(date) === month ? createDay(date) : null,
    ),
  );
}
