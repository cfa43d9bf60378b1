import type { SubScore } from '@domain/contracts/analyzeSkin';

import { blurPlane, detectDarkBlobs } from './filters';
import { computeMean, subtractPlanes, type Plane } from './plane';
import type { SkinSurface } from './skinSurface';

const RELIEF_SIGMA = 4;
const MOTTLING_SIGMA = 8;
const PATCH_RADIUS = 8;

/** The detail of `plane` finer than `sigma`. The second pass removes the curvature of the face. */
function extractDetail(plane: Plane, sigma: number): Plane {
  const detail = subtractPlanes(plane, blurPlane(plane, sigma));
  return subtractPlanes(detail, blurPlane(detail, sigma));
}

/** The power mean of order 1/2, which a few strong edges barely move. */
function computeTypicalAmplitude(weights: Plane, { values }: Plane): number {
  return computeMean(weights, (index) => Math.sqrt(Math.abs(values[index]!))) ** 2;
}

/** A few strong spots dominate this mean. */
function computeRootMeanSquare(weights: Plane, { values }: Plane): number {
  return Math.sqrt(computeMean(weights, (index) => values[index]! ** 2));
}

/** Returns the contrast behind each sub-score, in log units. */
export function measureContrasts(surface: SkinSurface): Record<SubScore, number> {
  const { channels, coarseGreen, faceSkin, matteSkin, creases, spots, fineGain, coarseGain } =
    surface;
  const relief = computeTypicalAmplitude(matteSkin, extractDetail(channels.green, RELIEF_SIGMA));
  const mottling = computeTypicalAmplitude(matteSkin, extractDetail(coarseGreen, MOTTLING_SIGMA));
  const patches = computeRootMeanSquare(faceSkin, detectDarkBlobs(coarseGreen, PATCH_RADIUS));
  return {
    hydration: computeMean(matteSkin, (index) => creases.values[index]!) / fineGain,
    texture: relief / coarseGain,
    clarity: computeRootMeanSquare(faceSkin, spots) / coarseGain,
    evenness: Math.sqrt(mottling * patches) / coarseGain,
  };
}
