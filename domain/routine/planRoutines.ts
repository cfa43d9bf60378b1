import type { SkinAnswers } from '../profile/profile';
import { ACTIVES, isStrongActive, type ActiveId } from './actives';
import { getRankedConcerns } from './concerns';
import { listCandidateActives } from './eligibility';
import type { RoutinePlans, StepPlan, StepType } from './routine';

interface Treatments {
  AM: ActiveId | null;
  PM: ActiveId;
}

const TREATMENTS_WITHOUT_CONCERNS: Treatments = { AM: null, PM: 'hyaluronicAcid' };

/** Returns the most preferred pair among those that cover the most concerns. */
function selectTreatments(answers: SkinAnswers): Treatments {
  const concerns = getRankedConcerns(answers);
  const morningIds = listCandidateActives(answers, 'AM');
  const eveningIds = listCandidateActives(answers, 'PM');
  // Acne can scar, so it keeps its first-line active even when another pair covers more concerns.
  const allowedEveningIds = concerns.includes('acne') ? eveningIds.slice(0, 1) : eveningIds;

  let treatments = TREATMENTS_WITHOUT_CONCERNS;
  let maxCoveredCount = 0;
  for (const PM of allowedEveningIds) {
    for (const AM of morningIds) {
      if (isStrongActive(AM) && isStrongActive(PM)) continue;
      const coveredCount = concerns.filter(
        (concern) =>
          ACTIVES[AM].helpsWith.includes(concern) || ACTIVES[PM].helpsWith.includes(concern),
      ).length;
      if (coveredCount > maxCoveredCount) {
        treatments = { AM, PM };
        maxCoveredCount = coveredCount;
      }
    }
  }
  return treatments;
}

export function createCoreStep(stepType: Exclude<StepType, 'treatment'>): StepPlan {
  return { stepType, activeIngredientId: null, daysPerWeek: 7 };
}

/** Returns a treatment step at the starting frequency of `activeId`. */
export function createTreatmentStep(activeId: ActiveId): StepPlan {
  return {
    stepType: 'treatment',
    activeIngredientId: activeId,
    daysPerWeek: ACTIVES[activeId].startingDaysPerWeek,
  };
}

export function planRoutines(answers: SkinAnswers): RoutinePlans {
  const { AM, PM } = selectTreatments(answers);
  return {
    AM: [
      createCoreStep('cleanser'),
      ...(AM ? [createTreatmentStep(AM)] : []),
      createCoreStep('moisturiser'),
      createCoreStep('sunscreen'),
    ],
    PM: [createCoreStep('cleanser'), createTreatmentStep(PM), createCoreStep('moisturiser')],
  };
}
