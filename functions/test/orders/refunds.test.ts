import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './support/durations';
import { endStates, setUpOrders } from './support/setUpOrders';

test('an unprintable letter fails, is refunded and causes a push', async () => {
  const orders = await setUpOrders();
  const { order, letterId } = await orders.createQueuedOrder();

  await orders.pingen.emitLetterEvent(letterId, 'failed');
  await orders.runTriggers();

  expect(await orders.app.getMailingStatus(order)).toMatchObject({
    mailingStatus: 'failed',
    failureReason: 'partnerFailure',
    refundStatus: 'refunded',
  });
  expect(orders.getCounts()).toEqual(endStates.refundedOnce);
  expect(await orders.listPushTypes()).toEqual(['failed']);
});

test('a refused send instruction deletes the draft and refunds', async () => {
  const orders = await setUpOrders();
  orders.pingen.setBehaviour({ isSendRefused: true });

  const { order } = await orders.createQueuedOrder();

  expect(await orders.readRecord(order)).toMatchObject({ failureReason: 'partnerFailure' });
  expect(orders.getCounts()).toEqual(endStates.refundedOnce);
  expect(orders.logger.getAlerts()).toEqual(['sendRefused']);
});

test('a letter on hold alerts the operator and is cancelled before its refund', async () => {
  const orders = await setUpOrders();
  orders.pingen.setBehaviour({ isOutOfCredit: true });
  const { order } = await orders.createQueuedOrder();
  await orders.reconcileAfter(5 * MINUTE_MS);
  expect(orders.logger.getAlerts()).toEqual(['partnerCreditExhausted']);
  let statusAtRefund;
  orders.stripe.injectFault('createRefund', {
    onRequest: () => (statusAtRefund = orders.pingen.listLetters()[0].status),
  });

  await orders.reconcileAfter(2 * DAY_MS);

  expect(statusAtRefund).toBe('cancelled');
  expect(await orders.readRecord(order)).toMatchObject({ failureReason: 'timedOut' });
  expect(orders.getCounts()).toEqual(endStates.refundedOnce);
});

test.each([
  { paidAt: '2027-01-11T13:00+01:00', timeoutAt: '2027-01-13T13:00+01:00' },
  { paidAt: '2027-01-15T13:00+01:00', timeoutAt: '2027-01-19T13:00+01:00' },
  { paidAt: '2026-12-31T13:00+01:00', timeoutAt: '2027-01-05T13:00+01:00' },
])('a letter paid at $paidAt is stuck from $timeoutAt', async ({ paidAt, timeoutAt }) => {
  const orders = await setUpOrders(paidAt);
  await orders.createQueuedOrder({ letterKind: 'reminder' });

  await orders.reconcileAfter(Date.parse(timeoutAt) - Date.parse(paidAt) - MINUTE_MS);
  expect(orders.getCounts()).toEqual(endStates.mailedOnce);

  await orders.reconcileAfter(MINUTE_MS);
  expect(orders.getCounts()).toEqual(endStates.refundedOnce);
});

test.each(['printing', 'an_undocumented_status'])(
  'a stuck letter in status %s cannot be cancelled, so it alerts and is not refunded',
  async (partnerStatus) => {
    const orders = await setUpOrders();
    const { order, letterId } = await orders.createQueuedOrder();
    orders.pingen.setLetterStatus(letterId, partnerStatus);

    await orders.reconcileAfter(3 * DAY_MS);

    expect(await orders.readRecord(order)).toMatchObject({ mailingStatus: 'queued' });
    expect(orders.logger.getAlerts()).toEqual(['mailingStuck']);
    expect(orders.getCounts()).toEqual(endStates.mailedOnce);
  },
);

test('a letter that an outage delayed past the timeout is refunded instead of sent late', async () => {
  const orders = await setUpOrders();
  await orders.payOrder(await orders.createPayableOrder());

  await orders.reconcileAfter(3 * DAY_MS);

  expect(orders.getCounts()).toEqual(endStates.refundedOnce);
});

test.each([true, false])(
  'a pending refund becomes refunded (webhooks held: %s)',
  async (areWebhooksHeld) => {
    const orders = await setUpOrders();
    const { order } = await orders.createQueuedOrder();
    orders.stripe.setRefundStatus('pending');
    orders.stripe.setWebhooksHeld(areWebhooksHeld);
    expect(await orders.app.cancelMailing(order)).toMatchObject({ refundStatus: 'pending' });
    await orders.reconcileAfter(2 * DAY_MS);

    await orders.stripe.settlePendingRefunds('succeeded');
    if (areWebhooksHeld) await orders.reconcileAfter(12 * HOUR_MS);

    expect(await orders.readRecord(order)).toMatchObject({ refundStatus: 'refunded' });
    expect(orders.stripe.countRequests('createRefund')).toBe(1);
  },
);

test('a failed refund alerts the operator, whose manual refund is then recorded', async () => {
  const orders = await setUpOrders();
  const { order } = await orders.createQueuedOrder();
  orders.stripe.setRefundStatus('pending');
  await orders.app.cancelMailing(order);
  await orders.stripe.waitForWebhooks();

  await orders.stripe.settlePendingRefunds('failed');
  expect(await orders.app.getMailingStatus(order)).toMatchObject({ refundStatus: 'failed' });
  expect(orders.logger.getAlerts()).toEqual(['refundFailed']);

  orders.stripe.setRefundStatus('succeeded');
  orders.stripe.refundFromDashboard((await orders.readRecord(order)).chargeId, order.amountCents);
  await orders.stripe.waitForWebhooks();
  expect(await orders.app.getMailingStatus(order)).toMatchObject({ refundStatus: 'refunded' });
});

test.each([
  { refundCents: 3470, expectedMailingCount: 0 },
  { refundCents: 790, expectedMailingCount: 1 },
])(
  'after the operator refunds $refundCents of 3470 cents, $expectedMailingCount letters are mailed',
  async ({ refundCents, expectedMailingCount }) => {
    const orders = await setUpOrders();
    const order = await orders.createPayableOrder();
    await orders.payOrder(order);

    orders.stripe.refundFromDashboard((await orders.readRecord(order)).chargeId, refundCents);
    await orders.stripe.waitForWebhooks();
    await orders.runTriggers();

    expect(orders.getCounts()).toMatchObject({
      refundCount: 1,
      mailingCount: expectedMailingCount,
    });
  },
);
