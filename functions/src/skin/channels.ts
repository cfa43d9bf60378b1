import type { RgbImage } from './photo';
import { createPlane, type Plane } from './plane';

/** Above its toe, sRGB decodes a code value to ((code + 14) / 269) ** 2.4. */
const SRGB_OFFSET = 14;
const SRGB_EXPONENT = 2.4;

/**
 * The logarithm of each channel, 0 at white. Exposure and white balance add a constant to these
 * planes, so a difference between two pixels is a contrast that depends on neither.
 */
export interface LogChannels {
  red: Plane;
  green: Plane;
  blue: Plane;
}

export function convertCodeToLog(code: number): number {
  return Math.log((code + SRGB_OFFSET) / (255 + SRGB_OFFSET));
}

/** Returns linear light from 0 to 1. */
export function convertLogToLinear(logValue: number): number {
  return Math.exp(SRGB_EXPONENT * logValue);
}

const LOG_BY_CODE = Float32Array.from({ length: 256 }, (_, code) => convertCodeToLog(code));

export function readLogChannels(image: RgbImage): LogChannels {
  const readChannel = (channelIndex: number): Plane =>
    createPlane(image, (index) => LOG_BY_CODE[image.data[3 * index + channelIndex]!]!);
  return { red: readChannel(0), green: readChannel(1), blue: readChannel(2) };
}
