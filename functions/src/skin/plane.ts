export interface Size {
  width: number;
  height: number;
}

/** A single-channel image in row-major order. */
export interface Plane extends Size {
  values: Float32Array;
}

export type PixelFunction = (index: number) => number;

export function createPlane({ width, height }: Size, getValue?: PixelFunction): Plane {
  const values = new Float32Array(width * height);
  if (getValue) for (let index = 0; index < values.length; index++) values[index] = getValue(index);
  return { width, height, values };
}

export function subtractPlanes(first: Plane, second: Plane): Plane {
  return createPlane(first, (index) => first.values[index]! - second.values[index]!);
}

/** Maps `value` linearly to 0 at `zeroAt` and 1 at `oneAt`, clamped. Either may be the larger. */
export function computeRamp(value: number, zeroAt: number, oneAt: number): number {
  return Math.min(1, Math.max(0, (value - zeroAt) / (oneAt - zeroAt)));
}

/** Returns the mean of `getValue` weighted by `weights`, or 0 when every weight is 0. */
export function computeMean(weights: Plane, getValue: PixelFunction): number {
  let sum = 0;
  let weightSum = 0;
  for (let index = 0; index < weights.values.length; index++) {
    const weight = weights.values[index]!;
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
  for (let index = 0; index < weights.values.length; index++) {
    if (weights.values[index]! > 0.5) samples.push(getValue(index));
  }
  return Float32Array.from(samples).sort()[Math.floor(fraction * (samples.length - 1))] ?? 0;
}
