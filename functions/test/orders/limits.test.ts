import { PageSizes } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';
import { OTHER_INSTALL_TOKEN } from '../support/callFunction';
import { createLetterPdf } from './support/createLetterPdf';
import { sampleEnvelope } from './support/orderFixtures';
import { DAY_MS } from './support/durations';
import { endStates, setUpOrders } from './support/setUpOrders';

const createRefusal = (code) => ({ details: { code } });
const createIds = (index) => ({ idempotencyKey: `version-${index}`, letterId: `letter-0${index}` });

function createPaddedPdf(byteCount) {
  const pdf = Buffer.alloc(byteCount, ' ');
  pdf.write('%PDF-1.7');
  return pdf.toString('base64');
}

test.each([
  { name: '30 pages', pdf: { pageCount: 30 }, failureReason: 'tooManyPages' },
  { name: '3 pages', pdf: { pageCount: 3 }, failureReason: 'tooManyPages' },
  { name: '121 pages', pdf: { pageCount: 121 }, failureReason: 'tooManyPages' },
  {
    name: 'US Letter size',
    pdf: { pageSize: PageSizes.Letter },
    failureReason: 'documentRejected',
  },
  {
    name: 'the address below the window',
    pdf: { addressTopMm: 100 },
    failureReason: 'addressRejected',
  },
  {
    name: 'the address in the stamp area',
    pdf: { addressTopMm: 52 },
    failureReason: 'addressRejected',
  },
])(
  'a reminder with $name fails as $failureReason before any charge',
  async ({ pdf, failureReason }) => {
    const orders = await setUpOrders();
    const pdfBase64 = await createLetterPdf(pdf);

    const order = await orders.createPayableOrder({ letterKind: 'reminder' }, { pdfBase64 });
    await orders.runTriggers();

    expect(order).toMatchObject({ paymentStatus: 'failed', failureReason, checkoutUrl: null });
    expect(orders.stripe.listSessions()).toEqual([]);
    expect(orders.getCounts()).toEqual(endStates.notCharged);
  },
);

test.each([
  { isRegistered: true, failureReason: 'addressRejected' },
  { isRegistered: false, failureReason: null },
])(
  'a recipient without street and PO box with isRegistered=$isRegistered gives $failureReason',
  async ({ isRegistered, failureReason }) => {
    const orders = await setUpOrders();
    const recipientAddress = { ...sampleEnvelope.recipientAddress, street: '', houseNo: '' };

    const order = await orders.createPayableOrder({ isRegistered }, { recipientAddress });

    expect(order).toMatchObject({ failureReason });
    expect(orders.stripe.listSessions()).toHaveLength(failureReason ? 0 : 1);
  },
);

test('a conciliation bundle of 30 pages is mailed', async () => {
  const orders = await setUpOrders();
  const pdfBase64 = await createLetterPdf({ pageCount: 30 });

  await orders.createQueuedOrder({ letterKind: 'conciliation' }, { pdfBase64 });

  expect(orders.getCounts()).toEqual(endStates.mailedOnce);
});

test('a PDF of 8,000,000 bytes is uploaded and one more byte is refused', async () => {
  const { app, pingen } = await setUpOrders();
  const order = await app.startPayment();

  await expect(
    app.createMailing(order, { pdfBase64: createPaddedPdf(8_000_001) }),
  ).rejects.toMatchObject(createRefusal('pdfTooLarge'));
  await app.createMailing(order, { pdfBase64: createPaddedPdf(8_000_000) });

  expect(pingen.countRequests('uploadFile')).toBe(1);
});

test.each([
  { field: 'pdfBase64', overrides: { pdfBase64: btoa('<html>') } },
  { field: 'paymentId', overrides: { paymentId: 'orders/other' } },
  {
    field: 'senderAddress.name',
    overrides: { senderAddress: { ...sampleEnvelope.senderAddress, name: 'A'.repeat(121) } },
  },
])('createMailing names the invalid field $field', async ({ field, overrides }) => {
  const { app } = await setUpOrders();

  await expect(app.createMailing(await app.startPayment(), overrides)).rejects.toMatchObject({
    ...createRefusal('invalidRequest'),
    message: expect.stringContaining(field),
  });
});

test('an install can start 30 payments a day, and repeats do not count', async () => {
  const { app, clock } = await setUpOrders();
  for (let index = 0; index < 30; index += 1) await app.startPayment(createIds(index));

  await expect(app.startPayment(createIds(30))).rejects.toMatchObject(
    createRefusal('dailyLimitExceeded'),
  );
  await expect(app.startPayment(createIds(0))).resolves.toBeDefined();
  await expect(app.startPayment(createIds(30), OTHER_INSTALL_TOKEN)).resolves.toBeDefined();
  clock.advanceTime(DAY_MS);
  await expect(app.startPayment(createIds(30))).resolves.toBeDefined();
});

test('an install can create 20 drafts a day', async () => {
  const { app, pingen } = await setUpOrders();
  const createDraft = async (index) => app.createMailing(await app.startPayment(createIds(index)));
  for (let index = 0; index < 20; index += 1) await createDraft(index);

  await expect(createDraft(20)).rejects.toMatchObject(createRefusal('dailyLimitExceeded'));
  expect(pingen.getCounts().draftCount).toBe(20);
});

test('at 1,000 unpaid drafts the oldest without a payment page is evicted', async () => {
  const orders = await setUpOrders();
  const { app, firestore, clock } = orders;
  const orderWithPage = await orders.createPayableOrder(createIds(1));
  clock.advanceTime(1000);
  const oldestDraft = await app.createMailing(await app.startPayment(createIds(2)));
  clock.advanceTime(1000);
  const batch = firestore.batch();
  const fields = { paymentStatus: 'pending', hasDraft: true, checkoutId: null };
  for (let index = 0; index < 998; index += 1) {
    const createdAtMs = clock.getNow().getTime();
    batch.set(firestore.doc(`orders/pay_${index}`), { ...fields, createdAtMs });
  }
  await batch.commit();

  const newOrder = await orders.createPayableOrder(createIds(3));
  await orders.runTriggers();

  expect(await orders.readRecord(oldestDraft)).toMatchObject({ failureReason: 'expired' });
  expect(orders.getCounts().draftCount).toBe(2);
  expect(await orders.payOrder(orderWithPage)).toBe(true);
  expect(await orders.payOrder(newOrder)).toBe(true);
});

test('while the rate is stale only follow-ups and existing orders are sold', async () => {
  const { app, clock } = await setUpOrders();
  const order = await app.startPayment();
  clock.setNow('2099-01-01T12:00:00Z');

  await expect(app.startPayment(createIds(2))).rejects.toMatchObject(createRefusal('rateStale'));
  await expect(app.startPayment()).resolves.toEqual(order);
  await expect(
    app.startPayment({ ...createIds(3), letterKind: 'reminder' }),
  ).resolves.toBeDefined();
});
