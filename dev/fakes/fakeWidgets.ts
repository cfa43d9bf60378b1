import type { Snapshot } from '@domain/widgets/snapshot';

import type { Widgets } from '@/services/widgets/Widgets';

export interface FakeWidgets extends Widgets {
  /** The last published value. It is undefined before the first call. */
  snapshot?: Snapshot | null;
  publishCount: number;
}

export function createFakeWidgets(): FakeWidgets {
  const widgets: FakeWidgets = {
    platform: 'ios',
    publishCount: 0,
    async publish(snapshot) {
      widgets.snapshot = snapshot;
      widgets.publishCount += 1;
    },
  };
  return widgets;
}
