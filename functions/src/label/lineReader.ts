import { decodeCtc, type Reading } from './decodeCtc';
import type { GrayImage } from './grayImage';
import { getListLikeness } from './lexicon';
import type { OcrModels } from './models';
import { sampleStrip, STRIP_HEIGHT } from './sampleStrip';
import { cropLine, getLineWidth, type TextLine } from './textLine';

export interface LineReading extends Reading {
  /** The mean width of a character, as a multiple of the line's height. */
  characterAspectRatio: number;
}

/** An excerpt is this many times as wide as high: about 16 characters. */
const EXCERPT_ASPECT_RATIO = 5.5;
const EXCERPT_STRETCH = 1.05;

/** In strip pixels. The recogniser emits one label per 8 px, and drops narrower characters. */
const CHARACTER_WIDTH = 17;
const MIN_STRETCH = 0.8;
const MAX_STRETCH = 3;
const RELIABLE_CONFIDENCE = 0.85;
const RELIABLE_LIKENESS = 0.8;
const RETRY_STRETCH_FACTOR = 1.5;

const MIN_LINE_LIKENESS = 0.25;

export function isListLine(text: string): boolean {
  return getListLikeness(text) >= MIN_LINE_LIKENESS;
}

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

/**
 * Reads all of `line`, stretched so that type of `characterAspectRatio` gets CHARACTER_WIDTH.
 * A doubtful reading of a list line is repeated with a wider, more costly strip.
 */
export async function readLine(
  models: OcrModels,
  image: GrayImage,
  line: TextLine,
  characterAspectRatio: number,
): Promise<LineReading> {
  const idealStretch = CHARACTER_WIDTH / (STRIP_HEIGHT * characterAspectRatio);
  const stretch = Math.min(Math.max(idealStretch, MIN_STRETCH), MAX_STRETCH);
  const reading = await readStretchedLine(models, image, line, stretch);
  const likeness = getListLikeness(reading.text);
  const isReliable = reading.confidence >= RELIABLE_CONFIDENCE || likeness >= RELIABLE_LIKENESS;
  if (isReliable || !isListLine(reading.text)) return reading;
  const widerReading = await readStretchedLine(models, image, line, stretch * RETRY_STRETCH_FACTOR);
  return getListLikeness(widerReading.text) >= likeness ? widerReading : reading;
}
