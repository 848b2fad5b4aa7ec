import type { KeyValueStorage, PickedFile, Services } from '../src/services/types';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createFakeDevice } from './fakeDevice';
import { FakeMapView } from './map/FakeMapView';
import { SECURE_KEY_PREFIX } from './previewWindow';

function createBrowserStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
  };
}

/** Uses the Cache API, which exists only on `localhost` and HTTPS pages. */
function createCacheStorage(): KeyValueStorage {
  const openCache = async () => caches.open('files');
  return {
    getItem: async (key) => (await (await openCache()).match(`/${key}`))?.text() ?? null,
    setItem: async (key, value) => (await openCache()).put(`/${key}`, new Response(value)),
    removeItem: async (key) => void (await (await openCache()).delete(`/${key}`)),
  };
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    uri: URL.createObjectURL(file),
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function pickFile(accept: string): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export function createBrowserServices(): Services {
  const { apiBaseUrl = `http://${location.hostname}:8080`, device } = window.previewOptions ?? {};
  // The page's path plays the part of the deep link that launched the app.
  window.fakeDevice = createFakeDevice((request, init) => fetch(request, init), {
    initialUrl: `hereabouts:/${location.pathname}`,
    ...device,
  });
  window.addEventListener('online', () => window.fakeDevice.updateSettings({ isConnected: true }));
  window.addEventListener('offline', () =>
    window.fakeDevice.updateSettings({ isConnected: false }),
  );

  return {
    ...window.fakeDevice.services,
    apiBaseUrl,
    appVersion: 'preview',
    clock: { now: () => new Date() },
    crashReporter: { reportError: (error) => reportError(error) },
    DateTimePicker: BrowserDateTimePicker,
    filePicker: { pickDocument: () => pickFile(''), pickPhoto: () => pickFile('image/*') },
    fileStorage: createCacheStorage(),
    MapView: FakeMapView,
    secureStorage: createBrowserStorage(SECURE_KEY_PREFIX),
    storage: createBrowserStorage(''),
  };
}
