import { BODY_SIGNALS } from './bodySignals';
import { createCorrections, normalizeMessage } from './normalizeMessage';
import { compilePhrases, toPatternSource } from './phrasePattern';
import { SKIN_SIGNALS } from './skinSignals';

const SIGNALS = { ...SKIN_SIGNALS, ...BODY_SIGNALS };

export type Signal = keyof typeof SIGNALS;

/** The signals that a message affirms. Idioms and denied symptoms are absent. */
export interface SymptomReport {
  /** True when the message has at least one of `signals`. */
  has(...signals: Signal[]): boolean;
  /** True when one of `others` is at most `maxDistance` tokens from `signal`. */
  hasNear(signal: Signal, maxDistance: number, ...others: Signal[]): boolean;
}

const CORRECTIONS = createCorrections(
  `swollen swelling swelled breathe breathing swallow swallowed swallowing throat tongue wheezing
   blister blisters blistering blistered bleeding bleeds spreading infected infection fever dizzy
   temperature vomiting nauseous shivering shingles sunburn sunburnt chemical allergic reaction
   suicide suicidal myself painful changing changed growing bigger darker healing irregular
   melanoma abscess oozing blurry vision eyelid freckle cystic scarring hives rash mole lips
   tight closing trouble struggling peeling itchy purple streak`,
  `selling sallow singles breath bleed blisters
   steak lisp change scaring threat bugger bluster blaster swilling heeling`,
);

const IDIOMS = compilePhrases(
  `bleed* (me|my \\w+) dry, bleeding (money|cash|edge|obvious|expensive), blood (pressure|flow|sugar|
  vessels?|tests?|orange|type), (hay|cabin|football|baby) ?fever, fever (pitch|dream), rash (decision|
  guard|vest|choice)s?, (be|being|too|anything) rash, blister(ing|ingly) (heat|hot|sun|cold|pace|summer), (heat|sun|weather) is blistering,
  blister packs?, (die|dying|died) (of|from) (embarrassment|shame|laughter|boredom|laughing),
  (kill|killing) myself (at|in) (the )?(gym|work), killing myself (trying|with|over), (skin|pores|face)
  (\\w+ ){0,2}(breathe?|suffocating), (suffocating|choking) my (skin|pores), sore (thumb|subject|point|loser),
  (price|cost|pill|tablet|bill|truth|fact)s? (\\w+ ){0,5}hard to swallow, pill to swallow, (makes?|making) me dizzy,
  (prices?|choices?|options) ~ (dizzy*|faint), dizzying, mole (sauce|hill|rat)s?, whack a mole,
  (shaving|razor|shave|heat|sweat) rash, swell (guy|idea|day), lump sum, boils? down, pain in the \\w+,
  growing (a|my|out|it out|the) ?(beard|stubble|moustache|mustache|hair)?, (beard|hair) growth,
  spread(s|ing)? (it|easily|evenly|well|the (cream|gel|product)), (water|room) temp*,
  (rather|want to|could) (just )?die than, breathing room, (wheez*|choking) (with|on) laugh*, swallowed my pride, swell* with pride, live (a little|laugh),
  (had|got) (\\w+ ){0,3}(fever|rash|hives|shingles|blisters) (last (month|year)|(\\w+ )?(months|years) ago|as a (kid|child)),
  chill(s)? out, breaks? me out in a sweat, (better|rather) dead than`,
  'g',
);

const NEGATOR = toPatternSource(
  `no, not, never, without, zero, nor, neither, isnt, arent, wasnt, doesnt, dont, didnt, hasnt, havent,
  nothing, avoid*, prevent*, (risk|chance|chances|odds|history) of, protect* (me )?(from|against)`,
);
const NEGATION_FILLER = toPatternSource(
  `a, an, any, the, really, even, ever, been, have, had, got, get, getting, feel, feeling, look, seem,
  seems to be, signs? of, that, very, too, at all, actually, exactly, like, to, want, real, skin, it, is`,
);
const DENIABLE_SIGNALS: readonly Signal[] = [
  'blister',
  'bleeding',
  'breathingTrouble',
  'breathless',
  'change',
  'chemicalBurn',
  'deepAcne',
  'distress',
  'faintness',
  'fever',
  'heat',
  'hives',
  'infection',
  'irregular',
  'itching',
  'pain',
  'pus',
  'raisedScar',
  'redness',
  'skinCancer',
  'spreading',
  'swelling',
  'unwell',
];
const DENIABLE_PHRASES = DENIABLE_SIGNALS.map((signal) => SIGNALS[signal]).join(',');
const DENIED_SYMPTOM = `(?:${NEGATION_FILLER} ){0,3}${toPatternSource(
  `${DENIABLE_PHRASES}, rash(?! like), sore, suicidal`,
)}\\b`;

/** Matches "no fever" and "not hot, swollen or painful". A comma continues only an "or" list. */
const DENIALS = new RegExp(
  `\\b${NEGATOR} ${DENIED_SYMPTOM}(?:(?: (?:, )?${DENIED_SYMPTOM}){0,3}(?: ,)? n?or ${DENIED_SYMPTOM}){0,3}(?! like this| this bad| so )`,
  'g',
);

const patternsBySignal = new Map<Signal, RegExp>();

function getPattern(signal: Signal): RegExp {
  const pattern = patternsBySignal.get(signal) ?? compilePhrases(SIGNALS[signal], 'g');
  patternsBySignal.set(signal, pattern);
  return pattern;
}

/** Returns the token index of each character of `text`. */
function listTokenIndexes(text: string): number[] {
  let tokenIndex = 0;
  return Array.from(text, (character) => (character === ' ' ? (tokenIndex += 1) : tokenIndex));
}

export function createSymptomReport(message: string): SymptomReport {
  const text = normalizeMessage(message, CORRECTIONS).replace(IDIOMS, ',').replace(DENIALS, ',');
  const tokenIndexes = listTokenIndexes(text);
  const tokensBySignal = new Map<Signal, Set<number>>();

  /** Returns the indexes of the tokens that `signal` matches. */
  function getTokens(signal: Signal): Set<number> {
    const tokens =
      tokensBySignal.get(signal) ??
      new Set(
        Array.from(text.matchAll(getPattern(signal))).flatMap((match) =>
          tokenIndexes.slice(match.index, match.index + match[0].length),
        ),
      );
    tokensBySignal.set(signal, tokens);
    return tokens;
  }

  function isNear(signal: Signal, tokenIndex: number, maxDistance: number): boolean {
    const tokens = getTokens(signal);
    for (let offset = -maxDistance; offset <= maxDistance; offset += 1) {
      if (tokens.has(tokenIndex + offset)) return true;
    }
    return false;
  }

  return {
    has: (...signals) => signals.some((signal) => getTokens(signal).size > 0),
    hasNear: (signal, maxDistance, ...others) =>
      Array.from(getTokens(signal)).some((tokenIndex) =>
        others.some((other) => isNear(other, tokenIndex, maxDistance)),
      ),
  };
}
