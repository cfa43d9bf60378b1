import { countDaysBetween, type LocalDate } from '@domain/time/localDate';

import { formatDate } from '@/copy/dates';
import type { CoachMessage } from '@/store/schemas/coachMessage';

export interface ThreadRow {
  message: CoachMessage;
  /** Set on the first message of each date. */
  dayLabel: string | null;
}

function formatDayLabel(date: LocalDate, today: LocalDate): string {
  const ageDays = countDaysBetween(date, today);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isThisYear ? 'weekdayLong' : 'long');
}

export function listThreadRows(messages: readonly CoachMessage[], today: LocalDate): ThreadRow[] {
  return messages.map((message, index) => ({
    message,
    dayLabel:
      message.date === messages[index - 1]?.date ? null : formatDayLabel(message.date, today),
  }));
}
