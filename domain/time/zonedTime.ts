import * as z from 'zod/mini';

import { addDays, type LocalDate } from './localDate';

/** An instant with the IANA time zone that the device was in. */
export interface ZonedTime {
  epochMs: number;
  timeZone: string;
}

/** A wall-clock time, as `HH:mm`. */
export type TimeOfDay = string;

export const timeOfDaySchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

/** A routine finished before this time counts for the previous date. */
export const ROUTINE_DATE_BOUNDARY: TimeOfDay = '03:00';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

export function getWallClock(now: ZonedTime): { date: LocalDate; time: TimeOfDay } {
  const formatted = getFormatter(now.timeZone).format(now.epochMs);
  const [month, day, year, hour, minute] =
    formatted.match(/\d+/g)?.map((digits) => digits.padStart(2, '0')) ?? [];
  // With hour12 set to false, some engines print the first hour of the day as 24.
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

/** Returns the offset of local time from UTC, positive east of Greenwich. */
export function getUtcOffsetMinutes(now: ZonedTime): number {
  const { date, time } = getWallClock(now);
  return Date.parse(`${date}T${time}Z`) / MS_PER_MINUTE - Math.floor(now.epochMs / MS_PER_MINUTE);
}

/**
 * Returns the instant at which clocks in `timeZone` show `time` on `date`. A time that daylight
 * saving repeats gives its first occurrence, and one that it skips moves forward by the gap.
 */
export function toEpochMs(date: LocalDate, time: TimeOfDay, timeZone: string): number {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  const applyOffsetAt = (epochMs: number): number =>
    wallClockMs - getUtcOffsetMinutes({ epochMs, timeZone }) * MS_PER_MINUTE;
  const candidates = [wallClockMs - MS_PER_DAY, wallClockMs + MS_PER_DAY].map(applyOffsetAt);
  const exactMatch = candidates.find((epochMs) => applyOffsetAt(epochMs) === epochMs);
  return exactMatch ?? Math.max(...candidates);
}

/** The only source of "today". */
export function getRoutineDate(now: ZonedTime): LocalDate {
  const { date, time } = getWallClock(now);
  return time < ROUTINE_DATE_BOUNDARY ? addDays(date, -1) : date;
}

export function toIsoString(now: ZonedTime): string {
  return new Date(now.epochMs).toISOString();
}
