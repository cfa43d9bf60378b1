import { MAX_IMAGE_BYTES } from '@domain/contracts/common';

import { preparePhoto, SELFIE_FORMAT } from './preparePhoto';

/** Encodes to each of `byteCounts` in turn. */
function createEncoder(...byteCounts) {
  const fileUris = new Set(['source']);
  const formats = [];
  return {
    fileUris,
    formats,
    async encodeJpeg(_uri, format) {
      const byteCount = byteCounts[formats.push(format) - 1];
      if (byteCount === undefined) throw new Error('Simulated decoding failure.');
      const uri = `encoded-${formats.length}`;
      fileUris.add(uri);
      return { uri, base64: Buffer.alloc(byteCount).toString('base64') };
    },
    deleteTemporaryFile: async (uri) => void fileUris.delete(uri),
  };
}

test('a photo at the limit is encoded once', async () => {
  const encoder = createEncoder(MAX_IMAGE_BYTES);

  await preparePhoto(encoder, 'source', SELFIE_FORMAT);

  expect(encoder.formats).toEqual([SELFIE_FORMAT]);
});

test('a photo over the limit loses size and keeps its quality', async () => {
  const encoder = createEncoder(MAX_IMAGE_BYTES + 1, 1000);

  await preparePhoto(encoder, 'source', SELFIE_FORMAT);

  expect(encoder.formats[1].maxEdgePixels).toBeLessThan(SELFIE_FORMAT.maxEdgePixels);
  expect(encoder.formats[1].quality).toBe(SELFIE_FORMAT.quality);
});

test('only the returned file remains', async () => {
  const encoder = createEncoder(MAX_IMAGE_BYTES + 1, 1000);

  const { uri } = await preparePhoto(encoder, 'source', SELFIE_FORMAT);

  expect([...encoder.fileUris]).toEqual([uri]);
});

test('a file that cannot be decoded is deleted', async () => {
  const encoder = createEncoder();

  await expect(preparePhoto(encoder, 'source', SELFIE_FORMAT)).rejects.toThrow('decoding');

  expect(encoder.fileUris.size).toBe(0);
});
