import { formatCount } from '../text/phrases';
import type { Period } from './routine';

/** The noun for one occurrence of each period. */
export const PERIOD_NOUNS: Record<Period, string> = { AM: 'morning', PM: 'night' };

/** Formats a schedule as "Every morning" or "3 nights a week". */
export function formatFrequency(daysPerWeek: number, period: Period): string {
  const noun = PERIOD_NOUNS[period];
  return daysPerWeek === 7 ? `Every ${noun}` : `${formatCount(daysPerWeek, noun)} a week`;
}
