import { dirname, join } from 'node:path';
import { mean } from 'simple-statistics';

import { recognizeLabelText } from '../../functions/src/label/recognizeLabelText';
import type { Measurement } from '../task';
import { loadLabelPhotos, prepareUpload } from './photos';

interface Timing {
  elapsedMs: number;
  /** Summed over all threads of the process. */
  cpuMs: number;
}

type Recognizer = (image: Buffer) => Promise<unknown>;

const SAMPLE_IMAGE_PATH = join(__dirname, '../../dev/samples/label.jpg');

async function measureCall(recognize: Recognizer, image: Buffer): Promise<Timing> {
  const startCpuUsage = process.cpuUsage();
  const startTime = performance.now();
  await recognize(image);
  const { user, system } = process.cpuUsage(startCpuUsage);
  return { elapsedMs: performance.now() - startTime, cpuMs: (user + system) / 1000 };
}

/** Times one cold call, and then one warm call for each of `images`. */
async function measureRecognizer(
  recognize: Recognizer,
  images: Buffer[],
): Promise<{ coldMs: number; warm: Timing }> {
  const { elapsedMs: coldMs } = await measureCall(recognize, images[0]!);
  const timings: Timing[] = [];
  for (const image of images) timings.push(await measureCall(recognize, image));
  const elapsedMs = mean(timings.map((timing) => timing.elapsedMs));
  return { coldMs, warm: { elapsedMs, cpuMs: mean(timings.map((timing) => timing.cpuMs)) } };
}

/** Times tesseract.js with the language data that it uses by default, read from the npm package. */
async function measureTesseract(images: Buffer[]): Promise<Timing> {
  const { createWorker, OEM } = await import('tesseract.js');
  const langPath = join(dirname(require.resolve('@tesseract.js-data/eng')), '4.0.0_best_int');
  const worker = await createWorker('eng', OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  try {
    return (await measureRecognizer((image) => worker.recognize(image), images)).warm;
  } finally {
    await worker.terminate();
  }
}

function formatComparison(durationMs: number, tesseractMs: number): string {
  const ratio = (durationMs / tesseractMs).toFixed(2);
  return `${durationMs.toFixed(0)} ms, ${ratio} times tesseract.js (${tesseractMs.toFixed(0)} ms)`;
}

/** Uses the photos under `dataDirectory`, or the generated sample label when it is undefined. */
export async function benchmarkLabels(dataDirectory: string | undefined): Promise<Measurement[]> {
  const photos = dataDirectory
    ? await loadLabelPhotos(dataDirectory)
    : [{ imagePath: SAMPLE_IMAGE_PATH }];
  const images: Buffer[] = [];
  for (const { imagePath } of photos) images.push(await prepareUpload(imagePath));

  const { coldMs, warm } = await measureRecognizer(recognizeLabelText, images);
  // Read before tesseract.js is imported, so that its memory is not counted.
  const peakMemoryMb = process.resourceUsage().maxRSS / 1024;
  const tesseract = await measureTesseract(images);
  return [
    { name: 'Photos', value: String(images.length) },
    { name: 'First photo, with model loading', value: `${coldMs.toFixed(0)} ms` },
    {
      name: 'Mean warm time per photo',
      value: formatComparison(warm.elapsedMs, tesseract.elapsedMs),
      target: '1.00 times or less',
    },
    { name: 'Mean CPU time per photo', value: formatComparison(warm.cpuMs, tesseract.cpuMs) },
    { name: 'Peak memory', value: `${peakMemoryMb.toFixed(0)} MB`, target: '512 MB or less' },
  ];
}
