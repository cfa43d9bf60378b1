import type { Concern } from '../profile/profile';

export const ACTIVE_IDS = [
  'adapalene',
  'benzoylPeroxide',
  'salicylicAcid',
  'retinol',
  'glycolicAcid',
  'lacticAcid',
  'vitaminC',
  'azelaicAcid',
  'niacinamide',
  'peptides',
  'polyhydroxyAcid',
  'hyaluronicAcid',
] as const;

export type ActiveId = (typeof ACTIVE_IDS)[number];

export interface Active {
  /** As it reads in the middle of a sentence. */
  name: string;
  strength: 'strong' | 'gentle';
  /** Orders the actives from 0 (only hydrates) to 3 (strong). From 2, an active can sting. */
  irritationLevel: 0 | 1 | 2 | 3;
  family: 'retinoid' | 'aha' | 'bha' | 'pha' | 'peroxide' | 'ascorbic' | 'other';
  periods: readonly ('AM' | 'PM')[];
  helpsWith: readonly Concern[];
  startingDaysPerWeek: number;
  maximumDaysPerWeek: number;
  /** Inclusive range of weeks after which a change may be visible. */
  resultWeeks: readonly [number, number];
}

export const ACTIVES: Record<ActiveId, Active> = {
  adapalene: {
    name: 'adapalene',
    strength: 'strong',
    irritationLevel: 3,
    family: 'retinoid',
    periods: ['PM'],
    helpsWith: ['acne', 'texture'],
    startingDaysPerWeek: 3,
    maximumDaysPerWeek: 7,
    resultWeeks: [8, 12],
  },
  benzoylPeroxide: {
    name: 'benzoyl peroxide',
    strength: 'strong',
    irritationLevel: 3,
    family: 'peroxide',
    periods: ['AM', 'PM'],
    helpsWith: ['acne'],
    startingDaysPerWeek: 3,
    maximumDaysPerWeek: 7,
    resultWeeks: [6, 8],
  },
  salicylicAcid: {
    name: 'salicylic acid',
    strength: 'strong',
    irritationLevel: 3,
    family: 'bha',
    periods: ['AM', 'PM'],
    helpsWith: ['acne', 'oiliness', 'texture'],
    startingDaysPerWeek: 3,
    maximumDaysPerWeek: 5,
    resultWeeks: [6, 8],
  },
  retinol: {
    name: 'retinol',
    strength: 'strong',
    irritationLevel: 3,
    family: 'retinoid',
    periods: ['PM'],
    helpsWith: ['wrinkles', 'darkSpots', 'texture'],
    startingDaysPerWeek: 2,
    maximumDaysPerWeek: 7,
    resultWeeks: [12, 16],
  },
  glycolicAcid: {
    name: 'glycolic acid',
    strength: 'strong',
    irritationLevel: 3,
    family: 'aha',
    periods: ['PM'],
    helpsWith: ['texture', 'dullness'],
    startingDaysPerWeek: 2,
    maximumDaysPerWeek: 3,
    resultWeeks: [4, 8],
  },
  lacticAcid: {
    name: 'lactic acid',
    strength: 'strong',
    irritationLevel: 3,
    family: 'aha',
    periods: ['PM'],
    helpsWith: ['texture', 'dullness'],
    startingDaysPerWeek: 2,
    maximumDaysPerWeek: 3,
    resultWeeks: [4, 8],
  },
  vitaminC: {
    name: 'vitamin C',
    strength: 'strong',
    irritationLevel: 3,
    family: 'ascorbic',
    periods: ['AM'],
    helpsWith: ['darkSpots', 'dullness', 'wrinkles'],
    startingDaysPerWeek: 3,
    maximumDaysPerWeek: 7,
    resultWeeks: [8, 12],
  },
  azelaicAcid: {
    name: 'azelaic acid',
    strength: 'gentle',
    irritationLevel: 2,
    family: 'other',
    periods: ['AM', 'PM'],
    helpsWith: ['acne', 'redness', 'darkSpots'],
    startingDaysPerWeek: 4,
    maximumDaysPerWeek: 7,
    resultWeeks: [8, 12],
  },
  niacinamide: {
    name: 'niacinamide',
    strength: 'gentle',
    irritationLevel: 1,
    family: 'other',
    periods: ['AM', 'PM'],
    helpsWith: ['oiliness', 'acne', 'redness', 'darkSpots', 'wrinkles', 'texture', 'dullness'],
    startingDaysPerWeek: 7,
    maximumDaysPerWeek: 7,
    resultWeeks: [4, 12],
  },
  peptides: {
    name: 'peptides',
    strength: 'gentle',
    irritationLevel: 1,
    family: 'other',
    periods: ['AM', 'PM'],
    helpsWith: ['wrinkles'],
    startingDaysPerWeek: 7,
    maximumDaysPerWeek: 7,
    resultWeeks: [8, 12],
  },
  polyhydroxyAcid: {
    name: 'polyhydroxy acid',
    strength: 'gentle',
    irritationLevel: 2,
    family: 'pha',
    periods: ['PM'],
    helpsWith: ['texture', 'dullness'],
    startingDaysPerWeek: 2,
    maximumDaysPerWeek: 4,
    resultWeeks: [6, 12],
  },
  hyaluronicAcid: {
    name: 'hyaluronic acid',
    strength: 'gentle',
    irritationLevel: 0,
    family: 'other',
    periods: ['AM', 'PM'],
    helpsWith: ['dryness'],
    startingDaysPerWeek: 7,
    maximumDaysPerWeek: 7,
    resultWeeks: [1, 2],
  },
};

export function isStrongActive(activeId: ActiveId): boolean {
  return ACTIVES[activeId].strength === 'strong';
}

export function canIrritate(activeId: ActiveId): boolean {
  return ACTIVES[activeId].irritationLevel >= 2;
}
