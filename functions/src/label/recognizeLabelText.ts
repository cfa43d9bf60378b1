import { decodeImage, type GrayImage } from './grayImage';
import { getOcrModels } from './models';
import { generateUprightPages } from './orientPage';
import { readListLines } from './readListLines';
import { rebuildIngredientList } from './rebuildIngredientList';

/** Photos are recognised one at a time, so that concurrent calls do not multiply peak memory. */
let queueTail: Promise<unknown> = Promise.resolve();

async function recognizeImage(image: GrayImage): Promise<string> {
  const models = await getOcrModels();
  for await (const page of generateUprightPages(models, image)) {
    const text = rebuildIngredientList(await readListLines(models, page));
    if (text !== '') return text;
  }
  return '';
}

/**
 * Returns the ingredient list on a label photo as comma-separated text, or '' when there is none.
 * Throws ApiError('invalidInput') when `image` is too large or is not an image.
 */
export async function recognizeLabelText(image: Buffer): Promise<string> {
  const decodedImage = await decodeImage(image);
  const textPromise = queueTail.then(() => recognizeImage(decodedImage));
  queueTail = textPromise.catch(() => undefined);
  return textPromise;
}
