import { expect, test } from 'vitest';
import indexConfiguration from '../../../firestore.indexes.json';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './support/durations';
import { endStates, setUpOrders } from './support/setUpOrders';

async function getRetentionDayCount(orders, order) {
  const { expiresAt } = await orders.readRecord(order);
  return expiresAt && (expiresAt.toMillis() - orders.clock.getNow().getTime()) / DAY_MS;
}

test('an abandoned payment page expires, and its draft and addresses are deleted', async () => {
  const orders = await setUpOrders();
  const order = await orders.createPayableOrder();

  await orders.reconcileAfter(34 * MINUTE_MS);
  expect(await orders.readRecord(order)).toMatchObject({
    paymentStatus: 'pending',
    expiresAt: null,
  });
  await orders.reconcileAfter(MINUTE_MS);

  expect(await orders.readRecord(order)).toMatchObject({
    failureReason: 'expired',
    envelope: null,
  });
  expect(orders.getCounts()).toEqual(endStates.notCharged);
  expect(await getRetentionDayCount(orders, order)).toBe(30);
  expect(await orders.listPushTypes()).toEqual([]);
});

test('a draft that never reached a payment page is deleted after an hour', async () => {
  const orders = await setUpOrders();
  const order = await orders.app.createMailing(await orders.app.startPayment());

  await orders.reconcileAfter(HOUR_MS);

  expect(await orders.readRecord(order)).toMatchObject({
    failureReason: 'expired',
    envelope: null,
  });
  expect(orders.stripe.listSessions()).toEqual([]);
  expect(orders.getCounts()).toEqual(endStates.notCharged);
});

test('a draft that is still being validated is deleted once the partner allows it', async () => {
  const orders = await setUpOrders();
  orders.pingen.setBehaviour({ isValidationPaused: true });
  const order = await orders.app.cancelMailing(await orders.createPayableOrder());
  expect(await getRetentionDayCount(orders, order)).toBeNull();

  orders.pingen.setBehaviour({ isValidationPaused: false });
  await orders.reconcileAfter(5 * MINUTE_MS);

  expect(orders.getCounts()).toEqual(endStates.notCharged);
});

test('the addresses of priority mail are never stored', async () => {
  const orders = await setUpOrders();

  const order = await orders.createPayableOrder({ isRegistered: false });

  expect(await orders.readRecord(order)).toMatchObject({ envelope: null });
});

test('a paid order gets its TTL only after 30 days of tracking', async () => {
  const orders = await setUpOrders();
  const { order, letterId } = await orders.createQueuedOrder();
  await orders.pingen.emitLetterEvent(letterId, 'handedOver');

  await orders.reconcileAfter(29 * DAY_MS);
  expect(await getRetentionDayCount(orders, order)).toBeNull();
  await orders.reconcileAfter(DAY_MS);
  expect(await getRetentionDayCount(orders, order)).toBe(400 - 30);
});

test('a finished order causes no further provider request', async () => {
  const orders = await setUpOrders();
  const { order } = await orders.createQueuedOrder();
  await orders.app.cancelMailing(order);
  const requestCount = orders.pingen.countRequests('getLetter');

  await orders.reconcileAfter(DAY_MS);
  await orders.app.getMailingStatus(order);

  expect(orders.pingen.countRequests('getLetter')).toBe(requestCount);
});

test('one order that cannot be advanced does not hold up the others', async () => {
  const orders = await setUpOrders();
  await orders.payOrder(await orders.createPayableOrder());
  const secondIds = { idempotencyKey: 'version-0002', letterId: 'letter-0002' };
  await orders.payOrder(await orders.createPayableOrder(secondIds));
  orders.pingen.injectFault('sendLetter', { kind: 'unavailable' });

  await orders.reconcileAfter(5 * MINUTE_MS);
  expect(orders.getCounts().mailingCount).toBe(1);
  expect(orders.logger.getAlerts()).toEqual(['providerFailure']);

  await orders.reconcileAfter(5 * MINUTE_MS);
  expect(orders.getCounts().mailingCount).toBe(2);
});

test('every collection that an order writes has a TTL policy', async () => {
  const orders = await setUpOrders();
  await orders.payOrder(await orders.createPayableOrder());
  const ttlCollections = indexConfiguration.fieldOverrides
    .filter(({ ttl, fieldPath }) => ttl && fieldPath === 'expiresAt')
    .map(({ collectionGroup }) => collectionGroup);

  const collectionIds = (await orders.firestore.listCollections()).map(({ id }) => id);

  expect(collectionIds).toEqual(['liveOrders', 'orderQuotas', 'orderTasks', 'orders']);
  expect(ttlCollections).toEqual(expect.arrayContaining(collectionIds));
});
