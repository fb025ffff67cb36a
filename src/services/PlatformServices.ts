import type { OfficialData } from '../utils/officialData/officialDataSchema';
import type { Clock } from './device/Clock';
import type { Device } from './device/Device';
import type { ReleaseInfo } from './device/ReleaseInfo';
import type { PdfRenderer } from './documents/PdfRenderer';
import type { Sharing } from './documents/Sharing';
import type { PhotoSource } from './photos/PhotoSource';
import type { PushChannel } from './push/PushChannel';
import type { PaymentPage } from './server/PaymentPage';
import type { ServerApi } from './server/ServerApi';
import type { Cryptography } from './storage/Cryptography';
import type { FileStore } from './storage/FileStore';
import type { KeyValueStore } from './storage/KeyValueStore';
import type { SecretStore } from './storage/SecretStore';

/** Every effect that the app has. An entry point builds these and passes them to `createApp`. */
export interface PlatformServices {
  clock: Clock;
  device: Device;
  releaseInfo: ReleaseInfo;
  /** The official figures that apply until newer ones are cached. */
  bundledOfficialData: OfficialData;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
  cryptography: Cryptography;
  fileStore: FileStore;
  pdfRenderer: PdfRenderer;
  sharing: Sharing;
  photoSource: PhotoSource;
  pushChannel: PushChannel;
  serverApi: ServerApi;
  paymentPage: PaymentPage;
}
