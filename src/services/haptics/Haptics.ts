export type HapticEvent =
  'button' | 'selection' | 'stepDone' | 'routineDone' | 'shutter' | 'scanDone' | 'reply';

export interface Haptics {
  playHaptic(event: HapticEvent): void;
}
