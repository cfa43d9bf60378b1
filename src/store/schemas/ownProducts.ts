import * as z from 'zod/mini';

import type { RoutineStep } from '@domain/routine/routine';

export const MAX_PRODUCT_NAME_LENGTH = 80;

/** The names of the products that the user already owns, by `getOwnProductKey`. */
export const ownProductsSchema = z.record(z.string(), z.string());

export type OwnProducts = z.infer<typeof ownProductsSchema>;

/** The key includes the active, so a product does not carry over to a different treatment. */
export function getOwnProductKey(step: RoutineStep): string {
  return `${step.id}:${step.activeIngredientId}`;
}
