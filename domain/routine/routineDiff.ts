import { capitalizeText } from '../text/phrases';
import { ACTIVES } from './actives';
import {
  PERIODS,
  STEP_TYPES,
  type Period,
  type RoutinePlans,
  type StepPlan,
  type StepType,
} from './routine';

export interface StepDiff {
  period: Period;
  stepType: StepType;
  before: StepPlan | null;
  after: StepPlan | null;
}

export function findStep(steps: readonly StepPlan[], stepType: StepType): StepPlan | null {
  return steps.find((step) => step.stepType === stepType) ?? null;
}

/** Returns the steps that were added, removed or changed, in routine order. */
export function diffRoutinePlans(before: RoutinePlans, after: RoutinePlans): StepDiff[] {
  return PERIODS.flatMap((period) =>
    STEP_TYPES.map((stepType) => ({
      period,
      stepType,
      before: findStep(before[period], stepType),
      after: findStep(after[period], stepType),
    })),
  ).filter(
    (diff) =>
      diff.before?.activeIngredientId !== diff.after?.activeIngredientId ||
      diff.before?.daysPerWeek !== diff.after?.daysPerWeek,
  );
}

/** Returns the name of the step's active, or of its type when it has no active. */
export function getStepTitle(step: Pick<StepPlan, 'stepType' | 'activeIngredientId'>): string {
  const { stepType, activeIngredientId } = step;
  return capitalizeText(activeIngredientId ? ACTIVES[activeIngredientId].name : stepType);
}
