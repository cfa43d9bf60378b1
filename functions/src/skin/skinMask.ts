import type { LogChannels } from './channels';
import { blurInPlace } from './filters';
import type { Landmarks } from './landmarks';
import { applyRamp, computeQuantile, createPlane, type PixelFunction, type Plane } from './plane';
import { drawRegion } from './regions';

const { abs, exp, max } = Math;

/** A pixel this far below the midface median, in log units, is hair, a frame or deep shadow. */
const MAX_DARKNESS = 0.48;
/** A hair has at least this multiple of the median pixel-level contrast of the midface. */
const MIN_HAIR_CONTRAST_RATIO = 3;
const MIN_HAIR_CONTRAST = 0.012;
/** Grey hair has at most this fraction of the midface chroma. */
const MAX_GREY_CHROMA_RATIO = 0.3;
/** Wider than a blemish, so that an isolated dark spot still counts as skin. */
const DENSITY_SIGMA = 6;
const DENSITY_OF_SKIN = 0.2;
const DENSITY_OF_HAIR = 0.36;

/**
 * Returns the weight of each pixel: 1 on bare skin, and 0 on a beard, a fringe or the frame of
 * glasses. `channels` are lightly smoothed, and `fineDetail` is what the smoothing removed.
 */
export function createSkinMask(
  channels: LogChannels,
  fineDetail: Plane,
  landmarks: Landmarks,
): Plane {
  const midface = drawRegion(fineDetail, landmarks, 'midface');
  const beardArea = drawRegion(fineDetail, landmarks, 'beardArea');
  const { red, green, blue } = channels;
  const getChroma: PixelFunction = (index) => exp(red.values[index]!) - exp(blue.values[index]!);
  const getContrast: PixelFunction = (index) => abs(fineDetail.values[index]!);
  const skinLevel = computeQuantile(midface, 0.5, (index) => green.values[index]!);
  const skinChroma = computeQuantile(midface, 0.5, getChroma);
  const skinContrast = computeQuantile(midface, 0.5, getContrast);
  const hairContrast = max(MIN_HAIR_CONTRAST, MIN_HAIR_CONTRAST_RATIO * skinContrast);

  const isHair = (index: number): boolean => {
    const darkness = skinLevel - green.values[index]!;
    if (darkness > MAX_DARKNESS) return true;
    // Outside the beard area, a pale pixel is a highlight and not a white hair.
    if (darkness <= 0 && beardArea.values[index] === 0) return false;
    const isStrand = getContrast(index) > hairContrast;
    return getChroma(index) < (isStrand ? 1 : MAX_GREY_CHROMA_RATIO) * skinChroma;
  };
  const hair = createPlane(green);
  for (let index = 0; index < hair.values.length; index++) {
    if (isHair(index)) hair.values[index] = 1;
  }
  return applyRamp(blurInPlace(hair, DENSITY_SIGMA), DENSITY_OF_HAIR, DENSITY_OF_SKIN);
}
