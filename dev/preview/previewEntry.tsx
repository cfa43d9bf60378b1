import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createFirebaseBackend } from '@/services/backend/firebaseBackend';
import { deviceClock } from '@/services/clock/deviceClock';
import { createFirebaseClient } from '@/services/firebase/firebaseClient';
import { createFirestoreMediaStore } from '@/services/mediaStore/firestoreMediaStore';

import { EMULATOR_FIREBASE_CONFIG } from '../emulator/emulatorConfig';
import { createFakeServices } from '../fakes/fakeServices';
import { DevApp } from '../menu/DevApp';
import { createDevServices, type DevServices } from '../menu/devServices';
import { SceneHost } from '../screenshots/SceneHost';
import { createPreviewPhotoFiles, createPreviewPhotos } from './previewPhotos';

/** Real storage, time and Firebase emulators, with fakes for what a browser lacks. */
function createPreviewServices(): DevServices {
  const client = createFirebaseClient(EMULATOR_FIREBASE_CONFIG, browserLocalPersistence);
  const backend = createFirebaseBackend(client);
  const services = {
    ...createFakeServices(),
    backend,
    clock: deviceClock,
    mediaStore: createFirestoreMediaStore({ client, backend, files: createPreviewPhotoFiles() }),
    photos: createPreviewPhotos(),
    storage: AsyncStorage,
  };
  return createDevServices(services, client);
}

function PreviewApp(): ReactElement {
  const [services] = useState(createPreviewServices);
  return (
    <View style={styles.phone}>
      <DevApp services={services} />
    </View>
  );
}

export function Root(): ReactElement {
  return window.location.search === '?scenes' ? <SceneHost /> : <PreviewApp />;
}

const styles = StyleSheet.create({
  phone: { flex: 1, width: '100%', maxWidth: 430, marginHorizontal: 'auto', overflow: 'hidden' },
});
