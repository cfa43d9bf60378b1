import {
  FACE_REGIONS,
  type FaceRegion,
  type SubScore,
  type VisibleConcern,
} from '@domain/contracts/analyzeSkin';

import { convertCodeToLog, readLogChannels, type LogChannels } from './channels';
import type { FaceCrop } from './cropFace';
import { blurPlane, detectDarkBlobs, detectDarkLines } from './filters';
import { findHighlights } from './highlights';
import { getFaceAxes } from './landmarks';
import {
  computeMean,
  computeQuantile,
  computeRamp,
  computeSum,
  createPlane,
  subtractPlanes,
  type PixelFunction,
  type Plane,
} from './plane';
import { drawRegion, type RegionName } from './regions';
import { createSkinMask } from './skinMask';

/**
 * Specular light follows the surface and diffuse light is blurred beneath it, so the same relief
 * has more contrast on glossy skin, most of all at fine scales. Contrast is divided by
 * 1 + coefficient * gloss.
 */
const FINE_GLOSS_COEFFICIENT = 4;
const COARSE_GLOSS_COEFFICIENT = 2;
/** The blob response, in log units, over which a spot goes from invisible to distinct. */
const FAINT_SPOT_CONTRAST = 0.04;
const DISTINCT_SPOT_CONTRAST = 0.08;
const FAINT_RED_CONTRAST = 0.025;
const DISTINCT_RED_CONTRAST = 0.05;
const MIN_FLUSH_CONTRAST = 0.015;
/** A clipped red channel carries no colour information. */
const UNCLIPPED_LEVEL = convertCodeToLog(243);
const CLIPPED_LEVEL = convertCodeToLog(252);

export interface RegionMeasurement {
  region: FaceRegion;
  /** The number of bare skin pixels. */
  area: number;
  concerns: Record<VisibleConcern['type'], number>;
}

export interface SkinMeasurements {
  /** The contrast behind each sub-score. A higher contrast gives a lower score. */
  contrasts: Record<SubScore, number>;
  regions: RegionMeasurement[];
}

/** The detail of `plane` between two scales. The second subtraction removes the shape of the face. */
function extractBand(plane: Plane, coarseSigma: number): Float32Array {
  const band = subtractPlanes(plane, blurPlane(plane, coarseSigma));
  return subtractPlanes(band, blurPlane(band, coarseSigma)).values;
}

/** The mean of order 1/2, which a few strong edges barely move. */
function computeTypicalAmplitude(weights: Plane, values: Float32Array): number {
  return computeMean(weights, (index) => Math.sqrt(Math.abs(values[index]!))) ** 2;
}

/** The root mean square, which a few strong spots dominate. */
function computeRootMeanSquare(weights: Plane, values: Float32Array): number {
  return Math.sqrt(computeMean(weights, (index) => values[index]! ** 2));
}

/**
 * The red-green difference beyond what the hue of the least red skin predicts from the red-blue
 * difference. Shading and highlights scale both differences, so they cancel.
 */
function measureFlush({ red, green, blue }: LogChannels, weights: Plane): Float32Array {
  const redGreen = blurPlane(subtractPlanes(red, green), 4).values;
  const redBlue = blurPlane(subtractPlanes(red, blue), 4).values;
  const baseHue = computeQuantile(
    weights,
    0.3,
    (index) => redGreen[index]! / Math.max(0.05, redBlue[index]!),
  );
  return createPlane(red, (index) => redGreen[index]! - baseHue * redBlue[index]!).values;
}

/** Measures the skin of `crop`. Every sigma and radius is in crop pixels. */
export function measureSkin({ image, landmarks }: FaceCrop): SkinMeasurements {
  const channels = readLogChannels(image);
  // Melanin and haemoglobin both absorb green, and green rarely clips.
  const fine = blurPlane(channels.green, 1);
  const medium = blurPlane(channels.green, 2);
  const coarse = blurPlane(channels.green, 3.3);
  const smoothed = {
    red: blurPlane(channels.red, 2),
    green: medium,
    blue: blurPlane(channels.blue, 2),
  };
  const skinMask = createSkinMask(
    smoothed,
    subtractPlanes(channels.green, fine),
    drawRegion(image, landmarks, 'midface'),
  ).values;
  const createWeights = (regionName: RegionName): Plane => {
    const feathered = blurPlane(drawRegion(image, landmarks, regionName), 2.5).values;
    return createPlane(image, (index) => computeRamp(feathered[index]!, 0.5, 1) * skinMask[index]!);
  };
  const upperFace = createWeights('upperFace');
  const wholeFace = createWeights('wholeFace');

  const { gloss, shine, matteWeights } = findHighlights(
    coarse,
    upperFace,
    getFaceAxes(landmarks).across,
  );
  const matteSkin = createPlane(
    image,
    (index) => upperFace.values[index]! * matteWeights.values[index]!,
  );
  const fineGain = 1 + FINE_GLOSS_COEFFICIENT * gloss;
  const coarseGain = 1 + COARSE_GLOSS_COEFFICIENT * gloss;

  const creases = detectDarkLines(fine, 2).values;
  const spots = detectDarkBlobs(medium, 5).values;
  const redSpots = detectDarkBlobs(subtractPlanes(medium, smoothed.red), 5).values;
  const patches = detectDarkBlobs(coarse, 8).values;
  const mottling = computeTypicalAmplitude(matteSkin, extractBand(coarse, 8));
  const flush = measureFlush(smoothed, wholeFace);

  const getColourWeight: PixelFunction = (index) =>
    computeRamp(smoothed.red.values[index]!, CLIPPED_LEVEL, UNCLIPPED_LEVEL);
  const getRedness: PixelFunction = (index) =>
    computeRamp(redSpots[index]! / coarseGain, FAINT_RED_CONTRAST, DISTINCT_RED_CONTRAST) *
    computeRamp(redSpots[index]! / (spots[index]! + 0.001), 0.35, 0.55) *
    getColourWeight(index);
  const measureRegion = (region: FaceRegion): RegionMeasurement => {
    const weights = createWeights(region);
    const lineContrast = computeMean(weights, (index) => creases[index]!) / fineGain;
    return {
      region,
      area: computeSum(weights),
      concerns: {
        dryness: lineContrast,
        wrinkles: lineContrast,
        oiliness: computeMean(weights, (index) => shine.values[index]!),
        acne: computeMean(weights, getRedness),
        darkSpots: computeMean(
          weights,
          (index) =>
            computeRamp(spots[index]! / coarseGain, FAINT_SPOT_CONTRAST, DISTINCT_SPOT_CONTRAST) *
            (1 - getRedness(index)),
        ),
        redness: computeMean(
          weights,
          (index) => Math.max(0, flush[index]! - MIN_FLUSH_CONTRAST) * getColourWeight(index),
        ),
      },
    };
  };

  return {
    contrasts: {
      hydration: computeMean(matteSkin, (index) => creases[index]!) / fineGain,
      texture: computeTypicalAmplitude(matteSkin, extractBand(medium, 4)) / coarseGain,
      clarity: computeRootMeanSquare(wholeFace, spots) / coarseGain,
      evenness: Math.sqrt(mottling * computeRootMeanSquare(wholeFace, patches)) / coarseGain,
    },
    regions: FACE_REGIONS.map(measureRegion),
  };
}
