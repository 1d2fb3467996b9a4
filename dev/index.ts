import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createApiClient } from '../api/client';
import { App } from '../src/App';
import { systemClock } from '../src/services/clock';
import { createDeviceReminders } from '../src/services/deviceReminders';
import { deviceStorage } from '../src/services/deviceStorage';
import type { Services } from '../src/services/services';
import { createDevReminders } from './reminders/devReminders';
import { addSampleTrips } from './samples/addSampleTrips';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const hasSampleTrips = process.env.EXPO_PUBLIC_SAMPLE_TRIPS === 'true';

const services: Services = {
  clock: systemClock,
  storage: hasSampleTrips ? addSampleTrips(deviceStorage) : deviceStorage,
  reminders: createDeviceReminders() ?? createDevReminders(),
  remote: apiUrl ? createApiClient(apiUrl) : undefined,
};

registerRootComponent(() => createElement(App, { services }));
