import { buildUser } from '../../test/factories';
import { API_BASE_URL, createFakeServer, createProblem, neverRespond } from '../../test/fakeServer';
import type { Routes } from '../../test/fakeServer';
import { useConnectivityStore } from '../stores/connectivity';
import { useSessionStore } from '../stores/session';

import { createApiClient, createUploadOptions, readData } from './client';

function setUpClient(routes: Routes) {
  const server = createFakeServer(routes);
  return { server, api: createApiClient({ apiBaseUrl: API_BASE_URL, fetch: server.fetch }) };
}

function signIn(token: string) {
  useSessionStore.getState().setSession({ token, user: buildUser() });
}

afterEach(() => jest.restoreAllMocks());

test('sends the session token as a Bearer header', async () => {
  const { api, server } = setUpClient({ 'GET /me': buildUser() });
  signIn('first');

  await readData(api.GET('/me'));

  expect(server.getRequests('GET /me')[0]?.headers.get('Authorization')).toBe('Bearer first');
});

test('adopts a renewed token', async () => {
  const { api } = setUpClient({
    'GET /me': new Response('{}', { headers: { 'X-Session-Token': 'renewed' } }),
  });
  signIn('first');

  await readData(api.GET('/me'));

  expect(useSessionStore.getState().token).toBe('renewed');
});

test.each([
  [401, 'unauthenticated', null],
  [403, 'forbidden', 'first'],
  [503, 'unavailable', 'first'],
] as const)('after a %i %s the token is %s', async (status, code, expectedToken) => {
  const { api } = setUpClient({ 'GET /me': createProblem(status, code) });
  signIn('first');

  await expect(readData(api.GET('/me'))).rejects.toMatchObject({ status, code });

  expect(useSessionStore.getState().token).toBe(expectedToken);
});

test('ignores a 401 for a session that has since been replaced', async () => {
  const { api } = setUpClient({
    'GET /me': () => {
      signIn('second');
      return createProblem(401, 'unauthenticated');
    },
  });
  signIn('first');

  await api.GET('/me');

  expect(useSessionStore.getState().token).toBe('second');
});

test('counts a timeout as offline', async () => {
  const createTimeoutSignal = AbortSignal.timeout.bind(AbortSignal);
  jest.spyOn(AbortSignal, 'timeout').mockImplementation(() => createTimeoutSignal(1));
  const { api } = setUpClient({ 'GET /pins': neverRespond });

  await expect(readData(api.GET('/pins'))).rejects.toMatchObject({ code: 'offline' });

  expect(useConnectivityStore.getState().isServerReachable).toBe(false);
});

test('does not count a cancelled request as offline', async () => {
  const controller = new AbortController();
  const { api } = setUpClient({
    'GET /pins': () => {
      controller.abort();
      return neverRespond();
    },
  });

  await expect(api.GET('/pins', { signal: controller.signal })).rejects.toThrow();

  expect(useConnectivityStore.getState().isServerReachable).toBe(true);
});

test('keeps the status of a proxy’s HTML error page', async () => {
  const { api } = setUpClient({
    'GET /pins': new Response('<h1>Bad gateway</h1>', { status: 502 }),
  });

  await expect(readData(api.GET('/pins'))).rejects.toMatchObject({ status: 502, fieldErrors: [] });
});

test('uploads bytes unchanged', async () => {
  const { api, server } = setUpClient({ 'POST /editor/photos': { id: 'photo' } });
  const bytes = Uint8Array.of(0xff, 0xd8, 0x00);

  await readData(api.POST('/editor/photos', createUploadOptions(bytes)));

  expect(server.getRequests('POST /editor/photos')[0]?.body).toEqual(bytes);
});

test.each(['/editor/photos', '/editor/event-batches'] as const)(
  'allows POST %s longer than the server’s 300-second deadline',
  async (path) => {
    const timeoutSpy = jest.spyOn(AbortSignal, 'timeout');
    const { api } = setUpClient({});

    await api.POST(path, { body: undefined as never });

    expect(timeoutSpy.mock.lastCall?.[0]).toBeGreaterThan(300_000);
  },
);
