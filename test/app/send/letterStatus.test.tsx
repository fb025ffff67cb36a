import { screen } from '@testing-library/react-native';
import { createPaidCase, pendingOrderState } from '../../fixtures/caseFixtures';
import { openScreen, readStoredCases, renderApp, setAppState } from '../support/renderApp';
import { getCalls, openPaymentPage, openPreview, pressButton, waitForRoute } from './sendSteps';

const failedState = {
  mailingStatus: 'failed',
  failureReason: 'partnerFailure',
  endedDate: '2027-01-10',
};

async function openCase(orderChanges = {}) {
  const platform = await renderApp({ cases: [createPaidCase(orderChanges)] });
  await openScreen('CaseDetail', { caseId: 'case-1' });
  return platform;
}

async function openDeleteSheet() {
  await pressButton('More actions');
  await pressButton('Delete case');
}

test.each([
  { refundStatus: 'pending', expectedText: 'Your refund of CHF 34.70 is on its way' },
  { refundStatus: 'refunded', expectedText: /CHF\s34.70 refunded/ },
  { refundStatus: 'failed', expectedText: /did not go through/ },
])('a failed letter shows its $refundStatus refund', async ({ refundStatus, expectedText }) => {
  await openCase({ ...failedState, refundStatus });

  expect(screen.getByText('The letter could not be sent')).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a refunded request is sent again under a new letter id', async () => {
  const platform = await openCase({ ...failedState, refundStatus: 'refunded' });

  await openPreview(platform);
  await openPaymentPage();

  expect(getCalls(platform, 'startPayment')).toMatchObject([
    { request: { letterId: 'case-1-request-1' } },
  ]);
});

test('a failed letter can be printed to post it by hand', async () => {
  const { sharing } = await openCase({ ...failedState, refundStatus: 'refunded' });

  await pressButton('Share or print');
  await pressButton('Print');

  expect(sharing.printPdf).toHaveBeenCalledTimes(1);
});

test('a queued letter can be cancelled for a refund', async () => {
  await openCase();

  await pressButton('Cancel letter');
  await pressButton('Cancel and refund');

  expect(screen.getByText('You cancelled this letter')).toBeOnTheScreen();
  expect(screen.getByText('Your refund of CHF 34.70 is on its way')).toBeOnTheScreen();
});

test('a cancellation after printing says that it is too late', async () => {
  const { serverApi } = await openCase();
  serverApi.refusals.cancelMailing = 'tooLateToCancel';

  await pressButton('Cancel letter');
  await pressButton('Cancel and refund');

  expect(screen.getByText(/can no longer be cancelled/)).toBeOnTheScreen();
});

test('"not found" leaves a paid order as it is', async () => {
  const platform = await openCase();
  platform.serverApi.refusals.getMailingStatus = 'notFound';

  await setAppState('active');

  expect(screen.getByText('Queued with the postal partner')).toBeOnTheScreen();
});

test('"not found" ends an unpaid order', async () => {
  const platform = await openCase(pendingOrderState);
  platform.serverApi.refusals.getPaymentStatus = 'notFound';

  await setAppState('active');

  const [{ letters }] = await readStoredCases(platform);
  expect(letters[0].order).toMatchObject({ paymentStatus: 'failed', checkoutUrl: null });
});

test('the purchased letter is shared as a PDF', async () => {
  const { sharedFiles } = await openCase();

  await pressButton('Share or print');
  await pressButton('Share PDF');

  expect(sharedFiles).toMatchObject([{ fileName: 'Reduction-request-2027-01-10.pdf' }]);
  expect(Buffer.from(sharedFiles[0].bytes).toString()).toMatch(/^%PDF/);
});

test('the purchased letter can be printed', async () => {
  const { sharing } = await openCase();

  await pressButton('Share or print');
  await pressButton('Print');

  expect(sharing.printPdf).toHaveBeenCalledTimes(1);
});

test('closing the viewer deletes the plaintext copy', async () => {
  const { fileStore } = await openCase();
  await pressButton('Share or print');
  expect(fileStore.temporaryFiles.size).toBe(1);

  await pressButton('Back');

  expect(fileStore.temporaryFiles.size).toBe(0);
});

test('deleting a case with a queued letter warns that it still goes out', async () => {
  await openCase();

  await openDeleteSheet();

  expect(screen.getByText(/Your paid letter will still go out/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete anyway' })).toBeOnTheScreen();
});

test('deleting a case with a failed refund shows the reference first', async () => {
  await openCase({ ...failedState, refundStatus: 'failed', paymentId: 'payment-7f3a91c4' });

  await openDeleteSheet();

  expect(screen.getAllByText('Reference 7F3A91C4', { includeHiddenElements: true })).toHaveLength(
    2,
  );
});

test('deleting a case removes its record and files and returns to Home', async () => {
  const platform = await openCase();
  await openDeleteSheet();

  await pressButton('Delete anyway');

  await waitForRoute('Home');
  expect(await readStoredCases(platform)).toEqual([]);
  expect(platform.fileStore.files.size).toBe(0);
});
