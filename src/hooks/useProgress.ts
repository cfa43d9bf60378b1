import { useMemo } from 'react';
import { useStore } from 'zustand';

import { listCompletedPeriods } from '@domain/progress/monthSummary';
import { getProgress, type Progress } from '@domain/progress/progress';
import type { Period } from '@domain/routine/routine';
import type { LocalDate } from '@domain/time/localDate';

import { useToday } from '@/providers/NowProvider';
import { useDatabase } from '@/providers/session';

export function useProgress(): Progress {
  const { activity, travelLog } = useDatabase();
  const summaries = useStore(activity.summaries);
  const excusedDates = useStore(travelLog.state, (log) => log.excusedDates);
  const today = useToday();
  return useMemo(
    () => getProgress(summaries, excusedDates, today),
    [summaries, excusedDates, today],
  );
}

export function useCompletedPeriods(date: LocalDate): Period[] {
  const summaries = useStore(useDatabase().activity.summaries);
  return useMemo(() => listCompletedPeriods(summaries, date), [summaries, date]);
}
