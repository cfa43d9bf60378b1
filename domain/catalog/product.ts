import type { Budget, Concern, SkinType } from '../profile/profile';
import type { ActiveId } from '../routine/actives';
import type { ProductForm } from '../routine/routine';

/** A property of the full ingredient list that excludes a product for some profiles. */
export type ProductCaution =
  /** Perfume, essential oils or fragrant plant extracts. */
  | 'fragrance'
  /** An ingredient with a comedogenicity grade of 4 or 5. */
  | 'comedogenic'
  /** A drying alcohol or a harsh surfactant. */
  | 'drying'
  /** A common contact allergen other than fragrance, such as methylisothiazolinone or oxybenzone. */
  | 'sensitiser'
  /** Urea or witch hazel. */
  | 'rednessTrigger'
  /** A gentle active in addition to the active of the treatment step. */
  | 'extraActive'
  /** A gentle active at twice its usual concentration or more. */
  | 'highStrength';

export interface Product {
  id: string;
  brand: string;
  name: string;
  /** In US dollars. */
  approxPrice: number;
  form: ProductForm;
  /** Set for treatments. No product contains a strong active other than its `activeId`. */
  activeId?: ActiveId;
  keyIngredients: readonly string[];
  /** The skin types that the texture suits, best match first. The default is every type. */
  skinTypes?: readonly SkinType[];
  /** The concerns for which the product outranks the others of its tier. */
  concerns?: readonly Concern[];
  cautions?: readonly ProductCaution[];
  /** The inclusive range of Monk tones that a sunscreen's tint or white cast suits. */
  monkToneRange?: readonly [number, number];
  /** A tinted sunscreen is offered only for dark spots. */
  isTinted?: boolean;
}

export const CATALOG_CURRENCY = 'USD';

const MIN_MID_TIER_PRICE = 15;
const MAX_MID_TIER_PRICE = 35;

export function getTier({ approxPrice }: Product): Budget {
  if (approxPrice < MIN_MID_TIER_PRICE) return 'low';
  return approxPrice <= MAX_MID_TIER_PRICE ? 'mid' : 'high';
}
