import type { HapticEvent, Haptics } from '@/services/haptics/Haptics';

export interface FakeHaptics extends Haptics {
  events: HapticEvent[];
}

export function createFakeHaptics(): FakeHaptics {
  const events: HapticEvent[] = [];
  return { events, playHaptic: (event) => void events.push(event) };
}
