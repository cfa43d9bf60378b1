import { mean, quantile, sampleStandardDeviation } from 'simple-statistics';

import { SUB_SCORES, type SkinScores } from '@domain/contracts/analyzeSkin';

import type { Measurement } from '../task';
import { BLEMISH_EDITS, DEGRADING_EDITS, NEUTRAL_EDITS } from './edits';
import { loadFacePhotos } from './faceSet';
import { scanFaceSet, type Scan, type ScannedPhoto } from './scanFaceSet';
import { computeIntraclassCorrelation, computeRankCorrelation } from './statistics';

const SCORE_NAMES = [...SUB_SCORES, 'overall'] as const;
const MIN_SAMPLE_COUNT = 3;

type AcceptedPhoto = ScannedPhoto & { scan: Scan };

function selectAccepted(photos: ScannedPhoto[]): AcceptedPhoto[] {
  return photos.filter((photo): photo is AcceptedPhoto => photo.hasFace && photo.scan !== null);
}

/** One accepted photo for each subject: the one that has edited copies. */
function selectSubjects(photos: ScannedPhoto[]): AcceptedPhoto[] {
  return selectAccepted(photos).filter(({ editedScans }) => editedScans);
}

/** Returns the row of `items` that satisfy `isCounted`, or no row when `items` is empty. */
function reportShare<Item>(
  name: string,
  items: Item[],
  isCounted: (item: Item) => boolean,
  target: string,
): Measurement[] {
  if (items.length === 0) return [];
  const count = items.filter(isCounted).length;
  const percentage = ((100 * count) / items.length).toFixed(1);
  return [{ name, value: `${percentage}% (${count} of ${items.length})`, target }];
}

/** Returns the row of one statistic of each score, or no row when there are too few samples. */
function reportScores(
  name: string,
  sampleCount: number,
  formatStatistic: (scoreName: keyof SkinScores) => string,
  target?: string,
): Measurement[] {
  if (sampleCount < MIN_SAMPLE_COUNT) return [];
  return [
    { name, value: `${SCORE_NAMES.map(formatStatistic).join(' / ')} (n = ${sampleCount})`, target },
  ];
}

function reportGates(photos: ScannedPhoto[]): Measurement[] {
  const faces = photos.filter(({ hasFace }) => hasFace);
  const groups = {
    all: faces,
    'dark skin': faces.filter(({ toneGroup }) => toneGroup === 'dark'),
    'other skin': faces.filter(({ toneGroup }) => toneGroup === 'other'),
    bearded: faces.filter(({ beardGroup }) => beardGroup === 'bearded'),
    'clean-shaven': faces.filter(({ beardGroup }) => beardGroup === 'cleanShaven'),
  };
  const isAccepted = ({ scan }: ScannedPhoto): boolean => scan !== null;
  const nonFaces = photos.filter(({ hasFace }) => !hasFace);
  return [
    ...Object.entries(groups).flatMap(([groupName, group]) =>
      reportShare(`Faces accepted, ${groupName}`, group, isAccepted, '97% or more'),
    ),
    ...reportShare('Images without a face accepted', nonFaces, isAccepted, '1% or less'),
    ...Object.keys(DEGRADING_EDITS).flatMap((editName) =>
      reportShare(
        `Rejected after ${editName}`,
        selectSubjects(photos),
        ({ editedScans }) => !editedScans?.[editName],
        '95% or more',
      ),
    ),
  ];
}

function reportSpread(photos: ScannedPhoto[]): Measurement[] {
  const subjects = selectSubjects(photos);
  const listScores = (scoreName: keyof SkinScores): number[] =>
    subjects.map(({ scan }) => scan[scoreName]);
  return [
    ...reportScores('Mean', subjects.length, (scoreName) => mean(listScores(scoreName)).toFixed(0)),
    ...reportScores(
      'Standard deviation',
      subjects.length,
      (scoreName) => sampleStandardDeviation(listScores(scoreName)).toFixed(1),
      '8 or more',
    ),
  ];
}

function reportRepeatability(photos: ScannedPhoto[]): Measurement[] {
  const accepted = selectAccepted(photos);
  const pairs = selectSubjects(photos).flatMap((first) => {
    const second = accepted.find((photo) => photo.subjectId === first.subjectId && photo !== first);
    return second ? [[first.scan, second.scan] as const] : [];
  });
  const listPairs = (scoreName: keyof SkinScores): [number, number][] =>
    pairs.map(([first, second]) => [first[scoreName], second[scoreName]]);
  const listDifferences = (scoreName: keyof SkinScores): number[] =>
    listPairs(scoreName).map(([first, second]) => Math.abs(first - second));
  return [
    ...reportScores(
      'Same person, ICC',
      pairs.length,
      (scoreName) => computeIntraclassCorrelation(listPairs(scoreName)).toFixed(2),
      '0.80, and 0.90 overall',
    ),
    ...reportScores('Same person, 95th percentile difference', pairs.length, (scoreName) =>
      quantile(listDifferences(scoreName), 0.95).toFixed(1),
    ),
  ];
}

