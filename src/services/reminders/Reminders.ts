import type { PermissionStatus } from '../permission';

export interface ReminderContent {
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
}

export interface Reminders {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to the identifiers of the reminders that have not been delivered yet. */
  listScheduledIds(): Promise<string[]>;
  /** Schedules a one-shot reminder, replacing any that has the same `id`. */
  schedule(epochMs: number, id: string, content: ReminderContent): Promise<void>;
  /** Cancels the reminder, or dismisses it if it has been delivered. */
  cancel(id: string): Promise<void>;
  /** Cancels every scheduled reminder and dismisses the delivered ones. */
  cancelAll(): Promise<void>;
  /** Resolves, once, to the `url` of the reminder whose tap launched the app. */
  getLaunchUrl(): Promise<string | null>;
  /** Returns a function that removes `listener`. */
  subscribeToTaps(listener: (url: string) => void): () => void;
}
