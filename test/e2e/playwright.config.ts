import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '../../dev/chromium/launchOptions';
import { backendServer, metroServer, metroUrl } from '../support/testServers';

/** The first call of each function starts a process in the emulator. */
const STEP_TIMEOUT_MS = 45_000;

export default defineConfig({
  outputDir: '../../test-results/e2e',
  reporter: 'list',
  // All tests share one database and one clock.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: STEP_TIMEOUT_MS },
  forbidOnly: Boolean(process.env.CI),
  webServer: [metroServer, backendServer],
  use: {
    baseURL: metroUrl,
    launchOptions: getLaunchOptions(),
    actionTimeout: STEP_TIMEOUT_MS,
    viewport: { width: 390, height: 844 },
    locale: 'en-CH',
    timezoneId: 'Europe/Zurich',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
