import { expect, test } from 'vitest';
import { MINUTE_MS } from './support/durations';
import { endStates, setUpOrders } from './support/setUpOrders';

const editedVersion = { idempotencyKey: 'version-0002', isRegistered: false };

test('an edit closes the previous payment page and deletes its draft', async () => {
  const orders = await setUpOrders();
  const firstOrder = await orders.createPayableOrder();

  const secondOrder = await orders.createPayableOrder(editedVersion);

  expect(await orders.payOrder(firstOrder)).toBe(false);
  expect(await orders.payOrder(secondOrder)).toBe(true);
  await orders.runTriggers();
  expect(await orders.app.getPaymentStatus(firstOrder)).toMatchObject({
    paymentStatus: 'failed',
    failureReason: 'superseded',
  });
  expect(orders.getCounts()).toEqual(endStates.mailedOnce);
});

test('a payment that wins the race against an edit is returned and mailed', async () => {
  const orders = await setUpOrders();
  const firstOrder = await orders.createPayableOrder();
  orders.stripe.setWebhooksHeld(true);
  orders.stripe.injectFault('expireSession', { onRequest: () => orders.payOrder(firstOrder) });

  const result = await orders.app.startPayment(editedVersion);
  await orders.runTriggers();

  expect(result).toMatchObject({ idempotencyKey: 'version-0001', paymentStatus: 'paid' });
  expect(orders.getCounts()).toEqual(endStates.mailedOnce);
});

test('no second order is created while the previous page cannot be closed', async () => {
  const orders = await setUpOrders();
  await orders.createPayableOrder();
  orders.stripe.setUnavailable(true);

  await expect(orders.app.startPayment(editedVersion)).rejects.toMatchObject({
    details: { code: 'unavailable' },
  });

  expect((await orders.firestore.collection('orders').get()).size).toBe(1);
});

test('a page that is created while its order is superseded is never handed out', async () => {
  const orders = await setUpOrders();
  orders.stripe.injectFault('createSession', {
    onRequest: () => orders.app.startPayment(editedVersion),
  });

  expect(await orders.createPayableOrder()).toMatchObject({
    failureReason: 'superseded',
    checkoutUrl: null,
  });
});

test('a draft that arrives after its order was superseded is deleted', async () => {
  const orders = await setUpOrders();
  orders.pingen.injectFault('createLetter', {
    onRequest: () => orders.app.startPayment(editedVersion),
  });

  await orders.createPayableOrder();
  await orders.runTriggers();

  expect(orders.getCounts()).toEqual(endStates.notCharged);
});

test('concurrent versions of one letter leave one payable order', async () => {
  const orders = await setUpOrders();
  await orders.createPayableOrder();
  const keys = ['version-0002', 'version-0003', 'version-0004'];

  await Promise.all(keys.map((idempotencyKey) => orders.app.startPayment({ idempotencyKey })));

  const pendingOrders = orders.firestore
    .collection('orders')
    .where('paymentStatus', '==', 'pending');
  expect((await pendingOrders.get()).size).toBe(1);
});

test('a payment that wins the race against the expiry is mailed', async () => {
  const orders = await setUpOrders();
  const order = await orders.createPayableOrder();
  orders.stripe.setWebhooksHeld(true);
  orders.clock.advanceTime(35 * MINUTE_MS - 1000);
  await orders.payOrder(order);

  await orders.reconcileAfter(5 * MINUTE_MS);

  expect(orders.getCounts()).toEqual(endStates.mailedOnce);
});
