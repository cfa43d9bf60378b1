const { floor, max, min } = Math;

/** Neighbouring pixels are correlated, so means and quantiles read only every third one. */
const SAMPLE_STRIDE = 3;

export interface Size {
  width: number;
  height: number;
}

/** A single-channel image in row-major order. */
export interface Plane extends Size {
  values: Float32Array;
}

export type PixelFunction = (index: number) => number;

export function createPlane({ width, height }: Size): Plane {
  return { width, height, values: new Float32Array(width * height) };
}

export function copyPlane({ width, height, values }: Plane): Plane {
  return { width, height, values: values.slice() };
}

export function subtractPlanes(first: Plane, second: Plane): Plane {
  const values = first.values.slice();
  for (let index = 0; index < values.length; index++) values[index]! -= second.values[index]!;
  return { ...first, values };
}

export function multiplyPlanes(first: Plane, second: Plane): Plane {
  const values = first.values.slice();
  for (let index = 0; index < values.length; index++) values[index]! *= second.values[index]!;
  return { ...first, values };
}

/** Maps `value` linearly to 0 at `zeroAt` and 1 at `oneAt`, clamped. Either may be the larger. */
export function computeRamp(value: number, zeroAt: number, oneAt: number): number {
  return min(1, max(0, (value - zeroAt) / (oneAt - zeroAt)));
}

/** Applies computeRamp to every pixel of `plane` in place, and returns it. */
export function applyRamp(plane: Plane, zeroAt: number, oneAt: number): Plane {
  const { values } = plane;
  for (let index = 0; index < values.length; index++) {
    values[index] = computeRamp(values[index]!, zeroAt, oneAt);
  }
  return plane;
}

/** Returns the mean of `getValue` weighted by `weights`, or 0 when every weight is 0. */
export function computeMean({ values: weights }: Plane, getValue: PixelFunction): number {
  let sum = 0;
  let weightSum = 0;
  for (let index = 0; index < weights.length; index += SAMPLE_STRIDE) {
    const weight = weights[index]!;
    if (weight === 0) continue;
    sum += weight * getValue(index);
    weightSum += weight;
  }
  return weightSum === 0 ? 0 : sum / weightSum;
}

export function computeSum({ values }: Plane): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index]!;
  return sum;
}

/** Returns the quantile `fraction` of `getValue` where `weights` exceeds 0.5, or 0 for no pixel. */
export function computeQuantile(weights: Plane, fraction: number, getValue: PixelFunction): number {
  const samples: number[] = [];
  for (let index = 0; index < weights.values.length; index += SAMPLE_STRIDE) {
    if (weights.values[index]! > 0.5) samples.push(getValue(index));
  }
  return Float32Array.from(samples).sort()[floor(fraction * (samples.length - 1))] ?? 0;
}
