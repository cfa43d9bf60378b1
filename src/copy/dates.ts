import { format } from 'date-fns/format';

import type { LocalDate } from '@domain/time/localDate';
import type { TimeOfDay } from '@domain/time/zonedTime';

const DATE_PATTERNS = {
  weekdayLong: 'EEEE d MMMM',
  long: 'd MMMM yyyy',
  medium: 'd MMMM',
  short: 'd MMM',
  weekday: 'EEEE',
  weekdayInitial: 'EEEEE',
  month: 'MMMM yyyy',
} as const;

export function formatDate(date: LocalDate, style: keyof typeof DATE_PATTERNS): string {
  return format(new Date(`${date}T12:00:00`), DATE_PATTERNS[style]);
}

export function formatTimeOfDay(time: TimeOfDay): string {
  return format(new Date(`2025-01-15T${time}:00`), 'h:mm aaa');
}

/** Formats `seconds` as "30 sec" below one minute, and as whole minutes from there. */
export function formatDuration(seconds: number): string {
  return seconds < 60 ? `${seconds} sec` : `${Math.round(seconds / 60)} min`;
}
