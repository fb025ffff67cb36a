import type { EndpointRequest } from '../../utils/api/endpoints';
import type { DevicePushToken } from '../../utils/api/pushSchema';
import { retentionDayCounts } from '../../utils/api/retention';
import type { RentCase } from '../../utils/case/caseSchema';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { countDays, type IsoDate } from '../../utils/dates/isoDate';
import { getZurichDate } from '../../utils/dates/zurichTime';
import type { Language } from '../../utils/language';
import type { AppServices } from '../createAppServices';
import { assertOnline } from '../server/assertOnline';

/** Exists while the server may hold an installation. Its value is the last confirmed upload. */
const UPLOAD_KEY = 'uploadedInstallation';
const UNCONFIRMED_UPLOAD = 'unconfirmed';

/** "Delete all data" runs in this queue too, so that no upload interleaves with it. */
export const enqueueInstallationTask = createSerialQueue();

interface InstallationSyncOptions {
  language: Language;
  /** Uploads even what the server has confirmed, because it may have deleted the token since. */
  isForced?: boolean;
  /** From the token listener, which would fire again if the token were requested. */
  pushToken?: DevicePushToken;
}

export function isMailingPushExpected(cases: readonly RentCase[], today: IsoDate): boolean {
  return cases.some(({ letters }) =>
    letters.some(
      ({ order, letterDate }) =>
        order !== null &&
        order.paymentStatus !== 'failed' &&
        countDays(letterDate, today) <= retentionDayCounts.installationWithoutAlert,
    ),
  );
}

async function isPushNeeded({ settingsStore, caseStore, clock, pushChannel }: AppServices) {
  const hasPurpose =
    settingsStore.state.getState().isRateAlertEnabled ||
    isMailingPushExpected(caseStore.state.getState().cases, getZurichDate(clock.getNow()));
  return hasPurpose && (await pushChannel.getPermission()) === 'granted';
}

async function uploadInstallation(
  services: AppServices,
  request: EndpointRequest<'updateInstallation'>,
  isForced: boolean,
) {
  const { keyValueStore } = services;
  const upload = JSON.stringify(request);
  const [lastUpload] = await keyValueStore.getValues([UPLOAD_KEY]);
  if (upload === lastUpload && !isForced) return;
  // The call can take effect although its response is lost.
  await keyValueStore.setValue(UPLOAD_KEY, UNCONFIRMED_UPLOAD);
  await services.callServer('updateInstallation', request);
  await keyValueStore.setValue(UPLOAD_KEY, upload);
}

async function removeInstallation({ keyValueStore, vault, serverApi }: AppServices) {
  const [lastUpload] = await keyValueStore.getValues([UPLOAD_KEY]);
  if (!lastUpload) return;
  await keyValueStore.setValue(UPLOAD_KEY, UNCONFIRMED_UPLOAD);
  // `callServer` would create a new install token after "Delete all data".
  const installToken = await vault.findInstallToken();
  if (installToken) await serverApi.callFunction('deleteInstallation', {}, installToken);
  await keyValueStore.deleteValues([UPLOAD_KEY]);
}

/** Keeps the push token on the server only while a letter or the rate alert needs it. */
export async function syncInstallation(
  services: AppServices,
  { language, isForced = false, pushToken: reportedToken }: InstallationSyncOptions,
): Promise<void> {
  if (!(await isPushNeeded(services)))
    return enqueueInstallationTask(() => removeInstallation(services));
  await assertOnline(services.device);
  // Outside the queue, because iOS does not answer while APNs is unreachable.
  const pushToken = reportedToken ?? (await services.pushChannel.registerDevice());
  return enqueueInstallationTask(async () => {
    if (!(await isPushNeeded(services))) return;
    const { isRateAlertEnabled } = services.settingsStore.state.getState();
    await uploadInstallation(services, { language, isRateAlertEnabled, pushToken }, isForced);
  });
}
