import { act, screen } from '@testing-library/react-native';

import { SOUTH_KENSINGTON } from '../../../dev/fakeDevice';
import { getMapProps, tapMap } from '../../../test/TestViews';
import type { EnvironmentOptions } from '../../../test/environment';
import { buildNearbyVenue } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import type { LocationResult } from '../../services/types';
import { CENTRAL_LONDON } from '../../utils/mapRegion';

import { MapScreen } from './MapScreen';

const LOCATED: LocationResult = {
  status: 'located',
  position: SOUTH_KENSINGTON,
  isApproximate: false,
};

async function pressNearMe(location: LocationResult, services?: EnvironmentOptions['services']) {
  const routes = { 'GET /venues': { venues: [buildNearbyVenue()], insideCoverage: true } };
  const result = await renderScreen(MapScreen, { routes, device: { location }, services });
  await result.user.press(screen.getByRole('button', { name: 'Near me' }));
  return result;
}

test('the location dot stays off until the permission is granted', async () => {
  await renderScreen(MapScreen);
  await screen.findByText('Nothing on today');

  expect(getMapProps().showsUserLocation).toBe(false);
});

test('centres on the user with a 1 km radius', async () => {
  await pressNearMe(LOCATED);

  expect(await screen.findByText('400 m away · 1 event')).toBeOnTheScreen();
  expect(getMapProps()).toMatchObject({
    showsUserLocation: true,
    region: SOUTH_KENSINGTON,
    circle: { radiusMeters: 1000 },
  });
});

test('a denial shows a prompt and centres on central London', async () => {
  await pressNearMe({ status: 'denied', canAskAgain: true });

  expect(await screen.findByText('Location is off')).toBeOnTheScreen();
  expect(getMapProps().circle?.center).toEqual(CENTRAL_LONDON);
});

test('the prompt asks again after a first denial', async () => {
  const { user, device } = await pressNearMe({ status: 'denied', canAskAgain: true });
  act(() => device.updateSettings({ location: LOCATED }));

  await user.press(await screen.findByRole('button', { name: 'Allow location' }));

  expect(await screen.findByText('400 m away · 1 event')).toBeOnTheScreen();
});

test('the prompt opens Settings after a permanent denial', async () => {
  const { user, device } = await pressNearMe({ status: 'denied', canAskAgain: false });

  await user.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(device.log.settingsOpenCount).toBe(1);
});

test('an approximate position gives distances from a pin and says why', async () => {
  await pressNearMe({ ...LOCATED, isApproximate: true });

  expect(await screen.findByText('400 m from the pin · 1 event')).toBeOnTheScreen();
  expect(screen.getByText(/only a rough location/)).toBeOnTheScreen();
});

test('a position that never arrives shows an error and starts no search', async () => {
  await pressNearMe({ status: 'unavailable' });

  expect(await screen.findByText(/We couldn’t find you/)).toBeOnTheScreen();
  expect(getMapProps().circle).toBeUndefined();
});

test('a late position does not replace a point tapped meanwhile', async () => {
  let deliverFix: (result: LocationResult) => void;
  const fix = new Promise<LocationResult>((resolve) => (deliverFix = resolve));
  await pressNearMe(LOCATED, {
    location: { hasPermission: async () => true, getCurrentPosition: () => fix },
  });

  tapMap(CENTRAL_LONDON);
  await act(async () => deliverFix(LOCATED));

  expect(await screen.findByText('400 m from the pin · 1 event')).toBeOnTheScreen();
  expect(getMapProps().circle?.center).toEqual(CENTRAL_LONDON);
});
