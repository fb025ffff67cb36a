import type { Page } from '@playwright/test';

const MAX_HEIGHT = 8000;

/** Returns the height by which the tallest visible scroll view overflows. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter((element) =>
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowY),
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
}

/** Makes the viewport as tall as the screen's content. Returns false if nothing scrolls. */
export async function expandViewport(
  page: Page,
  { width, height }: { width: number; height: number },
): Promise<boolean> {
  const overflowHeight = await measureOverflow(page);
  if (overflowHeight <= 1) return false;
  await page.setViewportSize({ width, height: Math.min(height + overflowHeight, MAX_HEIGHT) });
  return true;
}
