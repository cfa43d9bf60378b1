import { listWords, normalizeName } from '../names/normalizeName';
import { isSpelledCorrectly } from '../names/spelling';
import { splitWords } from '../words/splitWords';

/** Words that join a sentence. A name beside one is mentioned, not listed: "rinse with water". */
const LINKING_WORDS = splitWords(`
  AN ARE AS AT BE BY CAN CONTAIN CONTAINS FOR FREE FROM HAS HAVE HELPS IF IN INTO IS IT ITS MAY NOT OF
  ON OR OUR PLUS THAT THE THEN THIS TO WHEN WHICH WILL WITH YOU YOUR AVEC DANS DES EST LES PAR POUR
  SONT SUR UNE AUS MIT UND
`);

/** Words of the directions, claims, product names and addresses around a list. */
const PACKAGING_WORDS = splitWords(`
  ACNE AFTER APPLY AVOID BALM BATCH BEFORE BEST BIOLOGIQUE CALL CARE CAUTION CHILDREN CLEANSER COM
  COMMENTS COMPLEX COSMOS CREAM CREME DAILY DERIVED DERMATOLOGICALLY DERMATOLOGIST DERMATOLOGISTS
  DIRECTIONS DISTRIBUTED DRUG DRY ECOCERT EVENING EXP EXTERNAL EYES FACE FACIAL FACTS FIL FL FORMULA
  FRIENDLY GENTLE GENTLY GMBH HTTP HTTPS HYDRATES HYDRATING HYPOALLERGENIC INC INFORMATION KEEP LLC
  LOT LOTION LTD MADE MASSAGE MEN ML MOISTURISER MOISTURISING MOISTURIZER MOISTURIZING MORNING
  NATURALLY NET NIGHT NONCOMEDOGENIC COMEDOGENIC ONLY ORGANIC ORIGIN ORIGINE OZ PAT PATENT PLEASE
  PRODUCT PROTECTANT PURPOSE PURPOSES QUESTIONS RECYCLABLE RESISTANT RINSE SENSITIVE SERUM SHAKE SKIN
  SOOTHES SPF STEP STORE SUITABLE SUNSCREEN TESTED TONER TREATMENT UNSCENTED USE USES VEGAN WARNING
  WARNINGS WASH WWW
`);

const LINKING_WORD_SET = new Set(LINKING_WORDS);
const PROSE_WORD_SET = new Set([...LINKING_WORDS, ...PACKAGING_WORDS]);
const MAX_UNKNOWN_NAME_WORD_COUNT = 6;

/** The French half of a bilingual name, as in "Yeast Extract/Extrait de levure". */
const TRANSLATION = /^(?:EXTRAIT|HUILE|CIRE|BEURRE|PROTEINE|EAU|TERRE|GOMME|JUS|ACIDE|ALCOOL)\b/;

function listOuterWords(text: string): string[] {
  return listWords(text.replace(/\([^()]*\)/g, ' ').toUpperCase());
}

export function isLinkingWord(word: string): boolean {
  return listOuterWords(word).some((part) => LINKING_WORD_SET.has(part));
}

export function isTranslation(text: string): boolean {
  return TRANSLATION.test(normalizeName(text));
}

/** True when the unidentified `text` is a sentence, a heading or a code rather than a name. */
export function isProse(text: string): boolean {
  const words = listOuterWords(text);
  if (words.length > 1 && isSpelledCorrectly(words.join(' ')) && !words.some(isLinkingWord)) {
    return words.every((word) => PROSE_WORD_SET.has(word));
  }
  return (
    !words.some((word) => word.length > 2) ||
    words.length > MAX_UNKNOWN_NAME_WORD_COUNT ||
    words.some((word) => PROSE_WORD_SET.has(word)) ||
    /\d{4}|@/.test(text)
  );
}
