import type { PlanChange } from '../contracts/weeklyPlan';
import { STEP_TYPES, type Period, type RoutinePlans, type StepPlan } from '../routine/routine';
import { findStep } from '../routine/routineDiff';

function applyPeriodChanges(
  plans: RoutinePlans,
  changes: readonly PlanChange[],
  period: Period,
): StepPlan[] {
  return STEP_TYPES.map((stepType) => {
    const change = changes.find((item) => item.period === period && item.stepType === stepType);
    return change ? change.after : findStep(plans[period], stepType);
  }).filter((step) => step !== null);
}

/** Returns new plans in which each changed step has its `after` value, in routine order. */
export function applyPlanChanges(
  plans: RoutinePlans,
  changes: readonly PlanChange[],
): RoutinePlans {
  return {
    AM: applyPeriodChanges(plans, changes, 'AM'),
    PM: applyPeriodChanges(plans, changes, 'PM'),
  };
}
