/** What labels claim to leave out. */
const EXCLUDED = String.raw`(?:fragrance|perfume|parfum|alcohol|alcool|colou?rant|colou?r|preservative|peg|paraben|sul(?:f|ph)ate|silicone|dye|soap|(?:essential |mineral )?oil|phthalate|lanolin|gluten|cruelty)s?`;

/** "Fragrance free" and "alcohol, dye and fragrance-free", but not "Fragrance. Free from dyes". */
const FREE_SUFFIX = new RegExp(
  String.raw`\b(?:(?:${EXCLUDED}-?,\s){0,6}${EXCLUDED}-?,?(?:\sand\s|\s?[&/]\s?))?${EXCLUDED}(?:\s?-?\s?free\b(?!\s(?:from|of)\b)|:\s?(?:none|no)\b)`,
  'gi',
);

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
    .replace(NEGATED_SENTENCE, '. ');
}
