import type { Page } from '@playwright/test';
import type { IsoDate } from '../../../src/utils/dates/isoDate';
import { stack } from './stack';

/** Sets the clock of the server, the fakes and the running app. `hour` is in Zurich time. */
export async function setClock(page: Page, date: IsoDate, hour?: number): Promise<void> {
  await stack.setClock(date, hour);
  await page.evaluate(() => window.automation?.synchronizeClock());
}

/** React Native Web derives `AppState` from the document's visibility. */
export async function setAppState(page: Page, state: 'active' | 'background'): Promise<void> {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    state === 'active' ? 'visible' : 'hidden',
  );
}

export async function resumeApp(page: Page): Promise<void> {
  await setAppState(page, 'background');
  await setAppState(page, 'active');
}

/** Returns the cases as they are stored, whatever the app has in memory. */
export function readStoredCases(page: Page) {
  return page.evaluate(async () => {
    const { caseStore } = window.automation.services;
    await caseStore.loadCases();
    return caseStore.state.getState().cases;
  });
}

/** The banner of the newest push or reminder. A click on it is a tap. */
export function getNotification(page: Page) {
  return page.getByTestId('fake-notification');
}
