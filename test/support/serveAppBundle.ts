import type { BrowserContext } from '@playwright/test';
import express from 'express';
import { startServer } from '../../dev/fakes/provider/startServer';

async function fetchBody(url: string): Promise<Buffer> {
  const response = await fetch(url);
  const body = Buffer.from(await response.arrayBuffer());
  if (response.ok) return body;
  throw new Error(
    `Metro answered ${url} with status=${response.status}: ${body.subarray(0, 1500)}`,
  );
}

export type AppBundle = Awaited<ReturnType<typeof serveAppBundle>>;

/** Serves one fixed build, so that a source edit during a run neither reloads nor changes it. */
export async function serveAppBundle(metroUrl: string) {
  const scriptPath = /<script src="([^"]+)"/.exec(String(await fetchBody(metroUrl)))?.[1];
  if (!scriptPath) throw new Error(`The page at metroUrl=${metroUrl} has no script`);
  const scriptUrl = new URL(scriptPath, metroUrl).href;
  const script = await fetchBody(scriptUrl);
  const app = express().use((_request, response) => response.type('js').end(script));
  const server = await startServer(app, '127.0.0.1', 0);

  return {
    scriptUrl,
    close: () => server.close(),
    // The page itself is not intercepted: Chromium would then deny it access to loopback addresses.
    async addRoutes(context: BrowserContext) {
      await context.route(
        ({ href }) => href === scriptUrl,
        (route) => route.continue({ url: server.url }),
      );
      await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
    },
  };
}
