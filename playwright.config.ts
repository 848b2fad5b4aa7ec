import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser || command -v google-chrome')
      .toString()
      .trim()
  );
}

const launchOptions = { executablePath: findChromium() };
const benchmark = { testMatch: '**/*.benchmark.ts', timeout: 600_000 };

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testMatch: '**/*.screens.ts', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', ...benchmark },
    // A phone runs Hermes, which has no JIT.
    {
      name: 'benchmark-jitless',
      ...benchmark,
      use: { launchOptions: { ...launchOptions, args: ['--js-flags=--jitless'] } },
    },
  ],
});
