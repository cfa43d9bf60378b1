import { cropFace } from '../../functions/src/skin/cropFace';
import { detectFaces } from '../../functions/src/skin/detectFaces';
import { decodePhoto } from '../../functions/src/skin/photo';
import { SAMPLE_SELFIE } from './sampleSelfie';

/** The ten swatches of the Monk Skin Tone Scale (Ellis Monk, 2019, CC BY 4.0) as `[tone, rgb]`. */
export const MONK_TONES = [
  'f6ede4',
  'f3e7db',
  'f7ead0',
  'eadaba',
  'd7bd96',
  'a07e56',
  '825c43',
  '604134',
  '3a312a',
  '292420',
].map((hex, index) => [index + 1, [...Buffer.from(hex, 'hex')]]);

/** The crop of the sample selfie, whose size and landmarks the generated patches reuse. */
export async function loadSampleCrop() {
  const photo = await decodePhoto(SAMPLE_SELFIE);
  const [landmarks] = await detectFaces(photo);
  return cropFace(photo, landmarks);
}

/** Deterministic noise from -1 to 1. */
function getNoise(x, y) {
  const value = Math.sin(x * 12.9898 + y * 78.233) * 43758.5453;
  return 2 * (value - Math.floor(value)) - 1;
}

const createGrey = (factor) => [factor, factor, factor];
const UNCHANGED = createGrey(1);

function createDiscLayer(landmarkIndices, radius, factors) {
  return (x, y, landmarks) =>
    landmarkIndices.some(
      (index) => (x - landmarks[index].x) ** 2 + (y - landmarks[index].y) ** 2 <= radius ** 2,
    )
      ? factors
      : UNCHANGED;
}

const CHEEK_LANDMARKS = [50, 101, 205, 280, 330, 425];

/** Each layer maps a pixel to the factors by which it scales the three linear channels. */
export const LAYERS = {
  none: () => UNCHANGED,
  pores: (x, y) => createGrey(1 + 0.07 * getNoise(x, y)),
  bumps: (x, y) => createGrey(1 + 0.08 * Math.sin(x / 3) * Math.sin(y / 3)),
  redCheekSpots: createDiscLayer(CHEEK_LANDMARKS, 5, [0.97, 0.62, 0.66]),
  redChinSpots: createDiscLayer([199, 208, 428, 32, 262], 5, [0.97, 0.62, 0.66]),
  brownCheekSpots: createDiscLayer(CHEEK_LANDMARKS, 5, [0.6, 0.52, 0.45]),
  flushedCheeks: createDiscLayer([50, 280], 30, [1, 0.75, 0.78]),
  foreheadLines: (x, y, landmarks) =>
    y < landmarks[9].y && y % 12 < 2 ? createGrey(0.7) : UNCHANGED,
  beard: (x, y, landmarks) =>
    y > landmarks[2].y + 10 && getNoise(y, x) > -0.2 ? createGrey(0.15) : UNCHANGED,
  foreheadHighlight: (x, y, landmarks) => {
    const squaredDistance = (x - landmarks[151].x) ** 2 + (y - landmarks[151].y) ** 2;
    const strength = Math.exp(-squaredDistance / 2500);
    return [1 + 0.7 * strength, 1 + 1.2 * strength, 1 + 2.6 * strength];
  },
  sideLight: (x) => createGrey(1 - x / 900),
  underexposure: () => createGrey(0.7),
};

const renderedLayers = new Map();

/** Returns the factors of `layer` for sRGB code values, cached because every tone reuses them. */
function renderLayer({ image: { width, height }, landmarks }, layer) {
  if (!renderedLayers.has(layer)) {
    const factors = new Float32Array(3 * width * height);
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) factors.set(layer(x, y, landmarks), 3 * (y * width + x));
    }
    renderedLayers.set(
      layer,
      factors.map((factor) => factor ** (1 / 2.4)),
    );
  }
  return renderedLayers.get(layer);
}

/** Returns the sample crop with its pixels replaced by skin of colour `rgb`, pores and `layer`. */
export function createSkinPatch(sampleCrop, rgb, layer = LAYERS.none) {
  const pores = renderLayer(sampleCrop, LAYERS.pores);
  const factors = renderLayer(sampleCrop, layer);
  const data = new Uint8ClampedArray(pores.length);
  for (let index = 0; index < data.length; index++) {
    data[index] = (rgb[index % 3] + 14) * pores[index] * factors[index] - 14;
  }
  return { ...sampleCrop, image: { ...sampleCrop.image, data: new Uint8Array(data.buffer) } };
}
