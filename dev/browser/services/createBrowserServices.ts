import type { PlatformServices } from '../../../src/services/PlatformServices';
import { createServerApi } from '../../../src/services/server/createServerApi';
import { phoneCryptography } from '../../../src/services/storage/phone/phoneCryptography';
import { phoneKeyValueStore } from '../../../src/services/storage/phone/phoneKeyValueStore';
import { createFakePushChannel } from '../../fakes/push/app/createFakePushChannel';
import { officialDataFixture } from '../../shared/officialDataFixture';
import { createRemoteClock } from '../../shared/remoteClock';
import { sampleReleaseInfo } from '../../shared/sampleReleaseInfo';
import { getFunctionsUrl, getServiceUrl } from '../../shared/stackAddresses';
import { devServerUrl, stackAddress } from '../stackAddress';
import { createBrowserDevice } from './browserDevice';
import { createBrowserFileStore } from './browserFileStore';
import { createBrowserPaymentPage } from './browserPaymentPage';
import { createBrowserPdfRenderer } from './browserPdfRenderer';
import { browserPhotoSource } from './browserPhotoSource';
import { browserSecretStore } from './browserSecretStore';
import { browserSharing } from './browserSharing';

export type BrowserServices = Awaited<ReturnType<typeof createBrowserServices>>;

export async function createBrowserServices() {
  const clock = createRemoteClock(devServerUrl);
  await clock.synchronize();
  const pushChannel = createFakePushChannel({
    relayUrl: getServiceUrl(stackAddress, 'push'),
    clock,
    secretStore: browserSecretStore,
  });
  return {
    clock,
    pushChannel,
    device: createBrowserDevice(devServerUrl, pushChannel),
    releaseInfo: sampleReleaseInfo,
    bundledOfficialData: officialDataFixture,
    keyValueStore: phoneKeyValueStore,
    secretStore: browserSecretStore,
    cryptography: phoneCryptography,
    fileStore: createBrowserFileStore(),
    pdfRenderer: createBrowserPdfRenderer(devServerUrl),
    sharing: browserSharing,
    photoSource: browserPhotoSource,
    serverApi: createServerApi(getFunctionsUrl(stackAddress)),
    paymentPage: createBrowserPaymentPage(),
  } satisfies PlatformServices;
}