function reportGap(
  name: string,
  group: AcceptedPhoto[],
  others: AcceptedPhoto[],
  target: string,
): Measurement[] {
  const computeMeanScore = (photos: AcceptedPhoto[], scoreName: keyof SkinScores): number =>
    mean(photos.map(({ scan }) => scan[scoreName]));
  return reportScores(
    name,
    Math.min(group.length, others.length),
    (scoreName) =>
      (computeMeanScore(group, scoreName) - computeMeanScore(others, scoreName)).toFixed(1),
    target,
  );
}

function reportGaps(photos: ScannedPhoto[]): Measurement[] {
  const accepted = selectAccepted(photos);
  return [
    ...reportGap(
      'Dark skin minus the rest',
      accepted.filter(({ toneGroup }) => toneGroup === 'dark'),
      accepted.filter(({ toneGroup }) => toneGroup === 'other'),
      'within 8, and 5 overall',
    ),
    ...reportGap(
      'Bearded minus clean-shaven',
      accepted.filter(({ beardGroup }) => beardGroup === 'bearded'),
      accepted.filter(({ beardGroup }) => beardGroup === 'cleanShaven'),
      'within 5 overall',
    ),
  ];
}

function reportDrift(photos: ScannedPhoto[]): Measurement[] {
  return Object.keys(NEUTRAL_EDITS).flatMap((editName) => {
    const pairs = selectSubjects(photos).flatMap(({ scan, editedScans }) => {
      const editedScan = editedScans?.[editName];
      return editedScan ? [{ scan, editedScan }] : [];
    });
    return reportScores(
      `Mean drift, ${editName}`,
      pairs.length,
      (scoreName) =>
        mean(
          pairs.map(({ scan, editedScan }) => Math.abs(editedScan[scoreName] - scan[scoreName])),
        ).toFixed(1),
      '3 or less',
    );
  });
}

function reportBlemishes(photos: ScannedPhoto[]): Measurement[] {
  const minimumDrop = 5;
  return Object.keys(BLEMISH_EDITS).flatMap((editName) => {
    const isLowered = ({ scan, editedScans }: AcceptedPhoto): boolean => {
      const { clarity, evenness } = editedScans?.[editName] ?? scan;
      return Math.max(scan.clarity - clarity, scan.evenness - evenness) >= minimumDrop;
    };
    return (['dark', 'other'] as const).flatMap((tone) =>
      reportShare(
        `Lowered ${minimumDrop} or more by ${editName}, ${tone} skin`,
        selectSubjects(photos).filter(({ toneGroup }) => toneGroup === tone),
        isLowered,
        '80% or more',
      ),
    );
  });
}

function reportWrinkles(photos: ScannedPhoto[]): Measurement[] {
  const subjects = selectSubjects(photos).flatMap(({ age, scan }) => (age ? [{ age, scan }] : []));
  if (subjects.length < MIN_SAMPLE_COUNT) return [];
  const ages = subjects.map(({ age }) => age);
  const correlateWithAge = (key: keyof Scan): string =>
    computeRankCorrelation(
      ages,
      subjects.map(({ scan }) => scan[key]),
    ).toFixed(2);
  const value = `level ${correlateWithAge('wrinkleLevel')}, severity ${correlateWithAge('wrinkleSeverity')} (n = ${subjects.length})`;
  return [{ name: 'Wrinkles against age', value, target: '0.45 or more' }];
}

/** Reports each figure for all photos, for the held-out subjects and for each source. */
export function reportScans(photos: ScannedPhoto[]): Measurement[] {
  const faces = photos.filter(({ hasFace }) => hasFace);
  const sources = [...new Set(faces.map(({ source }) => source))];
  const subsets: [string, ScannedPhoto[]][] = [
    ['all', photos],
    ['held out', faces.filter(({ isHeldOut }) => isHeldOut)],
    ...sources.map((name): [string, ScannedPhoto[]] => [
      name,
      faces.filter(({ source }) => source === name),
    ]),
  ];
  const reports = [
    reportGates,
    reportSpread,
    reportRepeatability,
    reportGaps,
    reportDrift,
    reportBlemishes,
    reportWrinkles,
  ];
  const rows = subsets.flatMap(([subsetName, subset]) =>
    reports
      .flatMap((report) => report(subset))
      .map((row) => ({ ...row, name: `[${subsetName}] ${row.name}` })),
  );
  return [{ name: 'Order of scores', value: SCORE_NAMES.join(' / ') }, ...rows];
}

export async function evaluateSkin(dataDirectory: string): Promise<Measurement[]> {
  return reportScans(await scanFaceSet(await loadFacePhotos(dataDirectory)));
}
