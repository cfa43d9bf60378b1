import type { ReactElement } from 'react';

import { createDeviceFirebaseClient, createDeviceServices } from '@/services/deviceServices';

import { EMULATOR_FIREBASE_CONFIG } from './emulator/emulatorConfig';
import { createDevServices } from './menu/devServices';
import { DevApp } from './menu/DevApp';

const client = createDeviceFirebaseClient(EMULATOR_FIREBASE_CONFIG);
const services = createDevServices(createDeviceServices(client), client);

export function Root(): ReactElement {
  return <DevApp services={services} />;
}
