import { getListLikeness } from './lexicon';
import {
  findAdjacentLines,
  isAbove,
  sortBlocksInReadingOrder,
  sortInReadingOrder,
} from './lineLayout';
import { isListLine, readExcerpt, readLine } from './lineReader';
import type { OcrModels } from './models';
import type { Page } from './orientPage';
import { getLineWidth, type TextLine } from './textLine';

/** The text of adjacent lines. */
type Block = Map<TextLine, string>;

const MIN_EXCERPT_LIKENESS = 0.4;
/** A shorter line is too short to tell an ingredient from other text. */
const MIN_SEED_ASPECT_RATIO = 2;
/** The first pass samples every third line, which meets any list of three lines or more. */
const FIRST_PASS_STRIDE = 3;
/** With this many names, the first pass is taken to have found the whole list. */
const COMPLETE_LIST_NAME_COUNT = 6;
// These bound the time spent on a page of dense print.
const MAX_SEED_COUNT = 90;
const MAX_CHARACTER_COUNT = 3500;

/** Matches a line that begins with the list's heading, so that the line above is not needed. */
const OPENING_HEADING = /^[^,]*ngredien[^,]*(:|$)/i;
/** A Drug Facts box lists its active ingredients far above this heading, often on a single line. */
const INACTIVE_HEADING = /nactive/i;

function joinTexts(blocks: Block[]): string {
  return blocks.flatMap((block) => [...block.values()]).join(' ');
}

/** Returns the type's character aspect ratio when an excerpt of `line` resembles a list. */
async function sampleLine(
  models: OcrModels,
  page: Page,
  line: TextLine,
): Promise<number | undefined> {
  const { text, characterAspectRatio } = await readExcerpt(models, page.image, line);
  return getListLikeness(text) >= MIN_EXCERPT_LIKENESS ? characterAspectRatio : undefined;
}

/** Reads outwards from `seed`, up to and including the first lines that hold no ingredients. */
async function readBlock(models: OcrModels, page: Page, seed: TextLine): Promise<Block> {
  const block: Block = new Map();
  const seedAspectRatio = await sampleLine(models, page, seed);
  if (seedAspectRatio === undefined) return block;

  const aspectRatios = [seedAspectRatio];
  const queue = new Set([seed]);
  for (const line of queue) {
    if (joinTexts([block]).length >= MAX_CHARACTER_COUNT) break;
    const medianAspectRatio = aspectRatios.sort((a, b) => a - b)[(aspectRatios.length - 1) >> 1]!;
    const reading = await readLine(models, page.image, line, medianAspectRatio);
    block.set(line, reading.text);
    const isInList = isListLine(reading.text);
    if (isInList) aspectRatios.push(reading.characterAspectRatio);

    for (const neighbor of findAdjacentLines(line, page.lines)) {
      if (queue.has(neighbor)) continue;
      if (OPENING_HEADING.test(reading.text) && isAbove(neighbor, line)) continue;
      // Glare can make one line unreadable, so an excerpt checks whether the list goes on past it.
      if (isInList || (await sampleLine(models, page, neighbor))) queue.add(neighbor);
    }
  }
  return block;
}

function holdsCompleteList(blocks: Block[]): boolean {
  const text = joinTexts(blocks);
  const nameCount = text.split(',').filter((entry) => getListLikeness(entry) > 0.8).length;
  return nameCount >= COMPLETE_LIST_NAME_COUNT && !INACTIVE_HEADING.test(text);
}

function listTextsInReadingOrder(blocks: Block[]): string[] {
  const texts = new Map(blocks.flatMap((block) => [...block]));
  const lineGroups = blocks.map((block) => sortInReadingOrder([...block.keys()]));
  return sortBlocksInReadingOrder(lineGroups)
    .flat()
    .map((line) => texts.get(line)!);
}

/**
 * Returns the text lines of the ingredient lists on `page`, in reading order. Recognition dominates
 * the cost, so it samples short excerpts to locate the lists and reads only those in full.
 */
export async function readListLines(models: OcrModels, page: Page): Promise<string[]> {
  const blocks: Block[] = [];
  let unreadLines = page.lines;

  async function readBlocksFrom(seeds: TextLine[]): Promise<void> {
    for (const seed of seeds) {
      if (joinTexts(blocks).length >= MAX_CHARACTER_COUNT) return;
      if (!unreadLines.includes(seed)) continue;
      const block = await readBlock(models, { ...page, lines: unreadLines }, seed);
      if (block.size > 0) blocks.push(block);
      unreadLines = unreadLines.filter((line) => !block.has(line));
    }
  }

  const seeds = sortInReadingOrder(
    page.lines
      .filter((line) => getLineWidth(line) >= MIN_SEED_ASPECT_RATIO * line.height)
      .sort((a, b) => getLineWidth(b) - getLineWidth(a))
      .slice(0, MAX_SEED_COUNT),
  );
  const isInFirstPass = (index: number): boolean => index % FIRST_PASS_STRIDE === 1;
  await readBlocksFrom(seeds.filter((_, index) => isInFirstPass(index)));
  if (!holdsCompleteList(blocks)) {
    await readBlocksFrom(seeds.filter((_, index) => !isInFirstPass(index)));
  }
  return listTextsInReadingOrder(blocks);
}
