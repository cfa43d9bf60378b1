import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticEvent, Haptics } from './Haptics';

type Pulse = readonly [delayMs: number, play: () => Promise<void>];

const playSoft = (): Promise<void> => impactAsync(ImpactFeedbackStyle.Soft);
const playLight = (): Promise<void> => impactAsync(ImpactFeedbackStyle.Light);
const playMedium = (): Promise<void> => impactAsync(ImpactFeedbackStyle.Medium);
const playSuccess = (): Promise<void> => notificationAsync(NotificationFeedbackType.Success);

// prettier-ignore
const PATTERNS: Record<HapticEvent, readonly Pulse[]> = {
  button: [[0, playLight]],
  selection: [[0, selectionAsync]],
  stepDone: [[0, playMedium], [100, selectionAsync]],
  routineDone: [[0, playSuccess], [120, playLight], [260, playMedium]],
  shutter: [[0, playMedium], [80, playLight]],
  scanDone: [[0, playSuccess], [200, playLight], [320, playLight]],
  reply: [[0, playSoft]],
};

export const deviceHaptics: Haptics = {
  playHaptic(event) {
    for (const [delayMs, play] of PATTERNS[event]) {
      // Playback rejects on a device without a haptic engine.
      setTimeout(() => play().catch(() => undefined), delayMs);
    }
  },
};
