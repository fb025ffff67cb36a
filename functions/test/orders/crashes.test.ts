import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from './support/durations';
import { endStates, setUpOrders } from './support/setUpOrders';

// `prepareCall` returns the call that crashes. `resumeApp` is what the app does after its restart.
const scenarios = [
  {
    name: 'Pay & Send, repeated by the app',
    prepareCall: (orders) => () => orders.createPayableOrder(),
    resumeApp: (orders) => orders.createQueuedOrder(),
    endState: endStates.mailedOnce,
  },
  {
    name: 'Pay & Send, never repeated',
    prepareCall: (orders) => () => orders.createPayableOrder(),
    endState: endStates.notCharged,
  },
  {
    name: 'an edit',
    async prepareCall(orders) {
      await orders.createPayableOrder();
      return () => orders.app.startPayment({ idempotencyKey: 'version-0002' });
    },
    resumeApp: (orders) => orders.createQueuedOrder({ idempotencyKey: 'version-0002' }),
    endState: endStates.mailedOnce,
  },
  {
    name: 'the poll that finds the payment',
    async prepareCall(orders) {
      const order = await orders.createPayableOrder();
      await orders.payOrder(order);
      orders.clock.advanceTime(MINUTE_MS);
      return () => orders.app.getPaymentStatus(order);
    },
    endState: endStates.mailedOnce,
  },
  {
    name: 'the submission',
    async prepareCall(orders) {
      await orders.payOrder(await orders.createPayableOrder());
      await orders.stripe.takeUndeliveredWebhooks()[0]();
      return () => orders.runTriggers();
    },
    endState: endStates.mailedOnce,
  },
  {
    name: 'the cancellation and its refund',
    async prepareCall(orders) {
      const order = await orders.createPayableOrder();
      await orders.payOrder(order);
      await orders.reconcileAfter(5 * MINUTE_MS);
      return () => orders.app.cancelMailing(order);
    },
    endState: endStates.refundedOnce,
  },
  {
    name: 'the deletion of a paid draft and its refund',
    async prepareCall(orders) {
      const order = await orders.createPayableOrder();
      await orders.payOrder(order);
      return () => orders.app.cancelMailing(order);
    },
    endState: endStates.refundedOnce,
  },
];

test.each(scenarios)(
  'a crash after each step of $name reaches the expected end state',
  async ({ prepareCall, resumeApp, endState }) => {
    let stepCount = 0;
    let hasCrashed = true;
    while (hasCrashed) {
      stepCount += 1;
      const orders = await setUpOrders();
      orders.stripe.setWebhooksHeld(true);
      hasCrashed = await orders.runWithCrash(stepCount, await prepareCall(orders));

      orders.clock.advanceTime(2 * MINUTE_MS);
      await resumeApp?.(orders);
      await orders.reconcileAfter(5 * MINUTE_MS);
      await orders.reconcileAfter(HOUR_MS);

      expect(orders.getCounts(), `crash after step ${stepCount}`).toEqual(endState);
    }
    expect(stepCount).toBeGreaterThan(3);
  },
);

test('the lock of a crashed call refuses others until it expires', async () => {
  const orders = await setUpOrders();
  const order = await orders.app.startPayment();
  await orders.runWithCrash(1, () => orders.app.createMailing(order));

  await expect(orders.app.createMailing(order)).rejects.toMatchObject({
    details: { code: 'inProgress' },
  });
  orders.clock.advanceTime(90_000);
  await orders.app.createMailing(order);

  expect(orders.getCounts().draftCount).toBe(1);
});
