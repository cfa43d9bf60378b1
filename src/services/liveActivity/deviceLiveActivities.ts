import type { LiveActivities } from './LiveActivities';

/** Only iOS has live activities. Its adapter is deviceLiveActivities.ios.ts. */
export function createDeviceLiveActivities(): LiveActivities {
  return { start: () => null, endAll: () => undefined };
}
