import { createTestEnvironment, TEST_TOKEN } from '../../test/environment';
import { buildEvent, buildSavedEvent, buildUser } from '../../test/factories';
import { createProblem, neverRespond, type Routes } from '../../test/fakeServer';
import { createTestQueryClient } from '../../test/renderScreen';
import { createSavedServer } from '../../test/savedServer';
import { enqueueSave, enqueueUnsave, getQueuedChanges } from '../stores/saveQueue';
import { useSessionStore } from '../stores/session';

import { createApiClient } from './client';
import { startSaveSync } from './saveSync';
import { getSavedEventsKey, getSavedEventsOptions } from './savedEvents';

const PUT = 'PUT /saved/{eventId}';
const user = buildUser();
const event = buildEvent({ title: 'A' });
const otherEvent = buildEvent({ title: 'B' });

let stopSync: () => void;

function startSync(routes?: Routes) {
  const savedServer = createSavedServer([event, otherEvent], user);
  const { services, server } = createTestEnvironment({
    routes: { ...savedServer.routes, ...routes },
  });
  const api = createApiClient(services);
  const queryClient = createTestQueryClient();
  const onRefused = jest.fn();
  useSessionStore.getState().setSession({ token: TEST_TOKEN, user });
  stopSync = startSaveSync({ services, api, queryClient, userId: user.id, onRefused });
  return { storage: services.storage, api, server, savedServer, queryClient, onRefused };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

test('sends one request at a time', async () => {
  const { storage, server } = startSync({ [PUT]: neverRespond });

  await enqueueSave(storage, user, event);
  await enqueueSave(storage, user, otherEvent);
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.getRequests(PUT)).toHaveLength(1);
});

test.each([429, 500, 503])('retries after a %i', async (status) => {
  const { storage, server, savedServer } = startSync({ [PUT]: createProblem(status, 'internal') });
  await enqueueSave(storage, user, event);
  await jest.advanceTimersByTimeAsync(500);

  server.setRoutes(savedServer.routes);
  await jest.advanceTimersByTimeAsync(1000);

  expect(savedServer.getChoices(user.id)).toEqual({ A: 'both' });
});

test('waits as long as a rate limit asks', async () => {
  const rateLimit = createProblem(429, 'rate_limited', { retryAfterSeconds: 30 });
  const { storage, server } = startSync({ [PUT]: rateLimit });

  await enqueueSave(storage, user, event);
  await jest.advanceTimersByTimeAsync(29_000);

  expect(server.getRequests(PUT)).toHaveLength(1);
});

test('a 404 drops its change and lets the next one through', async () => {
  const { storage, savedServer, onRefused } = startSync();

  await enqueueSave(storage, user, buildEvent({ title: 'Withdrawn' }));
  await enqueueSave(storage, user, event);
  await jest.advanceTimersByTimeAsync(100);

  expect(onRefused).toHaveBeenCalledTimes(1);
  expect(savedServer.getChoices(user.id)).toEqual({ A: 'both' });
  expect(getQueuedChanges(user.id)).toEqual([]);
});

test('a list requested before an unsave does not bring the event back', async () => {
  const { storage, api, server, savedServer, queryClient } = startSync();
  const savedEvent = buildSavedEvent({ event });
  savedServer.addSave(user.id, savedEvent);
  const options = getSavedEventsOptions(api, user.id);
  await queryClient.prefetchQuery(options);
  server.setRoutes({
    'GET /saved': () => new Promise((resolve) => setTimeout(resolve, 500, { items: [savedEvent] })),
  });
  void queryClient.prefetchQuery(options);
  await jest.advanceTimersByTimeAsync(100);
  server.setRoutes(savedServer.routes);

  await enqueueUnsave(storage, user.id, event.id);
  await jest.advanceTimersByTimeAsync(1000);

  expect(queryClient.getQueryData(getSavedEventsKey(user.id))).toEqual({});
});
