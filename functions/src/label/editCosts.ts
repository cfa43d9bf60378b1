// The costs follow the recogniser's errors: it confuses similar shapes and drops narrow letters
// far more often than it replaces or invents a letter.
const CONFUSION_COST = 0.5;
const NARROW_OMISSION_COST = 0.7;
const OMISSION_COST = 1;
export const SUBSTITUTION_COST = 1.4;
const INSERTION_COST = 1.4;

const NARROW_LETTERS = 'ILTRF';
const SIMILAR_SHAPES = [
  'IL1',
  'IT',
  'LT',
  'IJ',
  'O0Q',
  'OD',
  'OC',
  'GQ',
  'FT',
  'EF',
  'CG',
  'VY',
  'MN',
  'S5',
  'B8',
];

const ASCII_CHARACTERS = Array.from({ length: 128 }, (_, code) => String.fromCharCode(code));

// A digit is never omitted, inserted or replaced by another digit: CI 42090 is not CI 42080.
function isDigit(character: string): boolean {
  return /\d/.test(character);
}

function getSubstitutionCost(actual: string, expected: string): number {
  if (actual === expected) return 0;
  if (SIMILAR_SHAPES.some((shapes) => shapes.includes(actual) && shapes.includes(expected))) {
    return CONFUSION_COST;
  }
  return isDigit(actual) || isDigit(expected) ? Infinity : SUBSTITUTION_COST;
}

function getOmissionCost(expected: string): number {
  if (isDigit(expected)) return Infinity;
  return NARROW_LETTERS.includes(expected) ? NARROW_OMISSION_COST : OMISSION_COST;
}

function getInsertionCost(actual: string): number {
  if (isDigit(actual)) return Infinity;
  // A slash or a parenthesis is often read as I or l.
  return 'IL'.includes(actual) ? NARROW_OMISSION_COST : INSERTION_COST;
}

/** Indexed by the code of the recognised character, then by the code of the expected one. */
export const SUBSTITUTION_COSTS = ASCII_CHARACTERS.map((actual) =>
  ASCII_CHARACTERS.map((expected) => getSubstitutionCost(actual, expected)),
);
/** Indexed by the code of the expected character. */
export const OMISSION_COSTS = ASCII_CHARACTERS.map(getOmissionCost);
/** Indexed by the code of the recognised character. */
export const INSERTION_COSTS = ASCII_CHARACTERS.map(getInsertionCost);
