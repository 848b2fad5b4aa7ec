import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { buildEvent, buildVenueDetail, createId, TODAY } from '../../../test/factories';
import { createProblem, neverRespond } from '../../../test/fakeServer';
import { buildOfflineListings } from '../../../test/offlineListings';
import { renderScreen } from '../../../test/renderScreen';
import type { VenueDetail } from '../../api/types';
import { useSearchStore } from '../../stores/searchState';

import { VenueScreen } from './VenueScreen';

const params = { venueId: createId() };

async function openVenue(overrides?: Partial<VenueDetail>) {
  const venue = buildVenueDetail(overrides);
  const view = await renderScreen(VenueScreen, { params, routes: { 'GET /venues/{id}': venue } });
  await screen.findByRole('heading', { name: venue.name });
  return view;
}

it('lists current and upcoming events on separate tabs', async () => {
  const { user } = await openVenue({
    currentEvents: [buildEvent({ title: 'Silk' })],
    upcomingEvents: [buildEvent({ title: 'Glass' })],
  });
  expect(screen.getByText('Silk')).toBeOnTheScreen();

  await user.press(screen.getByRole('tab', { name: 'Coming up · 1' }));

  expect(screen.getByText('Glass')).toBeOnTheScreen();
  expect(screen.queryByText('Silk')).toBeNull();
});

it('mounts only the first rows of hundreds of events', async () => {
  await openVenue({
    currentEvents: Array.from({ length: 300 }, () => buildEvent({ title: 'Talk' })),
  });

  expect(screen.getAllByText('Talk').length).toBeLessThanOrEqual(10);
});

it('shows a series as one row that expands to its other dates', async () => {
  const seriesId = createId();
  const occurrences = ['2027-01-15', '2027-01-22', '2027-01-29'].map((date) =>
    buildEvent({ seriesId, title: 'Lates', startDate: date, endDate: date, startTime: '18:30' }),
  );
  const { user, navigations } = await openVenue({ upcomingEvents: occurrences });

  await user.press(screen.getByRole('button', { name: 'See what’s coming up' }));
  await user.press(screen.getByRole('button', { name: '2 more dates of Lates' }));
  await user.press(screen.getByRole('button', { name: 'Fri 29 Jan' }));

  expect(navigations).toMatchObject([{ name: 'Event', params: { eventId: occurrences[2]?.id } }]);
});

it('gives the time of a series’ date that starts at another time', async () => {
  const seriesId = createId();
  const upcomingEvents = Object.entries({ '2027-01-15': '18:30', '2027-01-22': '14:00' }).map(
    ([date, startTime]) => buildEvent({ seriesId, startDate: date, endDate: date, startTime }),
  );
  const { user } = await openVenue({ upcomingEvents });

  await user.press(screen.getByRole('tab', { name: 'Coming up · 1' }));
  await user.press(screen.getByRole('button', { name: /^1 more date/ }));

  expect(screen.getByRole('button', { name: 'Fri 22 Jan, 14:00' })).toBeOnTheScreen();
});

it('leads from a venue with nothing listed to what is on around it', async () => {
  const position = { lat: 51.51, lon: -0.08 };
  const { user, navigations } = await openVenue(position);

  await user.press(screen.getByRole('button', { name: 'See what’s on nearby' }));

  expect(navigations).toMatchObject([{ name: 'Tabs', params: { screen: 'Map' } }]);
  expect(useSearchStore.getState().center).toEqual(position);
});

it('also shows what is on a later search date', async () => {
  await openVenue({ searchDateEvents: [buildEvent({ title: 'May show' })] });

  act(() => useSearchStore.getState().setDate('2027-05-24'));

  expect(await screen.findByText('May show')).toBeOnTheScreen();
});

it('says that the venue is closed on a later search date', async () => {
  await openVenue({ searchDateHours: { date: '2027-05-24', periods: [] } });

  act(() => useSearchStore.getState().setDate('2027-05-24'));

  expect(await screen.findByText('Closed on Mondays')).toBeOnTheScreen();
});

it('expands today’s hours to the week', async () => {
  const period = { opens: '10:00', closes: '17:45' };
  const { user } = await openVenue({
    hours: { date: TODAY, periods: [period] },
    openingHours: { weekly: [{ weekday: 0, ...period }], exceptions: [] },
  });

  await user.press(screen.getByRole('button', { name: 'Today: 10:00–17:45' }));

  expect(screen.getByText('Mon–Sat')).toBeOnTheScreen();
});

