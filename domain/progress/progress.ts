import { fromDayNumber, toDayNumber, type LocalDate } from '../time/localDate';
import { listDayIndexes, type MonthSummaries } from './monthSummary';
import { getLevel, XP_AWARDS } from './xp';

export interface Progress {
  currentStreak: number;
  longestStreak: number;
  xp: number;
  level: number;
  /** The last date of the most recent streak, or null before the first completed routine. */
  lastActiveDate: LocalDate | null;
  /** The length of the most recent streak, whether or not it has ended. */
  latestStreak: number;
  /** Whole days without a routine between `lastActiveDate` and today. */
  missedDayCount: number;
}

interface Streak {
  startDay: number;
  endDay: number;
  length: number;
}

function listCompletedDays(summaries: MonthSummaries): number[] {
  return Object.entries(summaries)
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .flatMap(([month, summary]) => {
      const firstDay = toDayNumber(`${month}-01`);
      return listDayIndexes(summary.AM | summary.PM).map((index) => firstDay + index);
    });
}

function countMissedDays(lastDay: number, nextDay: number, excusedDays: number[]): number {
  if (nextDay - lastDay <= 1) return 0;
  const excusedCount = excusedDays.filter((day) => day > lastDay && day < nextDay).length;
  return nextDay - lastDay - 1 - excusedCount;
}

function listStreaks(completedDays: number[], excusedDays: number[]): Streak[] {
  const streaks: Streak[] = [];
  for (const day of completedDays) {
    const streak = streaks.at(-1);
    if (streak && countMissedDays(streak.endDay, day, excusedDays) === 0) {
      streak.endDay = day;
      streak.length += 1;
    } else {
      streaks.push({ startDay: day, endDay: day, length: 1 });
    }
  }
  return streaks;
}

function getXp(summaries: MonthSummaries): number {
  const months = Object.values(summaries);
  const countDays = (field: 'AM' | 'PM' | 'checkInDays'): number =>
    months.reduce((total, month) => total + listDayIndexes(month[field]).length, 0);
  const scanCount = new Set(months.flatMap((month) => month.scanAwardKeys)).size;
  return (
    (countDays('AM') + countDays('PM')) * XP_AWARDS.routine +
    countDays('checkInDays') * XP_AWARDS.checkIn +
    scanCount * XP_AWARDS.scan
  );
}

/** A date in `excusedDates` neither adds to a streak nor ends it. Nor does an unfinished `today`. */
export function getProgress(
  summaries: MonthSummaries,
  excusedDates: readonly LocalDate[],
  today: LocalDate,
): Progress {
  const todayNumber = toDayNumber(today);
  const excusedDays = excusedDates.map(toDayNumber);
  const streaks = listStreaks(listCompletedDays(summaries), excusedDays);
  // After a flight east across the date line, a completed date can be one day ahead of today.
  const latest = streaks.filter((streak) => streak.startDay <= todayNumber + 1).at(-1);
  const missedDayCount = latest ? countMissedDays(latest.endDay, todayNumber, excusedDays) : 0;
  const xp = getXp(summaries);
  return {
    currentStreak: latest && missedDayCount === 0 ? latest.length : 0,
    longestStreak: streaks.reduce((longest, streak) => Math.max(longest, streak.length), 0),
    xp,
    level: getLevel(xp),
    lastActiveDate: latest ? fromDayNumber(latest.endDay) : null,
    latestStreak: latest?.length ?? 0,
    missedDayCount,
  };
}
