import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from './support/durations';
import { endStates, setUpOrders } from './support/setUpOrders';

const lostResponse = { kind: 'lostResponse' };
const unavailable = { details: { code: 'unavailable' } };
/** The first attempt and both retries. */
const ATTEMPT_COUNT = 3;

test('a draft whose response was lost is found by its file name', async () => {
  const orders = await setUpOrders();
  orders.pingen.injectFault('createLetter', lostResponse);
  await expect(orders.createPayableOrder()).rejects.toMatchObject(unavailable);

  await orders.createQueuedOrder();

  expect(orders.pingen.listLetters()).toHaveLength(1);
  expect(orders.getCounts()).toEqual(endStates.mailedOnce);
});

test('a lost draft is deleted if the app never returns', async () => {
  const orders = await setUpOrders();
  orders.pingen.injectFault('createLetter', lostResponse);
  await expect(orders.createPayableOrder()).rejects.toMatchObject(unavailable);
  expect(orders.getCounts().draftCount).toBe(1);

  await orders.reconcileAfter(10 * MINUTE_MS);

  expect(orders.getCounts()).toEqual(endStates.notCharged);
});

test('a payment page whose response was lost is replayed, not created again', async () => {
  const orders = await setUpOrders();
  orders.stripe.injectFault('createSession', lostResponse, ATTEMPT_COUNT);
  await expect(orders.createPayableOrder()).rejects.toMatchObject(unavailable);
  orders.clock.advanceTime(MINUTE_MS);

  await orders.createQueuedOrder();

  expect(orders.stripe.listSessions()).toHaveLength(1);
  expect(orders.getCounts()).toEqual(endStates.mailedOnce);
});

test('a retry after the stored expiry has left the accepted range gets a new page', async () => {
  const orders = await setUpOrders();
  orders.stripe.injectFault('createSession', { kind: 'connectionReset' }, ATTEMPT_COUNT);
  await expect(orders.createPayableOrder()).rejects.toMatchObject(unavailable);
  orders.clock.advanceTime(20 * MINUTE_MS);

  await orders.createQueuedOrder();

  expect(orders.getCounts()).toEqual(endStates.mailedOnce);
});

test('a 500 that the processor replays for its key does not block the order', async () => {
  const orders = await setUpOrders();
  orders.stripe.injectFault('createSession', { kind: 'serverError' });
  await expect(orders.createPayableOrder()).rejects.toMatchObject(unavailable);
  orders.clock.advanceTime(1000);

  await orders.createQueuedOrder();

  expect(orders.getCounts()).toEqual(endStates.mailedOnce);
});

test('a send whose response was lost is not repeated, even after its key has expired', async () => {
  const orders = await setUpOrders();
  orders.pingen.injectFault('sendLetter', lostResponse);
  await expect(orders.createQueuedOrder()).rejects.toThrow('received no response');

  await orders.reconcileAfter(DAY_MS + MINUTE_MS);

  expect(orders.pingen.countRequests('sendLetter')).toBe(1);
  expect(await orders.app.startPayment()).toMatchObject({ mailingStatus: 'queued' });
  expect(orders.getCounts()).toEqual(endStates.mailedOnce);
});

test('a letter that was mailed after a lost send response is not refunded at the timeout', async () => {
  const orders = await setUpOrders();
  orders.pingen.injectFault('sendLetter', lostResponse);
  await expect(orders.createQueuedOrder()).rejects.toThrow('received no response');
  orders.pingen.setWebhooksHeld(true);
  await orders.pingen.emitLetterEvent(orders.pingen.listLetters()[0].id, 'handedOver');

  await orders.reconcileAfter(5 * DAY_MS);

  expect(await orders.app.startPayment()).toMatchObject({ sentDate: '2027-01-11' });
  expect(orders.getCounts()).toEqual(endStates.mailedOnce);
});

test('a cancellation whose response was lost is refunded', async () => {
  const orders = await setUpOrders();
  const { order } = await orders.createQueuedOrder();
  orders.pingen.injectFault('cancelLetter', lostResponse);
  await expect(orders.app.cancelMailing(order)).rejects.toMatchObject(unavailable);

  await orders.reconcileAfter(5 * MINUTE_MS);

  expect(orders.getCounts()).toEqual(endStates.refundedOnce);
});

test('a refund whose response was lost is not repeated, even after its key has expired', async () => {
  const orders = await setUpOrders();
  const { order } = await orders.createQueuedOrder();
  orders.stripe.setWebhooksHeld(true);
  orders.stripe.injectFault('createRefund', lostResponse, ATTEMPT_COUNT);
  expect(await orders.app.cancelMailing(order)).toMatchObject({ refundStatus: 'pending' });

  await orders.reconcileAfter(DAY_MS + MINUTE_MS);

  expect(await orders.readRecord(order)).toMatchObject({ refundStatus: 'refunded' });
  expect(orders.getCounts()).toEqual(endStates.refundedOnce);
});
