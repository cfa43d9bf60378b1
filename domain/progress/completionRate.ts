import { addDays, listDates, type LocalDate } from '../time/localDate';
import { listCompletedPeriods, type MonthSummaries } from './monthSummary';

const COMPLETION_WINDOW_DAYS = 30;

/**
 * Returns the fraction of recent days that are complete, or null when no day counts yet. Days
 * before `firstDate` and an unfinished `today` do not count.
 */
export function getCompletionRate(
  summaries: MonthSummaries,
  firstDate: LocalDate,
  today: LocalDate,
): number | null {
  const isComplete = (date: LocalDate): boolean => listCompletedPeriods(summaries, date).length > 0;
  const lastDate = isComplete(today) ? today : addDays(today, -1);
  const dates = listDates(
    addDays(lastDate, 1 - COMPLETION_WINDOW_DAYS),
    COMPLETION_WINDOW_DAYS,
  ).filter((date) => date >= firstDate);
  return dates.length === 0 ? null : dates.filter(isComplete).length / dates.length;
}
