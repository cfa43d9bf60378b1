/** What labels claim to leave out. */
const EXCLUDED = String.raw`(?:fragrance|perfume|parfum|alcohol|paraben|sul(?:f|ph)ate|silicone|dye|soap|(?:essential |mineral )?oil|phthalate|lanolin|gluten|cruelty)s?`;

/** "Fragrance free" and "alcohol, dye and fragrance-free", but not "Fragrance. Free from dyes". */
const FREE_SUFFIX = new RegExp(
  String.raw`\b(?:(?:${EXCLUDED}-?,\s){0,6}${EXCLUDED}-?,?(?:\sand\s|\s?[&/]\s?))?${EXCLUDED}\s?-?\s?free\b(?!\s(?:from|of)\b)`,
  'gi',
);

const NEGATION = String.raw`(?<![\p{L}\d.,-])(?:free[\s-](?:from|of)|without|(?:does\snot|doesn't|never)\s(?:contain|use)s?|no(?![.\s]{0,2}\d)|zero|0\s?%|sans|ohne|senza|sin)(?![\p{L}])`;
/** A negation inside parentheses is a remark on one ingredient and ends with them. */
const NOT_IN_PARENTHESES = String.raw`(?![^()]{0,60}\))`;
const LIST_START = String.raw`(?:(?:in)?active\s)?ingr[eé]dients?\s?:|\baqua\b|(?<=\n)water\b`;

/** "Free from:" starts a list that ends with its paragraph. */
const NEGATED_PARAGRAPH = new RegExp(
  String.raw`${NEGATION}${NOT_IN_PARENTHESES}\s?:\s*(?:(?!${LIST_START}|\n\n)[^.])*`,
  'giu',
);

/** Any other negation ends with its sentence, or with a line that is not left open. */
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
