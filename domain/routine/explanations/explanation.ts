import {
  needsGentleCare,
  type Concern,
  type FacialHair,
  type SkinAnswers,
  type SkinType,
} from '../../profile/profile';
import type { Period, RoutinePlans, RoutineStep, StepPlan } from '../routine';

export type LeadingConcern = Concern | 'none';

export interface StepContext {
  answers: SkinAnswers;
  leadingConcern: LeadingConcern;
  plans: RoutinePlans;
  period: Period;
  step: StepPlan;
}

export type Explanation = Pick<
  RoutineStep,
  'instruction' | 'why' | 'what' | 'how' | 'amount' | 'durationSeconds'
>;

export type TextBySkinType = Record<SkinType, string>;
export type TextByConcern = Record<LeadingConcern, string>;
export type TextByFacialHair = Record<FacialHair | 'unknown', string>;

/** A row of the how text. A row whose text is null is omitted. */
export type HowRow = readonly [label: string, text: string | null];

const FACIAL_HAIR_ROW_LABELS: TextByFacialHair = {
  unknown: 'Shaving',
  cleanShaven: 'Shaving',
  stubble: 'Stubble',
  beard: 'Beard',
};

export function getFacialHairRow(answers: SkinAnswers, texts: TextByFacialHair): HowRow {
  const facialHair = answers.facialHair ?? 'unknown';
  return [FACIAL_HAIR_ROW_LABELS[facialHair], texts[facialHair]];
}

/** Returns a sentence with a leading space, unless the text for sensitive skin already says it. */
export function getFragranceNote(answers: SkinAnswers): string {
  return needsGentleCare(answers) && answers.skinType !== 'sensitive'
    ? ' Keep it fragrance-free.'
    : '';
}

export function formatHow(rows: readonly HowRow[]): string {
  return rows
    .filter(([, text]) => text !== null)
    .map(([label, text]) => `${label}: ${text}`)
    .join('\n');
}
