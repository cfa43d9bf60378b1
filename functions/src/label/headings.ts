export const ACTIVE_TITLE = 'Active ingredients';
export const DEFAULT_TITLE = 'Ingredients';
const INACTIVE_TITLE = 'Inactive ingredients';
export const OPTIONAL_TITLE = 'May contain';

/** The headings that introduce a list, each with the title that the rebuilt text gives it. */
export const LIST_TITLES = new Map([
  ['INGREDIENTS', DEFAULT_TITLE],
  ['INGREDIENT', DEFAULT_TITLE],
  ['INGREDIENTES', DEFAULT_TITLE],
  ['INGREDIENTI', DEFAULT_TITLE],
  ['INCI', DEFAULT_TITLE],
  ['ACTIVE INGREDIENTS', ACTIVE_TITLE],
  ['ACTIVE INGREDIENT', ACTIVE_TITLE],
  ['INACTIVE INGREDIENTS', INACTIVE_TITLE],
  ['OTHER INGREDIENTS', INACTIVE_TITLE],
  ['MAY CONTAIN', OPTIONAL_TITLE],
  ['PEUT CONTENIR', OPTIONAL_TITLE],
]);

/** Phrases that end a list. Ingredient names after them are mentions, as in "free from alcohol". */
export const OTHER_HEADINGS = [
  'DIRECTIONS',
  'WARNINGS',
  'CAUTION',
  'FREE FROM',
  'FREE OF',
  'WITHOUT',
  'CONTAINS NO',
  'NOT CONTAIN',
  'MADE IN',
  'DISTRIBUTED BY',
];
