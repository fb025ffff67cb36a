import pRetry from 'p-retry';
import { expect, test } from 'vitest';
import { createLetterPdf } from './support/createLetterPdf';
import { sampleEnvelope } from './support/orderFixtures';
import { DAY_MS, MINUTE_MS } from './support/durations';
import { endStates, setUpOrders } from './support/setUpOrders';

const conflict = { details: { code: 'conflict' } };

/** A call that loses the contention is repeated, as the app and the trigger's retry policy do. */
function runConcurrently(call) {
  return Promise.all(Array.from({ length: 20 }, () => pRetry(() => call(), { retries: 3 })));
}

test('20 concurrent identical calls at every step charge once and mail once', async () => {
  const orders = await setUpOrders();
  const { app, stripe, pingen } = orders;
  stripe.setWebhooksHeld(true);

  const startedOrders = await runConcurrently(() => app.startPayment());
  const [order] = startedOrders;
  const draftOrders = await runConcurrently(() => app.createMailing(order));
  await runConcurrently(() => app.getPaymentStatus(order));
  await orders.payOrder(await app.getPaymentStatus(order));
  const [deliverWebhook] = stripe.takeUndeliveredWebhooks();
  await runConcurrently(deliverWebhook);
  const [task] = await orders.listTasks();
  await runConcurrently(() => orders.runTask(task));

  const mailingIds = [...startedOrders, ...draftOrders].map(({ mailingId }) => mailingId);
  expect(new Set(mailingIds).size).toBe(1);
  expect(stripe.listSessions()).toHaveLength(1);
  expect(pingen.countRequests('createLetter')).toBe(1);
  expect(pingen.countRequests('sendLetter')).toBe(1);
  expect(orders.getCounts()).toEqual(endStates.mailedOnce);
});

test('20 concurrent cancellations refund once', async () => {
  const orders = await setUpOrders();
  const { order } = await orders.createQueuedOrder();

  await runConcurrently(() => orders.app.cancelMailing(order));

  expect(orders.stripe.countRequests('createRefund')).toBe(1);
  expect(orders.getCounts()).toEqual(endStates.refundedOnce);
});

test('repeating every call after the provider keys have expired changes nothing', async () => {
  const orders = await setUpOrders();
  const { order } = await orders.createQueuedOrder();
  orders.clock.advanceTime(DAY_MS + MINUTE_MS);

  const repeatedOrder = await orders.createPayableOrder();
  await orders.runTriggers();
  await orders.runReconciliation();

  expect(repeatedOrder).toMatchObject({ mailingId: order.mailingId, mailingStatus: 'queued' });
  expect(orders.getCounts()).toEqual(endStates.mailedOnce);
});

test.each([{ isRegistered: false }, { monthlySavingCents: 5000 }, { letterId: 'letter-0002' }])(
  'startPayment refuses a used idempotencyKey with %o',
  async (overrides) => {
    const { app } = await setUpOrders();
    await app.startPayment();

    await expect(app.startPayment(overrides)).rejects.toMatchObject(conflict);
  },
);

test('createMailing refuses another PDF or address under the same paymentId', async () => {
  const { app, createPayableOrder, pingen } = await setUpOrders();
  const order = await createPayableOrder();
  const pdfBase64 = await createLetterPdf({ text: 'Another letter' });
  const recipientAddress = { ...sampleEnvelope.recipientAddress, houseNo: '14' };

  await expect(app.createMailing(order, { pdfBase64 })).rejects.toMatchObject(conflict);
  await expect(app.createMailing(order, { recipientAddress })).rejects.toMatchObject(conflict);
  expect(pingen.listLetters()).toHaveLength(1);
});

test('a refunded paymentId mails nothing when it is presented again', async () => {
  const orders = await setUpOrders();
  const { order } = await orders.createQueuedOrder();
  await orders.app.cancelMailing(order);
  orders.clock.advanceTime(2 * DAY_MS);

  const repeatedOrder = await orders.app.createMailing(order);
  await orders.runTriggers();

  expect(repeatedOrder).toMatchObject({ mailingStatus: 'cancelled', refundStatus: 'refunded' });
  expect(orders.getCounts()).toEqual(endStates.refundedOnce);
});

test('startPayment accepts a repeat in another language', async () => {
  const { app } = await setUpOrders();
  const order = await app.startPayment({ language: 'de' });

  expect(await app.startPayment({ language: 'it' })).toEqual(order);
});
