import { useState, type ReactElement } from 'react';

import { getRoutineDate } from '@domain/time/zonedTime';

import { useDailyRoutine } from '@/hooks/useDailyRoutine';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useProgress } from '@/hooks/useProgress';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/services';

import { AllSkippedPage, CompletionPage } from './FinishPages';
import { StepPager } from './StepPager';

/** A runner from an earlier date closes on foreground once it is this old, or finished. */
const MAX_OPEN_DURATION_MS = 12 * 60 * 60 * 1000;

export function RunnerScreen({ navigation, route }: ScreenProps<'Runner'>): ReactElement {
  const { clock } = useServices();
  // An open runner keeps the date on which it started, even past the date boundary.
  const [startTime] = useState(clock.getNow);
  const date = getRoutineDate(startTime);
  const routine = useDailyRoutine(route.params.period, date);
  const [xpAtStart] = useState(useProgress().xp);
  const [wasCompleteAtStart] = useState(routine.isComplete);
  const [isAllSkipped, setIsAllSkipped] = useState(false);

  useOnForeground(() => {
    const now = clock.getNow();
    const isStale = routine.isComplete || now.epochMs - startTime.epochMs > MAX_OPEN_DURATION_MS;
    if (isStale && getRoutineDate(now) !== date && navigation.isFocused()) navigation.goBack();
  });

  if (routine.isComplete)
    return <CompletionPage routine={routine} xpAtStart={wasCompleteAtStart ? null : xpAtStart} />;
  if (isAllSkipped) return <AllSkippedPage onRestart={() => setIsAllSkipped(false)} />;
  return <StepPager routine={routine} onPassLastStep={() => setIsAllSkipped(true)} />;
}
