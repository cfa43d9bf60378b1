import { BODY_SIGNALS } from './bodySignals';
import { DESCRIPTOR_SIGNALS } from './descriptorSignals';
import { EXTENT_SIGNALS } from './extentSignals';
import { MOOD_SIGNALS } from './moodSignals';
import { removeNonSymptoms } from './nonSymptoms';
import { createCorrections, normalizeMessage } from './normalizeMessage';
import { compilePhrases } from './phrasePattern';
import { SKIN_SIGNALS } from './skinSignals';
import { standardizeGrammar } from './standardizeGrammar';

const SIGNALS = {
  ...SKIN_SIGNALS,
  ...EXTENT_SIGNALS,
  ...BODY_SIGNALS,
  ...MOOD_SIGNALS,
  ...DESCRIPTOR_SIGNALS,
};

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
  const text = removeNonSymptoms(standardizeGrammar(normalizeMessage(message, CORRECTIONS)));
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
