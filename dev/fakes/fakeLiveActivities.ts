import type { LiveActivityContent } from '@domain/widgets/liveActivityContent';

import type { LiveActivities } from '@/services/liveActivity/LiveActivities';

export interface FakeLiveActivities extends LiveActivities {
  isEnabled: boolean;
  /** Returns the content of each activity that has not ended. */
  listRunning(): LiveActivityContent[];
}

export function createFakeLiveActivities(): FakeLiveActivities {
  const running = new Set<{ content: LiveActivityContent }>();
  const liveActivities: FakeLiveActivities = {
    isEnabled: true,
    listRunning: () => [...running].map(({ content }) => content),
    start(content) {
      if (!liveActivities.isEnabled) return null;
      const activity = { content };
      running.add(activity);
      return {
        update: (nextContent) => void (activity.content = nextContent),
        end: () => void running.delete(activity),
      };
    },
    endAll: () => running.clear(),
  };
  return liveActivities;
}
