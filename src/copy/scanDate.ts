import type { LocalDate } from '@domain/time/localDate';

import { formatDate } from './dates';

/** Formats `date` for a history row. The year appears only when it is not the current one. */
export function formatScanDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  const year = date.slice(0, 4);
  const dayAndMonth = formatDate(date, 'short');
  return today.startsWith(year) ? dayAndMonth : `${dayAndMonth} ${year}`;
}
