import sharp from 'sharp';

import { analyzeSkinResponseSchema, SCORE_NOISE } from '@domain/contracts/analyzeSkin';
import { MAX_IMAGE_BYTES } from '@domain/contracts/common';

import { SAMPLE_SELFIE } from '../../../tests/support/sampleSelfie';
import { analyzeSkinPhoto } from './analyzeSkinPhoto';

const profile = { skinType: 'oily', monkTone: 6, concerns: ['acne'], budget: 'low' };

function analyzeImage(image) {
  return analyzeSkinPhoto(image, { profile });
}

async function analyzePipeline(pipeline) {
  return analyzeImage(await pipeline.jpeg({ quality: 92 }).toBuffer());
}

function createBlankImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: '#c8a080' } });
}

let sampleResult;

beforeAll(async () => {
  sampleResult = await analyzeImage(SAMPLE_SELFIE);
});

test('returns a response that satisfies the contract', () => {
  expect(sampleResult.status).toBe('done');
  expect(analyzeSkinResponseSchema.parse(sampleResult)).toEqual(sampleResult);
});

test('scores and concerns do not depend on the profile', async () => {
  const otherProfile = { skinType: 'sensitive', monkTone: 10, concerns: [], budget: 'high' };
  expect(await analyzeSkinPhoto(SAMPLE_SELFIE, { profile: otherProfile })).toEqual({
    ...sampleResult,
    recommendations: expect.any(Array),
  });
});

test('applies the EXIF orientation', async () => {
  const result = await analyzePipeline(
    sharp(SAMPLE_SELFIE).rotate(270).withMetadata({ orientation: 6 }),
  );
  expect(Math.abs(result.overall - sampleResult.overall)).toBeLessThanOrEqual(SCORE_NOISE.overall);
});

test('accepts a greyscale PNG with an alpha channel', async () => {
  const image = await sharp(SAMPLE_SELFIE).ensureAlpha().toColourspace('b-w').png().toBuffer();
  expect((await analyzeImage(image)).status).toBe('done');
});

test('concurrent calls each receive the result of their own photo', async () => {
  const blankImage = await createBlankImage(600, 800).jpeg().toBuffer();
  const results = await Promise.all([SAMPLE_SELFIE, blankImage, SAMPLE_SELFIE].map(analyzeImage));
  expect(results).toEqual([sampleResult, { status: 'rejected', reason: 'noFace' }, sampleResult]);
});

test.each([
  ['noFace', 'a blank image', () => createBlankImage(600, 800)],
  ['noFace', 'a one-pixel strip', () => createBlankImage(1, 4000)],
  ['tooDark', 'a dim photo', () => sharp(SAMPLE_SELFIE).linear(0.25, 0)],
  ['tooDark', 'a black photo', () => sharp(SAMPLE_SELFIE).linear(0, 2)],
  ['blurred', 'an unfocused photo', () => sharp(SAMPLE_SELFIE).blur(4)],
  ['tooFar', 'a small face', () => sharp(SAMPLE_SELFIE).resize(360)],
  [
    'multipleFaces',
    'two people',
    () => sharp(SAMPLE_SELFIE).extend({ right: 960, extendWith: 'mirror' }),
  ],
])('returns %s for %s', async (reason, _description, createPipeline) => {
  expect(await analyzePipeline(createPipeline())).toEqual({ status: 'rejected', reason });
});

test.each([
  ['an empty file', () => Buffer.alloc(0)],
  ['text', () => Buffer.from('not an image')],
  ['a truncated JPEG', () => SAMPLE_SELFIE.subarray(0, 20_000)],
  ['a file over the byte limit', () => Buffer.concat([SAMPLE_SELFIE], MAX_IMAGE_BYTES + 1)],
  ['a small file with 25 megapixels', () => createBlankImage(5000, 5000).jpeg().toBuffer()],
  ['an SVG document', () => Buffer.from('<svg width="500" height="500"></svg>')],
])('throws invalidInput for %s', async (_description, createImage) => {
  await expect(analyzeImage(await createImage())).rejects.toMatchObject({ code: 'invalidInput' });
});
