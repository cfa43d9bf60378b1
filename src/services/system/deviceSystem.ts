import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

import type { System } from './System';

export const deviceSystem: System = {
  appVersion: Constants.expoConfig?.version ?? '',
  createId: randomUUID,
  openSettings,
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
