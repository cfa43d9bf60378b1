import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import { MIGRATIONS, type Migration } from './migrations';

export const KEY_PREFIX = 'basin:';
export const BACKUP_PREFIX = 'backup:';

const envelopeSchema = z.object({ version: z.int().check(z.gte(1)), data: z.unknown() });

export class DatabaseClosedError extends Error {
  override name = 'DatabaseClosedError';
}

/** Versioned, validated JSON entries. An entry's key is KEY_PREFIX followed by its name. */
export interface EntryStorage {
  /** The names that existed when the storage was opened. */
  initialNames: readonly string[];
  /** The names of the invalid entries that were moved to a backup key since then. */
  corruptNames: StoreApi<readonly string[]>;
  /** Resolves to undefined for a missing or invalid entry, and rejects when the read fails. */
  read<Value>(name: string, schema: z.ZodMiniType<Value>): Promise<Value | undefined>;
  write<Value>(name: string, schema: z.ZodMiniType<Value>, value: Value): Promise<void>;
  remove(name: string): Promise<void>;
  /** Runs `task` after every earlier task, so read-modify-write sequences do not interleave. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Waits for the running task. Every later task rejects with DatabaseClosedError. */
  close(): Promise<void>;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export async function openEntryStorage(
  storage: KeyValueStorage,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<EntryStorage> {
  const formatVersion = migrations.length + 1;
  const initialNames = (await storage.getAllKeys())
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
  const corruptNames = createStore<readonly string[]>(() => []);
  let queueTail: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function decodeEntry<Value>(
    name: string,
    text: string,
    schema: z.ZodMiniType<Value>,
  ): Value | undefined {
    const envelope = envelopeSchema.safeParse(parseJson(text)).data;
    if (!envelope) return undefined;
    if (envelope.version > formatVersion) {
      throw new Error(
        `Entry ${name} has version ${envelope.version}; this build reads up to ${formatVersion}.`,
      );
    }
    const data = migrations
      .slice(envelope.version - 1)
      .reduce((previous, migrate) => migrate(name, previous), envelope.data);
    return schema.safeParse(data).data;
  }

  async function moveToBackup(name: string, text: string): Promise<void> {
    const backupName = `${BACKUP_PREFIX}${name}`;
    const backupIndex = initialNames.filter((other) => other.startsWith(backupName)).length;
    await storage.setItem(`${KEY_PREFIX}${backupName}:${backupIndex}`, text);
    await storage.multiRemove([KEY_PREFIX + name]);
    corruptNames.setState((names) => [...names, name], true);
  }

  return {
    initialNames,
    corruptNames,
    async read(name, schema) {
      const text = await storage.getItem(KEY_PREFIX + name);
      if (text === null) return undefined;
      const value = decodeEntry(name, text, schema);
      if (value !== undefined) return value;

      // A second read tells a faulty read from an entry that is invalid on disk.
      const rereadText = (await storage.getItem(KEY_PREFIX + name)) ?? text;
      const rereadValue = decodeEntry(name, rereadText, schema);
      if (rereadValue === undefined) await moveToBackup(name, rereadText);
      return rereadValue;
    },
    async write(name, schema, value) {
      const envelope = { version: formatVersion, data: schema.parse(value) };
      await storage.setItem(KEY_PREFIX + name, JSON.stringify(envelope));
    },
    remove: (name) => storage.multiRemove([KEY_PREFIX + name]),
    enqueue(task) {
      const result = queueTail.then(() => {
        if (isClosed) throw new DatabaseClosedError('The database is closed.');
        return task();
      });
      queueTail = result.catch(() => undefined);
      return result;
    },
    async close() {
      isClosed = true;
      await queueTail;
    },
  };
}
