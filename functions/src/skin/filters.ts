import { copyPlane, type Plane } from './plane';

const { max, sqrt } = Math;

type FeedbackCoefficients = readonly [number, number, number];

/** The coefficients of the recursive Gaussian of Young and van Vliet (1995). */
function getFeedbackCoefficients(sigma: number): FeedbackCoefficients {
  const q = sigma >= 2.5 ? 0.98711 * sigma - 0.9633 : 3.97156 - 4.14554 * sqrt(1 - 0.26891 * sigma);
  const divisor = 1.57825 + 2.44413 * q + 1.4281 * q ** 2 + 0.422205 * q ** 3;
  return [
    (2.44413 * q + 2.85619 * q ** 2 + 1.26661 * q ** 3) / divisor,
    -(1.4281 * q ** 2 + 1.26661 * q ** 3) / divisor,
    (0.422205 * q ** 3) / divisor,
  ];
}

/** Filters `count` elements of `values` in place, from index `start` in steps of `stride`. */
function filterLine(
  values: Float32Array,
  start: number,
  stride: number,
  count: number,
  [first, second, third]: FeedbackCoefficients,
): void {
  const gain = 1 - first - second - third;
  let previous1 = values[start]!;
  let previous2 = previous1;
  let previous3 = previous1;
  for (let step = 0, index = start; step < count; step++, index += stride) {
    const output =
      gain * values[index]! + third * previous3 + second * previous2 + first * previous1;
    values[index] = output;
    previous3 = previous2;
    previous2 = previous1;
    previous1 = output;
  }
}

/** A Gaussian blur in floating point. Skin contrast is too low for the 8-bit blur of sharp. */
export function blurInPlace(plane: Plane, sigma: number): Plane {
  const { width, height, values } = plane;
  const coefficients = getFeedbackCoefficients(sigma);
  for (let y = 0; y < height; y++) {
    filterLine(values, y * width, 1, width, coefficients);
    filterLine(values, (y + 1) * width - 1, -1, width, coefficients);
  }
  for (let x = 0; x < width; x++) {
    filterLine(values, x, width, height, coefficients);
    filterLine(values, (height - 1) * width + x, -width, height, coefficients);
  }
  return plane;
}

export function blurPlane(plane: Plane, sigma: number): Plane {
  return blurInPlace(copyPlane(plane), sigma);
}

/** The Hessian as its isotropic part and the two components of its directional part. */
interface Curvature {
  mean: Float32Array;
  axial: Float32Array;
  diagonal: Float32Array;
}

/** Math.hypot is several times slower in V8. */
function computeLength(x: number, y: number): number {
  return sqrt(x * x + y * y);
}

function computeCurvature({ width, height, values }: Plane, radius: number): Curvature {
  const mean = new Float32Array(values.length);
  const axial = new Float32Array(values.length);
  const diagonal = new Float32Array(values.length);
  const rowOffset = radius * width;
  for (let y = radius; y < height - radius; y++) {
    for (let index = y * width + radius; index < (y + 1) * width - radius; index++) {
      const above = index - rowOffset;
      const below = index + rowOffset;
      const xx = values[index - radius]! + values[index + radius]! - 2 * values[index]!;
      const yy = values[above]! + values[below]! - 2 * values[index]!;
      const falling = values[above - radius]! + values[below + radius]!;
      const rising = values[above + radius]! + values[below - radius]!;
      mean[index] = (xx + yy) / 2;
      axial[index] = (xx - yy) / 2;
      diagonal[index] = (falling - rising) / 4;
    }
  }
  return { mean, axial, diagonal };
}

/**
 * The response to round spots of about `radius` pixels that are darker than their surroundings:
 * the smaller Hessian eigenvalue, which is near 0 on edges, folds and highlights.
 */
export function detectDarkBlobs(plane: Plane, radius: number): Plane {
  const { mean, axial, diagonal } = computeCurvature(plane, radius);
  for (let index = 0; index < mean.length; index++) {
    const directional = computeLength(axial[index]!, diagonal[index]!);
    mean[index] = max(0, mean[index]! - directional);
  }
  return { ...plane, values: mean };
}

/**
 * The response to dark lines with a half-width of about `radius` pixels. Orientations are averaged
 * over a neighbourhood, where those of pores and noise cancel and those of a line add up.
 */
export function detectDarkLines(plane: Plane, radius: number): Plane {
  const { mean, axial, diagonal } = computeCurvature(plane, radius);
  for (let index = 0; index < mean.length; index++) {
    const depth = max(0, mean[index]!);
    axial[index]! *= depth;
    diagonal[index]! *= depth;
  }
  blurInPlace({ ...plane, values: axial }, 1.5 * radius);
  blurInPlace({ ...plane, values: diagonal }, 1.5 * radius);
  for (let index = 0; index < mean.length; index++) {
    mean[index] = sqrt(computeLength(axial[index]!, diagonal[index]!));
  }
  return { ...plane, values: mean };
}
