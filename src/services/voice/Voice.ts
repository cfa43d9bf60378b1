import type { Snapshot } from '@domain/widgets/snapshot';

/** The data that the app shares with its Siri intents. */
export interface Voice {
  /** Sets what the intents answer from. With null they answer that there is no profile. */
  publish(snapshot: Snapshot | null): void;
  /** Returns the queue of routines logged by voice, and leaves it unchanged. */
  listQueuedLogIds(): string[];
  /** Removes only `logIds` from the queue, so an entry that has arrived since is kept. */
  acknowledgeLogs(logIds: string[]): void;
  /** Returns a function that removes `listener`. */
  subscribeToQueue(listener: () => void): () => void;
}
