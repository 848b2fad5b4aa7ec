import * as Location from 'expo-location';

import { withTimeout } from '../../utils/withTimeout';
import type { LocationResult, LocationService } from '../types';

const FIX_TIMEOUT_MS = 10_000;
const RECENT_FIX = { maxAge: 30_000, requiredAccuracy: 100 };

async function getFix(): Promise<Location.LocationObject> {
  const recentFix = await Location.getLastKnownPositionAsync(RECENT_FIX);
  return recentFix ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
}

/** Android prompts again on each request while only approximate location is granted. */
async function ensurePermission(): Promise<Location.LocationPermissionResponse> {
  const permission = await Location.getForegroundPermissionsAsync();
  return permission.granted ? permission : Location.requestForegroundPermissionsAsync();
}

async function requestPosition(): Promise<LocationResult> {
  const permission = await ensurePermission();
  if (!permission.granted) {
    return { status: 'denied', canAskAgain: permission.canAskAgain };
  }
  const fix = await withTimeout(getFix(), FIX_TIMEOUT_MS);
  if (!fix) {
    return { status: 'unavailable' };
  }
  return {
    status: 'located',
    position: { lat: fix.coords.latitude, lon: fix.coords.longitude },
    isApproximate:
      permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse',
  };
}

export const location: LocationService = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  // expo-location rejects when the system's location services are off.
  getCurrentPosition: () => requestPosition().catch(() => ({ status: 'unavailable' })),
};
