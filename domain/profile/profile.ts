import * as z from 'zod/mini';

import { timeOfDaySchema } from '../time/zonedTime';

export const SKIN_TYPES = ['oily', 'dry', 'combination', 'normal', 'sensitive'] as const;
export const BUDGETS = ['low', 'mid', 'high'] as const;
export const FACIAL_HAIR_STYLES = ['cleanShaven', 'stubble', 'beard'] as const;

/** In quiz order. Treatment priority is a separate table of the routine generator. */
export const CONCERNS = [
  'acne',
  'dryness',
  'oiliness',
  'darkSpots',
  'redness',
  'wrinkles',
  'texture',
  'dullness',
] as const;

export type SkinType = (typeof SKIN_TYPES)[number];
export type Budget = (typeof BUDGETS)[number];
export type FacialHair = (typeof FACIAL_HAIR_STYLES)[number];
export type Concern = (typeof CONCERNS)[number];

/** The answers that determine routines and ratings. It is the `profile` of every callable. */
export const skinAnswersSchema = z.object({
  skinType: z.enum(SKIN_TYPES),
  monkTone: z.int().check(z.gte(1), z.lte(10)),
  concerns: z.array(z.enum(CONCERNS)).check(z.maxLength(CONCERNS.length)),
  budget: z.enum(BUDGETS),
  facialHair: z.optional(z.enum(FACIAL_HAIR_STYLES)),
});

export const skinProfileSchema = z.extend(skinAnswersSchema, {
  id: z.string(),
  amReminder: timeOfDaySchema,
  pmReminder: timeOfDaySchema,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type SkinAnswers = z.infer<typeof skinAnswersSchema>;
export type SkinProfile = z.infer<typeof skinProfileSchema>;

/** Returns `profile` without its identifier, timestamps and reminder times. */
export function getSkinAnswers(profile: SkinAnswers): SkinAnswers {
  const { skinType, monkTone, concerns, budget, facialHair } = profile;
  return { skinType, monkTone, concerns, budget, ...(facialHair && { facialHair }) };
}

/** True when strong actives and fragrance are excluded for `answers`. */
export function needsGentleCare(answers: SkinAnswers): boolean {
  return answers.skinType === 'sensitive' || answers.concerns.includes('redness');
}

/** True when highly comedogenic ingredients are excluded for `answers`. */
export function isClogProne(answers: SkinAnswers): boolean {
  return (
    answers.skinType === 'oily' ||
    answers.concerns.includes('acne') ||
    answers.concerns.includes('oiliness')
  );
}
