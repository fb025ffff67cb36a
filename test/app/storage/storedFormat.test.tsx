import { screen } from '@testing-library/react-native';
import { createAppServices } from '../../../src/services/createAppServices';
import { listExportEntries } from '../../../src/utils/case/exportEntries';
import { createFakePlatform } from '../../fakes/createFakePlatform';
// A phone's storage as version 1 wrote it. Never regenerate it: add a migration instead.
import fixture from '../../fixtures/storedFormatV1.json';
import { getCurrentRouteName, openScreen, renderApp } from '../support/renderApp';

function createPlatformWithFixture() {
  const platform = createFakePlatform();
  for (const [name, secret] of Object.entries(fixture.secrets)) {
    platform.secretStore.secrets.set(name, secret);
  }
  for (const [key, record] of Object.entries(fixture.records)) {
    platform.keyValueStore.values.set(key, record);
  }
  for (const [path, base64] of Object.entries(fixture.files)) {
    platform.fileStore.files.set(path, new Uint8Array(Buffer.from(base64, 'base64')));
  }
  return platform;
}

test.each(fixture.expectedCases)('case $id loads with every stored value', async (expectedCase) => {
  const { caseStore } = createAppServices(createPlatformWithFixture());

  await caseStore.loadCases();

  expect(caseStore.findCase(expectedCase.id)).toMatchObject(expectedCase);
});

test('every PDF and photo decrypts under the name that its case gives', async () => {
  const { caseStore, caseFiles } = createAppServices(createPlatformWithFixture());
  await caseStore.loadCases();
  const contents = [];

  for (const rentCase of caseStore.state.getState().cases) {
    for (const { storedName } of listExportEntries(rentCase)) {
      contents.push(Buffer.from(await caseFiles.readFile(rentCase.id, storedName)).toString());
    }
  }

  expect(contents.sort()).toEqual(fixture.expectedFileContents);
});

test('the settings and the install token load', async () => {
  const { settingsStore, vault } = createAppServices(createPlatformWithFixture());

  await settingsStore.loadSettings();

  expect(settingsStore.state.getState()).toMatchObject(JSON.parse(fixture.records.settings));
  expect(await vault.getInstallToken()).toBe(fixture.secrets['senkli.installToken']);
});

test('the app launches and opens each sent case', async () => {
  await renderApp({ platform: createPlatformWithFixture(), now: '2027-04-20' });
  expect(screen.queryByText(/cannot be opened/)).toBeNull();

  for (const caseId of ['conciliation', 'returned', 'self-sent']) {
    await openScreen('CaseDetail', { caseId });
    expect(getCurrentRouteName()).toBe('CaseDetail');
    expect(screen.getByRole('button', { name: 'More actions' })).toBeOnTheScreen();
  }
});
