import { screen } from '@testing-library/react-native';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { getCurrentRouteName, restartApp } from '../support/renderApp';
import { getCalls, openPaymentPage, openPreview, pressButton, waitForRoute } from './sendSteps';

test('acceptance check 10: offline, Send shows an error and orders nothing', async () => {
  const platform = await openPreview();
  platform.setOnline(false);

  await pressButton(/Pay & Send/);

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByText('Nothing charged')).toBeOnTheScreen();
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  expect(platform.serverApi.orders).toEqual([]);
});

test('acceptance check 10: an offline attempt is not sent later by itself', async () => {
  const platform = await openPreview();
  platform.setOnline(false);
  await pressButton(/Pay & Send/);

  platform.setOnline(true);
  await restartApp(platform);

  expect(getCalls(platform, 'startPayment')).toEqual([]);
});

test('with an open payment page, the offline state does not claim that nothing was charged', async () => {
  const platform = await openPreview();
  await openPaymentPage();
  await pressButton('Back to the letter');
  platform.setOnline(false);

  await pressButton(/Pay & Send/);

  expect(await screen.findByText('Not confirmed yet')).toBeOnTheScreen();
});

test.each(['startPayment', 'createMailing', 'getPaymentStatus'])(
  'a retry after a lost %s response continues the same order',
  async (functionName) => {
    const { serverApi } = await openPreview();
    serverApi.lostResponses.add(functionName);
    await pressButton(/Pay & Send/);
    await screen.findByText('Senkli is not responding');
    serverApi.lostResponses.clear();

    await pressButton('Try again');

    await waitForRoute('Payment');
    expect(serverApi.orders).toHaveLength(1);
  },
);

test('no payment starts while its idempotency key cannot be stored', async () => {
  const platform = await openPreview();
  platform.keyValueStore.isDiskFull = true;

  await pressButton(/Pay & Send/);

  expect(await screen.findByText('The letter could not be prepared')).toBeOnTheScreen();
  expect(getCalls(platform, 'startPayment')).toEqual([]);
});

test('a PDF above 8 MB is refused on the phone', async () => {
  const platform = await openPreview();
  platform.pdfRenderer.renderPdf.mockResolvedValue(new Uint8Array(8_000_001));
  await restartApp(platform);
  await openPreview(platform);

  await pressButton(/Pay & Send/);

  expect(await screen.findByText('The letter is too large to post')).toBeOnTheScreen();
  expect(getCalls(platform, 'startPayment')).toEqual([]);
});

test.each([
  { code: 'rateStale', expectedTitle: 'The reference rate may have changed' },
  { code: 'dailyLimitExceeded', expectedTitle: 'Too many attempts today' },
])('the refusal $code is explained', async ({ code, expectedTitle }) => {
  const { serverApi } = await openPreview();
  serverApi.refusals.startPayment = code;

  await pressButton(/Pay & Send/);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a rejected address leads to the parties before any payment page opens', async () => {
  const { serverApi, paymentPage } = await openPreview();
  serverApi.draftRejection = 'addressRejected';
  await pressButton(/Pay & Send/);

  await pressButton('Correct the address');

  expect(getCurrentRouteName()).toBe('Parties');
  expect(paymentPage.openPage).not.toHaveBeenCalled();
});

test('a rate that fell before Pay & Send shows both figures and asks for new signatures', async () => {
  const platform = await openPreview();
  const newRow = { validFrom: '2027-01-10', rateBasisPoints: 100 };
  const rateHistory = [...officialDataFixture.rateHistory, newRow];
  platform.serverApi.officialData = { ...officialDataFixture, rateHistory };

  await pressButton(/Pay & Send/);

  await waitForRoute('Signatures');
  expect(screen.getByText('1.25 % → 1.00 %')).toBeOnTheScreen();
  expect(getCalls(platform, 'startPayment')).toEqual([]);
});

test('a declined payment says that nothing was charged and reopens the same page', async () => {
  const { serverApi, paymentPage } = await openPreview();
  await openPaymentPage();
  const { checkoutUrl } = serverApi.updateOrder({ isDeclined: true });

  await screen.findByText('Your payment was declined');
  await pressButton(/Open payment page/);

  expect(screen.getByText('Nothing charged')).toBeOnTheScreen();
  expect(paymentPage.openPage.mock.calls).toEqual([[checkoutUrl], [checkoutUrl]]);
});

test('after an expired payment page the letter can be ordered again', async () => {
  const { serverApi } = await openPreview();
  await openPaymentPage();
  serverApi.failUnpaidOrder('expired');
  await screen.findByText('The payment page has expired');

  await pressButton('Back to the letter');
  await openPaymentPage();

  expect(serverApi.orders.map((order) => order.paymentStatus)).toEqual(['failed', 'pending']);
});

test('a lost connection during payment is reported as unconfirmed', async () => {
  const platform = await openPreview();
  await openPaymentPage();

  platform.setOnline(false);

  expect(await screen.findByText('We cannot check your payment right now')).toBeOnTheScreen();
});
