import type { Budget, SkinAnswers } from '../profile/profile';
import { CONCERN_PRIORITY } from '../routine/concerns';
import type { ProductPick, StepPlan } from '../routine/routine';
import { CATALOG_CURRENCY, getTier, type Product } from './product';
import { listSuitableProducts } from './suitability';

/** The tiers by distance from each budget. At an equal distance the cheaper tier is first. */
const TIER_ORDER: Record<Budget, readonly Budget[]> = {
  low: ['low', 'mid', 'high'],
  mid: ['mid', 'low', 'high'],
  high: ['high', 'mid', 'low'],
};

/** Returns the priority index of the first concern that `product` and `answers` share. */
function getConcernRank(product: Product, answers: SkinAnswers): number {
  // Iron oxides block the visible light that darkens marks, which outweighs every other match.
  if (product.isTinted) return -1;
  const index = CONCERN_PRIORITY.findIndex(
    (concern) => product.concerns?.includes(concern) && answers.concerns.includes(concern),
  );
  return index === -1 ? CONCERN_PRIORITY.length : index;
}

function rankProducts(products: Product[], answers: SkinAnswers): Product[] {
  return products
    .map((product) => ({
      product,
      concernRank: getConcernRank(product, answers),
      skinTypeRank: product.skinTypes?.indexOf(answers.skinType) ?? 0,
    }))
    .sort(
      (first, second) =>
        first.concernRank - second.concernRank ||
        first.skinTypeRank - second.skinTypeRank ||
        first.product.approxPrice - second.product.approxPrice,
    )
    .map(({ product }) => product);
}

function createPick(product: Product, stepId: string): ProductPick {
  return {
    id: product.id,
    stepId,
    tier: getTier(product),
    brand: product.brand,
    name: product.name,
    form: product.form,
    keyIngredients: [...product.keyIngredients],
    approxPrice: product.approxPrice,
    currency: CATALOG_CURRENCY,
  };
}

/**
 * Returns the best suitable product of each tier that has one, nearest to the budget first.
 * The result does not depend on the period, so both routines share their products.
 */
export function selectPicks(answers: SkinAnswers, step: StepPlan, stepId: string): ProductPick[] {
  const products = rankProducts(listSuitableProducts(answers, step), answers);
  return TIER_ORDER[answers.budget]
    .map((tier) => products.find((product) => getTier(product) === tier))
    .filter((product) => product !== undefined)
    .map((product) => createPick(product, stepId));
}
