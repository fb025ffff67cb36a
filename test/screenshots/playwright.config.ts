import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '../../dev/chromium/launchOptions';
import { metroServer, metroUrl } from '../support/testServers';
import { variants, type Variant } from './support/variants';

export default defineConfig<{ variant: Variant }>({
  testDir: 'scenes',
  testMatch: '*.ts',
  outputDir: '../../test-results/screenshots',
  preserveOutput: 'never',
  reporter: [['dot'], ['./support/ContactSheetReporter.ts']],
  workers: 1,
  timeout: 120_000,
  webServer: metroServer,
  use: {
    baseURL: metroUrl,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    deviceScaleFactor: 2,
    timezoneId: 'Europe/Zurich',
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: Object.entries(variants).map(([name, variant]) => ({
    name,
    use: {
      variant,
      viewport: variant.viewport,
      colorScheme: variant.colorScheme,
      locale: `${variant.language}-CH`,
    },
  })),
});
