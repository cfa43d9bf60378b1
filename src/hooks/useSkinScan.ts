import { getMonth } from '@domain/time/localDate';

import type { SkinScanKey } from '@/navigation/routes';
import { useDatabase } from '@/providers/session';
import { isFinished, type FinishedScan, type SkinScan } from '@/store/schemas/skinScan';

import { useLatestRecords } from './useLatestRecords';
import { usePartitions } from './usePartitions';

/** `key` must come from a scan that is rendered, whose month is therefore in memory. */
export function useSkinScan({ month, scanId }: SkinScanKey): FinishedScan | undefined {
  const { items } = usePartitions(useDatabase().skinScans, [month]);
  return items.filter(isFinished).find(({ id }) => id === scanId);
}

/** Returns the finished scan before `scan`: null when there is none, undefined while unknown. */
export function usePreviousSkinScan(scan: FinishedScan): FinishedScan | null | undefined {
  const { skinScans } = useDatabase();
  const month = getMonth(scan.date);
  const monthScans = usePartitions(skinScans, [month]).items;
  const scansFromThisOne = monthScans.slice(monthScans.indexOf(scan));
  const isEarlier = (other: SkinScan): other is FinishedScan =>
    isFinished(other) && !scansFromThisOne.includes(other);
  const { items, status } = useLatestRecords(skinScans, isEarlier, 1, (id) => id <= month);
  return items[0] ?? (status === 'ready' ? null : undefined);
}
