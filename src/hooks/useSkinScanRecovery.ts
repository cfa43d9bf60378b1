import { useEffect } from 'react';

import { discardUpload, isUploadActive, type ScanPhotoContext } from '@/api/scanPhotos';
import { useScanPhotoContext } from '@/api/useScanPhotos';
import { useServices } from '@/providers/services';
import type { Database } from '@/store/database';
import { getSkinScanKey, updateSkinScan } from '@/store/scanRecords';
import { getSkinAwardKey, type SkinScan } from '@/store/schemas/skinScan';

/** An interrupted scan is the latest one. The second month covers a deletion that is still due. */
const RECENT_PARTITION_COUNT = 2;

function loadRecentScans({ skinScans }: Database): Promise<SkinScan[]> {
  return skinScans.load(skinScans.state.getState().partitionIds.slice(-RECENT_PARTITION_COUNT));
}

async function settleInterruptedScans(database: Database): Promise<void> {
  for (const scan of await loadRecentScans(database)) {
    if (scan.status === 'pending') {
      await updateSkinScan(database, getSkinScanKey(scan), () => ({ status: 'failed' }));
    } else if (scan.status === 'done') {
      await database.activity.awardScanXp(getSkinAwardKey(scan), scan.date);
    }
  }
}

async function deleteOrphanedUploads(context: ScanPhotoContext): Promise<void> {
  for (const scan of await loadRecentScans(context.database)) {
    if (
      scan.photoRef &&
      !scan.isProgressPhoto &&
      scan.status !== 'pending' &&
      !isUploadActive(scan.photoRef)
    ) {
      await discardUpload(context, getSkinScanKey(scan), scan.photoRef);
    }
  }
}

/**
 * Cleans up after a scan that was interrupted: marks it failed or awards its missing XP, and
 * deletes its files and its upload. Whatever fails is repeated at the next launch.
 */
export function useSkinScanRecovery(): void {
  const { photos } = useServices();
  const context = useScanPhotoContext();
  useEffect(() => {
    void Promise.allSettled([
      photos.deleteTemporaryFiles(),
      settleInterruptedScans(context.database).then(() => deleteOrphanedUploads(context)),
    ]);
    return context.network.subscribe((isOnline) => {
      if (isOnline) deleteOrphanedUploads(context).catch(() => undefined);
    });
  }, [context, photos]);
}
