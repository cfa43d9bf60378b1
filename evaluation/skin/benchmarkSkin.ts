import { join } from 'node:path';
import { median } from 'simple-statistics';

import type { SkinAnswers } from '@domain/profile/profile';

import { analyzeSkinPhoto } from '../../functions/src/skin/analyzeSkinPhoto';
import { detectFaces } from '../../functions/src/skin/detectFaces';
import { decodePhoto } from '../../functions/src/skin/photo';
import type { Measurement } from '../task';
import { loadFacePhotos } from './faceSet';
import { prepareUpload } from './prepareUpload';

const SAMPLE_IMAGE_PATH = join(__dirname, '../../dev/samples/selfie.jpg');
const RUN_COUNT = 40;
const PROFILE: SkinAnswers = { skinType: 'oily', monkTone: 6, concerns: ['acne'], budget: 'low' };

async function measureDurationMs(run: () => Promise<unknown>): Promise<number> {
  const startTime = performance.now();
  await run();
  return performance.now() - startTime;
}

/** Returns RUN_COUNT paths, spread evenly over the faces of the data set. */
async function listImagePaths(dataDirectory: string | undefined): Promise<string[]> {
  const paths = dataDirectory
    ? (await loadFacePhotos(dataDirectory))
        .filter(({ hasFace }) => hasFace)
        .map(({ imagePath }) => imagePath)
    : [SAMPLE_IMAGE_PATH];
  return Array.from(
    { length: RUN_COUNT },
    (_, index) => paths[Math.floor((index * paths.length) / RUN_COUNT)]!,
  );
}

/** Uses the faces under `dataDirectory`, or the sample selfie when it is undefined. */
export async function benchmarkSkin(dataDirectory: string | undefined): Promise<Measurement[]> {
  const analyzeUpload = (upload: Buffer): Promise<unknown> =>
    analyzeSkinPhoto(upload, { profile: PROFILE });
  const sampleUpload = await prepareUpload(SAMPLE_IMAGE_PATH);
  const coldMs = await measureDurationMs(() => analyzeUpload(sampleUpload));

  const analysisDurationsMs: number[] = [];
  const detectorDurationsMs: number[] = [];
  for (const imagePath of await listImagePaths(dataDirectory)) {
    const upload = await prepareUpload(imagePath);
    analysisDurationsMs.push(await measureDurationMs(() => analyzeUpload(upload)));
    detectorDurationsMs.push(
      await measureDurationMs(async () => detectFaces(await decodePhoto(upload))),
    );
  }
  const analysisMs = median(analysisDurationsMs);
  const detectorMs = median(detectorDurationsMs);
  const ratio = (analysisMs / detectorMs).toFixed(2);
  const peakMemoryMb = process.resourceUsage().maxRSS / 1024;
  return [
    { name: 'First photo, with model loading', value: `${coldMs.toFixed(0)} ms` },
    {
      name: 'Median warm time per photo',
      value: `${analysisMs.toFixed(0)} ms, ${ratio} times decoding and detection alone (${detectorMs.toFixed(0)} ms)`,
      target: '3 times or less',
    },
    { name: 'Peak memory', value: `${peakMemoryMb.toFixed(0)} MB`, target: '512 MB or less' },
  ];
}
