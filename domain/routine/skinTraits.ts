import type { SkinAnswers } from '../profile/profile';

const MIN_MARK_PRONE_TONE = 5;

export function isDryProne(answers: SkinAnswers): boolean {
  return answers.skinType === 'dry' || answers.concerns.includes('dryness');
}

/** True for the Monk tones on which irritation more often leaves hyperpigmentation. */
export function isMarkProne(answers: SkinAnswers): boolean {
  return answers.monkTone >= MIN_MARK_PRONE_TONE;
}
