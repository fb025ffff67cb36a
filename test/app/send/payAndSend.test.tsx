import { act, fireEvent, screen } from '@testing-library/react-native';
import { createDeliveredCase, createSignedCase } from '../../fixtures/caseFixtures';
import {
  flushEffects,
  openScreen,
  readStoredCases,
  renderApp,
  restartApp,
  setAppState,
} from '../support/renderApp';
import {
  chooseRegisteredMail,
  getCalls,
  openPaymentPage,
  openPreview,
  pressButton,
  waitForRoute,
} from './sendSteps';

test('acceptance check 5: a paid registered request becomes queued', async () => {
  const { serverApi } = await openPreview();
  await chooseRegisteredMail();
  await openPaymentPage();

  const order = serverApi.payOrder();

  expect(await screen.findByText('Queued with the postal partner')).toBeOnTheScreen();
  expect(order.amountCents).toBe(3470);
});

test('acceptance check 7: a payment made in the background unlocks on resume, once', async () => {
  const { serverApi } = await openPreview();
  await openPaymentPage();

  await setAppState('background');
  serverApi.payOrder();
  await setAppState('active');

  expect(screen.getByRole('button', { name: 'Share or print' })).toBeOnTheScreen();
  expect(serverApi.orders).toHaveLength(1);
});

test('acceptance check 7: a payment made after the app was killed unlocks on launch', async () => {
  const platform = await openPreview();
  await openPaymentPage();
  platform.serverApi.isReachable = false;
  platform.serverApi.payOrder();

  await restartApp(platform);
  platform.serverApi.isReachable = true;
  await restartApp(platform);
  await openScreen('CaseDetail', { caseId: 'case-1' });

  expect(screen.getByText('Queued with the postal partner')).toBeOnTheScreen();
});

test('the registered toggle adds CHF 7.90 to the total', async () => {
  await openPreview();
  expect(screen.getByRole('button', { name: 'Pay & Send · CHF 26.80' })).toBeOnTheScreen();

  await chooseRegisteredMail();

  expect(screen.getByRole('button', { name: 'Pay & Send · CHF 34.70' })).toBeOnTheScreen();
});

test('the mail class survives a restart', async () => {
  const platform = await openPreview();
  await chooseRegisteredMail();

  await restartApp(platform);
  await openPreview(platform);

  expect(screen.getByRole('button', { name: 'Pay & Send · CHF 34.70' })).toBeOnTheScreen();
});

test('the previewed PDF is the one that is uploaded', async () => {
  const platform = await openPreview();
  const [previewedBytes] = platform.fileStore.temporaryFiles.values();

  await openPaymentPage();

  const [{ request }] = getCalls(platform, 'createMailing');
  expect(request.pdfBase64).toBe(Buffer.from(previewedBytes).toString('base64'));
  expect(platform.pdfRenderer.renderPdf).toHaveBeenCalledTimes(1);
});

test('a double tap opens one payment page for one order', async () => {
  const { serverApi, paymentPage } = await openPreview();
  const button = screen.getByRole('button', { name: /Pay & Send/ });

  fireEvent.press(button);
  fireEvent.press(button);
  await waitForRoute('Payment');
  await flushEffects();

  expect(serverApi.orders).toHaveLength(1);
  expect(paymentPage.openPage).toHaveBeenCalledTimes(1);
});

test('returning to an unchanged letter reopens the same payment page', async () => {
  const { serverApi } = await openPreview();
  await openPaymentPage();

  await pressButton('Back to the letter');
  await openPaymentPage();

  expect(serverApi.orders).toHaveLength(1);
});

test('editing after closing the payment page leaves one payable order and one PDF', async () => {
  const { serverApi, fileStore } = await openPreview();
  await openPaymentPage();

  await pressButton('Back to the letter');
  await chooseRegisteredMail();
  await openPaymentPage();

  expect(serverApi.payableOrders.map((order) => order.amountCents)).toEqual([3470]);
  expect(fileStore.files.size).toBe(1);
});

test('an earlier version that turns out paid replaces the edited one', async () => {
  const platform = await openPreview();
  await openPaymentPage();
  await pressButton('Back to the letter');
  await chooseRegisteredMail();
  platform.serverApi.payOrder();

  await pressButton(/Pay & Send/);
  await waitForRoute('CaseDetail');

  const [{ letters }] = await readStoredCases(platform);
  expect(letters).toMatchObject([{ isRegistered: false, order: { paymentStatus: 'paid' } }]);
  expect(platform.serverApi.orders).toHaveLength(1);
});

test('an unpaid letter is rebuilt with the date of a new day', async () => {
  const platform = await openPreview();
  await openPaymentPage();

  await restartApp(platform, '2027-01-11');
  await openPreview(platform);
  await openPaymentPage();

  const [{ letters }] = await readStoredCases(platform);
  expect(letters.map((letter) => letter.letterDate)).toEqual(['2027-01-11']);
});

test('a preview left open past the send-by date asks for new signatures', async () => {
  const platform = await renderApp({ cases: [createSignedCase()], now: '2027-01-26T22:59:00Z' });
  await openPreview(platform);

  act(() => platform.clock.setNow('2027-01-26T23:00:00Z'));

  await waitForRoute('Signatures');
  expect(screen.getByText('1 May 2027 → 1 June 2027')).toBeOnTheScreen();
});

test('a reminder that is paid while its preview is open is not sold again', async () => {
  const { serverApi } = await renderApp({ cases: [createDeliveredCase()], now: '2027-02-12' });
  await openScreen('Preview', { caseId: 'case-1', letterKind: 'reminder' });
  await openPaymentPage();
  await pressButton('Back to the letter');

  serverApi.payOrder();
  serverApi.updateOrder({ mailingStatus: 'handedOver', sentDate: '2027-02-12' });
  await setAppState('active');

  await waitForRoute('CaseDetail');
  expect(screen.queryByRole('button', { name: /Pay & Send/ })).toBeNull();
});

test('a tenant who reads another language can open a translation', async () => {
  await openPreview();

  await pressButton('Read letter');
  fireEvent.press(screen.getByRole('radio', { name: 'Translation (English)' }));

  expect(screen.getByText(/This translation is only for you/)).toBeOnTheScreen();
  expect(screen.getAllByText(/reference (interest )?rate/i).length).toBeGreaterThan(0);
});
