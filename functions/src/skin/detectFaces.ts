import { io } from '@tensorflow/tfjs-core';
import type * as HumanModule from '@vladmandic/human';
import { readFile } from 'node:fs/promises';
import { dirname, join, sep } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { Landmarks } from './landmarks';
import { openRgbImage, readRgbImage, type RgbImage } from './photo';

/** The networks take 256 and 192 pixels and resize without an anti-aliasing filter. */
const DETECTION_SIDE_PIXELS = 640;
const MIN_DETECTOR_CONFIDENCE = 0.3;
const MIN_MESH_CONFIDENCE = 0.9;

let detectorPromise: Promise<HumanModule.Human> | undefined;
let lastDetection: Promise<unknown> = Promise.resolve();

async function readModelArtifacts(modelPath: string): Promise<io.ModelArtifacts> {
  const modelJson: io.ModelJSON = JSON.parse(await readFile(modelPath, 'utf8'));
  return io.getModelArtifactsForJSON(modelJson, async (manifest) => {
    const weights = await readFile(modelPath.replace(/\.json$/, '.bin'));
    return [io.getWeightSpecs(manifest), new Uint8Array(weights).buffer];
  });
}

/** TensorFlow.js has no `file:` loader outside its native Node.js binding. */
function routeFileUrl(url: string | string[]): io.IOHandler | null {
  if (typeof url !== 'string' || !url.startsWith('file:')) return null;
  return { load: () => readModelArtifacts(fileURLToPath(url)) };
}

async function loadDetector(): Promise<HumanModule.Human> {
  // The `exports` map of the package omits "./" from its subpaths, so they do not resolve by name.
  const buildDirectory = dirname(require.resolve('@vladmandic/human'));
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { Human }: typeof HumanModule = require(join(buildDirectory, 'human.node-wasm.js'));
  io.registerLoadRouter(routeFileUrl as Parameters<typeof io.registerLoadRouter>[0]);
  const disabled = { enabled: false };
  const detector = new Human({
    backend: 'wasm',
    wasmPath: dirname(require.resolve('@tensorflow/tfjs-backend-wasm')) + sep,
    modelBasePath: pathToFileURL(join(buildDirectory, '..', 'models')).href,
    cacheSensitivity: 0,
    face: {
      detector: {
        maxDetected: 3,
        minConfidence: MIN_DETECTOR_CONFIDENCE,
        rotation: true,
      },
      iris: disabled,
      emotion: disabled,
      description: disabled,
    },
    filter: disabled,
    body: disabled,
    hand: disabled,
    gesture: disabled,
  });
  await detector.load();
  return detector;
}

async function runDetector(image: RgbImage): Promise<HumanModule.FaceResult[]> {
  const detector = await (detectorPromise ??= loadDetector());
  const shape = [1, image.height, image.width, 3];
  const tensor = detector.tf.tensor(Float32Array.from(image.data), shape);
  try {
    const { face, error } = await detector.detect(tensor);
    if (error) throw new Error(`Face detection failed: ${error}`);
    return face;
  } finally {
    tensor.dispose();
  }
}

/** Returns the 468-point mesh of each face, in the pixel coordinates of `photo`. */
export async function detectFaces(photo: RgbImage): Promise<Landmarks[]> {
  // The detector stretches its input to a square. Padding preserves the aspect ratio of a face.
  const image = await readRgbImage(
    openRgbImage(photo).resize(DETECTION_SIDE_PIXELS, DETECTION_SIDE_PIXELS, {
      fit: 'contain',
      position: 'left top',
    }),
  );
  // The library keeps the current boxes in module state, so detections must not interleave.
  const detection = lastDetection.then(() => runDetector(image));
  lastDetection = detection.catch(() => undefined);
  const scale = Math.max(photo.width, photo.height) / DETECTION_SIDE_PIXELS;
  return (await detection)
    .filter(({ faceScore }) => faceScore >= MIN_MESH_CONFIDENCE)
    .map(({ mesh }) => mesh.map(([x, y]) => ({ x: (x + 0.5) * scale, y: (y + 0.5) * scale })));
}
