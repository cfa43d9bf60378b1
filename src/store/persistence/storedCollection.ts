import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EntryStorage } from './entryStorage';

export interface CollectionState<Item> {
  /** Every partition that holds records, loaded or not, in ascending order. */
  partitionIds: readonly string[];
  /** The partitions that are in memory. */
  partitions: Record<string, readonly Item[]>;
}

export interface ReadableCollection<Item> {
  state: StoreApi<CollectionState<Item>>;
  /** Reads the partitions that are not in memory yet, and resolves to the records of all of them. */
  load(partitionIds: readonly string[]): Promise<Item[]>;
}

/** Records split over several keys, usually one per month, so that no entry grows without bound. */
export interface StoredCollection<Item> extends ReadableCollection<Item> {
  /** Loads the partition first. Writes nothing when `getNextItems` returns its argument. */
  update(
    partitionId: string,
    getNextItems: (items: readonly Item[]) => readonly Item[],
  ): Promise<void>;
}

export function openCollection<Item>(
  entries: EntryStorage,
  name: string,
  itemSchema: z.ZodMiniType<Item>,
): StoredCollection<Item> {
  const partitionSchema = z.array(itemSchema);
  const namePrefix = `${name}:`;
  const state = createStore<CollectionState<Item>>(() => ({
    partitionIds: entries.initialNames
      .filter((entryName) => entryName.startsWith(namePrefix))
      .map((entryName) => entryName.slice(namePrefix.length))
      .sort(),
    partitions: {},
  }));

  function getItems(partitionId: string): readonly Item[] {
    return state.getState().partitions[partitionId] ?? [];
  }

  async function readMissingPartitions(requestedIds: readonly string[]): Promise<void> {
    const { partitionIds, partitions } = state.getState();
    const missingIds = requestedIds.filter(
      (id) => partitionIds.includes(id) && !(id in partitions),
    );
    if (missingIds.length === 0) return;
    const loadedEntries = await Promise.all(
      missingIds.map(
        async (id) => [id, (await entries.read(namePrefix + id, partitionSchema)) ?? []] as const,
      ),
    );
    state.setState({ partitions: { ...partitions, ...Object.fromEntries(loadedEntries) } });
  }

  async function writePartition(partitionId: string, items: readonly Item[]): Promise<void> {
    const { partitionIds, partitions } = state.getState();
    const otherIds = partitionIds.filter((id) => id !== partitionId);
    if (items.length === 0) await entries.remove(namePrefix + partitionId);
    else await entries.write(namePrefix + partitionId, partitionSchema, [...items]);
    state.setState({
      partitionIds: items.length === 0 ? otherIds : [...otherIds, partitionId].sort(),
      partitions: { ...partitions, [partitionId]: items },
    });
  }

  return {
    state,
    load: (partitionIds) =>
      entries.enqueue(async () => {
        await readMissingPartitions(partitionIds);
        return partitionIds.flatMap(getItems);
      }),
    update: (partitionId, getNextItems) =>
      entries.enqueue(async () => {
        await readMissingPartitions([partitionId]);
        const items = getItems(partitionId);
        const nextItems = getNextItems(items);
        if (nextItems !== items) await writePartition(partitionId, nextItems);
      }),
  };
}

/** Replaces the first of `items` that satisfies `isMatch`, or appends when none does. */
export function upsertItem<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
  getNextItem: (existing: Item | undefined) => Item,
): readonly Item[] {
  const existing = items.find(isMatch);
  const nextItem = getNextItem(existing);
  if (nextItem === existing) return items;
  return existing === undefined
    ? [...items, nextItem]
    : items.map((item) => (item === existing ? nextItem : item));
}
