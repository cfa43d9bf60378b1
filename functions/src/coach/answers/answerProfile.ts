import { BUDGET_LABELS, CONCERN_LABELS } from '@domain/profile/labels';
import { formatList } from '@domain/text/phrases';

import type { CoachRequest, Question } from './question';
import { fitReply } from './replyText';

export function answerProfile({ profile }: CoachRequest, { text }: Question): string {
  const concerns = [...new Set(profile.concerns)].map((concern) =>
    CONCERN_LABELS[concern].toLowerCase(),
  );
  const facts = [
    { pattern: /\btype\b/, sentence: `Your skin type is ${profile.skinType}.` },
    {
      pattern: /\b(tone|shade|monk|colou?r|swatch)\b/,
      sentence: `Your skin tone is ${profile.monkTone} of 10 on the Monk scale.`,
    },
    {
      pattern: /\b(concerns?|problems?|issues?|goals?)\b/,
      sentence:
        concerns.length > 0
          ? `You chose to work on ${formatList(concerns)}.`
          : "You haven't chosen any concerns.",
    },
    {
      pattern: /\b(budget|price|tier|spend)\b/,
      sentence: `Your budget is ${profile.budget}, so ${BUDGET_LABELS[profile.budget].toLowerCase()} picks come first.`,
    },
  ];
  const askedFacts = facts.filter(({ pattern }) => pattern.test(text));
  if (/\b(age|old)\b/.test(text) && askedFacts.length === 0) {
    return "I don't know your age. I see only your skin type, tone, concerns, budget and facial hair.";
  }
  const sentences = [...new Set([...askedFacts, ...facts])].map(({ sentence }) => sentence);
  const summary = sentences.join(' ');
  return /\b(change|edit|update)\b/.test(text)
    ? fitReply('You can change your answers in Settings.', summary, '')
    : fitReply(summary, '', 'You can change any of this in Settings.');
}
