import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../types';

import { DateTimePicker } from './DateTimePicker';
import { MapView } from './MapView';
import { getApiBaseUrl } from './apiBaseUrl';
import { calendar } from './calendar';
import { createCrashReporter } from './crashReporter';
import { filePicker } from './filePicker';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { linking } from './linking';
import { location } from './location';
import { createNetworkService } from './network';
import { secureStorage } from './secureStorage';
import { share } from './share';

export function createDeviceServices(): Services {
  const appVersion = Constants.expoConfig?.version ?? 'unknown';
  const release = `hereabouts@${appVersion}`;
  return {
    // First, so that a failure in any later initialiser is reported.
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN, release),
    apiBaseUrl: getApiBaseUrl(),
    appVersion,
    calendar,
    clock: { now: () => new Date() },
    DateTimePicker,
    fetch: (request, init) => fetch(request, init),
    filePicker,
    fileStorage,
    generateId: randomUUID,
    haptics,
    linking,
    location,
    MapView,
    network: createNetworkService(),
    secureStorage,
    share,
    storage: AsyncStorage,
  };
}
