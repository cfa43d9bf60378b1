import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

import { MAX_IMAGE_BYTES } from '@domain/contracts/common';

import { SAMPLE_PROFILE } from '../../dev/emulator/sampleRequests';
import { callFunction, createFreeUser } from './support/httpClient';

const LABEL_IMAGE = readFileSync(join(__dirname, '../../dev/samples/label.jpg'));
const LABEL_TEXT =
  'Aqua, Glycerin, Niacinamide, Caprylic/Capric Triglyceride, Cetearyl Alcohol, ' +
  'Isopropyl Myristate, Dimethicone, Squalane, Panthenol, Glyceryl Stearate, PEG-100 Stearate, ' +
  'Sodium Hyaluronate, Ceramide NP, Allantoin, Aloe Barbadensis Leaf Juice, Tocopherol, ' +
  'Xanthan Gum, Disodium EDTA, Phenoxyethanol, Ethylhexylglycerin, Parfum, Limonene, Linalool';

async function recognizeImage(image) {
  const request = { imageBase64: image.toString('base64') };
  return callFunction(await createFreeUser(), 'recognizeLabel', request);
}

function createBlankImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
}

test('rates the ingredients in a label image', async () => {
  const { text } = (await recognizeImage(LABEL_IMAGE)).result;
  const profile = { ...SAMPLE_PROFILE, skinType: 'sensitive', concerns: ['acne'] };
  const user = await createFreeUser();
  const { result } = await callFunction(user, 'rateIngredients', { text, profile });
  expect(Object.fromEntries(result.items.map(({ name, rating }) => [name, rating]))).toMatchObject({
    Aqua: 'neutral',
    Niacinamide: 'good',
    'Isopropyl Myristate': 'bad',
    Parfum: 'bad',
  });
});

test.each([0, 35, 90, 180, 270])('reads the list from a label turned by %i°', async (degrees) => {
  const image = await sharp(LABEL_IMAGE).rotate(degrees).jpeg().toBuffer();
  expect(await recognizeImage(image)).toEqual({ result: { text: LABEL_TEXT } });
});

test('returns empty text for an image without text', async () => {
  expect(await recognizeImage(await createBlankImage(800, 600))).toEqual({ result: { text: '' } });
});

test('refuses a file that is not an image', async () => {
  expect((await recognizeImage(Buffer.from('Aqua, Glycerin'))).errorCode).toBe('invalidInput');
});

test('refuses an image over the byte limit', async () => {
  const paddedImage = Buffer.concat([LABEL_IMAGE], MAX_IMAGE_BYTES + 1);
  expect((await recognizeImage(paddedImage)).errorCode).toBe('invalidInput');
});
