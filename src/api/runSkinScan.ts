import type { RejectionReason } from '@domain/contracts/analyzeSkin';
import { ApiError, type ApiErrorCode } from '@domain/contracts/common';
import { getSkinAnswers } from '@domain/profile/profile';
import { getRoutineDate, toIsoString } from '@domain/time/zonedTime';

import type { SkinScanKey } from '@/navigation/routes';
import type { Services } from '@/services/Services';
import { getRoutinePlans, type Regimen } from '@/store/profileStore';
import { addSkinScan, getSkinScanKey, updateSkinScan } from '@/store/scanRecords';
import { getSkinAwardKey, type SkinScan } from '@/store/schemas/skinScan';

import type { ApiClient } from './apiClient';
import { discardUpload, uploadScanPhoto, type ScanPhotoContext } from './scanPhotos';

/** `notSaved` is a failed write to local storage. */
export type SkinScanFailure = RejectionReason | ApiErrorCode | 'notSaved';

export type SkinScanOutcome =
  | { status: 'done'; key: SkinScanKey }
  | { status: 'failed'; failure: SkinScanFailure }
  | { status: 'cancelled' };

interface SkinScanContext extends ScanPhotoContext, Pick<Services, 'clock' | 'system'> {
  api: ApiClient;
}

interface SkinScanRequest {
  photoUri: string;
  regimen: Regimen;
  onUploaded(): void;
  /** Checked after each request. A cancelled scan is marked failed. */
  isCancelled(): boolean;
}

function toFailedOutcome(error: unknown): SkinScanOutcome {
  return { status: 'failed', failure: error instanceof ApiError ? error.code : 'notSaved' };
}

function createPendingScan({ clock, system }: SkinScanContext): SkinScan {
  const now = clock.getNow();
  return {
    id: system.createId(),
    takenAt: toIsoString(now),
    date: getRoutineDate(now),
    status: 'pending',
    analysis: null,
    photoRef: null,
    isProgressPhoto: false,
  };
}

async function analyzeUpload(
  { api, database }: SkinScanContext,
  scan: SkinScan,
  photoRef: string,
  { regimen, isCancelled }: SkinScanRequest,
): Promise<SkinScanOutcome> {
  if (isCancelled()) return { status: 'cancelled' };
  const response = await api.call('analyzeSkin', {
    photoRef,
    profile: getSkinAnswers(regimen.profile),
    routines: getRoutinePlans(regimen),
  });
  if (isCancelled()) return { status: 'cancelled' };
  if (response.status === 'rejected') return { status: 'failed', failure: response.reason };

  const { status, ...analysis } = response;
  const key = getSkinScanKey(scan);
  await updateSkinScan(database, key, () => ({ status, analysis }));
  // After a failed write, useSkinScanRecovery awards the XP at the next launch.
  await database.activity.awardScanXp(getSkinAwardKey(scan), scan.date).catch(() => undefined);
  return { status: 'done', key };
}

/**
 * Records a pending scan, uploads the photo and has it analysed. It never rejects, and always
 * ends with the scan done or failed and the deletion of the upload in progress.
 */
export async function runSkinScan(
  context: SkinScanContext,
  request: SkinScanRequest,
): Promise<SkinScanOutcome> {
  const { database, network } = context;
  const isOnline = await network.isOnline().catch(() => true);
  if (!isOnline) return { status: 'failed', failure: 'offline' };
  const scan = createPendingScan(context);
  const key = getSkinScanKey(scan);
  let photoRef: string | undefined;
  let outcome: SkinScanOutcome;
  try {
    await addSkinScan(database, scan);
    photoRef = await uploadScanPhoto(context, key, request.photoUri, { isProgressPhoto: false });
    request.onUploaded();
    outcome = await analyzeUpload(context, scan, photoRef, request);
  } catch (error) {
    outcome = toFailedOutcome(error);
  }
  if (outcome.status !== 'done') {
    // After a failed write, useSkinScanRecovery marks the scan failed at the next launch.
    await updateSkinScan(database, key, () => ({ status: 'failed' })).catch(() => undefined);
  }
  // The server deletes the upload too, but only when the request reached it.
  if (photoRef) void discardUpload(context, key, photoRef);
  return outcome;
}
