import { onTestFinished } from 'vitest';
import type { Order } from '../../../../src/utils/api/orderSchema';
import { callFunction } from '../../support/callFunction';
import { createLetterPdf } from './createLetterPdf';
import { sampleEnvelope, samplePaymentRequest } from './orderFixtures';
import { startOrderServer } from './startOrderServer';

/** Starts the order server for one test, with the calls that the app and the payer make. */
export async function setUpOrders(now?: string) {
  const server = await startOrderServer(now);
  onTestFinished(() => server.close());
  const { functions, stripe, pingen, firestore, clock } = server;
  const pdfBase64 = await createLetterPdf();

  const app = {
    startPayment: (overrides = {}, installToken?: string) =>
      callFunction(functions.startPayment, { ...samplePaymentRequest, ...overrides }, installToken),
    createMailing: ({ paymentId }: Order, overrides = {}, installToken?: string) =>
      callFunction(
        functions.createMailing,
        { paymentId, pdfBase64, ...sampleEnvelope, ...overrides },
        installToken,
      ),
    getPaymentStatus: ({ paymentId }: Order, installToken?: string) =>
      callFunction(functions.getPaymentStatus, { paymentId }, installToken),
    getMailingStatus: ({ mailingId }: Order, installToken?: string) =>
      callFunction(functions.getMailingStatus, { mailingId }, installToken),
    cancelMailing: ({ mailingId }: Order, installToken?: string) =>
      callFunction(functions.cancelMailing, { mailingId }, installToken),
  };

  const payOrder = (order: Order) => stripe.attemptPayment(order.checkoutUrl!, 'paid');

  async function createPayableOrder(paymentOverrides = {}, mailingOverrides = {}) {
    const order = await app.startPayment(paymentOverrides);
    await app.createMailing(order, mailingOverrides);
    return app.getPaymentStatus(order);
  }

  /** Reads the stored record, without the provider reads of a poll. */
  async function readRecord({ paymentId }: Order) {
    return (await firestore.doc(`orders/${paymentId}`).get()).data()!;
  }

  return {
    ...server,
    app,
    payOrder,
    createPayableOrder,
    readRecord,
    async createQueuedOrder(paymentOverrides = {}, mailingOverrides = {}) {
      const order = await createPayableOrder(paymentOverrides, mailingOverrides);
      await payOrder(order);
      await server.runTriggers();
      return { order, letterId: (await readRecord(order)).partnerLetterId as string };
    },
    async reconcileAfter(durationMs: number) {
      clock.advanceTime(durationMs);
      await server.runReconciliation();
    },
    async listPushTypes() {
      const { docs } = await firestore.collection('pendingPushes').get();
      return docs.map((document) => document.get('type') as string).sort();
    },
    getCounts: () => ({ ...stripe.getCounts(), ...pingen.getCounts() }),
  };
}

/** The three permitted end states, as `getCounts` reports them. */
export const endStates = {
  notCharged: { chargeCount: 0, mailingCount: 0, refundCount: 0, draftCount: 0 },
  mailedOnce: { chargeCount: 1, mailingCount: 1, refundCount: 0, draftCount: 0 },
  refundedOnce: { chargeCount: 1, mailingCount: 0, refundCount: 1, draftCount: 0 },
};
