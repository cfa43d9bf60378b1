/** Converts the data of the entry named `entryName` from one format version to the next. */
export type Migration = (entryName: string, data: unknown) => unknown;

/** The migration at index 0 converts version 1 to version 2. Append only. */
export const MIGRATIONS: readonly Migration[] = [];
