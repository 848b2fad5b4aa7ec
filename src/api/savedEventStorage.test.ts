import { createMemoryStorage } from '../../dev/fakeDevice';
import { createTestEnvironment } from '../../test/environment';
import { createTestQueryClient } from '../../test/renderScreen';

import { removeStoredSavedEvents, SAVED_EVENTS_KEY, storeSavedEvents } from './savedEventStorage';
import { getSavedEventsKey } from './savedEvents';

test('a slow write does not restore the list after its removal', async () => {
  const files = createMemoryStorage();
  const setItem = (key: string, value: string) =>
    new Promise((resolve) => setTimeout(resolve)).then(() => files.setItem(key, value));
  const { services } = createTestEnvironment({ services: { fileStorage: { ...files, setItem } } });
  const queryClient = createTestQueryClient();
  queryClient.setQueryData(getSavedEventsKey('member'), {});

  await Promise.all([
    storeSavedEvents(services, queryClient, 'member'),
    removeStoredSavedEvents(services),
  ]);

  expect(await files.getItem(SAVED_EVENTS_KEY)).toBeNull();
});
