import { getTextAngle } from './getTextAngle';
import { type GrayImage, resizeImage } from './grayImage';
import { fitHeightsToSpacing } from './lineLayout';
import type { OcrModels } from './models';
import { getLineWidth, type TextLine } from './textLine';
import { traceTextLines } from './traceTextLines';

export interface Detection {
  /** The horizontal text lines. */
  lines: TextLine[];
  /** The clockwise rotation in degrees that makes most of the text horizontal; 0 when it is. */
  levelingAngle: number;
}

const MAX_SIDE_LENGTH = 960;
/** The detector's memory is proportional to its input, so a square photo gets shorter sides. */
const MAX_PIXEL_COUNT = 960 * 720;
const SIDE_MULTIPLE = 32;
/** Lines are traced and straightened up to this tilt. */
const MAX_TILT_DEGREES = 18;
const MIN_TEXT_PROBABILITY = 0.3;

// In pixels of the detector's input. It leaves holes in lines of larger type.
const MAX_RELIABLE_LINE_HEIGHT = 30;
const IDEAL_LINE_HEIGHT = 20;

const MIN_RETAINED_WIDTH_SHARE = 0.85;
const MIN_PARAGRAPH_LINE_ASPECT_RATIO = 5;

function roundSideLength(length: number): number {
  return Math.max(1, Math.round(length / SIDE_MULTIPLE)) * SIDE_MULTIPLE;
}

function getLevelingAngle(textAngle: number): number {
  if (Math.abs(textAngle) <= MAX_TILT_DEGREES) return 0;
  return Math.abs(textAngle) >= 90 - MAX_TILT_DEGREES ? 90 : -textAngle;
}

async function detectAtScale(
  models: OcrModels,
  image: GrayImage,
  scale: number,
): Promise<Detection> {
  const width = roundSideLength(image.width * scale);
  const height = roundSideLength(image.height * scale);
  const probabilities = await models.runDetection(await resizeImage(image, width, height));
  const pixels = new Uint8Array(probabilities.length);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = Number(probabilities[index]! > MIN_TEXT_PROBABILITY);
  }
  const mask = { pixels, width, height };
  const lines = traceTextLines(mask, { x: image.width / width, y: image.height / height });
  return { lines: fitHeightsToSpacing(lines), levelingAngle: getLevelingAngle(getTextAngle(mask)) };
}

/** Returns the median height of the long lines, or 0 when there is none. */
function getTypicalLineHeight(lines: TextLine[]): number {
  const heights = lines
    .filter((line) => getLineWidth(line) >= MIN_PARAGRAPH_LINE_ASPECT_RATIO * line.height)
    .map(({ height }) => height)
    .sort((a, b) => a - b);
  return heights[Math.floor(heights.length / 2)] ?? 0;
}

function getTotalWidth({ lines }: Detection): number {
  return lines.reduce((sum, line) => sum + getLineWidth(line), 0);
}

/** Finds the text lines of `image`. A close-up gets a second, cheaper pass at a smaller scale. */
export async function detectText(models: OcrModels, image: GrayImage): Promise<Detection> {
  const scale = Math.min(
    1,
    MAX_SIDE_LENGTH / Math.max(image.width, image.height),
    Math.sqrt(MAX_PIXEL_COUNT / (image.width * image.height)),
  );
  const detection = await detectAtScale(models, image, scale);
  const lineHeight = getTypicalLineHeight(detection.lines);
  if (detection.levelingAngle !== 0 || lineHeight * scale <= MAX_RELIABLE_LINE_HEIGHT)
    return detection;
  const smallerDetection = await detectAtScale(models, image, IDEAL_LINE_HEIGHT / lineHeight);
  const keepsSmallPrint =
    getTotalWidth(smallerDetection) >= MIN_RETAINED_WIDTH_SHARE * getTotalWidth(detection);
  return keepsSmallPrint ? smallerDetection : detection;
}
