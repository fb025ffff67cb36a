import { fireEvent, screen } from '@testing-library/react-native';
import { createDeliveredCase, createParties } from '../../fixtures/caseFixtures';
import {
  flushEffects,
  openScreen,
  readStoredCases,
  renderApp,
  restartApp,
} from '../support/renderApp';

const parties = createParties();
const affectedCase = createDeliveredCase({ id: 'affected' });
const otherCase = createDeliveredCase({
  id: 'other',
  parties: { ...parties, rentalAddress: { ...parties.rentalAddress, street: 'Seeweg' } },
});

function renderTwoCases() {
  return renderApp({ cases: [affectedCase, otherCase], now: '2027-01-20' });
}

async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await flushEffects();
}

function openPdf(caseId) {
  return openScreen('LetterPdf', { caseId, idempotencyKey: 'key-request' });
}

describe('a full disk', () => {
  async function closeAffectedCase() {
    await pressButton('More actions');
    await pressButton(/^Close case/);
    await pressButton(/^Close case/);
  }

  test('reports the failed change and keeps every record', async () => {
    const platform = await renderTwoCases();
    await openScreen('CaseDetail', { caseId: 'affected' });
    const recordsBefore = new Map(platform.keyValueStore.values);
    platform.keyValueStore.isDiskFull = true;

    await closeAffectedCase();

    expect(screen.getAllByText(/could not save this. Free up some space/)).not.toEqual([]);
    expect(platform.keyValueStore.values).toEqual(recordsBefore);
  });

  test('still launches and shows the cases', async () => {
    const platform = await renderTwoCases();
    platform.keyValueStore.isDiskFull = true;
    platform.fileStore.isDiskFull = true;

    await restartApp(platform);

    expect(screen.getByText('Lindenstrasse 14')).toBeOnTheScreen();
    expect(screen.getByText('Seeweg 14')).toBeOnTheScreen();
  });

  test('leaves a setting unchanged and says so', async () => {
    const platform = await renderTwoCases();
    await openScreen('Settings');
    platform.keyValueStore.isDiskFull = true;

    await pressButton('Language, English');
    fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));

    expect(await screen.findByText(/could not save this/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Language, English' })).toBeOnTheScreen();
  });
});

describe('an unreadable record', () => {
  async function encryptRecord(platform, record) {
    const key = platform.secretStore.secrets.get('senkli.encryptionKey');
    return (await platform.cryptography.createCipher(key)).encryptText(JSON.stringify(record));
  }

  test.each([
    {
      cause: 'is truncated',
      createRecord: async (platform) =>
        platform.keyValueStore.values.get('case:affected').slice(0, 200),
    },
    { cause: 'is empty', createRecord: async () => '' },
    {
      cause: 'has a later schemaVersion',
      createRecord: (platform) => encryptRecord(platform, { ...affectedCase, schemaVersion: 999 }),
    },
  ])('that $cause is reported and kept with its files', async ({ createRecord }) => {
    const platform = await renderTwoCases();
    const record = await createRecord(platform);
    platform.keyValueStore.values.set('case:affected', record);

    await restartApp(platform);

    expect(screen.getByText('1 case cannot be opened')).toBeOnTheScreen();
    expect(screen.getByText('Seeweg 14')).toBeOnTheScreen();
    expect(platform.keyValueStore.values.get('case:affected')).toBe(record);
    expect(platform.fileStore.files.has('cases/affected/key-request.pdf')).toBe(true);
  });

  test('can be deleted without touching the other case', async () => {
    const platform = await renderTwoCases();
    platform.keyValueStore.values.set('case:affected', 'damaged');
    await restartApp(platform);

    await pressButton('Delete what cannot be opened');
    await pressButton('Delete for good');

    expect(platform.keyValueStore.values.has('case:affected')).toBe(false);
    expect([...platform.fileStore.files.keys()]).toEqual(['cases/other/key-request.pdf']);
    expect(await readStoredCases(platform)).toEqual([otherCase]);
  });
});

describe.each([
  { state: 'missing', damageFile: (files, path) => files.delete(path) },
  { state: 'altered', damageFile: (files, path) => (files.get(path)[20] ^= 1) },
])('a PDF that is $state', ({ damageFile }) => {
  test('is explained, and the other case’s PDF still opens', async () => {
    const platform = await renderTwoCases();
    damageFile(platform.fileStore.files, 'cases/affected/key-request.pdf');

    await openPdf('affected');
    expect(await screen.findByText(/The file is missing or damaged/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
    await pressButton('Back');
    await openPdf('other');

    expect(await screen.findByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
    expect(await readStoredCases(platform)).toHaveLength(2);
  });
});
