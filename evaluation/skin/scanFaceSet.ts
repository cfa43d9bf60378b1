import type { SkinScores } from '@domain/contracts/analyzeSkin';

import { computeConcernLevel, findConcerns } from '../../functions/src/skin/concerns';
import { measurePhoto } from '../../functions/src/skin/measurePhoto';
import { computeScores } from '../../functions/src/skin/scores';
import { BLEMISH_EDITS, DEGRADING_EDITS, NEUTRAL_EDITS } from './edits';
import type { FacePhoto } from './faceSet';
import { prepareUpload } from './prepareUpload';

export interface Scan extends SkinScores {
  wrinkleLevel: number;
  wrinkleSeverity: number;
}

export interface ScannedPhoto extends FacePhoto {
  /** Null when the photo was rejected. */
  scan: Scan | null;
  /** The scans of edited copies by edit name. Only each subject's first accepted photo has them. */
  editedScans: Record<string, Scan | null> | null;
}

async function scanUpload(upload: Buffer): Promise<Scan | null> {
  const measurement = await measurePhoto(upload);
  if (measurement.status === 'rejected') return null;
  const wrinkles = findConcerns(measurement.regions).find(({ type }) => type === 'wrinkles');
  return {
    ...computeScores(measurement.contrasts),
    wrinkleLevel: computeConcernLevel('wrinkles', measurement.regions),
    wrinkleSeverity: wrinkles?.severity ?? 0,
  };
}

async function scanEditedCopies(upload: Buffer): Promise<Record<string, Scan | null>> {
  const edits = { ...NEUTRAL_EDITS, ...DEGRADING_EDITS, ...BLEMISH_EDITS };
  const scans: Record<string, Scan | null> = {};
  for (const [editName, applyEdit] of Object.entries(edits)) {
    scans[editName] = await scanUpload(await applyEdit(upload));
  }
  return scans;
}

export async function scanFaceSet(photos: FacePhoto[]): Promise<ScannedPhoto[]> {
  const editedSubjectIds = new Set<string>();
  const scannedPhotos: ScannedPhoto[] = [];
  for (const photo of photos) {
    const upload = await prepareUpload(photo.imagePath);
    const scan = await scanUpload(upload);
    const needsEdits = photo.hasFace && scan !== null && !editedSubjectIds.has(photo.subjectId);
    if (needsEdits) editedSubjectIds.add(photo.subjectId);
    const editedScans = needsEdits ? await scanEditedCopies(upload) : null;
    scannedPhotos.push({ ...photo, scan, editedScans });
  }
  return scannedPhotos;
}
