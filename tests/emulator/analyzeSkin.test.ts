import sharp from 'sharp';

import { analyzeSkinResponseSchema } from '@domain/contracts/analyzeSkin';
import { MAX_IMAGE_BYTES } from '@domain/contracts/common';

import { SAMPLE_PROFILE } from '../../dev/emulator/sampleRequests';
import { SAMPLE_SELFIE } from '../support/sampleSelfie';
import { documentExists, getUsageCount, storePhoto } from './support/admin';
import { callFunction, createProUser } from './support/httpClient';

function createBlankJpeg(sidePixels) {
  const create = { width: sidePixels, height: sidePixels, channels: 3, background: '#c8a080' };
  return sharp({ create }).jpeg().toBuffer();
}

function callAnalyzeSkin(user, photoRef) {
  return callFunction(user, 'analyzeSkin', { photoRef, profile: SAMPLE_PROFILE });
}

/** Uploads `bytes` as a new Pro user and analyses them. */
async function scanPhoto(bytes, options) {
  const user = await createProUser();
  const photoRef = await storePhoto(user.uid, bytes, options);
  return { user, photoRef, ...(await callAnalyzeSkin(user, photoRef)) };
}

describe('a valid selfie', () => {
  let scan;
  beforeAll(async () => {
    scan = await scanPhoto(SAMPLE_SELFIE);
  });

  test('receives scores from 0 to 100', () => {
    expect(scan.result.status).toBe('done');
    expect(analyzeSkinResponseSchema.parse(scan.result)).toEqual(scan.result);
  });

  test('is deleted', async () => {
    expect(await documentExists(scan.photoRef)).toBe(false);
  });

  test('counts against the daily limit', async () => {
    expect(await getUsageCount(scan.user.uid, 'skinScans')).toBe(1);
  });
});

test('a photo without a face is rejected and deleted', async () => {
  const { result, photoRef } = await scanPhoto(await createBlankJpeg(600));
  expect(result).toEqual({ status: 'rejected', reason: 'noFace' });
  expect(await documentExists(photoRef)).toBe(false);
});

test('a progress photo is analysed and kept', async () => {
  const { result, photoRef } = await scanPhoto(SAMPLE_SELFIE, { isProgressPhoto: true });
  expect(result.status).toBe('done');
  expect(await documentExists(photoRef)).toBe(true);
});

test("another user's photo is refused and kept", async () => {
  const photoRef = await storePhoto((await createProUser()).uid, SAMPLE_SELFIE);
  const { errorCode } = await callAnalyzeSkin(await createProUser(), photoRef);
  expect(errorCode).toBe('invalidInput');
  expect(await documentExists(photoRef)).toBe(true);
});

// Each message shows that the limit was applied from the length or the header, before decoding.
test.each([
  ['a corrupt file', /unsupported image format/, () => Buffer.from('not an image')],
  ['a file over the byte limit', /bytes; the limit is/, () => Buffer.alloc(MAX_IMAGE_BYTES + 1)],
  ['a small file with 36 megapixels', /exceeds pixel limit/, () => createBlankJpeg(6000)],
])('%s is refused and deleted', async (_description, expectedMessage, createBytes) => {
  const { errorCode, message, photoRef } = await scanPhoto(await createBytes());
  expect(errorCode).toBe('invalidInput');
  expect(message).toMatch(expectedMessage);
  expect(await documentExists(photoRef)).toBe(false);
});
