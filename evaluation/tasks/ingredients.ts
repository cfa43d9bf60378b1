import {
  rateIngredientsRequestSchema,
  type RatedIngredient,
} from '@domain/contracts/rateIngredients';

import { rateLabelText } from '../../functions/src/ingredients/rateLabelText';
import { benchmarkRating } from '../ingredients/benchmarkRating';
import { evaluateParser } from '../ingredients/evaluateParser';
import type { Measurement } from '../task';

/** Like the callable, this returns a list of any length. The app asks for a retake of a short one. */
export async function predict(input: unknown): Promise<{ items: RatedIngredient[] }> {
  const { text, profile } = rateIngredientsRequestSchema.parse(input);
  return { items: rateLabelText(text, profile) };
}

export async function evaluate(dataDirectory: string): Promise<Measurement[]> {
  return evaluateParser(dataDirectory);
}

export async function benchmark(): Promise<Measurement[]> {
  return benchmarkRating();
}
