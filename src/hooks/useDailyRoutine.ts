import {
  getCompletionFraction,
  getStepAvailability,
  getStepStatus,
  type RoutineDay,
  type StepAvailability,
} from '@domain/progress/dailyRoutine';
import type { StepLog } from '@domain/progress/routineLog';
import type { Period, RoutineStep } from '@domain/routine/routine';
import { getMonth, type LocalDate } from '@domain/time/localDate';

import { useDatabase } from '@/providers/session';

import { usePartitions } from './usePartitions';
import { useIsPro } from './useProAccess';
import { useCompletedPeriods } from './useProgress';
import { useRegimen, useRoutineSteps } from './useRegimen';

export interface DailyStep extends RoutineStep {
  availability: StepAvailability;
  status: StepLog['status'] | undefined;
}

export interface DailyRoutine {
  day: RoutineDay;
  steps: DailyStep[];
  requiredSteps: DailyStep[];
  isComplete: boolean;
  /** The fill of the ring, from 0 to 1. */
  fraction: number;
  durationSeconds: number;
}

/** Returns the routine of `period` with what the user has logged for it on `date`. */
export function useDailyRoutine(period: Period, date: LocalDate): DailyRoutine {
  const day = { routine: useRegimen().routines[period], date, isPro: useIsPro() };
  const logs = usePartitions(useDatabase().activity.routineLogs, [getMonth(date)]).items;
  const log = logs.find((candidate) => candidate.date === date && candidate.period === period);
  const isComplete = useCompletedPeriods(date).includes(period);
  const steps = useRoutineSteps()[period].map((step) => ({
    ...step,
    availability: getStepAvailability(step, day),
    status: getStepStatus(log, step.stepType),
  }));
  const requiredSteps = steps.filter((step) => step.availability === 'required');
  return {
    day,
    steps,
    requiredSteps,
    isComplete,
    fraction: isComplete ? 1 : getCompletionFraction(log, day),
    durationSeconds: requiredSteps.reduce((total, step) => total + step.durationSeconds, 0),
  };
}
