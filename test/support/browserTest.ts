import { test as baseTest, expect } from '@playwright/test';
import { fetchAppBundle, serveAppBundle, type AppBundle } from './serveAppBundle';
import { metroUrl, testStackAddress } from './testServers';

/** A cold Metro transforms every module for the first bundle. */
const BUNDLE_TIMEOUT_MS = 600_000;

function isExternalUrl({ protocol, hostname }: URL): boolean {
  return protocol.startsWith('http') && hostname !== testStackAddress.host;
}

/**
 * The base of end-to-end tests and screenshot scenes. A test fails on an uncaught page error and
 * on a request to another host, which is blocked.
 */
export const browserTest = baseTest.extend<object, { appBundle: AppBundle }>({
  appBundle: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => provide(await fetchAppBundle(metroUrl)),
    { scope: 'worker', timeout: BUNDLE_TIMEOUT_MS },
  ],

  async context({ context, appBundle }, provide) {
    const problems: string[] = [];
    context.on('weberror', (webError) => {
      const { stack, message } = webError.error();
      problems.push(
        `Uncaught error: ${stack ?? message}`.replaceAll(appBundle.scriptUrl, 'bundle'),
      );
    });
    await context.route(isExternalUrl, (route) => {
      problems.push(`External request: ${route.request().url()}`);
      return route.abort();
    });
    await serveAppBundle(context, appBundle);
    await provide(context);
    expect(problems).toEqual([]);
  },
});
