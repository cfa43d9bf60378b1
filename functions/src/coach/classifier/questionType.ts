import { compilePhrases, type PhraseList } from '@domain/safety/phrasePattern';

import type { QuestionType } from '../knowledge/topic';

/** In priority order, because "how often" contains "how" and "what causes" contains "what". */
const TYPE_PHRASES: readonly (readonly [QuestionType, PhraseList])[] = [
  [
    'howOften',
    `how (often|frequently|regularly), how many (times|days|nights), times (a|per) (day|week),
    (can|should|ok|okay|bad|fine|safe) ~ (\\w+ ){0,4}(every ?day|every night|daily|nightly|twice a day),
    (every ?day|every night|daily|nightly|twice a day) (too much|or|ok|okay)`,
  ],
  [
    'when',
    `^when, when (is|does) (the|it), (and|so|but) when, when (do|should|can|will|to),
    what (time|age), best time, how (long|soon), (morning|am|day) or (at )?(night|pm|evening),
    (night|pm|evening) or (in the )?(morning|am|day), before or after, (go|use|put|apply)* ~ in the morning`,
  ],
  [
    'why',
    `why, how come, what ~ (causes?|causing), whats (causing|the point|the deal), reason,
     (do i|should i) ~ (need|bother)`,
  ],
  [
    'which',
    `which, recommend*, suggest*, best(?! way), what (kind|type|sort|strength|percent*|products?|ingredients?),
    (what|whats) ~ (buy|get(?! rid)|look for|good|suits?), what (should|can|do) i use, any good \\w+, recs?`,
  ],
  ['how', '(?<!matter )how(?! (does|do) ~ work), best way'],
];

/** A topic's summary answers a request for a remedy more directly than its method does. */
const ASKS_FOR_REMEDY =
  compilePhrases(`rid of, fix, clear, stop, prevent, avoid, reduce, fade, control, cure, tame, deal with,
  smooth, soften, look after, treat (\\w+ )?(acne|scars), not get, shrink`);

const TYPE_PATTERNS = TYPE_PHRASES.map(
  ([type, phrases]) => [type, compilePhrases(phrases)] as const,
);

/** Returns the type of question that the normalised `text` asks, or null when the summary answers it. */
export function findQuestionType(text: string): QuestionType | null {
  const type = TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
  return type === 'how' && ASKS_FOR_REMEDY.test(text) ? null : type;
}
