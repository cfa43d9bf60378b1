import {
  VISIBLE_CONCERNS,
  type FaceRegion,
  type VisibleConcern,
} from '@domain/contracts/analyzeSkin';

import type { RegionMeasurement } from './measureRegions';

type ConcernType = VisibleConcern['type'];

interface ConcernScale {
  regions: readonly FaceRegion[];
  /** The absolute levels at which severity 1, 2 and 3 begin. */
  thresholds: readonly [number, number, number];
}

const BLEMISH_REGIONS: readonly FaceRegion[] = ['forehead', 'nose', 'cheeks', 'chin'];

const CONCERN_SCALES: Record<ConcernType, ConcernScale> = {
  dryness: { regions: ['forehead', 'cheeks'], thresholds: [0.0048, 0.0068, 0.009] },
  oiliness: { regions: ['forehead', 'nose'], thresholds: [0.045, 0.07, 0.1] },
  acne: { regions: BLEMISH_REGIONS, thresholds: [0.0025, 0.01, 0.025] },
  darkSpots: { regions: BLEMISH_REGIONS, thresholds: [0.003, 0.01, 0.025] },
  redness: { regions: BLEMISH_REGIONS, thresholds: [0.009, 0.016, 0.028] },
  wrinkles: { regions: ['forehead', 'cheeks', 'eyeArea'], thresholds: [0.003, 0.0042, 0.0058] },
};

/** A region with fewer bare pixels, about 1 square centimetre, is too small to name. */
const MIN_REGION_AREA = 500;

function selectRegions(type: ConcernType, measurements: RegionMeasurement[]): RegionMeasurement[] {
  return measurements.filter(
    ({ region, area }) => area >= MIN_REGION_AREA && CONCERN_SCALES[type].regions.includes(region),
  );
}

/** The area-weighted mean of concern `type` over its regions. */
export function computeConcernLevel(type: ConcernType, measurements: RegionMeasurement[]): number {
  const regions = selectRegions(type, measurements);
  const totalArea = regions.reduce((sum, { area }) => sum + area, 0);
  return regions.reduce((sum, { area, concerns }) => sum + (concerns[type] * area) / totalArea, 0);
}

function gradeConcern(type: ConcernType, measurements: RegionMeasurement[]): VisibleConcern {
  const { thresholds } = CONCERN_SCALES[type];
  const level = computeConcernLevel(type, measurements);
  return {
    type,
    severity: thresholds.filter((threshold) => level >= threshold).length,
    regions: selectRegions(type, measurements)
      .filter(({ concerns }) => concerns[type] >= thresholds[0])
      .sort((first, second) => second.concerns[type] - first.concerns[type])
      .map(({ region }) => region),
  };
}

/** Returns the concerns of severity 1 or more. Concerns and their regions are strongest first. */
export function findConcerns(measurements: RegionMeasurement[]): VisibleConcern[] {
  return VISIBLE_CONCERNS.map((type) => gradeConcern(type, measurements))
    .filter(({ severity }) => severity > 0)
    .sort((first, second) => second.severity - first.severity);
}
