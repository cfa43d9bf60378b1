import type { SkinAnswers } from '@domain/profile/profile';
import { formatList } from '@domain/text/phrases';

import { splitSentences } from './replyText';

const STRONG_ACTIVE =
  /retin|adapalene|benzoyl|salicylic|glycolic|lactic|ascorbic|vitamin C|\b[AB]HA\b/i;
const WARNING = /\b(avoid|skip|without)\b/i;

/** Removes the sentences of `text` that name a strong active other than to warn against it. */
export function removeStrongActiveAdvice(text: string): string {
  return splitSentences(text)
    .filter((sentence) => !STRONG_ACTIVE.test(sentence) || WARNING.test(sentence))
    .join(' ');
}

/** Returns the advice against the strong actives called `names` for a profile that needs gentle care. */
export function getStrongActiveWarning(profile: SkinAnswers, names: readonly string[]): string {
  const skin = profile.skinType === 'sensitive' ? 'sensitive' : 'redness-prone';
  return `With your ${skin} skin, avoid ${formatList(names)} unless a doctor advises otherwise. Azelaic acid and niacinamide are gentler.`;
}
