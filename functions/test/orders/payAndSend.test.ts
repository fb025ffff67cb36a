import { expect, test } from 'vitest';
import { createLetterPdf } from './support/createLetterPdf';
import { DAY_MS, MINUTE_MS } from './support/durations';
import { endStates, setUpOrders } from './support/setUpOrders';

test('a paid letter is queued although the app never calls again', async () => {
  const orders = await setUpOrders();
  const order = await orders.createPayableOrder();

  await orders.payOrder(order);
  await orders.runTriggers();

  expect(await orders.readRecord(order)).toMatchObject({
    paymentStatus: 'paid',
    paidDate: '2027-01-11',
    mailingStatus: 'queued',
    checkoutUrl: null,
  });
  expect(orders.getCounts()).toEqual(endStates.mailedOnce);
});

test.each([
  { letterKind: 'request', isRegistered: false, expectedCents: 2680 },
  { letterKind: 'request', isRegistered: true, expectedCents: 3470 },
  { letterKind: 'reminder', isRegistered: false, expectedCents: 690 },
  { letterKind: 'conciliation', isRegistered: true, expectedCents: 1480 },
])(
  'a $letterKind with isRegistered=$isRegistered is charged $expectedCents cents',
  async ({ letterKind, isRegistered, expectedCents }) => {
    const orders = await setUpOrders();

    await orders.createQueuedOrder({ letterKind, isRegistered, amountCents: 1 });

    expect(orders.stripe.listSessions()).toMatchObject([{ amountCents: expectedCents }]);
    expect(orders.pingen.listLetters()).toMatchObject([{ isRegistered }]);
  },
);

test('the partner receives the PDF unchanged', async () => {
  const orders = await setUpOrders();
  const pdfBase64 = await createLetterPdf({ text: 'Herabsetzungsbegehren' });

  const { letterId } = await orders.createQueuedOrder({}, { pdfBase64 });

  expect(orders.pingen.getLetterPdf(letterId).toString('base64')).toBe(pdfBase64);
});

test('the payment page is valid for 35 minutes and names the letter in the given language', async () => {
  const orders = await setUpOrders('2027-01-11T08:00:00Z');

  await orders.createPayableOrder({ language: 'fr' });

  expect(orders.stripe.listSessions()).toMatchObject([
    {
      productName: 'Demande de baisse de loyer (recommandé)',
      expiresAtSeconds: Date.parse('2027-01-11T08:35:00Z') / 1000,
    },
  ]);
});

test('there is no payment page until the partner has validated the draft', async () => {
  const orders = await setUpOrders();
  orders.pingen.setBehaviour({ isValidationPaused: true });

  const order = await orders.createPayableOrder();
  expect(order).toMatchObject({ paymentStatus: 'pending', checkoutUrl: null });

  orders.pingen.setBehaviour({ isValidationPaused: false });
  orders.clock.advanceTime(1000);
  expect((await orders.app.getPaymentStatus(order)).checkoutUrl).toContain('/checkout/');
});

test.each([true, false])(
  'a declined attempt leaves the page payable (webhooks held: %s)',
  async (areWebhooksHeld) => {
    const orders = await setUpOrders();
    orders.stripe.setWebhooksHeld(areWebhooksHeld);
    const order = await orders.createPayableOrder();

    await orders.stripe.attemptPayment(order.checkoutUrl, 'declined');
    orders.clock.advanceTime(MINUTE_MS);
    expect(await orders.app.getPaymentStatus(order)).toMatchObject({
      paymentStatus: 'pending',
      isDeclined: true,
      checkoutUrl: order.checkoutUrl,
    });

    await orders.payOrder(order);
    orders.clock.advanceTime(MINUTE_MS);
    expect(await orders.app.getPaymentStatus(order)).toMatchObject({
      paymentStatus: 'paid',
      isDeclined: false,
    });
  },
);

test('polls within three seconds are answered without a read from the processor', async () => {
  const orders = await setUpOrders();
  const order = await orders.createPayableOrder();

  for (let pollCount = 0; pollCount < 5; pollCount += 1) {
    orders.clock.advanceTime(1000);
    await orders.app.getPaymentStatus(order);
  }

  expect(orders.stripe.countRequests('getSession')).toBe(1);
});

test('a poll is answered from the record while the processor is down', async () => {
  const orders = await setUpOrders();
  const order = await orders.createPayableOrder();
  orders.stripe.setUnavailable(true);
  orders.clock.advanceTime(MINUTE_MS);

  expect(await orders.app.getPaymentStatus(order)).toEqual(order);
});

test('handover and delivery are reported with Zurich dates, a tracking number and pushes', async () => {
  const orders = await setUpOrders();
  const { order, letterId } = await orders.createQueuedOrder();

  orders.clock.setNow('2027-01-11T23:30:00Z');
  await orders.pingen.emitLetterEvent(letterId, 'handedOver');
  const handedOver = await orders.app.getMailingStatus(order);
  orders.clock.advanceTime(2 * DAY_MS);
  await orders.pingen.emitLetterEvent(letterId, 'delivered');
  const delivered = await orders.app.getMailingStatus(order);

  expect(handedOver).toMatchObject({ mailingStatus: 'handedOver', sentDate: '2027-01-12' });
  expect(delivered).toMatchObject({
    mailingStatus: 'delivered',
    sentDate: '2027-01-12',
    deliveredDate: '2027-01-14',
    trackingNumber: expect.stringMatching(/^TEST-/),
  });
  expect(delivered.revision).toBeGreaterThan(handedOver.revision);
  expect(await orders.listPushTypes()).toEqual(['delivered', 'handedOver']);
});

test.each([
  { reason: 'Not collected', expectedReason: 'notCollected' },
  { reason: 'Recipient could not be determined at the address', expectedReason: 'wrongAddress' },
  { reason: undefined, expectedReason: 'unknown' },
])('a letter returned as $expectedReason is not refunded', async ({ reason, expectedReason }) => {
  const orders = await setUpOrders();
  const { order, letterId } = await orders.createQueuedOrder();
  await orders.pingen.emitLetterEvent(letterId, 'handedOver');
  orders.clock.advanceTime(9 * DAY_MS);

  await orders.pingen.emitLetterEvent(letterId, 'returned', reason);
  await orders.runTriggers();

  expect(await orders.app.getMailingStatus(order)).toMatchObject({
    mailingStatus: 'returned',
    returnReason: expectedReason,
    sentDate: '2027-01-11',
    endedDate: '2027-01-20',
    refundStatus: 'none',
  });
  expect(orders.getCounts()).toEqual(endStates.mailedOnce);
});

test('getMailingStatus creates no payment page', async () => {
  const { app, stripe } = await setUpOrders();
  const order = await app.createMailing(await app.startPayment());

  expect(await app.getMailingStatus(order)).toMatchObject({ checkoutUrl: null });
  expect(stripe.listSessions()).toEqual([]);
});

test('the record and the charge carry the reference that the tenant quotes', async () => {
  const orders = await setUpOrders();
  const order = await orders.createPayableOrder();
  const reference = order.paymentId.slice(-8).toUpperCase();

  expect(await orders.readRecord(order)).toMatchObject({ reference });
  expect(orders.stripe.listSessions()).toMatchObject([{ intentMetadata: { reference } }]);
});
