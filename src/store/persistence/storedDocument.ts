import type * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EntryStorage } from './entryStorage';

/** One value under one key. `state` changes only after the write has succeeded. */
export interface StoredDocument<Value> {
  state: StoreApi<Value>;
  /** Writes nothing when `getNextValue` returns its argument. */
  update(getNextValue: (value: Value) => Value): Promise<void>;
}

export async function openDocument<Value>(
  entries: EntryStorage,
  name: string,
  schema: z.ZodMiniType<Value>,
  defaultValue: Value,
): Promise<StoredDocument<Value>> {
  const storedValue = await entries.read(name, schema);
  const state = createStore<Value>(() => storedValue ?? defaultValue);
  return {
    state,
    update: (getNextValue) =>
      entries.enqueue(async () => {
        const nextValue = getNextValue(state.getState());
        if (nextValue === state.getState()) return;
        await entries.write(name, schema, nextValue);
        state.setState(nextValue, true);
      }),
  };
}
