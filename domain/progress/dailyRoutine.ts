import {
  isStepScheduled,
  STEP_TYPES,
  type Period,
  type Routine,
  type StepPlan,
  type StepType,
} from '../routine/routine';
import type { LocalDate } from '../time/localDate';
import { ROUTINE_DATE_BOUNDARY, type TimeOfDay } from '../time/zonedTime';
import type { RoutineLog, StepLog } from './routineLog';

/** Only a `required` step counts towards the ring and completion. */
export type StepAvailability = 'required' | 'locked' | 'restDay';

/** One period's routine on one date, for one tier. */
export interface RoutineDay {
  routine: Routine;
  date: LocalDate;
  isPro: boolean;
}

/** From this time the evening routine is the due one, even if the morning's was missed. */
export const EVENING_START: TimeOfDay = '15:00';

export function getStepAvailability(step: StepPlan, day: RoutineDay): StepAvailability {
  if (step.stepType === 'treatment' && !day.isPro) return 'locked';
  return isStepScheduled(step.daysPerWeek, day.routine.startDate, day.date)
    ? 'required'
    : 'restDay';
}

export function listRequiredSteps(day: RoutineDay): StepPlan[] {
  return day.routine.steps.filter((step) => getStepAvailability(step, day) === 'required');
}

export function getStepStatus(
  log: RoutineLog | undefined,
  stepType: StepType,
): StepLog['status'] | undefined {
  return log?.steps.find((step) => step.stepType === stepType)?.status;
}

/** Returns the done fraction, from 0 to 1, of the required steps that are not skipped. */
export function getCompletionFraction(log: RoutineLog | undefined, day: RoutineDay): number {
  if (log?.status === 'complete') return 1;
  const statuses = listRequiredSteps(day).map((step) => getStepStatus(log, step.stepType));
  const doneCount = statuses.filter((status) => status === 'done').length;
  return doneCount === 0 ? 0 : doneCount / statuses.filter((status) => status !== 'skipped').length;
}

function createLog(day: RoutineDay, steps: StepLog[], loggedAt: string): RoutineLog {
  const isAnswered = (step: StepPlan): boolean =>
    steps.some(({ stepType }) => stepType === step.stepType);
  const isComplete =
    listRequiredSteps(day).every(isAnswered) && steps.some(({ status }) => status === 'done');
  return {
    date: day.date,
    period: day.routine.period,
    routineId: day.routine.id,
    status: isComplete ? 'complete' : 'open',
    completedAt: isComplete ? loggedAt : null,
    steps: STEP_TYPES.flatMap((stepType) => steps.filter((step) => step.stepType === stepType)),
  };
}

/**
 * Returns `log` with `stepLog` recorded. Skips of later steps are cleared, so a user who goes
 * back is asked about them again. A complete log never changes.
 */
export function applyStepLog(
  log: RoutineLog | undefined,
  day: RoutineDay,
  stepLog: StepLog,
  loggedAt: string,
): RoutineLog {
  if (log?.status === 'complete') return log;
  const isLater = (step: StepLog): boolean =>
    STEP_TYPES.indexOf(step.stepType) > STEP_TYPES.indexOf(stepLog.stepType);
  const retainedSteps = (log?.steps ?? []).filter(
    (step) => step.stepType !== stepLog.stepType && !(isLater(step) && step.status === 'skipped'),
  );
  return createLog(day, [...retainedSteps, stepLog], loggedAt);
}

/** Returns `log` with every required step done. A complete log never changes. */
export function completeRoutineLog(
  log: RoutineLog | undefined,
  day: RoutineDay,
  loggedAt: string,
): RoutineLog {
  if (log?.status === 'complete') return log;
  const doneSteps = listRequiredSteps(day).map(({ stepType, activeIngredientId }): StepLog => ({
    stepType,
    activeIngredientId,
    status: 'done',
  }));
  return createLog(day, doneSteps, loggedAt);
}

export function isMorning(time: TimeOfDay): boolean {
  return time >= ROUTINE_DATE_BOUNDARY && time < EVENING_START;
}

/** Returns the routine to do next at `time`, or null when none is left today. */
export function getDuePeriod(time: TimeOfDay, completedPeriods: readonly Period[]): Period | null {
  if (isMorning(time) && !completedPeriods.includes('AM')) return 'AM';
  return completedPeriods.includes('PM') ? null : 'PM';
}
