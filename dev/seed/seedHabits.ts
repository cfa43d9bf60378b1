import type { CheckInSummary } from '@domain/progress/checkIn';
import { addDays, getMonth, listDates, type LocalDate } from '@domain/time/localDate';

import type { Database } from '@/store/database';

/** Stores the same check-in on each of the `dayCount` days before `today`. */
export async function seedCheckIns(
  database: Database,
  today: LocalDate,
  dayCount: number,
  answers: Omit<CheckInSummary, 'date'>,
): Promise<void> {
  for (const date of listDates(addDays(today, -dayCount), dayCount)) {
    await database.activity.saveCheckIn({ date, ...answers, note: '' });
  }
}

/** Stores a finished scan without a photo, whose scores are all `score`. */
export function seedScanScore(database: Database, date: LocalDate, score: number): Promise<void> {
  const scores = { hydration: score, texture: score, clarity: score, evenness: score };
  return database.skinScans.update(getMonth(date), (scans) => [
    ...scans,
    {
      id: `${date}-${scans.length}`,
      takenAt: `${date}T12:00:00.000Z`,
      date,
      status: 'done',
      analysis: { overall: score, ...scores, concerns: [], recommendations: [] },
      photoRef: null,
      isProgressPhoto: false,
    },
  ]);
}
