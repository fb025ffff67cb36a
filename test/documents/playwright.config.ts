import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '../../dev/chromium/launchOptions';

export default defineConfig({
  outputDir: '../../test-results/documents',
  reporter: 'list',
  timeout: 120_000,
  forbidOnly: Boolean(process.env.CI),
  use: { launchOptions: getLaunchOptions() },
});
