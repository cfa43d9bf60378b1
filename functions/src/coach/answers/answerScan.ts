import {
  SCORE_NOISE,
  SUB_SCORES,
  type ScanSummary,
  type SkinScores,
  type SubScore,
} from '@domain/contracts/analyzeSkin';
import { CONCERN_LABELS } from '@domain/profile/labels';
import { formatCount, formatList } from '@domain/text/phrases';
import { countDaysBetween, type LocalDate } from '@domain/time/localDate';

import type { CoachRequest, Question } from './question';
import { fitReply } from './replyText';

const SEVERITY_WORDS = ['no', 'mild', 'moderate', 'marked'];

const SUB_SCORE_ADVICE: Record<SubScore, string> = {
  hydration: 'Hydration reflects how dry your skin looks, and moisturising damp skin helps most.',
  texture: 'Texture reflects how smooth your skin looks, and it changes over a month or two.',
  clarity: "Clarity reflects visible spots, so keep up your treatment and don't pick.",
  evenness: 'Evenness reflects marks and patches of colour, and daily sunscreen helps most.',
};

const NO_SCAN =
  "You haven't done a skin scan yet, so I have no scores to go on. Take one from the Scan tab for an overall score, plus hydration, texture, clarity and evenness. From the second scan on, I can compare it with the previous one.";

const ACCURACY =
  'A scan is a rough guide to how your skin looks, and not a medical diagnosis. Light and camera change the scores by a few points, so scan in the same place each time and go by the overall trend.';

const ASKS_ABOUT_ACCURACY = /\b(accura\w*|reliable|trust)\b/;
const ASKS_FOR_COMPARISON =
  /\b(better|worse|improv\w*|compar\w*|chang\w*|drop\w*|up|down|previous|before|since)\b/;

function formatAge(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'yesterday' : `${dayCount} days ago`;
}

function describeChange(
  score: keyof SkinScores,
  latest: ScanSummary,
  previous: ScanSummary | undefined,
): string {
  if (!previous) return 'There is no previous scan to compare with yet.';
  const change = latest[score] - previous[score];
  if (Math.abs(change) <= SCORE_NOISE[score]) {
    return `Your ${score} score is about the same as in your previous scan (${previous[score]} then, ${latest[score]} now).`;
  }
  return `Your ${score} score is ${change > 0 ? 'up' : 'down'} ${formatCount(Math.abs(change), 'point')} on your previous scan, from ${previous[score]} to ${latest[score]}.`;
}

function describeConcerns({ concerns }: ScanSummary): string {
  const phrases = concerns
    .filter(({ severity }) => severity > 0)
    .map(
      ({ type, severity }) => `${SEVERITY_WORDS[severity]} ${CONCERN_LABELS[type].toLowerCase()}`,
    );
  return phrases.length > 0 ? `It showed ${formatList(phrases)}.` : '';
}

export function answerScan({ scans, today }: CoachRequest, { text }: Question): string {
  if (ASKS_ABOUT_ACCURACY.test(text)) return ACCURACY;
  const latest = scans.at(-1);
  const namedScore = SUB_SCORES.find((score) => text.includes(score));
  if (!latest) {
    return namedScore && /\bmeans?\b/.test(text)
      ? fitReply(SUB_SCORE_ADVICE[namedScore], NO_SCAN, '')
      : NO_SCAN;
  }

  const lowestScore = SUB_SCORES.reduce((lowest, score) =>
    latest[score] < latest[lowest] ? score : lowest,
  );
  const age = formatAge(latest.date, today);
  const result = namedScore
    ? `Your ${namedScore} score was ${latest[namedScore]} out of 100 in your last scan, ${age}.`
    : `Your last scan, ${age}, scored ${latest.overall} out of 100 overall, and your lowest score was ${lowestScore} at ${latest[lowestScore]}.`;
  const change = describeChange(namedScore ?? 'overall', latest, scans.at(-2));
  const opening = ASKS_FOR_COMPARISON.test(text) ? `${change} ${result}` : `${result} ${change}`;
  return fitReply(
    opening,
    `${SUB_SCORE_ADVICE[namedScore ?? lowestScore]} ${describeConcerns(latest)}`.trim(),
    'A scan describes appearance only, and is not a medical diagnosis.',
  );
}
