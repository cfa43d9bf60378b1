import { isClogProne, needsGentleCare, type SkinAnswers } from '../profile/profile';
import type { StepPlan } from '../routine/routine';
import { isDryProne, isMarkProne } from '../routine/skinTraits';
import { CATALOG } from './catalog';
import type { Product, ProductCaution } from './product';

/** For each caution, the profiles that must not be offered a product that carries it. */
const IS_EXCLUDED: Record<ProductCaution, (answers: SkinAnswers) => boolean> = {
  fragrance: needsGentleCare,
  sensitiser: needsGentleCare,
  comedogenic: isClogProne,
  drying: (answers) => needsGentleCare(answers) || isDryProne(answers),
  rednessTrigger: (answers) => answers.concerns.includes('redness'),
  extraActive: needsGentleCare,
  highStrength: (answers) =>
    needsGentleCare(answers) || isDryProne(answers) || isMarkProne(answers),
};

function isSuitableProduct(product: Product, answers: SkinAnswers): boolean {
  const { skinTypes, monkToneRange, cautions, isTinted } = product;
  const { skinType, monkTone, concerns } = answers;
  if (skinTypes && !skinTypes.includes(skinType)) return false;
  if (monkToneRange && (monkTone < monkToneRange[0] || monkTone > monkToneRange[1])) return false;
  if (isTinted && !concerns.includes('darkSpots')) return false;
  return !cautions?.some((caution) => IS_EXCLUDED[caution](answers));
}

/** Returns the products of every tier that can fill `step` for `answers`. */
export function listSuitableProducts(
  answers: SkinAnswers,
  step: Pick<StepPlan, 'stepType' | 'activeIngredientId'>,
): Product[] {
  return CATALOG[step.stepType].filter(
    (product) =>
      (product.activeId ?? null) === step.activeIngredientId && isSuitableProduct(product, answers),
  );
}
