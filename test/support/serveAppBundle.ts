import type { BrowserContext } from '@playwright/test';

export interface AppBundle {
  scriptUrl: string;
  script: string;
}

async function fetchText(url: string): Promise<string> {
  const response = await fetch(url);
  const text = await response.text();
  if (response.ok) return text;
  throw new Error(`Metro answered ${url} with status=${response.status}: ${text.slice(0, 1500)}`);
}

export async function fetchAppBundle(metroUrl: string): Promise<AppBundle> {
  const html = await fetchText(metroUrl);
  const scriptPath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!scriptPath) throw new Error(`The page at metroUrl=${metroUrl} has no script`);
  const scriptUrl = new URL(scriptPath, metroUrl).href;
  return { scriptUrl, script: await fetchText(scriptUrl) };
}

/**
 * Serves one fixed build, so that a source edit during a run neither reloads nor changes it.
 * The page itself is not intercepted: Chromium would then deny it access to loopback addresses.
 */
export async function serveAppBundle(context: BrowserContext, bundle: AppBundle): Promise<void> {
  await context.route(
    (url) => url.href === bundle.scriptUrl,
    (route) =>
      route.fulfill({ contentType: 'text/javascript; charset=utf-8', body: bundle.script }),
  );
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
}
