import type { Services } from '@/services/Services';

import { createFakeBackend, type FakeBackend } from './fakeBackend';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import { fakeInputs } from './fakeInputs';
import { createFakeMediaStore, type FakeMediaStore } from './fakeMediaStore';
import { createFakeNetwork, type FakeNetwork } from './fakeNetwork';
import { createFakePhotos, type FakePhotos } from './fakePhotos';
import { createFakeReminders, type FakeReminders } from './fakeReminders';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createFakeSystem, type FakeSystem } from './fakeSystem';

export interface FakeServices extends Services {
  backend: FakeBackend;
  billing: FakeBilling;
  camera: FakeCamera;
  clock: FakeClock;
  haptics: FakeHaptics;
  mediaStore: FakeMediaStore;
  network: FakeNetwork;
  photos: FakePhotos;
  reminders: FakeReminders;
  storage: FakeStorage;
  system: FakeSystem;
}

/** A phone that is online, has no data and has not been asked for any permission. */
export function createFakeServices(): FakeServices {
  const clock = createFakeClock();
  const network = createFakeNetwork();
  return {
    backend: createFakeBackend(network),
    billing: createFakeBilling({ clock, network }),
    camera: createFakeCamera(),
    clock,
    haptics: createFakeHaptics(),
    inputs: fakeInputs,
    mediaStore: createFakeMediaStore(network),
    network,
    photos: createFakePhotos(),
    reminders: createFakeReminders(),
    storage: createFakeStorage(),
    system: createFakeSystem(),
  };
}
