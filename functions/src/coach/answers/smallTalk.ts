import { compilePhrases, type PhraseList } from '@domain/safety/phrasePattern';

const INVITATION = 'Ask me about your skin, shaving or your routine.';

/** Each phrase must match the whole message. */
const SMALL_TALK: readonly (readonly [PhraseList, string])[] = [
  [
    '(hi+|hey+|hello|hiya|yo|sup|howdy|(good )?(morning|evening)|whats up)( (there|coach|mate|man|bro))?( how are you)?, how are you',
    `Hello. ${INVITATION}`,
  ],
  [
    `((ok|okay|great|cool|nice|perfect|got it) )?(thanks|thank you|thx|ty|cheers|ta)( (a lot|so much|coach|mate|man|bro))?,
    ok, okay, cool, great, nice, perfect, got it, will do, makes sense, bye`,
    "Any time. I'm here when you have another skincare question.",
  ],
  [
    `(who|what) are you, are you (a |an )?(real )?(ai|bot|robot|human|person|real|doctor|dermatologist|chatgpt)( or ~ \\w+)?,
    what can (you do|i ask( you)?|you help( me)? with), how do you work, help`,
    `I'm an automated skincare coach, not a person or a doctor. I match your question to written answers and fit them to your profile, scans and check-ins. ${INVITATION}`,
  ],
];

const SMALL_TALK_PATTERNS = SMALL_TALK.map(
  ([phrases, reply]) => [new RegExp(`^${compilePhrases(phrases).source}$`), reply] as const,
);

/** Returns the reply to a normalised `text` that is only a greeting, thanks or punctuation. */
export function findSmallTalkReply(text: string): string | null {
  const words = text.replace(/ ?[.,?]/g, '').trim();
  if (words === '') return `I can only read English text. ${INVITATION}`;
  return SMALL_TALK_PATTERNS.find(([pattern]) => pattern.test(words))?.[1] ?? null;
}
