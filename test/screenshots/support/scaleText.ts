import type { Page } from '@playwright/test';

interface ReactNodeRecord {
  return: ReactNodeRecord | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Scales font size and line height as a phone's text size setting does. Call it only once. */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((requestedScale) => {
    // React Native Web drops the scaling props, so they are read from the element's components.
    function getScale(element: Element): number {
      const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      for (let node: ReactNodeRecord | null = entry?.[1] ?? null; node; node = node.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = node.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(requestedScale, maxFontSizeMultiplier);
      }
      return requestedScale;
    }

    // All sizes are read before any is written, because nested text inherits them.
    const selector = '[dir=auto], [dir=auto] span, input, textarea, select';
    const texts = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: getScale(element) };
    });
    for (const { element, fontSize, lineHeight, scale } of texts) {
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, fontScale);
}
