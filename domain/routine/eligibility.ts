import { getTier } from '../catalog/product';
import { listSuitableProducts } from '../catalog/suitability';
import { BUDGETS, isClogProne, needsGentleCare, type SkinAnswers } from '../profile/profile';
import { isStrongActive, type ActiveId } from './actives';
import { CONCERN_ACTIVES, getRankedConcerns } from './concerns';
import type { Period } from './routine';
import { isDryProne, isMarkProne } from './skinTraits';

/** Irritation can deepen existing marks on these profiles. */
function hasPersistentMarks(answers: SkinAnswers): boolean {
  return isMarkProne(answers) && answers.concerns.includes('darkSpots');
}

/** The profiles for which a milder alternative replaces each active. */
const IS_EXCLUDED: Partial<Record<ActiveId, (answers: SkinAnswers) => boolean>> = {
  salicylicAcid: (answers) => isDryProne(answers) || !isClogProne(answers),
  glycolicAcid: (answers) => isDryProne(answers) || isMarkProne(answers),
  vitaminC: hasPersistentMarks,
  retinol: hasPersistentMarks,
};

function hasAffordableProduct(answers: SkinAnswers, activeId: ActiveId): boolean {
  return listSuitableProducts(answers, {
    stepType: 'treatment',
    activeIngredientId: activeId,
  }).some((product) => BUDGETS.indexOf(getTier(product)) <= BUDGETS.indexOf(answers.budget));
}

function isEligibleActive(answers: SkinAnswers, activeId: ActiveId): boolean {
  if (isStrongActive(activeId) && needsGentleCare(answers)) return false;
  return !IS_EXCLUDED[activeId]?.(answers) && hasAffordableProduct(answers, activeId);
}

/** Returns the actives that may treat the concerns of `answers` in `period`, best first. */
export function listCandidateActives(answers: SkinAnswers, period: Period): ActiveId[] {
  const activeIds = getRankedConcerns(answers).flatMap(
    (concern) => CONCERN_ACTIVES[concern][period],
  );
  return [...new Set(activeIds)].filter((activeId) => isEligibleActive(answers, activeId));
}
