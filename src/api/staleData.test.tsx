import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildEvent, buildPin, TODAY } from '../../test/factories';
import { createProblem } from '../../test/fakeServer';
import { buildOfflineListings } from '../../test/offlineListings';
import { renderScreen } from '../../test/renderScreen';
import { useSearchStore } from '../stores/searchState';

import { useEvent } from './events';
import { useOfflineCopyStore } from './offline/offlineCopyStore';
import { usePins } from './pins';
import { useCatalogSearch } from './search';
import { OPEN_FILTER_INTERVAL_MS } from './searchCriteria';

const event = buildEvent();

function PinCount() {
  return <Text>{usePins().data?.length} pins</Text>;
}

function EventCount() {
  useEvent(event.id);
  return <Text>{useCatalogSearch('silk').data?.events.length} events</Text>;
}

describe('under the Open filter, a venue that has closed', () => {
  async function renderOpenVenue() {
    useSearchStore.getState().toggleFilter('open');
    const view = await renderScreen(PinCount, {
      routes: {
        'GET /pins': { pins: [buildPin()] },
        'GET /offline-listings': buildOfflineListings(
          [event],
          [{ opens: '10:00', closes: '17:00' }],
        ),
      },
    });
    await waitFor(() => expect(view.queryClient.isFetching()).toBe(0));
    await screen.findByText('1 pins');
    return view;
  }

  afterEach(() => jest.useRealTimers());

  it('leaves the map within a minute', async () => {
    jest.useFakeTimers({ advanceTimers: true });
    const { server } = await renderOpenVenue();

    server.setRoutes({ 'GET /pins': { pins: [] } });
    await act(() => jest.advanceTimersByTimeAsync(OPEN_FILTER_INTERVAL_MS));

    expect(await screen.findByText('0 pins')).toBeOnTheScreen();
  });

  it('leaves the map offline', async () => {
    const { device } = await renderOpenVenue();

    act(() => device.updateSettings({ isConnected: false }));
    act(() => useSearchStore.getState().setNow({ date: TODAY, time: '17:00' }));

    expect(await screen.findByText('0 pins')).toBeOnTheScreen();
  });
});

describe.each([
  ['cancelled', { ...event, status: 'cancelled' }],
  ['unpublished', createProblem(404, 'not_found')],
])('an event that is found to be %s', (_description, response) => {
  async function withdrawEvent() {
    const { server, queryClient } = await renderScreen(EventCount, {
      routes: {
        'GET /events/{id}': event,
        'GET /search': { venues: [], events: [event] },
        'GET /offline-listings': buildOfflineListings([event]),
      },
    });
    await screen.findByText('1 events');
    server.setRoutes({
      'GET /events/{id}': response,
      'GET /search': { venues: [], events: [] },
      'GET /offline-listings': buildOfflineListings([]),
    });
    await act(() => queryClient.refetchQueries({ queryKey: ['events'] }));
  }

  it('leaves the lists that held it', async () => {
    await withdrawEvent();

    expect(await screen.findByText('0 events')).toBeOnTheScreen();
  });

  it('leaves the offline copy', async () => {
    await withdrawEvent();

    await waitFor(() => expect(useOfflineCopyStore.getState().copy?.events).toEqual([]));
  });
});
