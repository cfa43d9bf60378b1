import * as z from 'zod/mini';

/** A calendar date without a time zone, as `yyyy-mm-dd`. */
export type LocalDate = string;

/** A calendar month, as `yyyy-mm`. */
export type LocalMonth = string;

export const localDateSchema = z.iso.date();

// A LocalDate parses as midnight UTC, where every day has the same length.
const MS_PER_UTC_DAY = 86_400_000;

/** Returns the number of calendar days from 1970-01-01 to `date`. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MS_PER_UTC_DAY;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MS_PER_UTC_DAY).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns `endDate` minus `startDate` in calendar days. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Returns `dayCount` consecutive dates, beginning with `startDate`. */
export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -getWeekdayIndex(date));
}

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

/** Returns every month that overlaps the inclusive range from `startDate` to `endDate`. */
export function listMonths(startDate: LocalDate, endDate: LocalDate): LocalMonth[] {
  const months: LocalMonth[] = [];
  for (let month = getMonth(startDate); month <= getMonth(endDate); month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}
