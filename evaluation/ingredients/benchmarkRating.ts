import { median } from 'simple-statistics';

import { MAX_LABEL_TEXT_LENGTH } from '@domain/contracts/rateIngredients';
import type { SkinAnswers } from '@domain/profile/profile';

import { rateLabelText } from '../../functions/src/ingredients/rateLabelText';
import { listKnownNames } from '../../functions/src/ingredients/vocabulary';
import type { Measurement } from '../task';

const PROFILE: SkinAnswers = {
  skinType: 'sensitive',
  monkTone: 5,
  concerns: ['acne'],
  budget: 'mid',
};
const RUN_COUNT = 15;
const TYPICAL_LABEL_LENGTH = 600;
/** Each length is twice the one before, so linear work doubles the time. */
const LONG_TEXT_LENGTHS = [1 / 4, 1 / 2, 1].map((share) => share * MAX_LABEL_TEXT_LENGTH);

const LIST_FORMATS: Record<string, (names: string[]) => string> = {
  commas: (names) => names.join(', '),
  'a typo in each name': (names) =>
    names.map((name) => name.slice(0, 4) + name.slice(5)).join(', '),
  'no separators': (names) => names.join(' '),
};

/** Each run takes other names, so that no run profits from the spelling cache of the one before. */
function measureMedianTime(formatList: (names: string[]) => string, length: number): string {
  const names = listKnownNames();
  const durations = Array.from({ length: RUN_COUNT }, (_, runIndex) => {
    const text = formatList(names.slice(runIndex * 100)).slice(0, length);
    const startTime = performance.now();
    rateLabelText(text, PROFILE);
    return performance.now() - startTime;
  });
  return `${median(durations).toFixed(1)} ms`;
}

export function benchmarkRating(): Measurement[] {
  return Object.entries(LIST_FORMATS).flatMap(([formatName, formatList]) =>
    [TYPICAL_LABEL_LENGTH, ...LONG_TEXT_LENGTHS].map((length) => ({
      name: `Rating, ${length} characters, ${formatName}`,
      value: `median ${measureMedianTime(formatList, length)}`,
    })),
  );
}
