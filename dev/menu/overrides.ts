import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** What the dev menu changes. It is stored, so a reload keeps the moved date. */
export interface Overrides {
  isOffline: boolean;
  isCameraDenied: boolean;
  areNotificationsDenied: boolean;
  dayOffset: number;
}

export const overrides = createStore(
  persist<Overrides>(
    () => ({
      isOffline: false,
      isCameraDenied: false,
      areNotificationsDenied: false,
      dayOffset: 0,
    }),
    {
      name: 'dev:overrides',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
