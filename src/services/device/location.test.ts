import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const FIX = { coords: { latitude: 51.5, longitude: -0.12 } } as Location.LocationObject;

function setPermission(permission: object) {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission as never);
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(permission as never);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission({ granted: true });
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);
  jest.mocked(Location.getCurrentPositionAsync).mockReset().mockResolvedValue(FIX);
});

afterEach(() => jest.useRealTimers());

test('returns the position of a new fix', async () => {
  expect(await location.getCurrentPosition()).toEqual({
    status: 'located',
    position: { lat: 51.5, lon: -0.12 },
    isApproximate: false,
  });
});

test.each([
  [true, 0],
  [false, 1],
])('with granted=%s, requests the permission %d times', async (granted, requestCount) => {
  setPermission({ granted });

  await location.getCurrentPosition();

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(requestCount);
});

test('uses a recent fix without waiting for a new one', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(FIX);

  expect(await location.getCurrentPosition()).toMatchObject({ status: 'located' });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('marks the position as approximate without the precise permission', async () => {
  const details = Platform.OS === 'ios' ? { accuracy: 'reduced' } : { accuracy: 'coarse' };
  setPermission({ granted: true, [Platform.OS]: details });

  expect(await location.getCurrentPosition()).toMatchObject({ isApproximate: true });
});

test.each([true, false])('reports a denial with canAskAgain=%s', async (canAskAgain) => {
  setPermission({ granted: false, canAskAgain });

  expect(await location.getCurrentPosition()).toEqual({ status: 'denied', canAskAgain });
});

test('is unavailable when location services are off', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('services disabled'));

  expect(await location.getCurrentPosition()).toEqual({ status: 'unavailable' });
});

test('is unavailable when no fix arrives in 10 seconds', async () => {
  jest.useFakeTimers();
  jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));

  const result = location.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ status: 'unavailable' });
});
