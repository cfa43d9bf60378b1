import { detectText } from './detectText';
import { type GrayImage, rotateImage } from './grayImage';
import { readExcerpt } from './lineReader';
import type { OcrModels } from './models';
import { getLineWidth, rotateLineHalfTurn, type TextLine } from './textLine';

/** An image with its horizontal text lines. */
export interface Page {
  image: GrayImage;
  lines: TextLine[];
}

const MAX_SAMPLE_LINE_COUNT = 5;
/** Upside-down text is almost never read with this confidence. */
const UPRIGHT_CONFIDENCE = 0.95;
const DECISIVE_CONFIDENCE_MARGIN = 0.25;

async function rotatePageHalfTurn({ image, lines }: Page): Promise<Page> {
  return {
    image: await rotateImage(image, 180),
    lines: lines.map((line) => rotateLineHalfTurn(line, image.width, image.height)),
  };
}

/** Returns `page` or its half turn, whichever has its widest lines read with more confidence. */
async function turnPageUpright(models: OcrModels, page: Page): Promise<Page> {
  const turnedPage = await rotatePageHalfTurn(page);
  const sampleIndexes = [...page.lines.keys()]
    .sort((a, b) => getLineWidth(page.lines[b]!) - getLineWidth(page.lines[a]!))
    .slice(0, MAX_SAMPLE_LINE_COUNT);
  let margin = 0;
  for (const index of sampleIndexes) {
    const reading = await readExcerpt(models, page.image, page.lines[index]!);
    if (reading.confidence > UPRIGHT_CONFIDENCE && margin >= 0) return page;
    const turnedReading = await readExcerpt(models, turnedPage.image, turnedPage.lines[index]!);
    margin += reading.confidence - turnedReading.confidence;
    if (Math.abs(margin) > DECISIVE_CONFIDENCE_MARGIN) break;
  }
  return margin >= 0 ? page : turnedPage;
}

/**
 * Yields `image` turned so that most of its text is upright, and then in a second orientation,
 * since some packs print the ingredients sideways. Each page is computed on demand.
 */
export async function* generateUprightPages(
  models: OcrModels,
  image: GrayImage,
): AsyncGenerator<Page> {
  async function createRotatedPage(degrees: number): Promise<Page> {
    const rotatedImage = await rotateImage(image, degrees);
    const { lines } = await detectText(models, rotatedImage);
    return turnPageUpright(models, { image: rotatedImage, lines });
  }

  const { lines, levelingAngle } = await detectText(models, image);
  const isLevel = levelingAngle === 0;
  yield isLevel ? turnPageUpright(models, { image, lines }) : createRotatedPage(levelingAngle);
  yield isLevel ? createRotatedPage(90) : turnPageUpright(models, { image, lines });
}
