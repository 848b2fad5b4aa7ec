import type {
  CalendarEntry,
  KeyValueStorage,
  LocationResult,
  Services,
  SharedFile,
} from '../src/services/types';
import type { Coordinates } from '../src/utils/distance';

export const SOUTH_KENSINGTON: Coordinates = { lat: 51.4941, lon: -0.1738 };

/** What the device answers. */
export interface DeviceSettings {
  isConnected: boolean;
  /** The outcome of asking for the position. */
  location: LocationResult;
  /** The location permission was granted earlier. A successful request also sets it. */
  hasLocationPermission: boolean;
  calendarAccess: 'granted' | 'denied' | 'unavailable';
  initialUrl: string | null;
}

/** What the app asked the device to do. */
export interface DeviceLog {
  calendarEntries: CalendarEntry[];
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  openedUrls: string[];
  walkingDestinations: Coordinates[];
  settingsOpenCount: number;
  hapticCount: number;
  reportedErrors: unknown[];
}

const DEFAULT_SETTINGS: DeviceSettings = {
  isConnected: true,
  location: { status: 'located', position: SOUTH_KENSINGTON, isApproximate: false },
  hasLocationPermission: false,
  calendarAccess: 'granted',
  initialUrl: null,
};

export function createMemoryStorage(items = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Builds the stand-ins that the preview and the Jest tests share. */
export function createFakeDevice(
  sendRequest: Services['fetch'],
  overrides?: Partial<DeviceSettings>,
) {
  const settings = { ...DEFAULT_SETTINGS, ...overrides };
  const log: DeviceLog = {
    calendarEntries: [],
    sharedTexts: [],
    sharedFiles: [],
    openedUrls: [],
    walkingDestinations: [],
    settingsOpenCount: 0,
    hapticCount: 0,
    reportedErrors: [],
  };
  const networkListeners = new Set<(isConnected: boolean) => void>();
  const urlListeners = new Set<(url: string) => void>();

  const services = {
    calendar: {
      async addEntry(entry) {
        if (settings.calendarAccess !== 'granted') {
          return settings.calendarAccess;
        }
        if (log.calendarEntries.some((added) => JSON.stringify(added) === JSON.stringify(entry))) {
          return 'duplicate';
        }
        log.calendarEntries.push(entry);
        return 'added';
      },
    },
    crashReporter: { reportError: (error) => void log.reportedErrors.push(error) },
    fetch: (request, init) =>
      settings.isConnected
        ? sendRequest(request, init)
        : Promise.reject(new TypeError('Network request failed')),
    generateId: () => crypto.randomUUID(),
    haptics: { playLightImpact: () => void (log.hapticCount += 1) },
    linking: {
      openUrl: async (url) => void log.openedUrls.push(url),
      openSettings: async () => void (log.settingsOpenCount += 1),
      openWalkingDirections: async ({ lat, lon }) =>
        void log.walkingDestinations.push({ lat, lon }),
      getInitialUrl: async () => settings.initialUrl,
      subscribe: (listener) => addListener(urlListeners, listener),
    },
    location: {
      hasPermission: async () => settings.hasLocationPermission,
      async getCurrentPosition() {
        settings.hasLocationPermission = settings.location.status !== 'denied';
        return settings.location;
      },
    },
    network: {
      subscribe(listener) {
        listener(settings.isConnected);
        return addListener(networkListeners, listener);
      },
    },
    share: {
      shareText: async (text) => void log.sharedTexts.push(text),
      shareFile: async (file) => void log.sharedFiles.push(file),
    },
  } satisfies Partial<Services>;

  return {
    services,
    log,
    updateSettings(changes: Partial<DeviceSettings>) {
      Object.assign(settings, changes);
      networkListeners.forEach((listener) => listener(settings.isConnected));
    },
    /** Delivers a deep link to the running app. */
    receiveUrl(url: string) {
      urlListeners.forEach((listener) => listener(url));
    },
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
