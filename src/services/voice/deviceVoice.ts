import { NativeModule, requireOptionalNativeModule } from 'expo';

import type { Voice } from './Voice';

/** The native module is in modules/basin-voice. */
declare class VoiceModule extends NativeModule<{ onLogQueued(): void }> {
  setSnapshot(snapshotJson: string | null): void;
  listQueuedLogIds(): string[];
  acknowledgeLogs(logIds: string[]): void;
}

/** Android has no native module and so an empty queue: its shortcuts open links instead. */
export function createDeviceVoice(): Voice {
  const nativeModule = requireOptionalNativeModule<VoiceModule>('BasinVoice');
  return {
    publish: (snapshot) => nativeModule?.setSnapshot(snapshot && JSON.stringify(snapshot)),
    listQueuedLogIds: () => nativeModule?.listQueuedLogIds() ?? [],
    acknowledgeLogs: (logIds) => nativeModule?.acknowledgeLogs(logIds),
    subscribeToQueue(listener) {
      const subscription = nativeModule?.addListener('onLogQueued', listener);
      return () => subscription?.remove();
    },
  };
}
