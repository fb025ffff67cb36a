import { act, render, screen, waitFor } from '@testing-library/react-native';
import { createApp } from '../../../src/createApp';
import { navigationRef, type RootParamList } from '../../../src/navigation/Stack';
import { createAppServices } from '../../../src/services/createAppServices';
import type { Settings } from '../../../src/services/storage/createSettingsStore';
import type { RentCase } from '../../../src/utils/case/caseSchema';
import {
  createFakePlatform,
  renderBlankPdf,
  type FakePlatform,
} from '../../fakes/createFakePlatform';
import { fakeAppState } from '../../fakes/fakeAppState';
import { fakeViews } from '../../fakes/fakeViews';

interface RenderOptions {
  platform?: FakePlatform;
  /** Stored before launch, with a PDF for each letter and each order known to the server. */
  cases?: RentCase[];
  settings?: Partial<Settings>;
  /** A date or an ISO timestamp. The default is 2027-01-10. */
  now?: string;
}

async function storeCases(platform: FakePlatform, cases: RentCase[]) {
  const { caseStore, caseFiles } = createAppServices(platform);
  for (const rentCase of cases) {
    await caseStore.addCase(rentCase);
    for (const { pdfFileName, order } of rentCase.letters) {
      await caseFiles.writeFile(rentCase.id, pdfFileName, await renderBlankPdf(pdfFileName));
      if (order) platform.serverApi.orders.push({ ...order });
    }
  }
}

/** Launches the whole app in English on a fake phone and waits for Home. */
export async function renderApp({
  platform = createFakePlatform(),
  cases = [],
  settings,
  now,
}: RenderOptions = {}): Promise<FakePlatform> {
  if (now) platform.clock.setNow(now);
  await storeCases(platform, cases);
  if (settings) await createAppServices(platform).settingsStore.updateSettings(settings);
  const App = createApp({ services: platform, views: fakeViews });
  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await flushEffects();
  return platform;
}

/** Kills the app and launches it again on the same phone. */
export async function restartApp(platform: FakePlatform, now?: string) {
  await flushEffects();
  screen.unmount();
  await renderApp({ platform, now });
}

/** Lets the promises of the fakes, their renders and the 50 ms batching of `FlatList` finish. */
export async function flushEffects() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 60)));
}

export async function openScreen<Name extends keyof RootParamList>(
  name: Name,
  params?: RootParamList[Name],
) {
  act(() => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
  await flushEffects();
}

export function getCurrentRouteName() {
  return navigationRef.getCurrentRoute()?.name;
}

export async function setAppState(state: 'active' | 'background') {
  act(() => fakeAppState.emitChange(state));
  await flushEffects();
}

/** Returns the cases as a restart would read them. */
export async function readStoredCases(platform: FakePlatform) {
  const { caseStore } = createAppServices(platform);
  await caseStore.loadCases();
  return caseStore.state.getState().cases;
}
