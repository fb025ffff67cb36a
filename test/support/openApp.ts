import type { Page } from '@playwright/test';
import type { InitialState } from '../../dev/browser/automation/AutomationApi';

/** An entry of the app's `RootParamList`. */
export interface AppRoute {
  name: string;
  params?: object;
}

const LAUNCH_TIMEOUT_MS = 60_000;

/** Loads the app on whatever the device has stored: a cold start. */
export async function launchApp(page: Page): Promise<void> {
  await page.goto('/');
  await page.waitForFunction(() => window.automation?.isReady(), null, {
    timeout: LAUNCH_TIMEOUT_MS,
  });
}

/** Stores `initialState` through the app's own repositories, then starts the app. */
export async function openApp(page: Page, initialState: InitialState = {}): Promise<void> {
  const script = await page.addInitScript((state) => (window.initialState = state), initialState);
  await launchApp(page);
  await script.dispose();
}

export async function openRoute(page: Page, route: AppRoute): Promise<void> {
  await page.evaluate(({ name, params }) => window.automation.navigate(name, params), route);
}
