import { createLiveActivity, type LiveActivity } from 'expo-widgets';

import type { LiveActivityContent } from '@domain/widgets/liveActivityContent';

import { IosLiveActivity } from '@/widgets/IosLiveActivity';

import type { LiveActivities } from './LiveActivities';

/** `update` and `end` reject once the user has swiped the activity away. */
function ignoreRejection(operation: Promise<void>): void {
  operation.catch(() => undefined);
}

function endActivity(activity: LiveActivity<LiveActivityContent>): void {
  ignoreRejection(activity.end('immediate'));
}

export function createDeviceLiveActivities(): LiveActivities {
  const factory = createLiveActivity('RoutineActivity', IosLiveActivity);
  return {
    start(content) {
      try {
        const activity = factory.start(content, content.url);
        return {
          update: (nextContent) => ignoreRejection(activity.update(nextContent)),
          end: () => endActivity(activity),
        };
      } catch {
        // ActivityKit refuses when live activities are turned off or the app is in the background.
        return null;
      }
    },
    endAll: () => factory.getInstances().forEach(endActivity),
  };
}
