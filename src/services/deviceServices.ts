import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { createFirebaseBackend } from './backend/firebaseBackend';
import { openStoreSubscriptions } from './billing/openStoreSubscriptions';
import { createServerBilling } from './billing/serverBilling';
import { deviceCamera } from './camera/deviceCamera';
import { deviceClock } from './clock/deviceClock';
import { createDeviceCrashReporter } from './crashReporter/deviceCrashReporter';
import { createFirebaseClient, type FirebaseClient } from './firebase/firebaseClient';
import type { FirebaseConfig } from './firebase/firebaseConfig';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceInputs } from './inputs/deviceInputs';
import { deviceLinks } from './links/deviceLinks';
import { createDeviceLiveActivities } from './liveActivity/deviceLiveActivities';
import { createDevicePhotoFiles } from './mediaStore/devicePhotoFiles';
import { createFirestoreMediaStore } from './mediaStore/firestoreMediaStore';
import { deviceNetwork } from './network/deviceNetwork';
import { devicePhotos } from './photos/devicePhotos';
import { createDeviceReminders } from './reminders/deviceReminders';
import type { Services } from './Services';
import { deviceSystem } from './system/deviceSystem';
import { createDeviceVoice } from './voice/deviceVoice';
import { createDeviceWidgets } from './widgets/deviceWidgets';

export function createDeviceFirebaseClient(config: FirebaseConfig): FirebaseClient {
  return createFirebaseClient(config, getReactNativePersistence(AsyncStorage));
}

/** Call it at module scope: it registers the task that draws the Android widget in the background. */
export function createDeviceServices(client: FirebaseClient): Services {
  const backend = createFirebaseBackend(client);
  return {
    backend,
    billing: createServerBilling({
      client,
      backend,
      openSubscriptionSettings: openStoreSubscriptions,
    }),
    camera: deviceCamera,
    clock: deviceClock,
    crashReporter: createDeviceCrashReporter(),
    haptics: deviceHaptics,
    inputs: deviceInputs,
    links: deviceLinks,
    liveActivities: createDeviceLiveActivities(),
    mediaStore: createFirestoreMediaStore({ client, backend, files: createDevicePhotoFiles() }),
    network: deviceNetwork,
    photos: devicePhotos,
    reminders: createDeviceReminders(),
    storage: AsyncStorage,
    system: deviceSystem,
    voice: createDeviceVoice(),
    widgets: createDeviceWidgets(deviceClock),
  };
}
