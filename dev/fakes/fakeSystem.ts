import type { System } from '@/services/system/System';

import appJson from '../app.json';
import { createListeners } from './listeners';

export interface FakeSystem extends System {
  openSettingsCount: number;
  /** Tells the app that it has returned from the background. */
  emitForeground(): void;
}

export function createFakeSystem(): FakeSystem {
  const foregroundListeners = createListeners();
  const system: FakeSystem = {
    appVersion: appJson.expo.version,
    openSettingsCount: 0,
    createId: () => Math.random().toString(36).slice(2),
    async openSettings() {
      system.openSettingsCount += 1;
    },
    subscribeToForeground: foregroundListeners.subscribe,
    emitForeground: foregroundListeners.emit,
  };
  return system;
}
