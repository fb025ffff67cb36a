import { expect, test } from 'vitest';
import { MINUTE_MS } from './support/durations';
import { endStates, setUpOrders } from './support/setUpOrders';

const tooLate = { details: { code: 'tooLateToCancel' } };

test('cancelling an unpaid order closes the page and deletes the draft', async () => {
  const orders = await setUpOrders();
  const order = await orders.createPayableOrder();

  const result = await orders.app.cancelMailing(order);

  expect(result).toMatchObject({ paymentStatus: 'failed', failureReason: 'cancelled' });
  expect(await orders.payOrder(order)).toBe(false);
  expect(orders.getCounts()).toEqual(endStates.notCharged);
});

test('cancelling a queued letter refunds it without a push', async () => {
  const orders = await setUpOrders();
  const { order } = await orders.createQueuedOrder();

  const result = await orders.app.cancelMailing(order);

  expect(result).toMatchObject({
    mailingStatus: 'cancelled',
    refundStatus: 'refunded',
    endedDate: '2027-01-11',
  });
  expect(orders.getCounts()).toEqual(endStates.refundedOnce);
  expect(await orders.listPushTypes()).toEqual([]);
});

test('a payment that races the cancellation is refunded and not mailed', async () => {
  const orders = await setUpOrders();
  const order = await orders.createPayableOrder();
  orders.stripe.injectFault('expireSession', { onRequest: () => orders.payOrder(order) });

  const result = await orders.app.cancelMailing(order);
  await orders.runTriggers();

  expect(result).toMatchObject({ paymentStatus: 'paid', failureReason: 'cancelled' });
  expect(orders.getCounts()).toEqual(endStates.refundedOnce);
});

test('a cancellation during the send instruction cancels the submitted letter', async () => {
  const orders = await setUpOrders();
  const order = await orders.createPayableOrder();
  await orders.payOrder(order);
  orders.pingen.injectFault('sendLetter', {
    onRequest: () => orders.app.cancelMailing(order).catch(() => null),
  });

  await orders.runTriggers();

  expect(await orders.readRecord(order)).toMatchObject({ mailingStatus: 'cancelled' });
  expect(orders.getCounts()).toEqual(endStates.refundedOnce);
});

test('a cancellation that loses the race against printing is refused and not refunded', async () => {
  const orders = await setUpOrders();
  const { order, letterId } = await orders.createQueuedOrder();
  orders.pingen.injectFault('cancelLetter', {
    onRequest: () => orders.pingen.emitLetterEvent(letterId, 'printing'),
  });

  await expect(orders.app.cancelMailing(order)).rejects.toMatchObject(tooLate);

  expect(await orders.readRecord(order)).toMatchObject({ mailingStatus: 'queued' });
  expect(orders.getCounts()).toEqual(endStates.mailedOnce);
});

test('a handed-over letter cannot be cancelled', async () => {
  const orders = await setUpOrders();
  const { order, letterId } = await orders.createQueuedOrder();
  await orders.pingen.emitLetterEvent(letterId, 'handedOver');

  await expect(orders.app.cancelMailing(order)).rejects.toMatchObject(tooLate);
});

test.each([
  { partnerEvent: 'cancelled', mailingStatus: 'cancelled', endState: endStates.refundedOnce },
  { partnerEvent: 'printing', mailingStatus: 'queued', endState: endStates.mailedOnce },
  { partnerEvent: 'handedOver', mailingStatus: 'handedOver', endState: endStates.mailedOnce },
])(
  'a pending cancellation followed by $partnerEvent ends as $mailingStatus',
  async ({ partnerEvent, mailingStatus, endState }) => {
    const orders = await setUpOrders();
    const { order, letterId } = await orders.createQueuedOrder();
    orders.pingen.setBehaviour({ isCancellationPaused: true });
    expect(await orders.app.cancelMailing(order)).toMatchObject({
      mailingStatus: 'cancelling',
      refundStatus: 'none',
    });

    await orders.pingen.emitLetterEvent(letterId, partnerEvent);
    await orders.reconcileAfter(5 * MINUTE_MS);

    expect(await orders.readRecord(order)).toMatchObject({ mailingStatus });
    expect(orders.getCounts()).toEqual(endState);
  },
);

test('a cancellation during a partner outage completes afterwards without the app', async () => {
  const orders = await setUpOrders();
  const { order } = await orders.createQueuedOrder();
  orders.pingen.setUnavailable(true);
  await expect(orders.app.cancelMailing(order)).rejects.toMatchObject({
    details: { code: 'unavailable' },
  });

  orders.pingen.setUnavailable(false);
  await orders.runTriggers();

  expect(orders.getCounts()).toEqual(endStates.refundedOnce);
});
