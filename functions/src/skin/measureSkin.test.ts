import { SUB_SCORES } from '@domain/contracts/analyzeSkin';

import {
  createSkinPatch,
  LAYERS,
  loadSampleCrop,
  MONK_TONES,
} from '../../../tests/support/skinPatches';
import { findConcerns } from './concerns';
import { measureSkin } from './measureSkin';
import { computeScores } from './scores';

const MEDIUM_TONE = MONK_TONES[5][1];

let sampleCrop;
let mediumToneResult;

function analyzePatch(rgb, layer) {
  const { contrasts, regions } = measureSkin(createSkinPatch(sampleCrop, rgb, layer));
  return { ...computeScores(contrasts), concerns: findConcerns(regions) };
}

function getLargestChange(first, second) {
  return Math.max(...SUB_SCORES.map((subScore) => Math.abs(first[subScore] - second[subScore])));
}

beforeAll(async () => {
  sampleCrop = await loadSampleCrop();
  mediumToneResult = analyzePatch(MEDIUM_TONE);
});

describe.each(MONK_TONES)('Monk tone %i', (_tone, rgb) => {
  let clearResult;
  beforeAll(() => {
    clearResult = analyzePatch(rgb);
  });

  test('clear skin has no concern', () => {
    expect(clearResult.concerns).toEqual([]);
  });

  test('clear skin scores as it does in tone 6', () => {
    expect(getLargestChange(clearResult, mediumToneResult)).toBeLessThanOrEqual(3);
  });

  test('red spots lower clarity and are reported as acne on the cheeks', () => {
    const { clarity, concerns } = analyzePatch(rgb, LAYERS.redCheekSpots);
    expect(clarity).toBeLessThan(clearResult.clarity - 15);
    expect(concerns).toMatchObject([{ type: 'acne', regions: ['cheeks'] }]);
  });

  test('brown spots lower evenness and are reported as dark spots on the cheeks', () => {
    const { evenness, concerns } = analyzePatch(rgb, LAYERS.brownCheekSpots);
    expect(evenness).toBeLessThan(clearResult.evenness - 10);
    expect(concerns).toMatchObject([{ type: 'darkSpots', regions: ['cheeks'] }]);
  });

  test('a beard leaves the scores unchanged', () => {
    expect(getLargestChange(analyzePatch(rgb, LAYERS.beard), clearResult)).toBeLessThanOrEqual(3);
  });
});

test('spots on a bare chin are reported', () => {
  const { concerns } = analyzePatch(MEDIUM_TONE, LAYERS.redChinSpots);
  expect(concerns).toMatchObject([{ type: 'acne', regions: ['chin'] }]);
});

test('bumps lower texture', () => {
  expect(analyzePatch(MEDIUM_TONE, LAYERS.bumps).texture).toBeLessThan(
    mediumToneResult.texture - 15,
  );
});

test('forehead lines are reported as wrinkles on the forehead', () => {
  const { concerns } = analyzePatch(MEDIUM_TONE, LAYERS.foreheadLines);
  expect(concerns).toContainEqual(
    expect.objectContaining({ type: 'wrinkles', regions: ['forehead'] }),
  );
});

test('a flush is reported as redness on the cheeks', () => {
  const { concerns } = analyzePatch(MEDIUM_TONE, LAYERS.flushedCheeks);
  expect(concerns).toContainEqual(
    expect.objectContaining({ type: 'redness', regions: ['cheeks'] }),
  );
});

test('a highlight is reported as oiliness and not as spots', () => {
  const { concerns } = analyzePatch(MEDIUM_TONE, LAYERS.foreheadHighlight);
  expect(concerns).toMatchObject([{ type: 'oiliness', regions: ['forehead'] }]);
});

test.each(['sideLight', 'underexposure'])('%s leaves the scores unchanged', (layerName) => {
  const result = analyzePatch(MEDIUM_TONE, LAYERS[layerName]);
  expect(getLargestChange(result, mediumToneResult)).toBeLessThanOrEqual(3);
});
