import type { PlanChange } from '../contracts/weeklyPlan';
import { ACTIVES } from '../routine/actives';
import { formatFrequency } from '../routine/frequency';
import { PERIOD_LABELS, type Period, type RoutinePlans, type StepPlan } from '../routine/routine';
import { findStep } from '../routine/routineDiff';

/** A candidate change. An `after` of null removes the step. */
export type Proposal = Pick<PlanChange, 'period' | 'stepType' | 'after' | 'reason'>;

function getStepName({ stepType, activeIngredientId }: StepPlan): string {
  return activeIngredientId ? ACTIVES[activeIngredientId].name : stepType;
}

function formatSchedule(step: StepPlan, period: Period): string {
  return formatFrequency(step.daysPerWeek, period).toLowerCase();
}

function describeChange(period: Period, before: StepPlan | null, after: StepPlan | null): string {
  if (!after) {
    return before?.activeIngredientId
      ? `Drop ${getStepName(before)} from your ${PERIOD_LABELS[period].toLowerCase()} routine.`
      : 'Rinse with lukewarm water in the morning, and save cleanser for the evening.';
  }
  const schedule = formatSchedule(after, period);
  if (!before) return `Add ${getStepName(after)} ${schedule}.`;
  if (before.activeIngredientId !== after.activeIngredientId) {
    return `Swap ${getStepName(before)} for ${getStepName(after)}, ${schedule}.`;
  }
  const verb = after.daysPerWeek > before.daysPerWeek ? 'Step up' : 'Cut back';
  return `${verb} ${getStepName(after)} from ${formatSchedule(before, period)} to ${schedule}.`;
}

function getAction(before: StepPlan | null, after: StepPlan | null): PlanChange['action'] {
  if (!before) return 'add';
  return after ? 'swap' : 'remove';
}

export function createPlanChange(plans: RoutinePlans, proposal: Proposal): PlanChange {
  const { period, stepType, after, reason } = proposal;
  const before = findStep(plans[period], stepType);
  return {
    period,
    stepType,
    action: getAction(before, after),
    before,
    after,
    detail: describeChange(period, before, after),
    reason,
  };
}
