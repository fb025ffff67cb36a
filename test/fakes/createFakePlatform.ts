import { officialDataFixture } from '../../dev/shared/officialDataFixture';
import type { PhotoSource } from '../../src/services/photos/PhotoSource';
import type { PlatformServices } from '../../src/services/PlatformServices';
import { TEST_INSTANT } from '../fixtures/caseFixtures';
import { FakeClock } from './FakeClock';
import { FakePushChannel } from './FakePushChannel';
import { FakeServerApi } from './FakeServerApi';
import { FakeFileStore, FakeKeyValueStore, FakeSecretStore } from './fakeStorage';
import { nodeCryptography } from './nodeCryptography';

/** One blank A4 page. The comment line makes the bytes depend on `html`, as real output does. */
export async function renderBlankPdf(html: string): Promise<Uint8Array> {
  const source = `%PDF-1.4
% ${await nodeCryptography.calculateDigest(html)}
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << >> /Contents 4 0 R >> endobj
4 0 obj << /Length 3 >> stream
q Q
endstream endobj
trailer << /Root 1 0 R >>
%%EOF`;
  return new Uint8Array(Buffer.from(source));
}

/** One phone. Its storage outlives a render of the app, so a second render is a restart. */
export function createFakePlatform() {
  const clock = new FakeClock(new Date(TEST_INSTANT));
  const serverApi = new FakeServerApi(clock);
  const fileStore = new FakeFileStore();
  const sharedFiles: { fileName: string; mimeType: string; bytes?: Uint8Array }[] = [];
  const services = {
    clock,
    serverApi,
    fileStore,
    bundledOfficialData: officialDataFixture,
    keyValueStore: new FakeKeyValueStore(),
    secretStore: new FakeSecretStore(),
    cryptography: nodeCryptography,
    pushChannel: new FakePushChannel(),
    device: {
      getLanguageCodes: jest.fn(() => ['en']),
      isOnline: jest.fn(async () => true),
      openUrl: jest.fn(async (_url: string) => {}),
      openSystemSettings: jest.fn(async () => {}),
      playSuccessHaptic: jest.fn(),
      hideSplashScreen: jest.fn(),
    },
    releaseInfo: {
      version: '1.0.0',
      operatorName: 'Muster Betrieb GmbH',
      operatorAddress: 'Musterweg 1, 8000 Zürich',
      operatorEmail: 'operator@example.test',
    },
    pdfRenderer: { renderPdf: jest.fn(renderBlankPdf) },
    sharing: {
      async shareFile({ uri, fileName, mimeType }) {
        sharedFiles.push({ fileName, mimeType, bytes: fileStore.temporaryFiles.get(uri) });
      },
      printPdf: jest.fn(async (_uri: string) => {}),
    },
    photoSource: {
      takePhoto: jest.fn(async () => ({ kind: 'cancelled' })),
      pickPhotos: jest.fn(async () => []),
      encodePhoto: jest.fn(),
      releasePhoto: jest.fn(async () => {}),
    } as PhotoSource,
    paymentPage: {
      openPage: jest.fn(async (_url: string) => {}),
      closePage: jest.fn(async () => {}),
    },
  } satisfies PlatformServices;

  function setOnline(isOnline: boolean) {
    services.device.isOnline.mockResolvedValue(isOnline);
    serverApi.isReachable = isOnline;
  }

  return { ...services, sharedFiles, setOnline };
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;
