import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { isComebackDue } from '@domain/progress/comeback';
import { getProgress } from '@domain/progress/progress';
import { recordVisit } from '@domain/progress/travel';
import type { LocalDate } from '@domain/time/localDate';

import { useNow, useToday } from '@/providers/NowProvider';
import { useDatabase } from '@/providers/session';

/** Opens Comeback once per lapse. It waits until no other screen is above the calling one. */
export function useComebackPrompt(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { activity, habit, travelLog } = useDatabase();
  const now = useNow();
  const today = useToday();
  // Covers the time until the acknowledgement is stored, and a write that fails.
  const shownLapseDateRef = useRef<LocalDate | null>(null);

  useEffect(() => {
    if (!isFocused || !navigation.isFocused()) return;
    // A date that a flight has just skipped may not be in the stored travel log yet.
    const { excusedDates } = recordVisit(travelLog.state.getState(), now);
    const progress = getProgress(activity.summaries.getState(), excusedDates, today);
    const acknowledgedDate =
      shownLapseDateRef.current ?? habit.state.getState().acknowledgedLapseDate;
    if (!isComebackDue(progress, acknowledgedDate)) return;

    shownLapseDateRef.current = progress.lastActiveDate;
    navigation.navigate('Comeback');
    habit
      .update((state) => ({ ...state, acknowledgedLapseDate: progress.lastActiveDate }))
      .catch(() => undefined);
  }, [activity, habit, isFocused, navigation, now, today, travelLog]);
}
