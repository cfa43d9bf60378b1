import type { Budget, Concern, FacialHair, SkinType } from './profile';

export const SKIN_TYPE_LABELS: Record<SkinType, string> = {
  oily: 'Oily',
  dry: 'Dry',
  combination: 'Combination',
  normal: 'Normal',
  sensitive: 'Sensitive',
};

export const CONCERN_LABELS: Record<Concern, string> = {
  acne: 'Acne',
  dryness: 'Dryness',
  oiliness: 'Oiliness',
  darkSpots: 'Dark spots',
  redness: 'Redness',
  wrinkles: 'Wrinkles',
  texture: 'Texture',
  dullness: 'Dullness',
};

export const BUDGET_LABELS: Record<Budget, string> = {
  low: 'Budget',
  mid: 'Mid-range',
  high: 'Premium',
};

export const FACIAL_HAIR_LABELS: Record<FacialHair, string> = {
  cleanShaven: 'Clean-shaven',
  stubble: 'Stubble',
  beard: 'Beard',
};
