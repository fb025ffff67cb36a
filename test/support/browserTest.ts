import { test as baseTest, expect } from '@playwright/test';
import { serveAppBundle, type AppBundle } from './serveAppBundle';
import { metroUrl, testStackAddress } from './testServers';

/** A cold Metro transforms every module for the first bundle. */
const BUNDLE_TIMEOUT_MS = 600_000;

function isExternalUrl({ protocol, hostname }: URL): boolean {
  return protocol.startsWith('http') && hostname !== testStackAddress.host;
}

/**
 * The base of end-to-end tests and screenshot scenes. A test fails on an uncaught or logged error
 * and on a request to another host, which is blocked.
 */
export const browserTest = baseTest.extend<object, { appBundle: AppBundle }>({
  appBundle: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const appBundle = await serveAppBundle(metroUrl);
      await provide(appBundle);
      await appBundle.close();
    },
    { scope: 'worker', timeout: BUNDLE_TIMEOUT_MS },
  ],

  async context({ context, appBundle }, provide) {
    const problems: string[] = [];
    function reportProblem(description: string) {
      problems.push(description.replaceAll(appBundle.scriptUrl, 'bundle'));
      // Closing the pages fails the pending step at once instead of at its timeout.
      for (const page of context.pages()) void page.close({ reason: problems[0] });
    }

    context.on('weberror', (webError) => reportProblem(`Uncaught: ${webError.error().stack}`));
    // React logs what an error boundary catches. Chromium's own messages have no arguments.
    context.on('console', (message) => {
      const isAppError = message.type() === 'error' && message.args().length > 0;
      if (isAppError) reportProblem(`console.error: ${message.text()}`);
    });
    await context.route(isExternalUrl, async (route) => {
      await route.abort();
      reportProblem(`External request: ${route.request().url()}`);
    });
    await appBundle.addRoutes(context);
    await provide(context);
    expect(problems).toEqual([]);
  },
});
