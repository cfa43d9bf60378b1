import { useState, type ReactElement } from 'react';

import { getRoutineDate } from '@domain/time/zonedTime';

import { useDailyRoutine } from '@/hooks/useDailyRoutine';
import { useProgress } from '@/hooks/useProgress';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/services';

import { AllSkippedPage, CompletionPage } from './FinishPages';
import { StepPager } from './StepPager';

export function RunnerScreen({ route }: ScreenProps<'Runner'>): ReactElement {
  const { clock } = useServices();
  // An open runner keeps the date on which it started, even past the date boundary.
  const [date] = useState(() => getRoutineDate(clock.getNow()));
  const routine = useDailyRoutine(route.params.period, date);
  const [xpAtStart] = useState(useProgress().xp);
  const [wasCompleteAtStart] = useState(routine.isComplete);
  const [isAllSkipped, setIsAllSkipped] = useState(false);

  if (routine.isComplete)
    return <CompletionPage routine={routine} xpAtStart={wasCompleteAtStart ? null : xpAtStart} />;
  if (isAllSkipped) return <AllSkippedPage onRestart={() => setIsAllSkipped(false)} />;
  return <StepPager routine={routine} onPassLastStep={() => setIsAllSkipped(true)} />;
}
