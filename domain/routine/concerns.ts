import type { Concern, SkinAnswers } from '../profile/profile';
import type { ActiveId } from './actives';
import type { Period } from './routine';

/** The order in which concerns are treated. The first selected one is the leading concern. */
export const CONCERN_PRIORITY: readonly Concern[] = [
  'acne',
  'redness',
  'darkSpots',
  'wrinkles',
  'texture',
  'oiliness',
  'dullness',
  'dryness',
];

/** The actives for each concern and period, first-line first. Each list ends in a gentle one. */
export const CONCERN_ACTIVES: Record<Concern, Record<Period, readonly ActiveId[]>> = {
  acne: { AM: ['benzoylPeroxide', 'niacinamide'], PM: ['adapalene', 'azelaicAcid', 'niacinamide'] },
  redness: { AM: ['niacinamide'], PM: ['azelaicAcid', 'niacinamide'] },
  darkSpots: { AM: ['vitaminC', 'niacinamide'], PM: ['azelaicAcid', 'retinol', 'niacinamide'] },
  wrinkles: { AM: ['vitaminC', 'niacinamide'], PM: ['retinol', 'peptides', 'niacinamide'] },
  texture: {
    AM: ['niacinamide'],
    PM: ['salicylicAcid', 'glycolicAcid', 'lacticAcid', 'polyhydroxyAcid', 'niacinamide'],
  },
  oiliness: { AM: ['niacinamide'], PM: ['salicylicAcid', 'niacinamide'] },
  dullness: {
    AM: ['vitaminC', 'niacinamide'],
    PM: ['glycolicAcid', 'lacticAcid', 'polyhydroxyAcid', 'niacinamide'],
  },
  dryness: { AM: ['hyaluronicAcid'], PM: ['hyaluronicAcid'] },
};

/** Returns the distinct concerns of `answers` in priority order. */
export function getRankedConcerns(answers: SkinAnswers): Concern[] {
  return CONCERN_PRIORITY.filter((concern) => answers.concerns.includes(concern));
}
