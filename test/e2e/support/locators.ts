import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Ignores the screens beneath the current one, which stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).and(page.locator('input:visible'));
}
