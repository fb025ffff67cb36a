import path from 'node:path';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { InitialState } from '../../../dev/browser/automation/AutomationApi';
import { rootDirectory } from '../../../dev/launcher/settings';
import { getClockInstant } from '../../../dev/shared/getClockInstant';
import { createI18n } from '../../../src/locales/createI18n';
import type { IsoDate } from '../../../src/utils/dates/isoDate';
import { TEST_DATE } from '../../fixtures/caseFixtures';
import { browserTest } from '../../support/browserTest';
import { openApp, openRoute, type AppRoute } from '../../support/openApp';
import { expandViewport } from './expandViewport';
import { scaleText } from './scaleText';
import { stubBackend, type ServerStubs } from './stubBackend';
import { variants, type Variant } from './variants';
import { waitUntilSettled } from './waitUntilSettled';

export interface Scene extends Omit<InitialState, 'fontScale'> {
  /** The image's file name: lower case with hyphens. */
  name: string;
  date?: IsoDate;
  /** Opened on top of Home. */
  route?: AppRoute;
  server?: ServerStubs;
  isOffline?: boolean;
  /** Runs once the route is open. `t` translates into the variant's language. */
  interact?: (page: Page, t: TFunction) => Promise<unknown>;
}

const test = browserTest.extend<{ variant: Variant }>({ variant: [variants.en, { option: true }] });

async function saveImage(page: Page, type: 'viewport' | 'full', imagePath: string) {
  await page.screenshot({ path: imagePath, animations: 'disabled' });
  test.info().annotations.push({ type, description: imagePath });
}

/** Writes each scene to `screenshots/<subject>/<variant>/<name>.png`. */
export function defineScenes(scenes: Scene[]): void {
  for (const { name, date = TEST_DATE, route, server, isOffline, interact, ...state } of scenes) {
    test(name, async ({ browser, context, page, variant }, { project, titlePath }) => {
      const now = getClockInstant(date);
      const backend = await stubBackend(browser, context, { now, stubs: server ?? {} });
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });

      await openApp(page, { ...state, fontScale: variant.fontScale });
      if (isOffline) backend.disconnect();
      if (route) await openRoute(page, route);
      await interact?.(page, createI18n(variant.language).t);
      await waitUntilSettled(page, backend.isPrinting);
      if (variant.fontScale !== 1) {
        await scaleText(page, variant.fontScale);
        await waitUntilSettled(page, backend.isPrinting);
      }

      const subject = path.basename(titlePath[0] ?? '', '.ts');
      const basePath = path.join(rootDirectory, 'screenshots', subject, project.name, name);
      await saveImage(page, 'viewport', `${basePath}.png`);
      if (await expandViewport(page, variant.viewport)) {
        await waitUntilSettled(page, backend.isPrinting);
        await saveImage(page, 'full', `${basePath}.full.png`);
      }
    });
  }
}
