import type { ScoreChange } from '@domain/skin/scoreChange';
import { formatCount } from '@domain/text/phrases';

const MIN_DAYS_SHOWN_AS_WEEKS = 14;
const MIN_DAYS_SHOWN_AS_MONTHS = 120;
const DAYS_PER_MONTH = 30.44;

export const COMPARISON_TITLES: Record<ScoreChange['direction'], string> = {
  up: "It's going the right way.",
  same: 'Holding steady.',
  down: 'A dip this time.',
};

export function describeInterval(dayCount: number): string {
  if (dayCount === 0) return 'The same day';
  if (dayCount < MIN_DAYS_SHOWN_AS_WEEKS) return `${formatCount(dayCount, 'day')} apart`;
  if (dayCount < MIN_DAYS_SHOWN_AS_MONTHS) return `${Math.round(dayCount / 7)} weeks apart`;
  return `${Math.round(dayCount / DAYS_PER_MONTH)} months apart`;
}
