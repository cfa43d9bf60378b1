import { distance } from 'fastest-levenshtein';

import { createCorrections, normalizeMessage } from '@domain/safety/normalizeMessage';
import { compilePhrases, type PhraseList } from '@domain/safety/phrasePattern';

const CORRECTIONS = createCorrections(
  `acne pimple pimples razor shave shaving beard ingrown bumps routine streak scan score skin oily
   greasy scars pores serum toner lotion cream scrub sweat redness flaky purging circles stubble
   scalp expired evening morning results chapped profile level retinol cleanser wrinkles sunburn`,
  `having saving shaved shaves bread bared steak sacn scare scares socre sink pimp pumps
   cleaner cleanse retinal chaped result circle wrinkle expire paring`,
);

/** Long words that are often misspelt by more than one letter. */
const TECHNICAL_WORDS = `moisturiser moisturizer moisturise moisturize moisturising moisturizing
  niacinamide salicylic hyaluronic benzoyl peroxide adapalene tretinoin isotretinoin accutane azelaic
  glycolic retinol retinoid retinoids sunscreen exfoliate exfoliant exfoliating exfoliation rosacea
  eczema psoriasis dandruff blackhead blackheads whitehead whiteheads dermatologist hyperpigmentation
  ceramides comedogenic cleanser aftershave ingredients`.split(/\s+/);

const VALID_WORDS = new Set([...TECHNICAL_WORDS, 'cleaner', 'cleanse', 'cleansed', 'retinal']);
const MIN_FUZZY_LENGTH = 6;
const MIN_TWO_EDIT_LENGTH = 9;

const SYNONYMS: Record<string, PhraseList> = {
  sunscreen:
    'sunscreens, sun ?(block|cream|lotion|protection)s?, sun screens?, sun ?tan (lotion|cream)',
  moisturiser: 'moisturi[sz]ers?, (face|facial) (creams?|lotions?), moisturi[sz]ing (cream|lotion)',
  moisturise: 'moisturi[sz](e|ed|es|ing)',
  cleanser: 'cleansers, (face|facial) ?(wash|washes|cleaners?|cleansers?|soap)',
  pimple: 'zit, plook',
  pimples: 'zits, plooks',
  breakouts: 'break ?outs?',
  blackheads: 'black ?heads?',
  whiteheads: 'white ?heads?',
  adapalene: 'diff?er[ia]ne?',
  tretinoin: 'tret, retin a',
  'benzoyl peroxide': 'benz(o|oy|y)l( peroxide)?, bpo?, panoxyl, benzac, acnecide',
  'salicylic acid': 'salicylic( acid)?, sal acid, bhas?, stridex',
  'vitamin c': 'vit(amin)? ?c, (l )?ascorbic( acid)?',
  'hyaluronic acid': 'hyaluronic( acid)?, ha(?= serum)',
  'azelaic acid': '(azelaic|azaleic|azelic)( acid)?, finacea',
  niacinamide: 'vit(amin)? b3, nicotinamide',
  dermatologist: 'derms?, dermatologists, skin (doc|doctor|specialist)',
  aftershave: 'after shave(?! (i|my|the|it)), aftershaves',
  'check in': 'check ?ins?',
  skincare: 'skin care',
};

const SYNONYM_PATTERNS = Object.entries(SYNONYMS).map(
  ([term, phrases]) => [compilePhrases(phrases, 'g'), term] as const,
);

function correctTechnicalWord(word: string): string {
  if (word.length < MIN_FUZZY_LENGTH || VALID_WORDS.has(word)) return word;
  const maxDistance = word.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1;
  return (
    TECHNICAL_WORDS.find((known) => known[0] === word[0] && distance(word, known) <= maxDistance) ??
    word
  );
}

/** Normalises `message`, corrects its spelling and gives each concept one name. */
export function normalizeQuestion(message: string): string {
  const text = normalizeMessage(message, CORRECTIONS)
    .split(' ')
    .map(correctTechnicalWord)
    .join(' ');
  return SYNONYM_PATTERNS.reduce((result, [pattern, term]) => result.replace(pattern, term), text);
}
