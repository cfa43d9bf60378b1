import * as z from 'zod/mini';

import { PERIODS, type Period } from '../routine/routine';
import { getDayOfMonth, getMonth, type LocalDate, type LocalMonth } from '../time/localDate';
import type { CheckIn } from './checkIn';
import type { RoutineLog } from './routineLog';

/** In each day mask, bit 0 is the 1st of the month. */
export const monthSummarySchema = z.object({
  AM: z.int(),
  PM: z.int(),
  checkInDays: z.int(),
  scanAwardKeys: z.array(z.string()),
});

export type MonthSummary = z.infer<typeof monthSummarySchema>;
export type MonthSummaries = Record<LocalMonth, MonthSummary>;

export interface MonthRecords {
  routineLogs?: readonly RoutineLog[];
  checkIns?: readonly CheckIn[];
  scanAwardKeys?: readonly string[];
}

const EMPTY_SUMMARY: MonthSummary = { AM: 0, PM: 0, checkInDays: 0, scanAwardKeys: [] };

function getDayBit(date: LocalDate): number {
  return 1 << (getDayOfMonth(date) - 1);
}

/** Adds one month's `records` to its `summary`. It is idempotent and never removes anything. */
export function mergeIntoSummary(
  summary: MonthSummary = EMPTY_SUMMARY,
  { routineLogs = [], checkIns = [], scanAwardKeys = [] }: MonthRecords,
): MonthSummary {
  const merged = {
    ...summary,
    scanAwardKeys: [...new Set([...summary.scanAwardKeys, ...scanAwardKeys])],
  };
  for (const log of routineLogs) {
    if (log.status === 'complete') merged[log.period] |= getDayBit(log.date);
  }
  for (const checkIn of checkIns) merged.checkInDays |= getDayBit(checkIn.date);
  return merged;
}

export function listCompletedPeriods(summaries: MonthSummaries, date: LocalDate): Period[] {
  const summary = summaries[getMonth(date)] ?? EMPTY_SUMMARY;
  return PERIODS.filter((period) => (summary[period] & getDayBit(date)) !== 0);
}

/** Returns the index of each set bit of `dayMask`, in ascending order. */
export function listDayIndexes(dayMask: number): number[] {
  const dayIndexes: number[] = [];
  for (let index = 0; dayMask >>> index !== 0; index += 1) {
    if ((dayMask >>> index) & 1) dayIndexes.push(index);
  }
  return dayIndexes;
}
