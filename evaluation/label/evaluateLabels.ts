import { parse } from 'csv-parse/sync';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sum } from 'simple-statistics';

import { splitRunOfNames } from '../../functions/src/ingredients/parser/readSegment';
import { formatEntry } from '../../functions/src/label/formatEntry';
import { recognizeLabelText } from '../../functions/src/label/recognizeLabelText';
import { segmentText } from '../../functions/src/label/segmentText';
import { splitEntries } from '../../functions/src/label/splitEntries';
import type { Measurement } from '../task';
import { type LabelPhoto, loadLabelPhotos, prepareUpload } from './photos';
import { type PhotoScore, scorePhoto } from './scorePhoto';

const ROTATIONS = [0, 90, 180, 270];

function formatRatio(count: number, totalCount: number, digitCount = 1): string {
  return `${((100 * count) / totalCount).toFixed(digitCount)}% (${count} of ${totalCount})`;
}

async function measureRotation(photos: LabelPhoto[], degrees: number): Promise<Measurement[]> {
  const scores: PhotoScore[] = [];
  for (const { imagePath, expectedNames } of photos) {
    const text = await recognizeLabelText(await prepareUpload(imagePath, degrees));
    scores.push(scorePhoto(text, expectedNames));
  }
  const getTotal = (field: keyof PhotoScore): number => sum(scores.map((score) => score[field]));
  return [
    {
      name: `Recall at ${degrees} degrees`,
      value: formatRatio(getTotal('foundCount'), getTotal('expectedCount')),
      target: '92% or more',
    },
    {
      name: `Precision at ${degrees} degrees`,
      value: formatRatio(getTotal('correctItemCount'), getTotal('itemCount')),
      target: '96% or more',
    },
  ];
}

function toAlphanumeric(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

function isRespelled(name: string): boolean {
  const correctedName = segmentText(name).map(({ text }) => text);
  return toAlphanumeric(correctedName.join('')) !== toAlphanumeric(name);
}

function countEntries(name: string): number {
  return splitEntries(segmentText(name)).map(formatEntry).flatMap(splitRunOfNames).length;
}

/** Passes each valid name through the correction step, which should leave it as it is. */
async function measureFalseCorrections(inventoryPath: string): Promise<Measurement[]> {
  const rows = parse<{ name: string }>(await readFile(inventoryPath), { columns: true });
  const names = rows.map(({ name }) => name);
  const splitNames = names.filter((name) => countEntries(name) > 1);
  return [
    {
      name: 'Valid names with a letter or digit changed',
      value: formatRatio(names.filter(isRespelled).length, names.length, 2),
      target: '0.5% or less',
    },
    {
      name: 'Valid names split into several entries',
      value: formatRatio(splitNames.length, names.length, 2),
    },
  ];
}

export async function evaluateLabels(dataDirectory: string): Promise<Measurement[]> {
  const photos = await loadLabelPhotos(dataDirectory);
  const measurements: Measurement[] = [{ name: 'Photos', value: String(photos.length) }];
  for (const degrees of ROTATIONS) measurements.push(...(await measureRotation(photos, degrees)));
  const inventoryPath = join(dataDirectory, 'ingredients', 'inci-inventory.csv');
  if (!existsSync(inventoryPath)) return measurements;
  return [...measurements, ...(await measureFalseCorrections(inventoryPath))];
}
