import { decodeCtc, type Reading } from './decodeCtc';
import type { GrayImage } from './grayImage';
import type { OcrModels } from './models';
import { sampleStrip } from './sampleStrip';
import { cropLine, getLineWidth, type TextLine } from './textLine';

export interface LineReading extends Reading {
  /** The mean width of a character, as a multiple of the line's height. */
  characterAspectRatio: number;
}

/** An excerpt is this many times as wide as high: about 20 characters. */
const EXCERPT_ASPECT_RATIO = Number(process.env.EA ?? 6);
const EXCERPT_STRETCH = Number(process.env.ES ?? 1.2);

/** The recogniser emits one label per 8 px, and drops characters that are under about 20 px wide. */
const CHARACTER_WIDTH = Number(process.env.CW ?? 19);
const MIN_STRETCH = 0.8;
const MAX_STRETCH = 3;

async function readStretchedLine(
  models: OcrModels,
  image: GrayImage,
  line: TextLine,
  stretch: number,
): Promise<LineReading> {
  const probabilities = await models.runRecognition(sampleStrip(image, line, stretch));
  const reading = decodeCtc(probabilities, models.alphabet);
  const characterCount = Math.max(reading.text.length, 1);
  return { ...reading, characterAspectRatio: getLineWidth(line) / line.height / characterCount };
}

/** Reads the middle of `line`, at a small fraction of the cost of the whole line. */
export function readExcerpt(
  models: OcrModels,
  image: GrayImage,
  line: TextLine,
): Promise<LineReading> {
  return readStretchedLine(models, image, cropLine(line, EXCERPT_ASPECT_RATIO), EXCERPT_STRETCH);
}

/** Reads all of `line`, stretched so that type of `characterAspectRatio` gets an ideal width. */
export function readLine(
  models: OcrModels,
  image: GrayImage,
  line: TextLine,
  characterAspectRatio: number,
): Promise<LineReading> {
  const stretch = CHARACTER_WIDTH / (48 * characterAspectRatio);
  const boundedStretch = Math.min(Math.max(stretch, MIN_STRETCH), MAX_STRETCH);
  return readStretchedLine(models, image, line, boundedStretch);
}
