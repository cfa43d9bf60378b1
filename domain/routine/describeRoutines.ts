import { selectPicks } from '../catalog/selectPicks';
import type { SkinAnswers } from '../profile/profile';
import { getRankedConcerns } from './concerns';
import { explainCleanser } from './explanations/cleanser';
import type { Explanation, StepContext } from './explanations/explanation';
import { explainMoisturiser } from './explanations/moisturiser';
import { explainSunscreen } from './explanations/sunscreen';
import { explainTreatment } from './explanations/treatment';
import type { Period, RoutinePlans, RoutineStep, RoutineSteps, StepType } from './routine';
import { getStepTitle } from './routineDiff';

const EXPLAINERS: Record<StepType, (context: StepContext) => Explanation> = {
  cleanser: explainCleanser,
  treatment: explainTreatment,
  moisturiser: explainMoisturiser,
  sunscreen: explainSunscreen,
};

function describePeriod(answers: SkinAnswers, plans: RoutinePlans, period: Period): RoutineStep[] {
  const leadingConcern = getRankedConcerns(answers)[0] ?? 'none';
  return plans[period].map((step, index) => {
    const id = `${period}-${step.stepType}`;
    return {
      id,
      order: index + 1,
      ...step,
      title: getStepTitle(step),
      ...EXPLAINERS[step.stepType]({ answers, leadingConcern, plans, period, step }),
      premium: step.stepType === 'treatment',
      picks: selectPicks(answers, step, id),
    };
  });
}

/** Derives the explanations and product picks of `plans`, which may differ from the starting plans. */
export function describeRoutines(answers: SkinAnswers, plans: RoutinePlans): RoutineSteps {
  return { AM: describePeriod(answers, plans, 'AM'), PM: describePeriod(answers, plans, 'PM') };
}
