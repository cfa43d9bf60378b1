import type { SkinScanKey } from '@/navigation/routes';
import type { Services } from '@/services/Services';
import type { Database } from '@/store/database';
import { DatabaseClosedError } from '@/store/persistence/entryStorage';
import { indexProgressPhoto, updateSkinScan } from '@/store/scanRecords';

import { runRemoteOperation } from './apiClient';

export const PHOTO_TRANSFER_TIMEOUT_MS = 30_000;

export interface ScanPhotoContext extends Pick<Services, 'mediaStore' | 'network'> {
  database: Database;
}

/** Deletes the remote photo before the reference to it, so that a failure orphans nothing. */
export async function deleteScanPhoto(
  { database, mediaStore, network }: ScanPhotoContext,
  key: SkinScanKey,
  photoRef: string,
): Promise<void> {
  await runRemoteOperation(network, PHOTO_TRANSFER_TIMEOUT_MS, () => mediaStore.delete(photoRef));
  await updateSkinScan(database, key, (scan) =>
    scan.photoRef === photoRef ? { photoRef: null, isProgressPhoto: false } : {},
  );
}

/**
 * Deletes an upload that is no longer needed, and never rejects. The reference is recorded first,
 * so that useSkinScanRecovery repeats a deletion that fails.
 */
export async function discardUpload(
  context: ScanPhotoContext,
  key: SkinScanKey,
  photoRef: string,
): Promise<void> {
  try {
    await updateSkinScan(context.database, key, (scan) => ({
      photoRef: scan.photoRef ?? photoRef,
    }));
  } catch (error) {
    // Delete all data removes the upload with the account. A request now would create a new one.
    if (error instanceof DatabaseClosedError) return;
  }
  await deleteScanPhoto(context, key, photoRef).catch(() => undefined);
}

/** The references of the uploads in progress, which recovery must not delete. */
const activePhotoRefs = new Set<string>();

export function isUploadActive(photoRef: string): boolean {
  return activePhotoRefs.has(photoRef);
}

/**
 * Uploads the JPEG at `uri` and resolves to its reference. The reference is recorded on the scan
 * before the upload and confirmed after it, so an upload that fails, times out or is interrupted
 * is deleted again.
 */
export async function uploadScanPhoto(
  context: ScanPhotoContext,
  key: SkinScanKey,
  uri: string,
  { isProgressPhoto }: { isProgressPhoto: boolean },
): Promise<string> {
  const { database, mediaStore, network } = context;
  let recordedRef = '';

  async function recordReference(photoRef: string): Promise<void> {
    recordedRef = photoRef;
    activePhotoRefs.add(photoRef);
    await updateSkinScan(database, key, () => ({ photoRef, isProgressPhoto: false }));
  }

  try {
    const photoRef = await runRemoteOperation(
      network,
      PHOTO_TRANSFER_TIMEOUT_MS,
      async (signal) => {
        const uploadedRef = await mediaStore.upload(uri, {
          isProgressPhoto,
          onReference: recordReference,
        });
        if (signal.aborted) await discardUpload(context, key, uploadedRef);
        return uploadedRef;
      },
    );
    if (isProgressPhoto) await indexProgressPhoto(database, key);
    await updateSkinScan(database, key, () => ({ photoRef, isProgressPhoto }));
    return photoRef;
  } catch (error) {
    if (recordedRef) void discardUpload(context, key, recordedRef);
    throw error;
  } finally {
    activePhotoRefs.delete(recordedRef);
  }
}
