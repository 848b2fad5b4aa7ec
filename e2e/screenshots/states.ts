import type { Page } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import type { Server } from '../support/server';

interface ScreenOptions {
  name: string;
  /** Matches the paths that the screen requests. */
  pathPatterns: string[];
  /** Launches the app and navigates to the screen. */
  openScreen: () => Promise<unknown>;
}

/** Captures a screen that has no data: `NAME-loading`, `NAME-error` and `NAME-not-downloaded`. */
export async function captureFallbackStates(
  { app, page, server }: { app: AppDriver; page: Page; server: Server },
  { name, pathPatterns, openScreen }: ScreenOptions,
) {
  await page.route(`${server.url}/offline-listings`, () => undefined);
  const urlPatterns = pathPatterns.map((pattern) => server.url + pattern);

  for (const url of urlPatterns) await page.route(url, () => undefined);
  await openScreen();
  await app.captureScreen(`${name}-loading`);

  for (const url of urlPatterns) await page.route(url, (route) => route.fulfill({ status: 503 }));
  await openScreen();
  await page.getByRole('button', { name: /Retry|try again/ }).waitFor();
  await app.captureScreen(`${name}-error`);

  await app.setDevice({ isConnected: false });
  await openScreen();
  await app.captureScreen(`${name}-not-downloaded`);
}
