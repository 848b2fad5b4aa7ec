import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { getMapProps } from '../../../test/TestViews';
import type { EnvironmentOptions } from '../../../test/environment';
import { buildVenueDetail, TODAY } from '../../../test/factories';
import { neverRespond } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/renderScreen';

import { DirectionsScreen } from './DirectionsScreen';

const venue = buildVenueDetail({
  hours: { date: TODAY, periods: [{ opens: '10:00', closes: '17:45' }] },
});
const destination = { lat: venue.lat, lon: venue.lon };
const path = [{ lat: 51.4941, lon: -0.1738 }, destination];

function buildRoute(distanceMeters: number, durationMinutes: number) {
  return { 'GET /venues/{id}/route': { path, distanceMeters, durationMinutes } };
}

function openDirections(options: EnvironmentOptions = {}) {
  return renderScreen(DirectionsScreen, {
    params: { venueId: venue.id },
    ...options,
    routes: { 'GET /venues/{id}': venue, ...options.routes },
  });
}

it('draws the server’s route with its time and distance', async () => {
  await openDirections({ routes: buildRoute(640, 8) });

  expect(await screen.findByText('8 min · 640 m')).toBeOnTheScreen();
  expect(getMapProps().polyline).toEqual(path);
});

it('estimates the walk without waiting for the server', async () => {
  await openDirections({ routes: { 'GET /venues/{id}/route': neverRespond } });

  expect(await screen.findByText('4 min · 300 m')).toBeOnTheScreen();
});

it.each([
  [5000, 0],
  [5001, 1],
])('at %d m shows the nearby banner %d times', async (distanceMeters, bannerCount) => {
  await openDirections({ routes: buildRoute(distanceMeters, 63) });
  await screen.findByText('1 h 3 min · 5 km');

  expect(screen.queryAllByText('Best used when nearby')).toHaveLength(bannerCount);
});

it('warns when the walk would end after closing', async () => {
  await openDirections({ now: `${TODAY}T17:40:00Z`, routes: buildRoute(640, 8) });

  expect(await screen.findByText('Closes at 17:45')).toBeOnTheScreen();
});

it('opens the maps app without location permission', async () => {
  const location = { status: 'denied', canAskAgain: true } as const;
  const { user, device } = await openDirections({ device: { location } });
  await screen.findByText('Location is off');

  await user.press(screen.getByRole('button', { name: 'Open in maps app' }));

  expect(device.log.walkingDestinations).toEqual([destination]);
});

it('offers Settings when location is denied for good', async () => {
  const location = { status: 'denied', canAskAgain: false } as const;
  const { user, device } = await openDirections({ device: { location } });

  await user.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(device.log.settingsOpenCount).toBe(1);
});

it('shows the route after Retry when no position arrived at first', async () => {
  const { user, device } = await openDirections({
    device: { location: { status: 'unavailable' } },
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  device.updateSettings({
    location: { status: 'located', position: { lat: 51.494, lon: -0.1722 }, isApproximate: false },
  });
  await user.press(retryButton);

  expect(await screen.findByText('4 min · 290 m')).toBeOnTheScreen();
});

it('says when the position is approximate', async () => {
  const location = { status: 'located', position: destination, isApproximate: true } as const;
  await openDirections({ device: { location } });

  expect(await screen.findByText(/only a rough location/)).toBeOnTheScreen();
});

it('shows the age of the venue’s details while offline', async () => {
  const { device } = await openDirections();
  await screen.findByText(venue.name);

  act(() => device.updateSettings({ isConnected: false }));

  expect(screen.getByText(/^Updated /)).toBeOnTheScreen();
});

describe('on a return to the foreground', () => {
  const returnToForeground = () =>
    act(async () => [false, true].forEach((isFocused) => focusManager.setFocused(isFocused)));

  it.each([
    [{ status: 'denied', canAskAgain: false }, 'Location is off'],
    [{ status: 'unavailable' }, 'We couldn’t find you'],
  ])('does not prompt again after %j', async (result, title) => {
    const getCurrentPosition = jest.fn().mockResolvedValue(result);
    const location = { getCurrentPosition, hasPermission: async () => false };
    await openDirections({ services: { location } });
    await screen.findByText(title);

    await returnToForeground();

    expect(getCurrentPosition).toHaveBeenCalledTimes(1);
  });

  it('shows the route once Settings has granted the permission', async () => {
    const { device } = await openDirections({
      device: { location: { status: 'denied', canAskAgain: false } },
      routes: buildRoute(640, 8),
    });
    await screen.findByText('Location is off');

    const location = { status: 'located', position: destination, isApproximate: false } as const;
    device.updateSettings({ hasLocationPermission: true, location });
    await returnToForeground();

    expect(await screen.findByText('8 min · 640 m')).toBeOnTheScreen();
  });
});
