import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { SOUTH_KENSINGTON } from '../../../dev/fakeDevice';
import { getMapProps, tapMap } from '../../../test/TestViews';
import { buildNearbyVenue, TODAY } from '../../../test/factories';
import { createProblem, type Routes } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/renderScreen';
import type { NearbyVenue } from '../../api/types';
import { CENTRAL_LONDON } from '../../utils/mapRegion';

import { MapScreen } from './MapScreen';

const EMPTY_MESSAGE = 'Nothing on here for this date; try another date or a wider area.';
const VENUE = buildNearbyVenue();

function buildList(...venues: NearbyVenue[]) {
  return { venues, insideCoverage: true };
}

async function renderSearch(route: Routes['GET /venues']) {
  const result = await renderScreen(MapScreen, { routes: { 'GET /venues': route } });
  tapMap(SOUTH_KENSINGTON);
  return result;
}

afterEach(() => jest.restoreAllMocks());

test('a row gives the distance from the pin and the event count', async () => {
  await renderSearch(buildList(VENUE));

  expect(await screen.findByText('400 m from the pin · 1 event')).toBeOnTheScreen();
});

test('a tap requests today’s venues within 1 km of the point', async () => {
  const { server } = await renderSearch(buildList(VENUE));
  await screen.findByText(VENUE.name);

  expect(server.getRequests('GET /venues')).toMatchObject([
    { query: { lat: '51.4941', lon: '-0.1738', radius: '1', date: TODAY, kind: 'all' } },
  ]);
});

test('a tap draws the marker and the radius, and centres the map', async () => {
  await renderSearch(buildList(VENUE));
  await screen.findByText(VENUE.name);

  expect(getMapProps()).toMatchObject({
    region: SOUTH_KENSINGTON,
    circle: { center: SOUTH_KENSINGTON, radiusMeters: 1000 },
    markers: [{ position: SOUTH_KENSINGTON }],
  });
});

test('a long list mounts only its first rows', async () => {
  await renderSearch(buildList(...Array.from({ length: 200 }, () => buildNearbyVenue())));

  expect((await screen.findAllByText(VENUE.name)).length).toBeLessThan(10);
});

test('a row shows the venue’s hours', async () => {
  const hours = { date: TODAY, periods: [{ opens: '10:00', closes: '17:45' }] };

  await renderSearch(buildList(buildNearbyVenue({ hours })));

  expect(await screen.findByText('Open until 17:45')).toBeOnTheScreen();
});

test.each([
  ['a list', [VENUE], VENUE.name],
  ['the empty state', [], EMPTY_MESSAGE],
])('Wider area searches 3 km from %s', async (_description, venues, expectedText) => {
  const distantVenue = buildNearbyVenue({ name: 'Tate Britain' });
  const { user } = await renderSearch(({ query }) =>
    query.radius === '3' ? buildList(distantVenue) : buildList(...venues),
  );
  await screen.findByText(expectedText);

  await user.press(screen.getByRole('button', { name: 'Wider area' }));

  expect(await screen.findByText('Tate Britain')).toBeOnTheScreen();
  expect(getMapProps().circle?.radiusMeters).toBe(3000);
});

test('the empty state clears the filters', async () => {
  const { user } = await renderSearch(({ query }) =>
    query.free === 'true' ? buildList() : buildList(VENUE),
  );
  await user.press(screen.getByRole('checkbox', { name: 'Free' }));

  await user.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText(VENUE.name)).toBeOnTheScreen();
});

test('an empty result outside London says that coverage is London only', async () => {
  await renderSearch({ venues: [], insideCoverage: false });

  expect(await screen.findByText('Coverage is London only')).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
});

test('a point outside London still lists the venues in its radius', async () => {
  await renderSearch({ venues: [VENUE], insideCoverage: false });

  expect(await screen.findByText(VENUE.name)).toBeOnTheScreen();
  expect(screen.queryByText('Coverage is London only')).toBeNull();
});

test('a failed search can be retried', async () => {
  const { user, server } = await renderSearch(createProblem(500, 'internal'));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.setRoutes({ 'GET /venues': buildList(VENUE) });

  await user.press(retryButton);

  expect(await screen.findByText(VENUE.name)).toBeOnTheScreen();
});

test('a failed search is announced to screen readers', async () => {
  await renderSearch(createProblem(503, 'unavailable'));
  await screen.findByRole('button', { name: 'Retry' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('isn’t available just now'),
  );
});

test('an offline search of another point never shows the previous results', async () => {
  const { device } = await renderSearch(buildList(VENUE));
  await screen.findByText(VENUE.name);

  act(() => device.updateSettings({ isConnected: false }));
  tapMap(CENTRAL_LONDON);

  expect(await screen.findByText('Not downloaded yet')).toBeOnTheScreen();
  expect(screen.queryByText(VENUE.name)).toBeNull();
});

test('the close button ends the search', async () => {
  const { user } = await renderSearch(buildList(VENUE));
  await screen.findByText(VENUE.name);

  await user.press(screen.getByRole('button', { name: 'Close the list' }));

  expect(screen.queryByText(VENUE.name)).toBeNull();
  expect(getMapProps().circle).toBeUndefined();
});

test('the hardware back button closes the list and stays on the Map', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderSearch(buildList(VENUE));
  await screen.findByText(VENUE.name);
  const handleBack = addListener.mock.lastCall?.[1] as () => boolean;

  const isHandled = await act(async () => handleBack());

  expect(isHandled).toBe(true);
  expect(screen.queryByText(VENUE.name)).toBeNull();
});
