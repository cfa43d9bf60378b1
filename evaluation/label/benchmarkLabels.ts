import { dirname, join } from 'node:path';
import { mean } from 'simple-statistics';
import type { Worker } from 'tesseract.js';

import { recognizeLabelText } from '../../functions/src/label/recognizeLabelText';
import type { Measurement } from '../task';
import { loadLabelPhotos, prepareUpload } from './photos';

interface Timing {
  elapsedMs: number;
  /** Summed over all threads of the process. */
  cpuMs: number;
}

interface TimingPair {
  basin: Timing;
  tesseract: Timing;
}

const SAMPLE_IMAGE_PATH = join(__dirname, '../../dev/samples/label.jpg');

async function measureCall(recognize: () => Promise<unknown>): Promise<Timing> {
  const startCpuUsage = process.cpuUsage();
  const startTime = performance.now();
  await recognize();
  const { user, system } = process.cpuUsage(startCpuUsage);
  return { elapsedMs: performance.now() - startTime, cpuMs: (user + system) / 1000 };
}

/** Starts tesseract.js with the language data that it uses by default, read from the npm package. */
async function createTesseractWorker(): Promise<Worker> {
  const { createWorker, OEM } = await import('tesseract.js');
  const langPath = join(dirname(require.resolve('@tesseract.js-data/eng')), '4.0.0_best_int');
  return createWorker('eng', OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
}

/** Alternates between the two recognisers, so that a change in system load affects both alike. */
async function measureWarmCalls(images: Buffer[]): Promise<TimingPair[]> {
  const worker = await createTesseractWorker();
  try {
    await worker.recognize(images[0]!);
    const pairs: TimingPair[] = [];
    for (const image of images) {
      pairs.push({
        basin: await measureCall(() => recognizeLabelText(image)),
        tesseract: await measureCall(() => worker.recognize(image)),
      });
    }
    return pairs;
  } finally {
    await worker.terminate();
  }
}

function formatComparison(pairs: TimingPair[], field: keyof Timing): string {
  const basinMs = mean(pairs.map(({ basin }) => basin[field]));
  const tesseractMs = mean(pairs.map(({ tesseract }) => tesseract[field]));
  const ratio = (basinMs / tesseractMs).toFixed(2);
  return `${basinMs.toFixed(0)} ms, ${ratio} times tesseract.js (${tesseractMs.toFixed(0)} ms)`;
}

/** Uses the photos under `dataDirectory`, or the generated sample label when it is undefined. */
export async function benchmarkLabels(dataDirectory: string | undefined): Promise<Measurement[]> {
  const photos = dataDirectory
    ? await loadLabelPhotos(dataDirectory)
    : [{ imagePath: SAMPLE_IMAGE_PATH }];
  const images: Buffer[] = [];
  for (const { imagePath } of photos) images.push(await prepareUpload(imagePath));

  const { elapsedMs: coldMs } = await measureCall(() => recognizeLabelText(images[0]!));
  for (const image of images) await recognizeLabelText(image);
  // Read before tesseract.js is imported, so that its memory is not counted.
  const peakMemoryMb = process.resourceUsage().maxRSS / 1024;
  const pairs = await measureWarmCalls(images);
  return [
    { name: 'Photos', value: String(images.length) },
    { name: 'First photo, with model loading', value: `${coldMs.toFixed(0)} ms` },
    {
      name: 'Mean warm time per photo',
      value: formatComparison(pairs, 'elapsedMs'),
      target: '1.00 times or less',
    },
    { name: 'Mean CPU time per photo', value: formatComparison(pairs, 'cpuMs') },
    { name: 'Peak memory', value: `${peakMemoryMb.toFixed(0)} MB`, target: '512 MB or less' },
  ];
}
