import { readLogChannels, type LogChannels } from './channels';
import type { FaceCrop } from './cropFace';
import { blurInPlace, blurPlane, detectDarkBlobs, detectDarkLines } from './filters';
import { findHighlights } from './highlights';
import { getFaceAxes } from './landmarks';
import { applyRamp, multiplyPlanes, subtractPlanes, type PixelFunction, type Plane } from './plane';
import { drawRegion, type RegionName } from './regions';
import { createSkinMask } from './skinMask';

// Every sigma and radius is in crop pixels.
const FINE_SIGMA = 1;
const MEDIUM_SIGMA = 2;
const COARSE_SIGMA = 3.3;
const FEATHER_SIGMA = 2.5;
const CREASE_RADIUS = 2;
export const SPOT_RADIUS = 5;

/**
 * Specular light follows the surface while diffuse light is blurred beneath it, so the same relief
 * has more contrast on glossy skin, most of all at fine scales. The gain is 1 + coefficient * gloss.
 */
const FINE_GLOSS_COEFFICIENT = 4;
const COARSE_GLOSS_COEFFICIENT = 2;

/** The planes that the sub-scores and the concerns share. */
export interface SkinSurface {
  /** The log channels, smoothed to the scale of a small blemish. */
  channels: LogChannels;
  /** The log green channel, smoothed to the scale of a patch of pigment. */
  coarseGreen: Plane;
  /** Pixel weights: bare skin anywhere, on the whole face, and on the matte upper face. */
  bareSkin: Plane;
  faceSkin: Plane;
  matteSkin: Plane;
  creases: Plane;
  spots: Plane;
  getShine: PixelFunction;
  /** The divisors that remove the effect of gloss from fine and from coarser contrast. */
  fineGain: number;
  coarseGain: number;
}

/** Fades a region towards its outline, so that a small landmark error moves no score. */
function drawFeatheredRegion({ image, landmarks }: FaceCrop, regionName: RegionName): Plane {
  return applyRamp(blurInPlace(drawRegion(image, landmarks, regionName), FEATHER_SIGMA), 0.5, 1);
}

/** Contrast is read from green: melanin and haemoglobin both absorb it, and it rarely clips. */
export function createSkinSurface(crop: FaceCrop): SkinSurface {
  const { red, green, blue } = readLogChannels(crop.image);
  const fineGreen = blurPlane(green, FINE_SIGMA);
  const coarseGreen = blurPlane(green, COARSE_SIGMA);
  const channels = {
    red: blurInPlace(red, MEDIUM_SIGMA),
    green: blurPlane(green, MEDIUM_SIGMA),
    blue: blurInPlace(blue, MEDIUM_SIGMA),
  };
  const bareSkin = createSkinMask(channels, subtractPlanes(green, fineGreen), crop.landmarks);
  const upperFaceSkin = multiplyPlanes(drawFeatheredRegion(crop, 'upperFace'), bareSkin);
  const { across } = getFaceAxes(crop.landmarks);
  const { gloss, getShine, matteWeights } = findHighlights(coarseGreen, upperFaceSkin, across);
  return {
    channels,
    coarseGreen,
    bareSkin,
    faceSkin: multiplyPlanes(drawFeatheredRegion(crop, 'wholeFace'), bareSkin),
    matteSkin: multiplyPlanes(upperFaceSkin, matteWeights),
    creases: detectDarkLines(fineGreen, CREASE_RADIUS),
    spots: detectDarkBlobs(channels.green, SPOT_RADIUS),
    getShine,
    fineGain: 1 + FINE_GLOSS_COEFFICIENT * gloss,
    coarseGain: 1 + COARSE_GLOSS_COEFFICIENT * gloss,
  };
}
