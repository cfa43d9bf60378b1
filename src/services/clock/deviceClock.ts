import { getCalendars } from 'expo-localization';

import type { Clock } from './Clock';

/** Asks the system for the time zone on each call, because Hermes caches the one it launched in. */
export const deviceClock: Clock = {
  getNow: () => ({ epochMs: Date.now(), timeZone: getCalendars()[0].timeZone ?? 'UTC' }),
};
