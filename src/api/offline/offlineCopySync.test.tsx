import { screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildEvent, buildPin } from '../../../test/factories';
import { createProblem, neverRespond } from '../../../test/fakeServer';
import { buildOfflineListings } from '../../../test/offlineListings';
import { renderScreen } from '../../../test/renderScreen';
import { usePins } from '../pins';

import { useOfflineCopyStore } from './offlineCopyStore';
import { OFFLINE_COPY_KEY } from './offlineCopySync';

const TWO_HOURS_LATER = '2027-01-10T14:00:00Z';
const VENUE_NAME = 'Victoria and Albert Museum';
const listingsResponse = new Response(JSON.stringify(buildOfflineListings([buildEvent()])), {
  headers: { ETag: '"first"' },
});

function PinNames() {
  return usePins().data?.map(({ id, name }) => <Text key={id}>{name}</Text>);
}

/** Launches online, waits until the copy is stored, quits, and returns the phone's storage. */
async function storeCopy() {
  const { services, unmount } = await renderScreen(<></>, {
    routes: { 'GET /offline-listings': listingsResponse },
  });
  await waitFor(async () => expect(await services.storage.getItem(OFFLINE_COPY_KEY)).toBeTruthy());
  unmount();
  useOfflineCopyStore.setState(useOfflineCopyStore.getInitialState(), true);
  return { storage: services.storage, fileStorage: services.fileStorage };
}

test('answers from the stored copy after an offline launch', async () => {
  await renderScreen(PinNames, { services: await storeCopy(), device: { isConnected: false } });

  expect(await screen.findByText(VENUE_NAME)).toBeOnTheScreen();
});

test('answers from the copy while the request is pending', async () => {
  await renderScreen(PinNames, {
    routes: { 'GET /offline-listings': listingsResponse, 'GET /pins': neverRespond },
  });

  expect(await screen.findByText(VENUE_NAME)).toBeOnTheScreen();
});

test('prefers the server’s answer to the copy', async () => {
  await renderScreen(PinNames, {
    services: await storeCopy(),
    routes: { 'GET /pins': { pins: [buildPin({ name: 'Renamed' })] } },
  });

  expect(await screen.findByText('Renamed')).toBeOnTheScreen();
});

describe('an old copy that the server has not changed', () => {
  async function launchLater() {
    return renderScreen(<></>, {
      services: await storeCopy(),
      now: TWO_HOURS_LATER,
      routes: { 'GET /offline-listings': new Response(null, { status: 304 }) },
    });
  }

  test('is checked with its ETag', async () => {
    const { server } = await launchLater();

    await waitFor(() => {
      const [request] = server.getRequests('GET /offline-listings');
      expect(request?.headers.get('If-None-Match')).toBe('"first"');
    });
  });

  test('counts as current again', async () => {
    await launchLater();

    await waitFor(() =>
      expect(useOfflineCopyStore.getState().checkedAt).toBe(Date.parse(TWO_HOURS_LATER)),
    );
  });
});

test('keeps the copy when its refresh fails', async () => {
  const { server } = await renderScreen(PinNames, {
    services: await storeCopy(),
    now: TWO_HOURS_LATER,
    routes: {
      'GET /offline-listings': createProblem(503, 'unavailable'),
      'GET /pins': neverRespond,
    },
  });

  await waitFor(() => expect(server.getRequests('GET /offline-listings')).toHaveLength(1));
  expect(await screen.findByText(VENUE_NAME)).toBeOnTheScreen();
});

test('downloads the copy again when the stored one is unreadable', async () => {
  const services = await storeCopy();
  await services.fileStorage.setItem(OFFLINE_COPY_KEY, '{"venues":');

  await renderScreen(PinNames, {
    services,
    routes: { 'GET /offline-listings': listingsResponse, 'GET /pins': neverRespond },
  });

  expect(await screen.findByText(VENUE_NAME)).toBeOnTheScreen();
});
