import type { Snapshot } from '@domain/widgets/snapshot';

export interface Widgets {
  /** Selects the instructions on the help page. */
  platform: 'ios' | 'android';
  /** Shows `snapshot` until the next call, also with the app closed. Null shows the no-profile state. */
  publish(snapshot: Snapshot | null): Promise<void>;
}
