import type { GrayImage } from './grayImage';
import { getCenterY, getLineWidth, type TextLine } from './textLine';

export const STRIP_HEIGHT = 48;
const MIN_STRIP_WIDTH = 16;
/** Bounds the recogniser's time and memory for one line. */
const MAX_STRIP_WIDTH = 2400;

/** Interpolates bilinearly. A position outside `image` takes the nearest edge pixel. */
function samplePixel({ pixels, width, height }: GrayImage, x: number, y: number): number {
  const clampedX = Math.min(Math.max(x - 0.5, 0), width - 1);
  const clampedY = Math.min(Math.max(y - 0.5, 0), height - 1);
  const left = Math.floor(clampedX);
  const top = Math.floor(clampedY);
  const right = Math.ceil(clampedX);
  const bottom = Math.ceil(clampedY);
  const rightWeight = clampedX - left;
  const bottomWeight = clampedY - top;
  const upper =
    pixels[top * width + left]! * (1 - rightWeight) + pixels[top * width + right]! * rightWeight;
  const lower =
    pixels[bottom * width + left]! * (1 - rightWeight) +
    pixels[bottom * width + right]! * rightWeight;
  return upper * (1 - bottomWeight) + lower * bottomWeight;
}

/** Straightens `line` into a 48 px high strip, widened by the factor `stretch`. */
export function sampleStrip(image: GrayImage, line: TextLine, stretch: number): GrayImage {
  const lineWidth = getLineWidth(line);
  const rise = getCenterY(line, line.right) - getCenterY(line, line.left);
  const lineLength = Math.hypot(lineWidth, rise);
  const stretchedWidth = Math.round((stretch * STRIP_HEIGHT * lineLength) / line.height);
  const width = Math.min(Math.max(stretchedWidth, MIN_STRIP_WIDTH), MAX_STRIP_WIDTH);
  // Every column is perpendicular to the chord: on a bottle the baseline bends, but stems do not.
  const rowStepX = (-rise / lineLength) * (line.height / STRIP_HEIGHT);
  const rowStepY = (lineWidth / lineLength) * (line.height / STRIP_HEIGHT);

  const pixels = new Uint8Array(width * STRIP_HEIGHT);
  for (let column = 0; column < width; column++) {
    const centerX = line.left + (lineWidth * (column + 0.5)) / width;
    const centerY = getCenterY(line, centerX);
    for (let row = 0; row < STRIP_HEIGHT; row++) {
      const offset = row + 0.5 - STRIP_HEIGHT / 2;
      const value = samplePixel(image, centerX + offset * rowStepX, centerY + offset * rowStepY);
      pixels[row * width + column] = Math.round(value);
    }
  }
  return { pixels, width, height: STRIP_HEIGHT };
}
