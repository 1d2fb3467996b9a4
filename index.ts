import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createApiClient } from './api/client';
import { App } from './src/App';
import { systemClock } from './src/services/clock';
import { createDeviceReminders } from './src/services/deviceReminders';
import { deviceStorage } from './src/services/deviceStorage';
import type { Services } from './src/services/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

const services: Services = {
  clock: systemClock,
  storage: deviceStorage,
  reminders: createDeviceReminders(),
  remote: apiUrl ? createApiClient(apiUrl) : undefined,
};

registerRootComponent(() => createElement(App, { services }));
