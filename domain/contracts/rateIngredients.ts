import * as z from 'zod/mini';

import { skinAnswersSchema } from '../profile/profile';
import { ACTIVE_IDS } from '../routine/actives';

export const MAX_LABEL_TEXT_LENGTH = 10_000;
export const MIN_INGREDIENT_COUNT = 3;
export const FREE_MONTHLY_RATING_LIMIT = 3;

export const RATINGS = ['good', 'neutral', 'bad'] as const;

export const ratedIngredientSchema = z.object({
  /** As printed on the label. */
  name: z.string(),
  /** The canonical upper-case name, or null when `name` is not recognised. */
  inciName: z.nullable(z.string()),
  isRecognized: z.boolean(),
  rating: z.enum(RATINGS),
  reason: z.string(),
  /** Set when the ingredient acts as one of the routine generator's actives in this product. */
  activeId: z.nullable(z.enum(ACTIVE_IDS)),
});

export const rateIngredientsRequestSchema = z.object({
  text: z.string().check(z.maxLength(MAX_LABEL_TEXT_LENGTH)),
  profile: skinAnswersSchema,
});

export const rateIngredientsResponseSchema = z.object({
  /** In label order. A result with fewer than MIN_INGREDIENT_COUNT items uses no quota. */
  items: z.array(ratedIngredientSchema),
  /** Free ratings left this month, or null for a Pro user. */
  remainingScanCount: z.nullable(z.int()),
});

export type Rating = (typeof RATINGS)[number];
export type RatedIngredient = z.infer<typeof ratedIngredientSchema>;
