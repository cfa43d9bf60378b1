import { FEEL_LABELS, type CheckInSummary } from '@domain/progress/checkIn';
import { capitalizeText } from '@domain/text/phrases';

/** Returns the word for the whole score that is nearest to `feelScore`. */
export function getFeelLabel(feelScore: number): string {
  return FEEL_LABELS[Math.round(feelScore) - 1] ?? '';
}

/** Formats a check-in as "Good · Oily, calm". */
export function formatCheckIn({ feelScore, tags }: Omit<CheckInSummary, 'date'>): string {
  const feelLabel = getFeelLabel(feelScore);
  return tags.length === 0 ? feelLabel : `${feelLabel} · ${capitalizeText(tags.join(', '))}`;
}
