import { fireEvent, screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { createAppServices } from '../../../src/services/createAppServices';
import { createEmptyConciliation } from '../../../src/utils/case/conciliationSchema';
import { getPhotoFileName } from '../../../src/utils/conciliation/photos';
import {
  createDeliveredCase,
  createDraftCase,
  createParties,
  createSignedCase,
} from '../../fixtures/caseFixtures';
import { flushEffects, openScreen, renderApp } from '../support/renderApp';

async function exportData(platform) {
  await openScreen('Settings');
  fireEvent.press(screen.getByRole('button', { name: /^Export my data/ }));
  await flushEffects();
  return platform.sharedFiles[0] && unzipSync(platform.sharedFiles[0].bytes);
}

test('shares a ZIP file with the record, the decrypted PDF and the photos of a case', async () => {
  const photos = [{ id: 'photo-1', group: 'lease', rotationDegrees: 0 }];
  const rentCase = createDeliveredCase({ conciliation: { ...createEmptyConciliation(), photos } });
  const platform = await renderApp({ cases: [rentCase], now: '2027-02-15' });
  const jpegBytes = Uint8Array.of(255, 216, 255);
  const { caseFiles } = createAppServices(platform);
  await caseFiles.writeFile(rentCase.id, getPhotoFileName('photo-1', 'page'), jpegBytes);

  const entries = await exportData(platform);

  expect(platform.sharedFiles).toEqual([
    expect.objectContaining({ fileName: 'Senkli-2027-02-15.zip', mimeType: 'application/zip' }),
  ]);
  expect(Object.keys(entries)).toHaveLength(3);
  expect(JSON.parse(strFromU8(entries['1-Lindenstrasse-14/case.json']))).toEqual(rentCase);
  expect(strFromU8(entries['1-Lindenstrasse-14/1-request-2027-01-10.pdf'])).toMatch(/^%PDF-/);
  expect(entries['1-Lindenstrasse-14/photos/lease-1.jpg']).toEqual(jpegBytes);
});

test('numbers the directories by age and keeps typed text out of the path syntax', async () => {
  const parties = createParties();
  parties.rentalAddress.street = '../Rue du Rhône';
  const platform = await renderApp({
    cases: [
      createSignedCase({ id: 'newer', parties, createdAt: '2027-01-09T09:00:00.000Z' }),
      createDraftCase({ id: 'older', createdAt: '2027-01-02T09:00:00.000Z' }),
    ],
  });

  expect(Object.keys(await exportData(platform))).toEqual([
    '1/case.json',
    '2-Rue-du-Rhone-14/case.json',
  ]);
});

test('exports the rest and says so when a PDF is missing', async () => {
  const platform = await renderApp({ cases: [createDeliveredCase()] });
  platform.fileStore.files.clear();

  expect(Object.keys(await exportData(platform))).toEqual(['1-Lindenstrasse-14/case.json']);
  expect(screen.getByText(/One item could not be read/)).toBeOnTheScreen();
});

test('reports a full disk and shares nothing', async () => {
  const platform = await renderApp({ cases: [createDeliveredCase()] });
  platform.fileStore.isDiskFull = true;

  await exportData(platform);

  expect(platform.sharedFiles).toEqual([]);
  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
});

test('explains that there is nothing to export without a case', async () => {
  await renderApp();

  await openScreen('Settings');

  expect(screen.getByText('You have no case to export yet.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Export my data/ })).toBeNull();
});
