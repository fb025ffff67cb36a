import type { Page } from '@playwright/test';

const QUIET_PERIOD_MS = 350;
/** Bounds the wait on a screen that never stops changing. */
const MAX_WAIT_MS = 5000;

function waitForQuietDocument(page: Page): Promise<void> {
  return page.evaluate(
    async ([quietPeriodMs, maxWaitMs]) => {
      const startMs = performance.now();
      let lastChangeMs = startMs;
      const observer = new MutationObserver(() => (lastChangeMs = performance.now()));
      observer.observe(document, { subtree: true, childList: true, attributes: true });
      await document.fonts.ready;
      while (performance.now() < Math.min(lastChangeMs + quietPeriodMs, startMs + maxWaitMs)) {
        await new Promise((resolve) => setTimeout(resolve, 50));
      }
      observer.disconnect();
    },
    [QUIET_PERIOD_MS, MAX_WAIT_MS] as const,
  );
}

/** Waits until the document has stopped changing and no PDF is being printed or drawn. */
export async function waitUntilSettled(page: Page, isPrinting: () => boolean): Promise<void> {
  const drawingPdfViews = page.locator('[data-testid=pdf-view][aria-busy=true]');
  let wasBusy: boolean;
  do {
    wasBusy = isPrinting();
    await waitForQuietDocument(page);
  } while (wasBusy || isPrinting() || (await drawingPdfViews.count()) > 0);
}
