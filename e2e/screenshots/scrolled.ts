import type { Locator } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';

/** Captures the screen with `target` at the top of its scroll view, in every variant. */
export async function captureScrolledTo(app: AppDriver, target: Locator, name: string) {
  const intervalId = await target.evaluate((element) =>
    window.setInterval(() => {
      element.scrollIntoView();
      window.scrollTo(0, 0);
    }, 100),
  );
  await app.captureScreen(name);
  await target.page().evaluate((id) => window.clearInterval(id), intervalId);
}