it('states only the access that is known', async () => {
  await openVenue({ stepFreeEntry: 'yes', hearingLoop: 'no' });

  expect(screen.getByText('Step-free entry · No hearing loop')).toBeOnTheScreen();
});

it.each([
  ['user', '290 m away', '4 min'],
  ['pin', '290 m from the pin', 'Walk'],
] as const)('measured from the %s, reads "%s" and "%s"', async (origin, distance, walk) => {
  await openVenue();

  act(() => useSearchStore.getState().searchAround({ lat: 51.494, lon: -0.1722 }, origin));

  expect(screen.getByText(distance)).toBeOnTheScreen();
  expect(screen.getByText(walk)).toBeOnTheScreen();
});

it('credits the photo', async () => {
  await openVenue({ photo: { id: createId(), credit: 'The museum', altText: 'The entrance' } });

  expect(screen.getByText('Photo: The museum')).toBeOnTheScreen();
});

it('loads after Retry when the server failed', async () => {
  const routes = { 'GET /venues/{id}': createProblem(503, 'unavailable') };
  const { user, server } = await renderScreen(VenueScreen, { params, routes });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  server.setRoutes({ 'GET /venues/{id}': buildVenueDetail({ name: 'Tate Modern' }) });
  await user.press(retryButton);

  expect(await screen.findByRole('heading', { name: 'Tate Modern' })).toBeOnTheScreen();
});

it('says offline that a venue was never downloaded', async () => {
  await renderScreen(VenueScreen, { params, device: { isConnected: false } });

  expect(await screen.findByText('Not downloaded yet')).toBeOnTheScreen();
});

it('keeps a loaded venue under the Offline banner', async () => {
  const { device } = await openVenue();

  act(() => device.updateSettings({ isConnected: false }));

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Cromwell Road, SW7 2RL')).toBeOnTheScreen();
});

it('does not claim offline that nothing is coming beyond the downloaded week', async () => {
  const event = buildEvent();
  const { user, device } = await renderScreen(VenueScreen, {
    params: { venueId: event.venueId },
    routes: {
      'GET /offline-listings': buildOfflineListings([event]),
      'GET /venues/{id}': neverRespond,
    },
  });
  await user.press(await screen.findByRole('tab', { name: 'Coming up' }));

  act(() => device.updateSettings({ isConnected: false }));

  expect(screen.getByText(/Only the next 7 days are on your phone/)).toBeOnTheScreen();
  expect(screen.queryByText('Nothing new has been announced yet.')).toBeNull();
});

it('keeps a venue from the offline copy, with Retry, when the server fails', async () => {
  const event = buildEvent();
  const { user } = await renderScreen(VenueScreen, {
    params: { venueId: event.venueId },
    routes: {
      'GET /offline-listings': buildOfflineListings([event]),
      'GET /venues/{id}': createProblem(503, 'unavailable'),
    },
  });

  await user.press(await screen.findByRole('tab', { name: 'Coming up' }));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: event.venue.name })).toBeOnTheScreen();
});

it('does not show yesterday’s events as on now', async () => {
  const { device } = await openVenue({ currentEvents: [buildEvent({ title: 'Sunday talk' })] });
  act(() => useSearchStore.getState().setDate('2027-01-11'));
  await screen.findByText('Sunday talk');

  act(() => device.updateSettings({ isConnected: false }));
  act(() => useSearchStore.getState().setNow({ date: '2027-01-11', time: '09:00' }));

  expect(await screen.findByText('Not downloaded yet')).toBeOnTheScreen();
});

it('announces a failure to screen readers', async () => {
  const routes = { 'GET /venues/{id}': createProblem(404, 'not_found') };
  await renderScreen(VenueScreen, { params, routes });
  await screen.findByText('This is no longer listed.');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'This is no longer listed.',
  );
});

it('opens in a short split-screen window', async () => {
  const window = { ...Dimensions.get('window'), height: 280 };
  const getDimensions = jest.spyOn(Dimensions, 'get').mockReturnValue(window);

  await openVenue();

  expect(screen.getByText('Cromwell Road, SW7 2RL')).toBeOnTheScreen();
  getDimensions.mockRestore();
});
