import {
  BUDGETS,
  CONCERNS,
  SKIN_TYPES,
  type Concern,
  type SkinAnswers,
} from '@domain/profile/profile';

const MONK_TONES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

function listConcernSets(): Concern[][] {
  return CONCERNS.reduce<Concern[][]>(
    (sets, concern) => [...sets, ...sets.map((set) => [...set, concern])],
    [[]],
  );
}

/** Returns all 38,400 combinations of skin type, Monk tone, concerns and budget. */
export function listAllQuizAnswers(): SkinAnswers[] {
  return listConcernSets().flatMap((concerns) =>
    SKIN_TYPES.flatMap((skinType) =>
      MONK_TONES.flatMap((monkTone) =>
        BUDGETS.map((budget) => ({ skinType, monkTone, concerns, budget })),
      ),
    ),
  );
}
