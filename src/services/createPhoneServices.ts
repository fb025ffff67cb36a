import { bundledOfficialData } from '../data/bundledOfficialData';
import { phoneClock } from './device/phoneClock';
import { phoneDevice } from './device/phoneDevice';
import type { ReleaseInfo } from './device/ReleaseInfo';
import { phonePdfRenderer } from './documents/phonePdfRenderer';
import { phoneSharing } from './documents/phoneSharing';
import { createPhotoSource } from './photos/createPhotoSource';
import type { PlatformServices } from './PlatformServices';
import { createExpoPushChannel } from './push/createExpoPushChannel';
import { createServerApi } from './server/createServerApi';
import { phonePaymentPage } from './server/phonePaymentPage';
import { consumeCacheFile } from './storage/phone/consumeCacheFile';
import { phoneCryptography } from './storage/phone/phoneCryptography';
import { phoneFileStore } from './storage/phone/phoneFileStore';
import { phoneKeyValueStore } from './storage/phone/phoneKeyValueStore';
import { phoneSecretStore } from './storage/phone/phoneSecretStore';

export function createPhoneServices(configuration: {
  functionsUrl: string;
  releaseInfo: ReleaseInfo;
}): PlatformServices {
  return {
    clock: phoneClock,
    device: phoneDevice,
    releaseInfo: configuration.releaseInfo,
    bundledOfficialData,
    keyValueStore: phoneKeyValueStore,
    secretStore: phoneSecretStore,
    cryptography: phoneCryptography,
    fileStore: phoneFileStore,
    pdfRenderer: phonePdfRenderer,
    sharing: phoneSharing,
    photoSource: createPhotoSource({
      consumeFile: consumeCacheFile,
      deleteFile: phoneFileStore.deleteTemporaryFile,
    }),
    pushChannel: createExpoPushChannel(),
    serverApi: createServerApi(configuration.functionsUrl),
    paymentPage: phonePaymentPage,
  };
}
