import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { redactUncaughtErrors } from '@/services/crashReporter/deviceCrashReporter';
import { createDeviceFirebaseClient, createDeviceServices } from '@/services/deviceServices';
import { readFirebaseConfig } from '@/services/firebase/firebaseConfig';

const services = createDeviceServices(createDeviceFirebaseClient(readFirebaseConfig()));

redactUncaughtErrors();
registerRootComponent(() => createElement(App, { services }));
