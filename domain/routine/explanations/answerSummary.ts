import type { Concern, SkinType } from '../../profile/profile';
import type { LeadingConcern, TextBySkinType } from './explanation';

const SKIN_TYPE_CLAUSES: TextBySkinType = {
  oily: 'your skin is oily',
  dry: 'your skin is dry',
  combination: 'you have combination skin',
  normal: 'your skin is normal',
  sensitive: 'your skin is sensitive',
};

/** Each predicate has the skin as its subject. */
const CONCERN_PREDICATES: Record<Concern, string> = {
  acne: 'breaks out',
  redness: 'shows redness',
  darkSpots: 'has dark spots',
  wrinkles: 'shows some lines',
  texture: 'feels rough',
  oiliness: 'gets shiny',
  dullness: 'looks dull',
  dryness: 'gets tight or flaky',
};

/** The concerns that contrast with each skin type, which are joined with "but". */
const CONTRASTING_CONCERNS: Partial<Record<SkinType, Concern>> = {
  oily: 'dryness',
  dry: 'oiliness',
};

function getConjunction(skinType: SkinType, concern: Concern): string {
  if (skinType === 'combination') return 'that';
  return skinType === 'normal' || CONTRASTING_CONCERNS[skinType] === concern ? 'but' : 'and';
}

/** Returns a sentence such as "You said your skin is oily and breaks out." */
export function summarizeAnswers(skinType: SkinType, concern: LeadingConcern): string {
  const opening = `You said ${SKIN_TYPE_CLAUSES[skinType]}`;
  if (concern === 'none') return `${opening}, with no particular concerns.`;
  return `${opening} ${getConjunction(skinType, concern)} ${CONCERN_PREDICATES[concern]}.`;
}
