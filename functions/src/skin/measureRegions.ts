import { FACE_REGIONS, type FaceRegion, type VisibleConcern } from '@domain/contracts/analyzeSkin';

import { convertCodeToLog } from './channels';
import { detectDarkBlobs, detectDarkLines } from './filters';
import type { Landmarks } from './landmarks';
import {
  computeMean,
  computeQuantile,
  computeRamp,
  computeSum,
  multiplyPlanes,
  subtractPlanes,
  type PixelFunction,
} from './plane';
import { drawRegion } from './regions';
import { SPOT_RADIUS, type SkinSurface } from './skinSurface';

const WRINKLE_RADIUS = 3;
/** The blob responses, in log units, between which a spot goes from invisible to distinct. */
const FAINT_DARK_CONTRAST = 0.04;
const DISTINCT_DARK_CONTRAST = 0.08;
const FAINT_RED_CONTRAST = 0.022;
const DISTINCT_RED_CONTRAST = 0.045;
/** The red-green share of a spot's green contrast. Melanin also absorbs red; haemoglobin does not. */
const BROWN_SPOT_SHARE = 0.35;
const RED_SPOT_SHARE = 0.55;
/** The log red-green ratio of skin in a photo without boosted saturation. */
const NATURAL_RED_GREEN = 0.22;
const MIN_RED_BLUE = 0.05;
const MIN_FLUSH_CONTRAST = 0.015;
const BASE_HUE_QUANTILE = 0.3;
/** A clipped red channel carries no colour information. */
const UNCLIPPED_LEVEL = convertCodeToLog(243);
const CLIPPED_LEVEL = convertCodeToLog(252);

type ConcernType = VisibleConcern['type'];

export interface RegionMeasurement {
  region: FaceRegion;
  /** The number of bare skin pixels. */
  area: number;
  concerns: Record<ConcernType, number>;
}

function createColourFunctions({
  channels,
  faceSkin,
  spots,
  coarseGain,
}: SkinSurface): Record<'acne' | 'darkSpots' | 'redness', PixelFunction> {
  const { red, green, blue } = channels;
  const greenRed = subtractPlanes(green, red);
  const redSpots = detectDarkBlobs(greenRed, SPOT_RADIUS).values;
  const getRedGreen: PixelFunction = (index) => -greenRed.values[index]!;
  const getRedBlue: PixelFunction = (index) => red.values[index]! - blue.values[index]!;
  const getColourWeight: PixelFunction = (index) =>
    computeRamp(red.values[index]!, CLIPPED_LEVEL, UNCLIPPED_LEVEL);
  const saturationGain = Math.max(1, computeMean(faceSkin, getRedGreen) / NATURAL_RED_GREEN);
  // Shading and highlights scale both colour differences alike, so they leave this ratio unchanged.
  const baseHue = computeQuantile(
    faceSkin,
    BASE_HUE_QUANTILE,
    (index) => getRedGreen(index) / Math.max(MIN_RED_BLUE, getRedBlue(index)),
  );

  const getRedSpotWeight: PixelFunction = (index) => {
    const contrast = redSpots[index]! / saturationGain;
    if (contrast === 0) return 0;
    return (
      computeRamp(contrast / coarseGain, FAINT_RED_CONTRAST, DISTINCT_RED_CONTRAST) *
      computeRamp(contrast / spots.values[index]!, BROWN_SPOT_SHARE, RED_SPOT_SHARE) *
      getColourWeight(index)
    );
  };
  return {
    acne: getRedSpotWeight,
    darkSpots: (index) =>
      computeRamp(spots.values[index]! / coarseGain, FAINT_DARK_CONTRAST, DISTINCT_DARK_CONTRAST) *
      (1 - getRedSpotWeight(index)),
    redness: (index) => {
      const flush = (getRedGreen(index) - baseHue * getRedBlue(index)) / saturationGain;
      return Math.max(0, flush - MIN_FLUSH_CONTRAST) * getColourWeight(index);
    },
  };
}

/** Returns the mean level of each concern on the bare skin of each region. */
export function measureRegions(surface: SkinSurface, landmarks: Landmarks): RegionMeasurement[] {
  const { channels, bareSkin, faceSkin, creases, getShine, fineGain } = surface;
  const wrinkles = detectDarkLines(channels.green, WRINKLE_RADIUS);
  const { acne, darkSpots, redness } = createColourFunctions(surface);
  return FACE_REGIONS.map((region) => {
    const weights = multiplyPlanes(
      drawRegion(bareSkin, landmarks, region),
      region === 'eyeArea' ? bareSkin : faceSkin,
    );
    return {
      region,
      area: computeSum(weights),
      concerns: {
        dryness: computeMean(weights, (index) => creases.values[index]!) / fineGain,
        wrinkles: computeMean(weights, (index) => wrinkles.values[index]!) / fineGain,
        oiliness: computeMean(weights, getShine),
        acne: computeMean(weights, acne),
        darkSpots: computeMean(weights, darkSpots),
        redness: computeMean(weights, redness),
      },
    };
  });
}
