import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { confirmPicker, getMapProps, getPickerProps, tapMap } from '../../../test/TestViews';
import { buildPin } from '../../../test/factories';
import { createProblem } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/renderScreen';
import { CENTRAL_LONDON } from '../../utils/mapRegion';

import { MapScreen } from './MapScreen';

const NO_VENUES = { 'GET /venues': { venues: [], insideCoverage: true } };

function renderPins(pins: ReturnType<typeof buildPin>[]) {
  return renderScreen(MapScreen, { routes: { ...NO_VENUES, 'GET /pins': { pins } } });
}

describe('pins', () => {
  test('a pin opens its venue', async () => {
    const pin = buildPin({ name: 'Science Museum', eventCount: 2 });
    const { user, navigations } = await renderPins([pin]);

    await user.press(await screen.findByRole('button', { name: 'Science Museum, 2 events' }));

    expect(navigations).toMatchObject([{ name: 'Venue', params: { venueId: pin.id } }]);
  });

  test('a tap on the map reuses the markers', async () => {
    await renderPins([buildPin()]);
    await screen.findByTestId('map-marker');
    const [marker] = getMapProps().markers ?? [];

    tapMap(CENTRAL_LONDON);
    await screen.findByText(/^Nothing on here/);

    expect(getMapProps().markers).toContain(marker);
  });

  test('a cluster zooms the map in', async () => {
    const { user } = await renderPins([buildPin({ lon: -0.1722 }), buildPin({ lon: -0.1712 })]);
    const { lonDelta } = getMapProps().region;

    await user.press(await screen.findByRole('button', { name: '2 venues' }));

    expect(getMapProps().region.lonDelta).toBeLessThan(lonDelta);
  });

  test('three venues at one point open as a list of all three', async () => {
    const { user } = await renderPins(
      ['Hall', 'Gallery', 'Studio'].map((name) => buildPin({ name })),
    );

    await user.press(await screen.findByRole('button', { name: '3 venues' }));

    const names = screen.getAllByText(/^(Hall|Gallery|Studio)$/).map(({ props }) => props.children);
    expect(names).toEqual(['Gallery', 'Hall', 'Studio']);
  });

  test('a new search replaces the list of a shared position', async () => {
    const { user } = await renderPins([buildPin(), buildPin()]);
    await user.press(await screen.findByRole('button', { name: '2 venues' }));

    tapMap(CENTRAL_LONDON);

    expect(await screen.findByText(/^Nothing on here/)).toBeOnTheScreen();
    expect(screen.queryByText('2 venues here')).toBeNull();
  });
});

describe('the summary', () => {
  test('counts what is on across London', async () => {
    await renderPins([buildPin({ eventCount: 1200 }), buildPin({ eventCount: 34 })]);

    expect(await screen.findByText('1,234 things on today')).toBeOnTheScreen();
  });

  test('searches the middle of the map, for a user who cannot tap it', async () => {
    const { user } = await renderPins([buildPin()]);

    await user.press(await screen.findByText('1 thing on today'));

    expect(await screen.findByText(/^Nothing on here/)).toBeOnTheScreen();
    expect(getMapProps().circle?.center).toEqual(CENTRAL_LONDON);
  });

  test('retries after a failure', async () => {
    const routes = { 'GET /pins': createProblem(500, 'internal') };
    const { user, server } = await renderScreen(MapScreen, { routes });
    const retryHint = await screen.findByText('Tap here to try again');
    server.setRoutes({ 'GET /pins': { pins: [buildPin()] } });

    await user.press(retryHint);

    expect(await screen.findByText('1 thing on today')).toBeOnTheScreen();
  });

  test('announces a failure to screen readers', async () => {
    await renderScreen(MapScreen, { routes: { 'GET /pins': createProblem(500, 'internal') } });
    await screen.findByText('That didn’t load');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('That didn’t load');
  });

  test('says that pins are not downloaded when offline without a cache', async () => {
    await renderScreen(MapScreen, { device: { isConnected: false } });

    expect(await screen.findByText('Not downloaded yet')).toBeOnTheScreen();
  });
});

describe('the search bar', () => {
  async function expectSearch({ server }: Awaited<ReturnType<typeof renderPins>>, query: object) {
    tapMap(CENTRAL_LONDON);
    await screen.findByText(/^Nothing on here/);
    await waitFor(() => expect(server.getRequests('GET /pins').at(-1)?.query).toMatchObject(query));
    expect(server.getRequests('GET /venues').at(-1)?.query).toMatchObject(query);
  }

  test('offers dates from today to 365 days ahead', async () => {
    const { user } = await renderPins([]);

    await user.press(screen.getByRole('button', { name: 'Search date: Today, Sun 10 Jan' }));

    expect(getPickerProps()).toMatchObject({
      minimumDate: '2027-01-10',
      maximumDate: '2028-01-10',
    });
  });

  test('applies the date to the pins and the list', async () => {
    const result = await renderPins([]);

    await result.user.press(screen.getByRole('button', { name: /^Search date/ }));
    confirmPicker('2027-02-12');

    await expectSearch(result, { date: '2027-02-12' });
  });

  test('applies the search option to the pins and the list', async () => {
    const result = await renderPins([]);

    if (Platform.OS === 'ios') {
      await result.user.press(screen.getByRole('button', { name: 'Search option: All' }));
    }
    await act(async () => fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'exhibition'));
    if (Platform.OS === 'ios') {
      await result.user.press(screen.getByRole('button', { name: 'Done' }));
    }

    await expectSearch(result, { kind: 'exhibition' });
  });

  test('applies a filter to the pins and the list', async () => {
    const result = await renderPins([]);

    await result.user.press(screen.getByRole('checkbox', { name: 'Step-free' }));

    await expectSearch(result, { stepFree: 'true', free: 'false' });
  });
});
