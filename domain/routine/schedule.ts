import { addDays, type LocalDate } from '../time/localDate';
import { isStepScheduled, type Routine, type StepPlan } from './routine';
import { findStep } from './routineDiff';

/** Returns the `startDate` of the routine that replaces `previous` with `steps` on `today`. */
export function getScheduleStartDate(
  previous: Routine | undefined,
  steps: readonly StepPlan[],
  today: LocalDate,
): LocalDate {
  const before = findStep(previous?.steps ?? [], 'treatment');
  const after = findStep(steps, 'treatment');
  if (!previous || !before || before.activeIngredientId !== after?.activeIngredientId) return today;
  if (before.daysPerWeek === after.daysPerWeek) return previous.startDate;
  // A schedule begins with a treatment day, which must not directly follow the last one.
  const wasScheduledYesterday = isStepScheduled(
    before.daysPerWeek,
    previous.startDate,
    addDays(today, -1),
  );
  return wasScheduledYesterday ? addDays(today, 1) : today;
}
