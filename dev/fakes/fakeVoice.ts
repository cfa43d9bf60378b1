import { handleVoiceRequest, type VoiceAction } from '@domain/voice/handleVoiceRequest';

import type { Clock } from '@/services/clock/Clock';
import type { Voice } from '@/services/voice/Voice';

import { createListeners } from './listeners';

export interface FakeVoice extends Voice {
  /** Runs a Siri intent without telling the app, as when it is suspended. Returns the reply. */
  runIntent(action: VoiceAction): string;
  /** Tells the app that the queue has a new entry. */
  emitLogQueued(): void;
}

export function createFakeVoice(clock: Clock): FakeVoice {
  const queueListeners = createListeners();
  let snapshotJson: string | null = null;
  let queuedLogIds: string[] = [];
  return {
    publish: (snapshot) => void (snapshotJson = snapshot && JSON.stringify(snapshot)),
    listQueuedLogIds: () => [...queuedLogIds],
    acknowledgeLogs(logIds) {
      queuedLogIds = queuedLogIds.filter((logId) => !logIds.includes(logId));
    },
    subscribeToQueue: queueListeners.subscribe,
    emitLogQueued: queueListeners.emit,
    runIntent(action) {
      const now = clock.getNow();
      const { reply, logId } = handleVoiceRequest({ action, snapshotJson, queuedLogIds, now });
      if (logId) queuedLogIds.push(logId);
      return reply;
    },
  };
}
