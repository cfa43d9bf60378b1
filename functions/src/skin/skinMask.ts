import type { LogChannels } from './channels';
import { blurPlane } from './filters';
import { computeQuantile, computeRamp, createPlane, type Plane } from './plane';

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
export function createSkinMask(channels: LogChannels, fineDetail: Plane, midface: Plane): Plane {
  const { red, green, blue } = channels;
  const chroma = createPlane(
    green,
    (index) => Math.exp(red.values[index]!) - Math.exp(blue.values[index]!),
  );
  const skinLevel = computeQuantile(midface, 0.5, (index) => green.values[index]!);
  const skinChroma = computeQuantile(midface, 0.5, (index) => chroma.values[index]!);
  const skinContrast = computeQuantile(midface, 0.5, (index) =>
    Math.abs(fineDetail.values[index]!),
  );
  const hairContrast = Math.max(MIN_HAIR_CONTRAST, MIN_HAIR_CONTRAST_RATIO * skinContrast);

  const hairPixels = createPlane(green, (index) => {
    const darkness = skinLevel - green.values[index]!;
    if (darkness <= 0) return 0;
    const pixelChroma = chroma.values[index]!;
    const isStrand = Math.abs(fineDetail.values[index]!) > hairContrast && pixelChroma < skinChroma;
    const isGrey = pixelChroma < MAX_GREY_CHROMA_RATIO * skinChroma;
    return darkness > MAX_DARKNESS || isStrand || isGrey ? 1 : 0;
  });
  const density = blurPlane(hairPixels, DENSITY_SIGMA).values;
  return createPlane(green, (index) =>
    computeRamp(density[index]!, DENSITY_OF_HAIR, DENSITY_OF_SKIN),
  );
}
