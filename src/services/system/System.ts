export interface System {
  appVersion: string;
  /** Returns a random UUID. */
  createId(): string;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Returns a function that removes `listener`. */
  subscribeToForeground(listener: () => void): () => void;
}
