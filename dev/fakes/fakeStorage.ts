import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** Runs before each read. It can delay the read, or fail it by throwing. */
  beforeRead(key: string): void | Promise<void>;
  /** Runs before each write and removal. `value` is null for a removal. */
  beforeWrite(key: string, value: string | null): void | Promise<void>;
}

export function createFakeStorage(): FakeStorage {
  const entries = new Map<string, string>();
  const storage: FakeStorage = {
    entries,
    beforeRead: () => undefined,
    beforeWrite: () => undefined,
    async getItem(key) {
      await storage.beforeRead(key);
      return entries.get(key) ?? null;
    },
    async setItem(key, value) {
      await storage.beforeWrite(key, value);
      entries.set(key, value);
    },
    getAllKeys: async () => [...entries.keys()],
    async multiRemove(keys) {
      for (const key of keys) await storage.beforeWrite(key, null);
      for (const key of keys) entries.delete(key);
    },
  };
  return storage;
}

export function throwStorageError(): never {
  throw new Error('Simulated storage failure.');
}
