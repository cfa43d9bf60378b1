import { convertLogToLinear } from './channels';
import type { Point } from './landmarks';
import {
  applyRamp,
  computeMean,
  computeQuantile,
  copyPlane,
  type PixelFunction,
  type Plane,
} from './plane';

const { floor, max } = Math;

const HIGHLIGHT_QUANTILE = 0.95;
/** The matte weight falls from 1 to 0 between these log excesses over the median skin level. */
const MATTE_EXCESS = -0.04;
const HIGHLIGHT_EXCESS = 0.08;

export interface Highlights {
  /** The log ratio of the highlights to the median skin: specular relative to diffuse light. */
  gloss: number;
  /** The light of each pixel above the median skin, in absolute linear units. */
  getShine: PixelFunction;
  /** 1 on matte pixels and 0 on highlights. */
  matteWeights: Plane;
}

/** Subtracts the linear trend along `across`, which a lamp or window on one side causes. */
function removeSideLight(level: Plane, weights: Plane, across: Point): Plane {
  const getPosition = (index: number): number =>
    (index % level.width) * across.x + floor(index / level.width) * across.y;
  const centre = computeMean(weights, getPosition);
  const variance = computeMean(weights, (index) => (getPosition(index) - centre) ** 2);
  const covariance = computeMean(
    weights,
    (index) => (getPosition(index) - centre) * level.values[index]!,
  );
  const slope = variance === 0 ? 0 : covariance / variance;
  const evenLevel = copyPlane(level);
  for (let index = 0; index < evenLevel.values.length; index++) {
    evenLevel.values[index]! -= slope * (getPosition(index) - centre);
  }
  return evenLevel;
}

/** Separates highlights from matte skin in `level`, the smoothed log green channel. */
export function findHighlights(level: Plane, weights: Plane, across: Point): Highlights {
  const evenLevel = removeSideLight(level, weights, across);
  const getLevel: PixelFunction = (index) => evenLevel.values[index]!;
  const median = computeQuantile(weights, 0.5, getLevel);
  const medianLight = convertLogToLinear(median);
  return {
    gloss: computeQuantile(weights, HIGHLIGHT_QUANTILE, getLevel) - median,
    getShine: (index) => max(0, convertLogToLinear(getLevel(index)) - medianLight),
    matteWeights: applyRamp(copyPlane(evenLevel), median + HIGHLIGHT_EXCESS, median + MATTE_EXCESS),
  };
}
