import { focusManager, type QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';

import { createMemoryStorage } from '../../dev/fakeDevice';

import { ApiError } from './errors';
import { createQueryClient, EDITOR_KEY } from './queryClient';
import { MAX_CACHE_BYTES, persistQueries, QUERY_CACHE_KEY } from './queryPersistence';

/** Runs one launch of the app against `items`, and returns its query client. */
async function runLaunch(items: Map<string, string>, fillCache?: (client: QueryClient) => unknown) {
  const queryClient = createQueryClient();
  const { restored, unsubscribe } = persistQueries(queryClient, createMemoryStorage(items));
  await restored;
  await fillCache?.(queryClient);
  await jest.advanceTimersByTimeAsync(5000);
  unsubscribe();
  return queryClient;
}

async function listKeysAfterRestart(fillCache: (client: QueryClient) => unknown) {
  const items = new Map<string, string>();
  await runLaunch(items, fillCache);
  const queries = (await runLaunch(items)).getQueryCache().getAll();
  return queries.map(({ queryKey }) => queryKey[0]).sort();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers().restoreAllMocks());

test('restores data whose last refetch failed', async () => {
  const items = new Map<string, string>();
  await runLaunch(items, (client) => {
    client.setQueryData(['pins'], ['museum']);
    const queryFn = () => Promise.reject(new Error('refetch failed'));
    return client.prefetchQuery({ queryKey: ['pins'], queryFn, staleTime: 0 });
  });

  const state = (await runLaunch(items)).getQueryState(['pins']);

  expect(state).toMatchObject({ status: 'success', data: ['museum'], error: null });
});

test('does not restore data that the server has withdrawn', async () => {
  const keys = await listKeysAfterRestart((client) => {
    client.setQueryData(['events'], { title: 'Unpublished' });
    const queryFn = () => Promise.reject(new ApiError(404));
    return client.prefetchQuery({ queryKey: ['events'], queryFn, staleTime: 0 });
  });

  expect(keys).toEqual([]);
});

test('stores no editor query and no query that opts out', async () => {
  const keys = await listKeysAfterRestart((client) => {
    client.setQueryData(['pins'], []);
    client.setQueryData([...EDITOR_KEY, 'feedback'], []);
    return client.prefetchQuery({
      queryKey: ['location'],
      queryFn: () => [],
      meta: { persistence: 'none' },
    });
  });

  expect(keys).toEqual(['pins']);
});

test('writes nothing in the frame of a change', async () => {
  const items = new Map<string, string>();

  await runLaunch(items, async (client) => {
    client.setQueryData(['pins'], []);
    await jest.advanceTimersByTimeAsync(16);
    expect(items.size).toBe(0);
  });
});

test('writes at once when the app goes to the background', async () => {
  const items = new Map<string, string>();

  await runLaunch(items, async (client) => {
    client.setQueryData(['pins'], []);
    await jest.advanceTimersByTimeAsync(1100);
    client.setQueryData(['events'], []);
    await jest.advanceTimersByTimeAsync(16);
    focusManager.setFocused(false);
    await jest.advanceTimersByTimeAsync(16);
    focusManager.setFocused(undefined);
    expect(items.get(QUERY_CACHE_KEY)).toContain('events');
  });
});

test('evicts the oldest data first', async () => {
  const data = 'x'.repeat(MAX_CACHE_BYTES * 0.4);

  const keys = await listKeysAfterRestart((client) => {
    client.setQueryData(['newest'], data, { updatedAt: 3 });
    client.setQueryData(['oldest'], data, { updatedAt: 1 });
    client.setQueryData(['middle'], data, { updatedAt: 2 });
  });

  expect(keys).toEqual(['middle', 'newest']);
});

test('skips a response that is too large and keeps the rest', async () => {
  const keys = await listKeysAfterRestart((client) => {
    client.setQueryData(['small'], 'x', { updatedAt: 1 });
    client.setQueryData(['huge'], 'x'.repeat(MAX_CACHE_BYTES), { updatedAt: 2 });
  });

  expect(keys).toEqual(['small']);
});

test('never stores more than the byte limit', async () => {
  const response = fc.tuple(fc.constantFrom('x', 'é', '劇'), fc.nat(300_000));
  const property = fc.asyncProperty(fc.array(response, { minLength: 1 }), async (responses) => {
    const items = new Map<string, string>();
    await runLaunch(items, (client) =>
      responses.forEach(([character, count], index) =>
        client.setQueryData([index], { text: character.repeat(count) }),
      ),
    );
    expect(Buffer.byteLength(items.get(QUERY_CACHE_KEY) ?? '')).toBeLessThanOrEqual(
      MAX_CACHE_BYTES,
    );
  });

  await fc.assert(property, { seed: 1, numRuns: 15 });
});

test.each([
  ['an unreadable cache', '{"timestamp":'],
  ['a cache of another version', '{"timestamp":1,"buster":"0","clientState":{"queries":[]}}'],
])('discards %s', async (_description, storedCache) => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  const items = new Map([[QUERY_CACHE_KEY, storedCache]]);

  await runLaunch(items);

  expect(items.size).toBe(0);
});
