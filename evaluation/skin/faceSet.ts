import { parse } from 'csv-parse/sync';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { crc32 } from 'node:zlib';

const DARK_SKIN_LIGHTNESS = 48;

export interface FacePhoto {
  imagePath: string;
  /** The directory of the photo. Photos of one source share a camera and lighting. */
  source: string;
  subjectId: string;
  hasFace: boolean;
  age: number | null;
  toneGroup: 'dark' | 'other' | null;
  beardGroup: 'bearded' | 'cleanShaven' | null;
  /** True for the subjects that played no part in choosing the measures and score curves. */
  isHeldOut: boolean;
}

type ManifestRow = Record<
  'file' | 'subjectId' | 'hasFace' | 'age' | 'gender' | 'cheekLightness' | 'facialHair',
  string
>;

function getToneGroup({ cheekLightness }: ManifestRow): FacePhoto['toneGroup'] {
  if (!cheekLightness) return null;
  return Number(cheekLightness) < DARK_SKIN_LIGHTNESS ? 'dark' : 'other';
}

function getBeardGroup({ gender, facialHair }: ManifestRow): FacePhoto['beardGroup'] {
  if (facialHair.startsWith('beard')) return 'bearded';
  return gender === 'male' && facialHair === 'none' ? 'cleanShaven' : null;
}

/** Reads `faces/manifest.csv` under `dataDirectory`, or `manifest.csv` directly in it. */
export async function loadFacePhotos(dataDirectory: string): Promise<FacePhoto[]> {
  const subdirectory = join(dataDirectory, 'faces');
  const directory = existsSync(subdirectory) ? subdirectory : dataDirectory;
  const rows = parse<ManifestRow>(await readFile(join(directory, 'manifest.csv')), {
    columns: true,
  });
  return rows.map((row) => ({
    imagePath: join(directory, row.file),
    source: dirname(row.file),
    subjectId: row.subjectId,
    hasFace: row.hasFace === 'yes',
    age: Number(row.age) || null,
    toneGroup: getToneGroup(row),
    beardGroup: getBeardGroup(row),
    // The dark group is too small to split, so all of it was used for tuning.
    isHeldOut: crc32(row.subjectId) % 3 === 0 && getToneGroup(row) !== 'dark',
  }));
}
