import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { DeviceLog, DeviceSettings } from '../../dev/fakeDevice';
import { projectPosition, type Camera, type Offset } from '../../dev/map/projection';
import { SECURE_KEY_PREFIX } from '../../dev/previewWindow';
import type { Session } from '../../src/api/types';
import { SESSION_KEY } from '../../src/stores/session';
import type { Coordinates } from '../../src/utils/distance';

import { captureVariants, SETTLE_TIME_MS } from './screenshots';

/** Taps at an offset from the map's origin unless `camera` is outdated, and reports whether it did. */
function dispatchTap(map: Element, { x, y, camera }: Offset & { camera: string }): boolean {
  if (map.getAttribute('data-camera') !== camera) return false;
  const origin = map.firstElementChild?.getBoundingClientRect() ?? { x: 0, y: 0 };
  const init = { bubbles: true, clientX: origin.x + x, clientY: origin.y + y };
  map.dispatchEvent(new PointerEvent('pointerdown', init));
  map.dispatchEvent(new PointerEvent('pointerup', init));
  return true;
}

/** Operates the preview's stand-in device and map. Tests find everything else through `page`. */
export class AppDriver {
  private deviceSettings: Partial<DeviceSettings> = {};

  constructor(
    private readonly page: Page,
    private readonly previewUrl: string,
    private readonly apiBaseUrl: string,
  ) {}

  /**
   * Cold-starts the app, keeping storage and device settings from any earlier launch. `link` is a
   * deep link's path, such as `events/ID`. `session` is put in secure storage first.
   */
  async launch({ link = '', session }: { link?: string; session?: Session } = {}) {
    if (session) {
      await this.page.goto(`${this.previewUrl}/metadata.json`);
      await this.page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
        key: SECURE_KEY_PREFIX + SESSION_KEY,
        value: JSON.stringify(session),
      });
    }
    await this.page.addInitScript((options) => void (window.previewOptions = options), {
      apiBaseUrl: this.apiBaseUrl,
      device: this.deviceSettings,
    });
    await this.page.goto(`${this.previewUrl}/${link}`);
  }

  /** Opens a venue whose response has no fields, which fails to render. */
  async launchAndCrash() {
    // The preview reports a crash as an uncaught error, which would fail the test.
    await this.page.addInitScript(() =>
      addEventListener('error', (event) => event.preventDefault()),
    );
    await this.page.route(`${this.apiBaseUrl}/venues/*`, (route) => route.fulfill({ json: {} }));
    await this.launch({ link: `venues/${crypto.randomUUID()}` });
    await this.page.getByRole('button', { name: 'Start again' }).waitFor();
  }

  /** Changes connectivity, location or calendar access, before or after launch. */
  async setDevice(changes: Partial<DeviceSettings>) {
    Object.assign(this.deviceSettings, changes);
    await this.page.evaluate((settings) => window.fakeDevice?.updateSettings(settings), changes);
  }

  setPosition(position: Coordinates) {
    return this.setDevice({ location: { status: 'located', position, isApproximate: false } });
  }

  /** Returns what was shared, opened or added to the calendar since the last launch. */
  readDeviceLog(): Promise<DeviceLog> {
    return this.page.evaluate(() => window.fakeDevice.log);
  }

  private getMap() {
    return this.page.getByTestId('map').filter({ visible: true }).last();
  }

  /** Returns the position at the centre of the map's uncovered area, and its scale. */
  async getMapCamera(): Promise<Camera> {
    return JSON.parse((await this.getMap().getAttribute('data-camera')) ?? '') as Camera;
  }

  /** Taps the map at exactly `position`, even where it is out of view or under a marker. */
  async tapMap(position: Coordinates) {
    // A layout can refit the camera between the two calls, and the offset then points elsewhere.
    await expect
      .poll(async () => {
        const camera = await this.getMapCamera();
        const tap = { ...projectPosition(camera, position), camera: JSON.stringify(camera) };
        return this.getMap().evaluate(dispatchTap, tap);
      })
      .toBe(true);
  }

  /** Confirms the open date or time picker with `YYYY-MM-DD` or `HH:MM`. */
  async confirmPicker(value: string) {
    await this.page.getByTestId('date-time-picker').fill(value);
    await this.page.getByRole('button', { name: 'Choose', exact: true }).last().click();
  }

  /** Fails on any WCAG 2.1 A or AA violation on the current screen. */
  async expectAccessible() {
    await this.page.waitForTimeout(SETTLE_TIME_MS);
    const { violations } = await new AxeBuilder({ page: this.page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
      .analyze();
    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html}`),
    );
    expect(findings).toEqual([]);
  }

  /** Saves the screen into `screenshots/` at each size, colour scheme and text size. */
  captureScreen(name: string) {
    return captureVariants(this.page, name);
  }
}
