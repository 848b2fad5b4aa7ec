import path from 'node:path';

import type { Page } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from './paths';

/** Lets layout and transitions settle. */
export const SETTLE_TIME_MS = 500;

const SMALL_PHONE = { size: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const NOTCHED_PHONE = { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };

/**
 * Approximates the system's 200% text size, and returns the function that undoes it. Runs in the
 * page. Icons and map markers do not scale, and the app caps single-line titles at 130%.
 */
function enlargeText() {
  const textElements = Array.from(
    document.querySelectorAll<HTMLElement>('[dir], [dir] span, input, textarea, select'),
  )
    .filter((element) => !element.closest('[data-testid=map]'))
    .map((element) => {
      const { fontFamily, fontSize, lineHeight, whiteSpace } = getComputedStyle(element);
      const { cssText } = element.style;
      return { element, cssText, fontFamily, fontSize, lineHeight, whiteSpace };
    })
    .filter(({ fontFamily }) => /Inter|Fraunces/.test(fontFamily));
  for (const { element, fontSize, lineHeight, whiteSpace } of textElements) {
    const scale = whiteSpace === 'nowrap' ? 1.3 : 2;
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
  return () => {
    for (const { element, cssText } of textElements) element.style.cssText = cssText;
  };
}

async function saveScreenshot(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}.png`) });
}

/** Saves `NAME-WIDTH-SCHEME.png` for both phones, in dark and light, and `NAME-390-large-text.png`. */
export async function captureVariants(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_TIME_MS);
  const client = await page.context().newCDPSession(page);
  for (const { size, insets } of [SMALL_PHONE, NOTCHED_PHONE]) {
    await page.setViewportSize(size);
    await client.send('Emulation.setSafeAreaInsetsOverride', { insets });
    // A change of scheme while the resize is still rendering can miss the app.
    await page.waitForTimeout(SETTLE_TIME_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${name}-${size.width}-${colorScheme}`);
    }
  }
  const restoreText = await page.evaluateHandle(enlargeText);
  await saveScreenshot(page, `${name}-${NOTCHED_PHONE.size.width}-large-text`);
  await restoreText.evaluate((restore) => restore());
  await page.waitForTimeout(SETTLE_TIME_MS);
}
