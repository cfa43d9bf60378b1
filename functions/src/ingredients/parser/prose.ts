import { listWords, normalizeName } from '../names/normalizeName';
import { correctSpelling, isSpelledCorrectly } from '../names/spelling';
import { splitWords } from '../words/splitWords';

/** Words that join a sentence. A name beside one is mentioned, not listed: "rinse with water". */
const LINKING_WORDS = splitWords(`
  AN ARE AT AUS AVEC BE BY CAN CONTAIN CONTAINS DANS DES EST FOR FREE FROM HAS HAVE HELPS IF IN
  INTO IS IT ITS LES MAY MIT NOT OF ON OR OUR PAR PLUS POUR SANS SONT SUR THAT THE THEN THIS TO UND
  UNE WHEN WHICH WILL WITH WITHOUT YOU YOUR
`);

/** Words of the directions, claims, product names, purposes and addresses around a list. */
const PACKAGING_WORDS = splitWords(`
  ACNE AFTER ANTIOXIDANT APPLY AVOID BALM BATCH BEFORE BEST BIOLOGIQUE BLEND CALL CARE CAUTION
  CHILDREN CLEANSER COM COMEDOGENIC COMMENTS COMPLEX COSMOS CREAM CREME DAILY DERIVED
  DERMATOLOGICALLY DERMATOLOGIST DERMATOLOGISTS DIRECTIONS DISTRIBUTED DRUG DRY ECOCERT EMOLLIENT
  EMULSIFIER EVENING EXP EXTERNAL EYES FACE FACIAL FACTS FIL FL FORMULA FRIENDLY GENTLE GENTLY GMBH
  HTTP HTTPS HUMECTANT HYDRATES HYDRATING HYPOALLERGENIC INC INFORMATION KEEP LLC LOT LOTION LTD
  MADE MASSAGE MEN ML MOISTURISER MOISTURISING MOISTURIZER MOISTURIZING MORNING NATURALLY NET NIGHT
  NO NONCOMEDOGENIC ONLY ORGANIC ORIGIN ORIGINE OZ PAT PATENT PERCENT PLEASE PRESERVATIVE PRODUCT
  PROTECTANT PROTECTION PURPOSE PURPOSES QUESTIONS RECYCLABLE RESISTANT RINSE SCENT SENSITIVE SERUM
  SHAKE SHOW SKIN SOLVENT SOOTHES SPF STEP STORE SUITABLE SUNSCREEN SUNSCREENS SURFACTANT TECHNOLOGY
  TESTED THICKENER TONER TREATMENT UNSCENTED USE USES VEGAN WARNING WARNINGS WASH WWW
`);

const LINKING_WORD_SET = new Set(LINKING_WORDS);
const PROSE_WORD_SET = new Set([...LINKING_WORDS, ...PACKAGING_WORDS]);
const MAX_UNKNOWN_NAME_WORD_COUNT = 6;
const COLOUR_INDEX = /^CI ?\d+$/i;

/** The French half of a bilingual name, as in "Yeast Extract/Extrait de levure". */
const TRANSLATION =
  /^(?:EXTRAIT|HUILE|CIRE|BEURRE|PROTEINE|EAU|TERRE|GOMME|JUS|ACIDE|ALCOOL|POUDRE)\b/;

function listOuterWords(text: string): string[] {
  return listWords(text.replace(/\([^()]*\)/g, ' ').toUpperCase());
}

export function hasLinkingWord(text: string): boolean {
  return listOuterWords(text).some((word) => LINKING_WORD_SET.has(word));
}

/** True when `word` is neither a vocabulary word nor a misspelling of one. */
export function isForeignWord(word: string): boolean {
  return !isSpelledCorrectly(correctSpelling(listOuterWords(word).join(' ')));
}

export function isTranslation(text: string): boolean {
  return TRANSLATION.test(normalizeName(text));
}

/** True when the unidentified `text` is a sentence, a heading or a code rather than a name. */
export function isProse(text: string): boolean {
  if (COLOUR_INDEX.test(text)) return false;
  const words = listOuterWords(text);
  // Some packaging words also occur in names, as in "Calf Skin Hydrolysate".
  if (words.length > 1 && isSpelledCorrectly(words.join(' ')) && !hasLinkingWord(text)) {
    return words.every((word) => PROSE_WORD_SET.has(word));
  }
  return (
    !words.some((word) => word.length > 2) ||
    words.length > MAX_UNKNOWN_NAME_WORD_COUNT ||
    words.some((word) => PROSE_WORD_SET.has(word)) ||
    /\d{4}|@/.test(text)
  );
}

const MAX_ITEM_LENGTH = 60;
/** A size, a price, an address, or the rest of a removed claim. */
const NON_ITEM = /\d\s?(?:ml|g|oz|fl|m)\b|[@$£€]|www|\bfree\b|\d{6}/i;
/** Packaging words that also end the name of a list item: "Hydra Complex". */
const ITEM_NAME_END =
  /\b(?:blend|complex|emulsifier|preservative|scent|technology|thickener)s?\W*$/i;

/** True when `text`, which `isProse` rejects, can still be an item between two names. */
export function isPossibleItem(text: string): boolean {
  return text.length <= MAX_ITEM_LENGTH && /\p{L}/u.test(text) && !NON_ITEM.test(text);
}

/** True when such a `text` is an item even at either end of a list: "AH-8", "Hydra Complex". */
export function isProbableItem(text: string): boolean {
  const hasProseWord = listOuterWords(text).some((word) => PROSE_WORD_SET.has(word));
  return (
    isPossibleItem(text) && !hasLinkingWord(text) && (!hasProseWord || ITEM_NAME_END.test(text))
  );
}
