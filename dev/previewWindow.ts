import type { DeviceSettings, FakeDevice } from './fakeDevice';

declare global {
  interface Window {
    /** Set before the bundle loads, to point the preview at a server or preset the device. */
    previewOptions?: { apiBaseUrl?: string; device?: Partial<DeviceSettings> };
    /** Lets Playwright and the browser console change the device and read its log. */
    fakeDevice: FakeDevice;
  }
}

/** Stands in for the keychain: the preview keeps secure items in `localStorage` under this. */
export const SECURE_KEY_PREFIX = 'secure:';
