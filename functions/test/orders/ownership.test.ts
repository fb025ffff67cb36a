import { expect, test } from 'vitest';
import { INSTALL_TOKEN, OTHER_INSTALL_TOKEN } from '../support/callFunction';
import { setUpOrders } from './support/setUpOrders';

const calls = {
  createMailing: (app, order, token) => app.createMailing(order, {}, token),
  getPaymentStatus: (app, order, token) => app.getPaymentStatus(order, token),
  getMailingStatus: (app, order, token) => app.getMailingStatus(order, token),
  cancelMailing: (app, order, token) => app.cancelMailing(order, token),
};

test.each(Object.keys(calls))(
  '%s gives another install nothing and changes nothing',
  async (name) => {
    const orders = await setUpOrders();
    const { order } = await orders.createQueuedOrder();
    const recordBefore = await orders.readRecord(order);

    await expect(calls[name](orders.app, order, OTHER_INSTALL_TOKEN)).rejects.toMatchObject({
      details: { code: 'notFound' },
    });

    expect(await orders.readRecord(order)).toEqual(recordBefore);
  },
);

test('startPayment with another install’s key and letterId creates a separate order', async () => {
  const orders = await setUpOrders();
  const order = await orders.createPayableOrder();

  const otherOrder = await orders.app.startPayment({}, OTHER_INSTALL_TOKEN);

  expect(otherOrder.paymentId).not.toBe(order.paymentId);
  expect(otherOrder.checkoutUrl).toBeNull();
  expect(await orders.payOrder(order)).toBe(true);
});

test.each([null, '', 'too-short'])('the install token %o is refused', async (token) => {
  const { app } = await setUpOrders();

  await expect(app.startPayment({}, token)).rejects.toMatchObject({
    details: { code: 'invalidRequest' },
  });
});

test('a request cannot set paid, price or refund fields', async () => {
  const { app } = await setUpOrders();

  const order = await app.startPayment({
    paymentStatus: 'paid',
    amountCents: 1,
    refundStatus: 'pending',
  });

  expect(order).toMatchObject({
    paymentStatus: 'pending',
    amountCents: 3470,
    refundStatus: 'none',
  });
});

test('after submission neither the database nor the log holds a name, a PDF or the token', async () => {
  const orders = await setUpOrders();
  orders.pingen.setBehaviour({ isSendRefused: true });
  await orders.createQueuedOrder();
  orders.pingen.setBehaviour({ isSendRefused: false });
  await orders.createQueuedOrder({ idempotencyKey: 'version-0002', letterId: 'letter-0002' });

  const collections = await orders.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const documents = snapshots.flatMap(({ docs }) => docs.map((entry) => [entry.id, entry.data()]));

  expect(documents.length).toBeGreaterThan(2);
  expect(JSON.stringify([documents, orders.logger.entries])).not.toMatch(
    new RegExp(`Muster|Seestrasse|Lindenweg|JVBER|${INSTALL_TOKEN}`),
  );
});
