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

const CODES = Float32Array.from({ length: 256 }, (_, code) => code);
const LOG_BY_CODE = CODES.map(convertCodeToLog);

/** Returns channel `channelIndex` of `image`, with each code value looked up in `valueByCode`. */
function readChannel(image: RgbImage, channelIndex: number, valueByCode: Float32Array): Plane {
  const plane = createPlane(image);
  const { values } = plane;
  for (let index = 0; index < values.length; index++) {
    values[index] = valueByCode[image.data[3 * index + channelIndex]!]!;
  }
  return plane;
}

export function readLogChannels(image: RgbImage): LogChannels {
  return {
    red: readChannel(image, 0, LOG_BY_CODE),
    green: readChannel(image, 1, LOG_BY_CODE),
    blue: readChannel(image, 2, LOG_BY_CODE),
  };
}

/** Returns the green code values, from 0 to 255. */
export function readBrightness(image: RgbImage): Plane {
  return readChannel(image, 1, CODES);
}
