import { getIngredientLikeness } from './lexicon';
import { findAdjacentLines, sortInReadingOrder } from './lineLayout';
import { type LineReading, readExcerpt, readLine } from './lineReader';
import type { OcrModels } from './models';
import type { Page } from './orientPage';
import { getLineWidth, type TextLine } from './textLine';

type Readings = Map<TextLine, LineReading>;

const MIN_EXCERPT_LIKENESS = 0.4;
const MIN_LINE_LIKENESS = 0.25;
/** A shorter line is too short to tell an ingredient from other text. */
const MIN_SEED_ASPECT_RATIO = 2.5;
/** The first pass samples every third line, which meets any list of three lines or more. */
const FIRST_PASS_STRIDE = 3;
/** A block of this many ingredient lines is taken to be the whole list. */
const COMPLETE_LIST_LINE_COUNT = 4;
/** Bounds the time spent on a page of dense print. */
const MAX_EXCERPT_COUNT = 60;
const MAX_READ_LINE_COUNT = 70;

function isIngredientLine({ text }: LineReading): boolean {
  return getIngredientLikeness(text) >= MIN_LINE_LIKENESS;
}

function listSeedCandidates(lines: TextLine[]): TextLine[] {
  const candidates = sortInReadingOrder(
    lines.filter((line) => getLineWidth(line) >= MIN_SEED_ASPECT_RATIO * line.height),
  );
  const firstPass = candidates.filter((_, index) => index % FIRST_PASS_STRIDE === 1);
  return [...new Set([...firstPass, ...candidates])].slice(0, MAX_EXCERPT_COUNT);
}

/** Reads outwards from `seed`, up to and including the first lines that hold no ingredients. */
async function readBlock(
  models: OcrModels,
  { image, lines }: Page,
  seed: TextLine,
  seedExcerpt: LineReading,
): Promise<Readings> {
  const readings: Readings = new Map();
  const queue = new Set([seed]);
  const aspectRatios = [seedExcerpt.characterAspectRatio];
  for (const line of queue) {
    if (readings.size === MAX_READ_LINE_COUNT) break;
    const medianAspectRatio = aspectRatios.sort((a, b) => a - b)[(aspectRatios.length - 1) >> 1]!;
    const reading = await readLine(models, image, line, medianAspectRatio);
    readings.set(line, reading);
    if (!isIngredientLine(reading)) continue;
    aspectRatios.push(reading.characterAspectRatio);
    for (const adjacentLine of findAdjacentLines(line, lines)) queue.add(adjacentLine);
  }
  return readings;
}

function isCompleteList(readings: Readings): boolean {
  return [...readings.values()].filter(isIngredientLine).length >= COMPLETE_LIST_LINE_COUNT;
}

/**
 * Returns the text lines of the ingredient list on `page`, in reading order. Recognition dominates
 * the cost, so it samples short excerpts to locate the list and reads only that block in full.
 */
export async function readListLines(models: OcrModels, page: Page): Promise<string[]> {
  const texts: string[] = [];
  const unreadLines = new Set(page.lines);
  for (const seed of listSeedCandidates(page.lines)) {
    if (!unreadLines.has(seed)) continue;
    const excerpt = await readExcerpt(models, page.image, seed);
    if (getIngredientLikeness(excerpt.text) < MIN_EXCERPT_LIKENESS) continue;
    const readings = await readBlock(models, { ...page, lines: [...unreadLines] }, seed, excerpt);
    for (const line of sortInReadingOrder([...readings.keys()])) {
      texts.push(readings.get(line)!.text);
      unreadLines.delete(line);
    }
    if (isCompleteList(readings)) break;
  }
  return texts;
}
