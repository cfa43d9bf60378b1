import { CATALOG } from '@domain/catalog/catalog';
import { getTier } from '@domain/catalog/product';
import { isClogProne, needsGentleCare, type SkinAnswers } from '@domain/profile/profile';
import { isStrongActive, type ActiveId } from '@domain/routine/actives';
import { generateRoutines } from '@domain/routine/generateRoutines';
import { STEP_TYPES, type RoutineStep } from '@domain/routine/routine';

import type { Measurement } from '../task';
import { listAllQuizAnswers } from './quizAnswers';
import type { ReferenceProduct } from './referenceProducts';

type References = Map<string, ReferenceProduct>;
type PickCheck = (product: ReferenceProduct, step: RoutineStep, answers: SkinAnswers) => boolean;

const MIN_SPF = 30;
const MIN_TONE_WITH_WHITE_CAST = 6;

/** Ascorbyl glucoside is a mild derivative, so beside another active only ascorbic acid counts. */
function listStrongActives(product: ReferenceProduct): ActiveId[] {
  return product.activeIds
    .filter(isStrongActive)
    .filter(
      (activeId) => activeId !== 'vitaminC' || /(^|, )ascorbic acid/i.test(product.ingredients),
    );
}

/** Each check returns true for a pick that breaks the rule. */
const PICK_CHECKS: Record<string, PickCheck> = {
  'Treatment picks without the active': (product, { activeIngredientId }) =>
    activeIngredientId !== null && !product.activeIds.includes(activeIngredientId),
  'Picks with another strong active': (product, { activeIngredientId }) =>
    listStrongActives(product).some((activeId) => activeId !== activeIngredientId),
  'Sunscreen picks below SPF 30': (product, { stepType }) =>
    stepType === 'sunscreen' && Number(product.spf) < MIN_SPF,
  'Untinted mineral or hybrid picks from Monk 6': (product, { stepType }, { monkTone }) =>
    stepType === 'sunscreen' &&
    monkTone >= MIN_TONE_WITH_WHITE_CAST &&
    product.uvFilterClass !== 'chemical' &&
    product.tinted !== 'true',
  'Gentle-care picks with fragrance': (product, _step, answers) =>
    needsGentleCare(answers) && product.fragranceFree !== 'true',
  'Gentle-care picks with a strong active': (product, _step, answers) =>
    needsGentleCare(answers) && product.activeIds.some(isStrongActive),
  'Gentle-care picks with a second headline active': (product, { stepType }, answers) =>
    needsGentleCare(answers) &&
    product.featuredActives.split(';').filter(Boolean).length > (stepType === 'treatment' ? 1 : 0),
  'Clog-prone picks with a grade 4 or 5 ingredient': (product, _step, answers) =>
    isClogProne(answers) && product.isComedogenic,
};

function formatShare(count: number, totalCount: number): string {
  return `${((100 * count) / totalCount).toFixed(1)}% (${count} of ${totalCount})`;
}

export function checkCatalog(references: References): Measurement[] {
  const products = STEP_TYPES.flatMap((stepType) =>
    CATALOG[stepType].map((product) => ({ ...product, stepType })),
  );
  const mismatchedProducts = products.filter((product) => {
    const reference = references.get(product.id);
    return (
      reference?.brand !== product.brand ||
      reference.name !== product.name ||
      reference.type !== product.stepType ||
      reference.tier !== getTier(product) ||
      Number(reference.price) !== product.approxPrice
    );
  });
  return [
    { name: 'Catalogue products', value: String(products.length), target: '80 or more' },
    {
      name: 'Products that differ from the source',
      value: String(mismatchedProducts.length),
      target: '0',
    },
  ];
}

/** Checks every pick of every step for all quiz answers. checkCatalog reports unknown products. */
export function checkPicks(references: References): Measurement[] {
  const checks = Object.entries(PICK_CHECKS).map(([name, isViolation]) => ({
    name,
    isViolation,
    violationCount: 0,
  }));
  const offeredIds = new Set<string>();
  let stepCount = 0;
  let emptyStepCount = 0;
  let budgetMatchCount = 0;

  for (const answers of listAllQuizAnswers()) {
    for (const step of Object.values(generateRoutines(answers)).flat()) {
      stepCount += 1;
      if (step.picks.length === 0) emptyStepCount += 1;
      if (step.picks[0]?.tier === answers.budget) budgetMatchCount += 1;
      for (const pick of step.picks) {
        offeredIds.add(pick.id);
        const product = references.get(pick.id);
        for (const check of checks) {
          if (product && check.isViolation(product, step, answers)) check.violationCount += 1;
        }
      }
    }
  }

  return [
    { name: 'Products offered to some profile', value: String(offeredIds.size) },
    { name: 'Steps without a pick', value: `${emptyStepCount} of ${stepCount}`, target: '0' },
    { name: 'First picks in the chosen tier', value: formatShare(budgetMatchCount, stepCount) },
    ...checks.map(({ name, violationCount }) => ({
      name,
      value: String(violationCount),
      target: '0',
    })),
  ];
}
