import type { AppServices } from '../createAppServices';
import { enqueueInstallationTask } from '../push/syncInstallation';
import { retireInstallToken } from './retiredInstallTokens';

async function deleteLocalData(services: AppServices): Promise<void> {
  const { caseStore, caseFiles, fileStore, keyValueStore, settingsStore, pushChannel, vault } =
    services;

  const { cases, unreadableCaseIds } = caseStore.state.getState();
  const caseIds = [...cases.map(({ id }) => id), ...unreadableCaseIds];
  await Promise.all(caseIds.map((caseId) => caseStore.deleteCase(caseId)));
  await caseFiles.deleteAllFiles();
  await fileStore.deleteTemporaryFiles();

  await keyValueStore.deleteValues(await keyValueStore.getKeys());
  await settingsStore.loadSettings();

  const notificationIds = await pushChannel.getScheduledIds();
  await Promise.all(notificationIds.map((id) => pushChannel.cancelNotification(id)));

  // The key goes after the records, so an interruption never leaves a case that cannot be read.
  await vault.deleteEncryptionKey();
  await retireInstallToken(services);
}

/**
 * Deletes everything on the phone and retires the install token. It makes no request and cancels
 * no order, so paid letters and refunds finish on the server. After a rejection it can run again.
 */
export function deleteAllData(services: AppServices): Promise<void> {
  // Outside this queue, a push token upload could recreate the installation or its marker.
  return enqueueInstallationTask(() => deleteLocalData(services));
}
