import { ApiError } from '@domain/contracts/common';
import { MAX_LABEL_TEXT_LENGTH, type RatedIngredient } from '@domain/contracts/rateIngredients';
import type { SkinAnswers } from '@domain/profile/profile';

import { parseIngredientList } from './parseIngredientList';
import { rateIngredient, type Verdict } from './rating/rateIngredient';
import { applyTraceUses } from './rating/traceUses';
import { ROLES } from './roles';

const UNKNOWN_VERDICT: Verdict = {
  rating: 'neutral',
  reason: 'Not recognised, so it isn’t rated. Check the spelling against the label.',
};

/**
 * Rates each ingredient in `text` for `profile`, in label order.
 * Throws ApiError('invalidInput') when `text` is longer than MAX_LABEL_TEXT_LENGTH.
 */
export function rateLabelText(text: string, profile: SkinAnswers): RatedIngredient[] {
  if (text.length > MAX_LABEL_TEXT_LENGTH) {
    throw new ApiError(
      'invalidInput',
      `text has ${text.length} characters; the limit is ${MAX_LABEL_TEXT_LENGTH}.`,
    );
  }
  return applyTraceUses(parseIngredientList(text)).map(({ name, inciName, role }) => {
    if (inciName === null || role === null) {
      return { name, inciName: null, isRecognized: false, ...UNKNOWN_VERDICT, activeId: null };
    }
    const verdict = rateIngredient({ inciName, role }, profile);
    return {
      name,
      inciName,
      isRecognized: true,
      ...verdict,
      activeId: ROLES[role].activeId ?? null,
    };
  });
}
