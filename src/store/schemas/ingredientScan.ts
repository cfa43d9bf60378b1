import * as z from 'zod/mini';

import { ratedIngredientSchema } from '@domain/contracts/rateIngredients';
import { skinAnswersSchema } from '@domain/profile/profile';
import { localDateSchema } from '@domain/time/localDate';

/** A saved label. Each has a partition of its own, because one can hold tens of kilobytes. */
export const ingredientScanSchema = z.object({
  id: z.string(),
  takenAt: z.iso.datetime(),
  date: localDateSchema,
  rawText: z.string(),
  items: z.array(ratedIngredientSchema),
  productName: z.nullable(z.string()),
  /** The answers that `items` were rated for. */
  profile: skinAnswersSchema,
});

export type IngredientScan = z.infer<typeof ingredientScanSchema>;

/** Partition identifiers sort in the order taken. */
export function getLabelPartitionId({ takenAt, id }: IngredientScan): string {
  return `${takenAt}_${id}`;
}
