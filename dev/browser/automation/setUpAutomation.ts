import { CommonActions } from '@react-navigation/native';
import { toUint8Array } from 'js-base64';
import { navigationRef } from '../../../src/navigation/Stack';
import { createAppServices, type AppServices } from '../../../src/services/createAppServices';
import type { BrowserServices } from '../services/createBrowserServices';
import type { InitialState } from './AutomationApi';
import { overrideFontScale } from './overrideFontScale';
import { storeLetterPdfs } from './storeLetterPdfs';

async function storeInitialState(services: AppServices, state: InitialState) {
  for (const rentCase of state.cases ?? []) await services.caseStore.addCase(rentCase);
  for (const { caseId, fileName, base64 } of state.files ?? []) {
    await services.caseFiles.writeFile(caseId, fileName, toUint8Array(base64));
  }
  if (state.hasLetterPdfs) {
    for (const rentCase of state.cases ?? []) await storeLetterPdfs(services, rentCase);
  }
  for (const [key, value] of Object.entries(state.records ?? {})) {
    await services.keyValueStore.setValue(key, value);
  }
  if (state.settings) await services.settingsStore.updateSettings(state.settings);
}

/** Applies `window.initialState` and publishes `window.automation`. Runs before the app mounts. */
export async function setUpAutomation(browserServices: BrowserServices): Promise<void> {
  const { clock, pushChannel } = browserServices;
  const services = createAppServices(browserServices);
  const state = window.initialState ?? {};
  await storeInitialState(services, state);
  if (state.notificationPermission) await pushChannel.setPermission(state.notificationPermission);
  if (state.fontScale) overrideFontScale(state.fontScale);

  window.automation = {
    services,
    isReady: () => navigationRef.isReady(),
    navigate: (name, params) => navigationRef.dispatch(CommonActions.navigate(name, params)),
    getRouteName: () => navigationRef.getCurrentRoute()?.name,
    synchronizeClock: clock.synchronize,
    setNotificationPermission: pushChannel.setPermission,
  };
}
