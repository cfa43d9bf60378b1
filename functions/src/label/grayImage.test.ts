import sharp from 'sharp';

import { MAX_IMAGE_BYTES } from '@domain/contracts/common';

import { decodeImage } from './grayImage';

function createImage(width, height, background = 'white') {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function expectRefusal(encodedImage) {
  await expect(decodeImage(encodedImage)).rejects.toMatchObject({ code: 'invalidInput' });
}

test('scales a large photo down to 1600 pixels, with one byte for each', async () => {
  const image = await decodeImage(await createImage(2000, 1000).jpeg().toBuffer());
  expect([image.width, image.height, image.pixels.length]).toEqual([1600, 800, 1600 * 800]);
});

test('applies the EXIF orientation', async () => {
  const photo = await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(await decodeImage(photo)).toMatchObject({ width: 20, height: 40 });
});

test('puts a transparent image on white', async () => {
  const { pixels } = await decodeImage(await createImage(1, 1, '#0000').png().toBuffer());
  expect([...pixels]).toEqual([255]);
});

test.each([
  ['an empty file', ''],
  ['text', 'Aqua, Glycerin'],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('refuses %s', async (_, content) => {
  await expectRefusal(Buffer.from(content));
});

test('refuses a valid image over the byte limit', async () => {
  const photo = await createImage(8, 8).jpeg().toBuffer();
  await expectRefusal(Buffer.concat([photo], MAX_IMAGE_BYTES + 1));
});

test('refuses a small file with too many pixels', async () => {
  const photo = await createImage(4000, 4000).jpeg().toBuffer();
  await expect(decodeImage(photo)).rejects.toThrow('pixel limit');
});
