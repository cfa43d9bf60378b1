import type { Rating } from '@domain/contracts/rateIngredients';
import { CONCERN_LABELS } from '@domain/profile/labels';
import {
  isClogProne,
  needsGentleCare,
  type Concern,
  type SkinAnswers,
} from '@domain/profile/profile';
import { ACTIVES, isStrongActive } from '@domain/routine/actives';
import { isDryProne } from '@domain/routine/skinTraits';
import { formatList } from '@domain/text/phrases';

import { ROLES, type Ingredient, type RoleFacts } from '../roles';
import { COMEDOGENIC_NAMES } from '../table/comedogenicNames';

export interface Verdict {
  rating: Rating;
  reason: string;
}

/** A rating, and the sentence that ties it to the user's skin. */
interface Effect {
  rating: Rating;
  sentence: string;
}

const MAX_NAMED_CONCERN_COUNT = 2;
const MIN_WHITE_CAST_MONK_TONE = 6;

/** Returns the selected concerns, and the one that an oily or dry skin type implies. */
function listConcerns(profile: SkinAnswers): Concern[] {
  const concerns = new Set(profile.concerns);
  if (profile.skinType === 'oily') concerns.add('oiliness');
  if (profile.skinType === 'dry') concerns.add('dryness');
  return [...concerns];
}

function describeGentleCareSkin(profile: SkinAnswers): string {
  return profile.skinType === 'sensitive' ? 'your sensitive skin' : 'your redness-prone skin';
}

function findDrawback(ingredient: Ingredient, profile: SkinAnswers): Effect | undefined {
  const { activeId, gentleCareEffect, isDrying } = ROLES[ingredient.role];
  if (needsGentleCare(profile)) {
    const skin = describeGentleCareSkin(profile);
    if (activeId && isStrongActive(activeId)) {
      return { rating: 'bad', sentence: `Likely too strong for ${skin}.` };
    }
    if (gentleCareEffect === 'irritates') {
      return { rating: 'bad', sentence: `Can irritate ${skin}.` };
    }
    if (gentleCareEffect === 'mayTingle') {
      return { rating: 'neutral', sentence: `Patch test first on ${skin}.` };
    }
  }
  if (isDrying && isDryProne(profile)) {
    return { rating: 'bad', sentence: 'Can leave your dry skin tighter.' };
  }
  if (isClogProne(profile) && COMEDOGENIC_NAMES.has(ingredient.inciName)) {
    const skin = profile.concerns.includes('acne') ? 'acne-prone' : 'oily';
    return { rating: 'bad', sentence: `Can clog pores on your ${skin} skin.` };
  }
  return undefined;
}

function findBenefit(ingredient: Ingredient, profile: SkinAnswers): Effect | undefined {
  const facts: RoleFacts = ROLES[ingredient.role];
  if (facts.isSunFilter) {
    const leavesCast =
      ingredient.role === 'mineralFilter' && profile.monkTone >= MIN_WHITE_CAST_MONK_TONE;
    const sentence = leavesCast
      ? 'Protects well, but can look white on your skin tone unless tinted.'
      : 'Helps protect your skin from the sun.';
    return { rating: 'good', sentence };
  }

  const helpsWith = facts.activeId ? ACTIVES[facts.activeId].helpsWith : (facts.helpsWith ?? []);
  const concerns = listConcerns(profile);
  const concernNames = helpsWith
    .filter((concern) => concerns.includes(concern))
    .slice(0, MAX_NAMED_CONCERN_COUNT)
    .map((concern) => CONCERN_LABELS[concern].toLowerCase());
  if (concernNames.length > 0) {
    return { rating: 'good', sentence: `May help with your ${formatList(concernNames)}.` };
  }
  if (facts.gentleCareEffect === 'calms' && needsGentleCare(profile)) {
    return { rating: 'good', sentence: `Suits ${describeGentleCareSkin(profile)}.` };
  }
  return undefined;
}

/** Explains why an ingredient that is bad or good for other skin is neutral for this profile. */
function findNeutralEffect(ingredient: Ingredient): Effect | undefined {
  const { activeId, gentleCareEffect } = ROLES[ingredient.role];
  if (gentleCareEffect === 'irritates') {
    return { rating: 'neutral', sentence: 'Usually fine for skin like yours.' };
  }
  return activeId && { rating: 'neutral', sentence: 'Not aimed at your concerns.' };
}

/** Rates `ingredient` for `profile`. A drawback outweighs a benefit. */
export function rateIngredient(ingredient: Ingredient, profile: SkinAnswers): Verdict {
  const description = `${ROLES[ingredient.role].description}.`;
  const effect =
    findDrawback(ingredient, profile) ??
    findBenefit(ingredient, profile) ??
    findNeutralEffect(ingredient);
  if (!effect) return { rating: 'neutral', reason: description };
  return { rating: effect.rating, reason: `${description} ${effect.sentence}` };
}
