import { useQuery } from '@tanstack/react-query';
import { useId, useMemo } from 'react';
import { useStore } from 'zustand';

import type { ReadableCollection } from '@/store/persistence/storedCollection';

export interface PartitionsResult<Item> {
  status: 'loading' | 'ready' | 'failed';
  /** The records of the requested partitions that are in memory, in the order of the request. */
  items: Item[];
  retry(): void;
}

/** Loads `partitionIds` of `collection` on demand, and follows later changes to them. */
export function usePartitions<Item>(
  collection: ReadableCollection<Item>,
  partitionIds: readonly string[],
): PartitionsResult<Item> {
  const { partitionIds: storedIds, partitions } = useStore(collection.state);
  const missingIds = partitionIds.filter((id) => storedIds.includes(id) && !(id in partitions));
  const { isError, refetch } = useQuery({
    queryKey: ['partitions', useId(), missingIds],
    queryFn: () => collection.load(missingIds),
    enabled: missingIds.length > 0,
  });
  const joinedIds = partitionIds.join();
  const items = useMemo(
    () => joinedIds.split(',').flatMap((id) => partitions[id] ?? []),
    [joinedIds, partitions],
  );
  const pendingStatus = isError ? 'failed' : 'loading';
  return {
    status: missingIds.length === 0 ? 'ready' : pendingStatus,
    items,
    retry: () => void refetch(),
  };
}
