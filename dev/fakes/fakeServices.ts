import type { Services } from '@/services/Services';

import { createFakeBackend, type FakeBackend } from './fakeBackend';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeCrashReporter, type FakeCrashReporter } from './fakeCrashReporter';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import { fakeInputs } from './fakeInputs';
import { createFakeLinks, type FakeLinks } from './fakeLinks';
import { createFakeLiveActivities, type FakeLiveActivities } from './fakeLiveActivities';
import { createFakeMediaStore, type FakeMediaStore } from './fakeMediaStore';
import { createFakeNetwork, type FakeNetwork } from './fakeNetwork';
import { createFakePhotos, type FakePhotos } from './fakePhotos';
import { createFakeReminders, type FakeReminders } from './fakeReminders';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createFakeSystem, type FakeSystem } from './fakeSystem';
import { createFakeVoice, type FakeVoice } from './fakeVoice';
import { createFakeWidgets, type FakeWidgets } from './fakeWidgets';

export interface FakeServices extends Services {
  backend: FakeBackend;
  billing: FakeBilling;
  camera: FakeCamera;
  clock: FakeClock;
  crashReporter: FakeCrashReporter;
  haptics: FakeHaptics;
  links: FakeLinks;
  liveActivities: FakeLiveActivities;
  mediaStore: FakeMediaStore;
  network: FakeNetwork;
  photos: FakePhotos;
  reminders: FakeReminders;
  storage: FakeStorage;
  system: FakeSystem;
  voice: FakeVoice;
  widgets: FakeWidgets;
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
    crashReporter: createFakeCrashReporter(),
    haptics: createFakeHaptics(),
    inputs: fakeInputs,
    links: createFakeLinks(),
    liveActivities: createFakeLiveActivities(),
    mediaStore: createFakeMediaStore(network),
    network,
    photos: createFakePhotos(),
    reminders: createFakeReminders(),
    storage: createFakeStorage(),
    system: createFakeSystem(),
    voice: createFakeVoice(clock),
    widgets: createFakeWidgets(),
  };
}
