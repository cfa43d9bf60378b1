import { type GrayImage, resizeImage } from './grayImage';
import type { OcrModels } from './models';
import type { TextLine } from './textLine';
import { hasVerticalLines, traceTextLines } from './traceTextLines';

export interface Detection {
  /** The horizontal text lines. */
  lines: TextLine[];
  /** True when most of the text runs vertically, and is therefore missing from `lines`. */
  isVertical: boolean;
}

const MAX_SIDE_LENGTH = 960;
/** The detector's memory is proportional to its input, so a square photo gets shorter sides. */
const MAX_PIXEL_COUNT = 960 * 720;
const SIDE_MULTIPLE = 32;
const MIN_TEXT_PROBABILITY = Number(process.env.TP ?? 0.3);

function roundSideLength(length: number): number {
  return Math.max(1, Math.round(length / SIDE_MULTIPLE)) * SIDE_MULTIPLE;
}

export async function detectText(models: OcrModels, image: GrayImage): Promise<Detection> {
  const scale = Math.min(
    MAX_SIDE_LENGTH / Math.max(image.width, image.height),
    Math.sqrt(MAX_PIXEL_COUNT / (image.width * image.height)),
  );
  const width = roundSideLength(image.width * scale);
  const height = roundSideLength(image.height * scale);
  const probabilities = await models.runDetection(await resizeImage(image, width, height));
  const pixels = new Uint8Array(probabilities.map((value) => Number(value > MIN_TEXT_PROBABILITY)));
  const mask = { pixels, width, height };
  return {
    lines: traceTextLines(mask, { x: image.width / width, y: image.height / height }),
    isVertical: hasVerticalLines(mask),
  };
}
