import type { SubScore } from '@domain/contracts/analyzeSkin';

import type { FaceCrop } from './cropFace';
import { measureContrasts } from './measureContrasts';
import { measureRegions, type RegionMeasurement } from './measureRegions';
import { createSkinSurface } from './skinSurface';

export interface SkinMeasurements {
  contrasts: Record<SubScore, number>;
  regions: RegionMeasurement[];
}

export function measureSkin(crop: FaceCrop): SkinMeasurements {
  const surface = createSkinSurface(crop);
  return { contrasts: measureContrasts(surface), regions: measureRegions(surface, crop.landmarks) };
}
