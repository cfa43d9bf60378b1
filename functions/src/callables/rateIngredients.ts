import { createHash } from 'node:crypto';

import { MIN_INGREDIENT_COUNT, type RatedIngredient } from '@domain/contracts/rateIngredients';

import { defineCallable } from './defineCallable';
import { QUOTAS, runWithQuota } from './quota';

/** Salted with `uid`, so that equal hashes do not link users who scanned the same product. */
function hashLabelText(uid: string, text: string): string {
  const normalizedText = text.toLowerCase().replace(/\s+/g, ' ').trim();
  return createHash('sha256').update(`${uid}\n${normalizedText}`).digest('hex');
}

export const rateIngredients = defineCallable('rateIngredients', {
  resources: { memory: '512MiB' },
  requiresPro: false,
  async handle({ text, profile }, caller) {
    async function rateText(): Promise<RatedIngredient[]> {
      const { rateLabelText } = await import('../ingredients/rateLabelText');
      return rateLabelText(text, profile);
    }

    if (caller.isPro) return { items: await rateText(), remainingScanCount: null };
    const { result, remainingCount } = await runWithQuota(
      caller,
      QUOTAS.ingredientRatings,
      rateText,
      {
        requestHash: hashLabelText(caller.uid, text),
        isCounted: (items) => items.length >= MIN_INGREDIENT_COUNT,
      },
    );
    return { items: result, remainingScanCount: remainingCount };
  },
});
