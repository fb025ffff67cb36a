import { createHmac } from 'node:crypto';
import { expect, test } from 'vitest';
import { fakeStripeCredentials } from '../../../dev/fakes/stripe/credentials';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './support/durations';
import { endStates, setUpOrders } from './support/setUpOrders';

function createPaidSession(orders, overrides = {}) {
  const [{ id, paymentId, amountCents }] = orders.stripe.listSessions();
  return {
    id,
    status: 'complete',
    payment_status: 'paid',
    amount_total: amountCents,
    currency: 'chf',
    client_reference_id: paymentId,
    payment_intent: 'pi_fake_unrelated',
    ...overrides,
  };
}

async function postWebhook(url, headers, body) {
  const request = { method: 'POST', headers: { 'Content-Type': 'application/json', ...headers } };
  return (await fetch(url, { ...request, body })).status;
}

test.each([
  { name: 'another secret', secret: 'whsec_other', ageSeconds: 0 },
  { name: 'an age of 301 s', secret: fakeStripeCredentials.webhookSecret, ageSeconds: 301 },
])('a payment webhook signed with $name mails nothing', async ({ secret, ageSeconds }) => {
  const orders = await setUpOrders();
  const order = await orders.createPayableOrder();
  const event = { type: 'checkout.session.completed', data: { object: createPaidSession(orders) } };
  const body = JSON.stringify(event);
  const timestamp = orders.clock.getNow().getTime() / 1000 - ageSeconds;
  const signature = createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');

  const headers = { 'Stripe-Signature': `t=${timestamp},v1=${signature}` };
  expect(await postWebhook(`${orders.url}/payment`, headers, body)).toBe(400);

  await orders.runTriggers();
  expect(await orders.readRecord(order)).toMatchObject({ paymentStatus: 'pending' });
  expect(orders.getCounts().mailingCount).toBe(0);
});

test.each([
  { path: 'payment', headers: {}, body: '{}' },
  { path: 'postal', headers: {}, body: '{}' },
  { path: 'postal', headers: { Signature: 'a'.repeat(64) }, body: '{}' },
  { path: 'postal', headers: { Signature: 'short' }, body: undefined },
])('the $path webhook refuses the headers $headers', async ({ path, headers, body }) => {
  const orders = await setUpOrders();

  expect(await postWebhook(`${orders.url}/${path}`, headers, body)).toBe(400);
});

test.each([{ amount_total: 100 }, { currency: 'eur' }, { id: 'cs_test_fake_other' }])(
  'a signed payment with %o mails nothing and alerts the operator',
  async (overrides) => {
    const orders = await setUpOrders();
    await orders.createPayableOrder();

    await orders.stripe.emitEvent(
      'checkout.session.completed',
      createPaidSession(orders, overrides),
    );
    await orders.reconcileAfter(5 * MINUTE_MS);

    expect(orders.getCounts().mailingCount).toBe(0);
    expect(orders.logger.getAlerts()).toContain('unexpectedPayment');
  },
);

test('a payment that is reported after its order has failed is refunded', async () => {
  const orders = await setUpOrders();
  const order = await orders.createPayableOrder();
  const expiredSession = createPaidSession(orders, { status: 'expired', payment_status: 'unpaid' });
  await orders.stripe.emitEvent('checkout.session.expired', expiredSession);

  await orders.payOrder(order);
  await orders.runTriggers();

  expect(orders.getCounts()).toEqual(endStates.refundedOnce);
  expect(await orders.listPushTypes()).toEqual(['failed']);
});

test('duplicated and reordered payment webhooks mail once', async () => {
  const orders = await setUpOrders();
  const order = await orders.createPayableOrder();
  orders.stripe.setWebhooksHeld(true);
  await orders.stripe.attemptPayment(order.checkoutUrl, 'declined');
  await orders.payOrder(order);
  const [deliverDeclined, deliverPaid] = orders.stripe.takeUndeliveredWebhooks();

  for (const deliverWebhook of [deliverPaid, deliverDeclined, deliverPaid, deliverDeclined]) {
    expect(await deliverWebhook()).toBe(200);
    await orders.runTriggers();
  }

  expect(await orders.readRecord(order)).toMatchObject({
    paymentStatus: 'paid',
    isDeclined: false,
  });
  expect(orders.getCounts()).toEqual(endStates.mailedOnce);
});

test('duplicated and reordered postal webhooks keep the dates and push once', async () => {
  const orders = await setUpOrders();
  const { order, letterId } = await orders.createQueuedOrder();
  orders.pingen.setWebhooksHeld(true);
  await orders.pingen.emitLetterEvent(letterId, 'handedOver');
  orders.clock.advanceTime(DAY_MS);
  await orders.pingen.emitLetterEvent(letterId, 'delivered');
  orders.clock.advanceTime(DAY_MS);
  const [deliverSent, deliverDelivered] = orders.pingen.takeUndeliveredWebhooks();

  for (const deliverWebhook of [deliverDelivered, deliverSent, deliverDelivered]) {
    expect(await deliverWebhook()).toBe(200);
  }

  expect(await orders.readRecord(order)).toMatchObject({
    mailingStatus: 'delivered',
    sentDate: '2027-01-11',
    deliveredDate: '2027-01-12',
  });
  expect(await orders.listPushTypes()).toEqual(['delivered']);
});

test('without any webhook and without the app, reconciliation mails and tracks', async () => {
  const orders = await setUpOrders();
  orders.stripe.setWebhooksHeld(true);
  orders.pingen.setWebhooksHeld(true);
  const order = await orders.createPayableOrder();
  const [{ id: letterId }] = orders.pingen.listLetters();
  await orders.payOrder(order);

  await orders.reconcileAfter(5 * MINUTE_MS);
  await orders.pingen.emitLetterEvent(letterId, 'handedOver');
  await orders.reconcileAfter(HOUR_MS);
  await orders.pingen.emitLetterEvent(letterId, 'delivered');
  await orders.reconcileAfter(HOUR_MS);

  expect(await orders.listPushTypes()).toEqual(['delivered', 'handedOver']);
  expect(orders.getCounts()).toEqual(endStates.mailedOnce);
});

test('a dispute alerts the operator', async () => {
  const orders = await setUpOrders();

  await orders.stripe.emitEvent('charge.dispute.created', { payment_intent: 'pi_fake_disputed' });

  expect(orders.logger.getAlerts()).toEqual(['paymentDisputed']);
});

test('events of other types and for unknown orders are acknowledged', async () => {
  const orders = await setUpOrders();
  await orders.createPayableOrder();
  const session = createPaidSession(orders, { client_reference_id: 'pay_unknown' });

  await orders.stripe.emitEvent('customer.created', {});
  await orders.stripe.emitEvent('checkout.session.completed', session);

  expect(orders.stripe.takeUndeliveredWebhooks()).toEqual([]);
});
