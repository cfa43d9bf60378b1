import { ApiError } from '@domain/contracts/common';
import { FREE_MONTHLY_RATING_LIMIT, MIN_INGREDIENT_COUNT } from '@domain/contracts/rateIngredients';
import { isProAt } from '@domain/entitlement/entitlement';

import { rateLabelText } from '../../functions/src/ingredients/rateLabelText';
import { SAMPLE_LISTS } from '../seed/seedLabels';
import { SAMPLE_ANALYSIS } from '../seed/seedScans';
import type { FakeServices } from './fakeServices';

/** Answers both photo callables with samples, and rates text with the server's own rules. */
export function addScanHandlers({ backend, billing, clock }: FakeServices): void {
  backend.handlers.analyzeSkin = () => ({ status: 'done', ...SAMPLE_ANALYSIS });
  backend.handlers.recognizeLabel = () => ({ text: SAMPLE_LISTS.moisturiser });
  backend.handlers.rateIngredients = async ({ text, profile }) => {
    const items = rateLabelText(text, profile);
    if (isProAt(await billing.getEntitlement(), clock.getNow().epochMs)) {
      return { items, remainingScanCount: null };
    }
    if (backend.ratingCount >= FREE_MONTHLY_RATING_LIMIT) throw new ApiError('quotaExceeded');
    if (items.length >= MIN_INGREDIENT_COUNT) backend.ratingCount += 1;
    return { items, remainingScanCount: FREE_MONTHLY_RATING_LIMIT - backend.ratingCount };
  };
}
