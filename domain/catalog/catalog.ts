import type { StepType } from '../routine/routine';
import type { Product } from './product';
import { CLEANSERS } from './products/cleansers';
import { CLEAR_SUNSCREENS } from './products/clearSunscreens';
import { CREAM_MOISTURISERS } from './products/creamMoisturisers';
import { GENTLE_TREATMENTS } from './products/gentleTreatments';
import { LIGHT_MOISTURISERS } from './products/lightMoisturisers';
import { MINERAL_SUNSCREENS } from './products/mineralSunscreens';
import { STRONG_TREATMENTS } from './products/strongTreatments';

/** docs/routines.md gives the sources and the criteria for inclusion. */
export const CATALOG: Record<StepType, readonly Product[]> = {
  cleanser: CLEANSERS,
  treatment: [...STRONG_TREATMENTS, ...GENTLE_TREATMENTS],
  moisturiser: [...LIGHT_MOISTURISERS, ...CREAM_MOISTURISERS],
  sunscreen: [...CLEAR_SUNSCREENS, ...MINERAL_SUNSCREENS],
};
