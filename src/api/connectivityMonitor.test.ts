import { onlineManager } from '@tanstack/react-query';

import { createTestEnvironment } from '../../test/environment';

import { createApiClient } from './client';
import { monitorConnectivity } from './connectivityMonitor';

let stopMonitor: () => void;

function startMonitor() {
  const environment = createTestEnvironment();
  const api = createApiClient(environment.services);
  stopMonitor = monitorConnectivity(api, environment.services.network);
  return { ...environment, api };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => {
  stopMonitor();
  jest.useRealTimers();
});

test('goes offline when the device disconnects', () => {
  const { device } = startMonitor();

  device.updateSettings({ isConnected: false });

  expect(onlineManager.isOnline()).toBe(false);
});

test('returns online by itself once an unreachable server answers again', async () => {
  const { api, server } = startMonitor();
  server.setRoutes({ 'GET /pins': () => Promise.reject(new TypeError('connection refused')) });
  await api.GET('/pins').catch(() => undefined);
  expect(onlineManager.isOnline()).toBe(false);

  await jest.advanceTimersByTimeAsync(5000);

  expect(onlineManager.isOnline()).toBe(true);
});

test('sends no probe while the server is reachable', async () => {
  const { server } = startMonitor();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.getRequests('GET /healthz')).toEqual([]);
});
