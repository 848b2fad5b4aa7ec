import { createFakeDevice, createMemoryStorage, type DeviceSettings } from '../dev/fakeDevice';
import type { User } from '../src/api/types';
import type { Services } from '../src/services/types';
import { SESSION_KEY } from '../src/stores/session';

import { TestDateTimePicker, TestMapView } from './TestViews';
import { NOW } from './factories';
import { API_BASE_URL, createFakeServer, type Routes } from './fakeServer';

export const TEST_TOKEN = 'test-token';

export interface EnvironmentOptions {
  routes?: Routes;
  device?: Partial<DeviceSettings>;
  /** Starts signed in as this member, with `TEST_TOKEN`. */
  user?: User;
  /** The clock's fixed instant. The default is `NOW`. */
  now?: string;
  /** Replaces whole services, such as `filePicker`, or `storage` from an earlier launch. */
  services?: Partial<Services>;
}

/** Builds fake services, with handles on the fake server and device behind them. */
export function createTestEnvironment(options: EnvironmentOptions = {}) {
  const { user, now = NOW } = options;
  const server = createFakeServer({ ...(user && { 'GET /me': user }), ...options.routes });
  const device = createFakeDevice(server.fetch, options.device);
  const secureItems = new Map<string, string>();
  if (user) {
    secureItems.set(SESSION_KEY, JSON.stringify({ token: TEST_TOKEN, user }));
  }
  const services: Services = {
    ...device.services,
    apiBaseUrl: API_BASE_URL,
    appVersion: '1.0.0',
    clock: { now: () => new Date(now) },
    DateTimePicker: TestDateTimePicker,
    filePicker: { pickDocument: async () => null, pickPhoto: async () => null },
    fileStorage: createMemoryStorage(),
    MapView: TestMapView,
    secureStorage: createMemoryStorage(secureItems),
    storage: createMemoryStorage(),
    ...options.services,
  };
  return { services, server, device };
}
