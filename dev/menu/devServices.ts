import { createServerBilling } from '@/services/billing/serverBilling';
import type { Clock } from '@/services/clock/Clock';
import type { FirebaseClient } from '@/services/firebase/firebaseClient';
import type { Network } from '@/services/network/Network';
import type { Reminders } from '@/services/reminders/Reminders';
import type { Services } from '@/services/Services';

import { connectToEmulators } from '../emulator/connectToEmulators';
import { LOOPBACK_HOST } from '../emulator/emulatorConfig';
import { setEmulatorEntitlement } from '../emulator/setEmulatorEntitlement';
import { createFakeBilling, type FakeBilling } from '../fakes/fakeBilling';
import { overrides } from './overrides';

const MS_PER_DAY = 86_400_000;

export interface DevServices extends Services {
  billing: FakeBilling;
}

function overrideClock(clock: Clock): Clock {
  return {
    getNow() {
      const now = clock.getNow();
      return { ...now, epochMs: now.epochMs + overrides.getState().dayOffset * MS_PER_DAY };
    },
  };
}

function overrideNetwork(network: Network): Network {
  return {
    ...network,
    isOnline: async () => !overrides.getState().isOffline && network.isOnline(),
  };
}

function overridePermission<
  Service extends Pick<Reminders, 'getPermissionStatus' | 'requestPermission'>,
>(service: Service, flag: 'isCameraDenied' | 'areNotificationsDenied'): Service {
  return {
    ...service,
    getPermissionStatus: async () =>
      overrides.getState()[flag] ? 'denied' : service.getPermissionStatus(),
    requestPermission: async () =>
      overrides.getState()[flag] ? 'denied' : service.requestPermission(),
  };
}

/** Connects `client` to the emulators, and adds the fake Billing and the dev menu's overrides. */
export function createDevServices(services: Services, client: FirebaseClient): DevServices {
  connectToEmulators(client, process.env.EXPO_PUBLIC_EMULATOR_HOST ?? LOOPBACK_HOST);
  const { backend, billing } = services;
  const clock = overrideClock(services.clock);
  const network = overrideNetwork(services.network);
  const serverBilling = createServerBilling({
    client,
    backend,
    openSubscriptionSettings: billing.openSubscriptionSettings,
  });
  return {
    ...services,
    clock,
    network,
    camera: overridePermission(services.camera, 'isCameraDenied'),
    reminders: overridePermission(services.reminders, 'areNotificationsDenied'),
    billing: createFakeBilling(
      { clock, network },
      {
        read: serverBilling.getEntitlement,
        write: (entitlement) =>
          backend.signIn().then(() => setEmulatorEntitlement(client, entitlement)),
      },
    ),
  };
}
