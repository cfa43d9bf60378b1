import { splitWords } from '../words/splitWords';

/** What labels claim to leave out. */
const EXCLUDED_WORDS = splitWords(`
  alcohol alcool colorant colourant color colour cruelty dye fragrance gluten lanolin oil paraben
  parfum peg perfume phthalate preservative silicone soap sulfate sulphate
`);
const EXCLUDED = `(?:(?:essential |mineral )oil|${EXCLUDED_WORDS.join('|')})s?`;
/** The earlier names in "alcohol, dye and fragrance-free". */
const EXCLUDED_SERIES = String.raw`(?:${EXCLUDED}-?,\s){0,6}${EXCLUDED}-?,?(?:\sand\s|\s?[&/]\s?)`;
const FREE = String.raw`\s?-?\s?free\b(?!\s(?:from|of)\b)|:\s?(?:none|no)\b`;

/** "Fragrance free", but not "Fragrance" followed by "Free from dyes". */
const FREE_SUFFIX = new RegExp(String.raw`\b(?:${EXCLUDED_SERIES})?${EXCLUDED}(?:${FREE})`, 'gi');

const CLEAR_NEGATION = String.raw`free[\s-](?:from|of)|without|(?:does\snot|doesn't|never)\s(?:contain|use)s?|leaves?\sout|sans|ohne|senza`;
/** These start a claim only when an excluded name follows: "No Shine Gel" is a product name. */
const POSSIBLE_NEGATION = String.raw`(?:no|zero|sin|0\s?%)(?=(?:[^.,]{0,24}?|\s\w+,\s)\b${EXCLUDED}\b)`;
const NEGATION = String.raw`(?<![\p{L}\d]|\d[.,])(?:${CLEAR_NEGATION}|${POSSIBLE_NEGATION})(?![\p{L}\d])`;
/** A negation inside parentheses is a remark on one ingredient and ends with them. */
const NOT_IN_PARENTHESES = String.raw`(?![^()]{0,60}\))`;
const LIST_START = String.raw`(?:(?:in)?active\s)?ingr[eé]dients?\s?:|\baqua\b|(?<=\n)water\b`;

/** "Free from:" starts a list that ends with its paragraph. */
const NEGATED_PARAGRAPH = new RegExp(
  String.raw`${NEGATION}${NOT_IN_PARENTHESES}\s?:\s*(?:(?!${LIST_START}|\n\n)[^.])*`,
  'giu',
);

/** A claim that is one item of a list ends with its excluded names, unless "and" or "or" follows. */
const NEGATED_ITEM = new RegExp(
  String.raw`,\s?${NEGATION}${NOT_IN_PARENTHESES}(?![^.]{0,200}\s(?:and|or|&)\s)[^,.:\n]{1,40}(?:,\s?${EXCLUDED}(?=\s?(?:[,.]|$)))*(?=[,.]|$)`,
  'giu',
);

/** Any other claim ends with its sentence, or with a line that is not left open. */
const NEGATED_SENTENCE = new RegExp(
  String.raw`${NEGATION}${NOT_IN_PARENTHESES}\s?(?:(?!${LIST_START})(?:[^.!\n]|(?<=,|\b(?:and|or|added|artificial|synthetic))\n))*`,
  'giu',
);

/** Removes the names that `text` says the product leaves out. */
export function removeClaims(text: string): string {
  return text
    .replace(FREE_SUFFIX, 'free')
    .replace(NEGATED_PARAGRAPH, '. ')
    .replace(NEGATED_ITEM, '')
    .replace(NEGATED_SENTENCE, '. ');
}
