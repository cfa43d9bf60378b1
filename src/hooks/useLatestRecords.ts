import { useStore } from 'zustand';

import type { ReadableCollection } from '@/store/persistence/storedCollection';

import { usePartitions, type PartitionsResult } from './usePartitions';

const PARTITIONS_PER_READ = 6;

export interface LatestRecords<Item> extends PartitionsResult<Item> {
  hasMore: boolean;
}

/**
 * Returns the latest `count` records that satisfy `isMatch`, newest first. It reads partitions
 * from the newest backwards, and only until it has found enough.
 */
export function useLatestRecords<Item, Match extends Item>(
  collection: ReadableCollection<Item>,
  isMatch: (item: Item) => item is Match,
  count: number,
  isPartitionSearched: (partitionId: string) => boolean = () => true,
): LatestRecords<Match> {
  const { partitionIds, partitions } = useStore(collection.state);
  const remainingIds = partitionIds.filter(isPartitionSearched);
  const matches: Match[] = [];
  while (matches.length <= count) {
    const items = partitions[remainingIds.at(-1) ?? ''];
    if (!items) break;
    matches.push(...items.filter(isMatch).reverse());
    remainingIds.pop();
  }
  const hasMore = matches.length > count;
  const nextIds = hasMore ? [] : remainingIds.slice(-PARTITIONS_PER_READ);
  const { status, retry } = usePartitions(collection, nextIds);
  return { status, retry, items: matches.slice(0, count), hasMore };
}
