import { fireEvent, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { createDeliveredCase, createDraftCase, createPaidCase } from '../../fixtures/caseFixtures';
import {
  flushEffects,
  getCurrentRouteName,
  openScreen,
  readStoredCases,
  renderApp,
  restartApp,
  setAppState,
} from '../support/renderApp';

/** Launches the app with a case, a reminder, the rate alert and an installation on the server. */
async function renderUsedApp(cases = [createDeliveredCase()]) {
  const platform = createFakePlatform();
  platform.pushChannel.permission = 'granted';
  await renderApp({ platform, cases, now: '2027-01-13', settings: { isRateAlertEnabled: true } });
  await flushEffects();
  return platform;
}

async function openDeleteSheet() {
  await openScreen('Settings');
  fireEvent.press(screen.getByRole('button', { name: 'Delete all data' }));
}

async function confirmDeletion() {
  fireEvent.press(screen.getByRole('button', { name: 'Delete everything' }));
  await flushEffects();
  await flushEffects();
}

async function deleteAllData() {
  await openDeleteSheet();
  await confirmDeletion();
}

function getCalls(platform, functionName) {
  return platform.serverApi.calls.filter(({ name }) => name === functionName);
}

test('acceptance check 12: deleting all data returns to the empty state', async () => {
  const platform = await renderUsedApp();

  await deleteAllData();

  expect(getCurrentRouteName()).toBe('Home');
  expect(screen.getByRole('button', { name: 'Check your claim' })).toBeOnTheScreen();
  expect(screen.getByText('All data has been deleted.')).toBeOnTheScreen();
  await restartApp(platform);
  expect(screen.getByRole('button', { name: 'Check your claim' })).toBeOnTheScreen();
});

test('leaves no record, file, temporary file, secret, reminder or installation', async () => {
  const platform = await renderUsedApp();
  const { keyValueStore, fileStore, secretStore, pushChannel, serverApi } = platform;
  keyValueStore.values.set('case:unreadable', 'damaged');
  await restartApp(platform);
  await fileStore.writeFile('cases/orphan/photo.jpg', new Uint8Array(1));
  await fileStore.writeTemporaryFile('letter.pdf', new Uint8Array(1));
  expect(await pushChannel.getScheduledIds()).not.toEqual([]);
  expect(serverApi.installation).not.toBeNull();

  await deleteAllData();

  expect([...keyValueStore.values.keys()]).toEqual([]);
  expect([...fileStore.files.keys()]).toEqual([]);
  expect([...fileStore.temporaryFiles.keys()]).toEqual([]);
  expect([...secretStore.secrets.keys()]).toEqual([]);
  expect(await pushChannel.getScheduledIds()).toEqual([]);
  expect(serverApi.installation).toBeNull();
});

test('deletes the installation with the token that registered it', async () => {
  const platform = await renderUsedApp();
  const [{ installToken }] = getCalls(platform, 'updateInstallation');

  await deleteAllData();

  expect(getCalls(platform, 'deleteInstallation')).toEqual([
    expect.objectContaining({ installToken }),
  ]);
});

test('cancelling the sheet deletes nothing', async () => {
  const platform = await renderUsedApp();
  await openDeleteSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(await readStoredCases(platform)).toHaveLength(1);
});

test('a failed deletion is reported and can be repeated', async () => {
  const platform = await renderUsedApp();
  jest.spyOn(platform.fileStore, 'deletePath').mockRejectedValueOnce(new Error('I/O error'));

  await deleteAllData();
  expect(screen.getAllByText(/Not everything could be deleted/)).not.toEqual([]);
  await confirmDeletion();

  expect(getCurrentRouteName()).toBe('Home');
  expect(platform.fileStore.files.size).toBe(0);
});

describe('offline', () => {
  async function deleteOffline() {
    const platform = await renderUsedApp();
    const [{ installToken }] = getCalls(platform, 'updateInstallation');
    platform.setOnline(false);
    await deleteAllData();
    return { platform, installToken };
  }

  test('keeps only the install token', async () => {
    const { platform, installToken } = await deleteOffline();

    expect(getCurrentRouteName()).toBe('Home');
    expect([...platform.secretStore.secrets.values()]).toEqual([installToken]);
    expect(platform.keyValueStore.values.size).toBe(0);
    expect(platform.fileStore.files.size).toBe(0);
  });

  test.each([
    { trigger: 'resume', runTrigger: () => setAppState('active') },
    { trigger: 'launch', runTrigger: (platform) => restartApp(platform) },
  ])('deletes the installation and the token on the next $trigger', async ({ runTrigger }) => {
    const { platform, installToken } = await deleteOffline();

    platform.setOnline(true);
    await runTrigger(platform);

    expect(platform.serverApi.installation).toBeNull();
    expect([...platform.secretStore.secrets.values()]).not.toContain(installToken);
  });

  test('a rate alert that is turned on afterwards registers under a new token', async () => {
    const { platform, installToken } = await deleteOffline();
    platform.setOnline(true);

    await openScreen('Settings');
    fireEvent(screen.getByLabelText('Rate alert'), 'valueChange', true);
    await flushEffects();

    expect(getCalls(platform, 'updateInstallation').at(-1).installToken).not.toBe(installToken);
  });
});

describe('orders', () => {
  test('warns of a queued letter and lets it go out', async () => {
    const platform = await renderUsedApp([createPaidCase()]);

    await openDeleteSheet();
    expect(screen.getByText('A paid letter will still be sent')).toBeOnTheScreen();
    await confirmDeletion();

    expect(getCalls(platform, 'cancelMailing')).toEqual([]);
    expect(platform.serverApi.orders[0].mailingStatus).toBe('queued');
  });

  test.each([
    {
      rentCase: createPaidCase({ mailingStatus: 'failed', refundStatus: 'pending' }),
      expected: /Your refund will still be paid/,
    },
    {
      rentCase: createPaidCase({
        paymentStatus: 'pending',
        mailingStatus: 'draft',
        paidDate: null,
        checkoutUrl: 'https://checkout.invalid/session',
      }),
      expected: /A payment is still open/,
    },
    { rentCase: createDeliveredCase(), expected: /Your deadlines keep running/ },
  ])('shows $expected', async ({ rentCase, expected }) => {
    await renderUsedApp([rentCase]);

    await openDeleteSheet();

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.queryByText('A paid letter will still be sent')).toBeNull();
  });

  test('shows no warning for a draft', async () => {
    await renderUsedApp([createDraftCase()]);

    await openDeleteSheet();

    expect(screen.queryByText(/will still be|still open|keep running/)).toBeNull();
  });
});
