import type { Backend } from './backend/Backend';
import type { Billing } from './billing/Billing';
import type { Camera } from './camera/Camera';
import type { Clock } from './clock/Clock';
import type { CrashReporter } from './crashReporter/CrashReporter';
import type { Haptics } from './haptics/Haptics';
import type { Inputs } from './inputs/Inputs';
import type { Links } from './links/Links';
import type { LiveActivities } from './liveActivity/LiveActivities';
import type { MediaStore } from './mediaStore/MediaStore';
import type { Network } from './network/Network';
import type { Photos } from './photos/Photos';
import type { Reminders } from './reminders/Reminders';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { System } from './system/System';
import type { Voice } from './voice/Voice';
import type { Widgets } from './widgets/Widgets';

/** Everything that touches the device or the network. The entry point passes it to App. */
export interface Services {
  backend: Backend;
  billing: Billing;
  camera: Camera;
  clock: Clock;
  crashReporter: CrashReporter;
  haptics: Haptics;
  inputs: Inputs;
  links: Links;
  liveActivities: LiveActivities;
  mediaStore: MediaStore;
  network: Network;
  photos: Photos;
  reminders: Reminders;
  storage: KeyValueStorage;
  system: System;
  voice: Voice;
  widgets: Widgets;
}
