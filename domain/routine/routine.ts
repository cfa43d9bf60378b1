import * as z from 'zod/mini';

import { BUDGETS } from '../profile/profile';
import { countDaysBetween, localDateSchema, type LocalDate } from '../time/localDate';
import { ACTIVE_IDS } from './actives';

export const PERIODS = ['AM', 'PM'] as const;
export const STEP_TYPES = ['cleanser', 'treatment', 'moisturiser', 'sunscreen'] as const;
export const PRODUCT_FORMS = ['tube', 'pump', 'dropper', 'jar', 'bottle'] as const;

export type Period = (typeof PERIODS)[number];
export type StepType = (typeof STEP_TYPES)[number];
export type ProductForm = (typeof PRODUCT_FORMS)[number];

export const PERIOD_LABELS: Record<Period, string> = { AM: 'Morning', PM: 'Evening' };

/** The choices that define a step. Its text and picks are derived from these and the profile. */
export const stepPlanSchema = z
  .object({
    stepType: z.enum(STEP_TYPES),
    activeIngredientId: z.nullable(z.enum(ACTIVE_IDS)),
    daysPerWeek: z.int().check(z.gte(1), z.lte(7)),
  })
  .check(
    z.refine(
      (step) => (step.stepType === 'treatment') === (step.activeIngredientId !== null),
      'activeIngredientId must be set for a treatment and null for every other stepType.',
    ),
  );

/** The ordered steps of both periods. A period has at most one step of each type. */
export const routinePlansSchema = z.object({
  AM: z.array(stepPlanSchema).check(z.maxLength(STEP_TYPES.length)),
  PM: z.array(stepPlanSchema).check(z.maxLength(STEP_TYPES.length)),
});

/** One stored version of a period's routine. */
export const routineSchema = z.object({
  id: z.string(),
  period: z.enum(PERIODS),
  version: z.int(),
  active: z.boolean(),
  createdAt: z.iso.datetime(),
  /** The first scheduled date of every step that is not daily. */
  startDate: localDateSchema,
  steps: z.array(stepPlanSchema),
});

export type StepPlan = z.infer<typeof stepPlanSchema>;
export type RoutinePlans = z.infer<typeof routinePlansSchema>;
export type Routine = z.infer<typeof routineSchema>;

export interface ProductPick {
  id: string;
  stepId: string;
  tier: (typeof BUDGETS)[number];
  brand: string;
  name: string;
  form: ProductForm;
  keyIngredients: string[];
  approxPrice: number;
  currency: string;
}

/** The quantity that a step's drawing shows. */
export type StepAmount = 'coin' | 'pea' | 'drops' | 'almond' | 'twoFingers';

export interface RoutineStep extends StepPlan {
  /** `period-stepType`, which is stable across routine versions. */
  id: string;
  order: number;
  /** A short name such as "Cleanser" or "Niacinamide". */
  title: string;
  /** One imperative sentence of at most 40 characters, the headline of the runner page. */
  instruction: string;
  why: string;
  what: string;
  /** Paragraphs separated by a line feed, each in the form "Label: text". */
  how: string;
  amount: StepAmount;
  premium: boolean;
  durationSeconds: number;
  /** The pick nearest to the user's budget comes first. */
  picks: ProductPick[];
}

export type RoutineSteps = Record<Period, RoutineStep[]>;

/** Spreads `daysPerWeek` evenly over each 7 days, beginning with `startDate` itself. */
export function isStepScheduled(
  daysPerWeek: number,
  startDate: LocalDate,
  date: LocalDate,
): boolean {
  const dayIndex = ((countDaysBetween(startDate, date) % 7) + 7) % 7;
  return (dayIndex * daysPerWeek) % 7 < daysPerWeek;
}
