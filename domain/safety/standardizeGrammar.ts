const SINGULAR_NOUN =
  'throat|tongue|mouth|gob|face|neck|nose|chin|forehead|scalp|head|chest|skin|acne|vision|voice';

const REWRITES: readonly (readonly [RegExp, string])[] = [
  [/\b(?:him|her|them|me)sel(?:f|ves)\b/g, 'myself'],
  [/\b(?:his|her|their)\b/g, 'my'],
  [new RegExp(`\\bme (?=(?:${SINGULAR_NOUN}|lip|eye|arm|leg)s?\\b)`, 'g'), 'my '],
  // Normalisation has removed the apostrophe of "throat's".
  [new RegExp(`\\b(${SINGULAR_NOUN})s\\b`, 'g'), '$1 is'],
];

/**
 * Rewrites the possessives and reflexives of the normalised `text` in the first person, and expands
 * contractions after a body part, so that one phrase matches "my throat is" and "his throat's".
 */
export function standardizeGrammar(text: string): string {
  return REWRITES.reduce((result, [pattern, rewrite]) => result.replace(pattern, rewrite), text);
}
