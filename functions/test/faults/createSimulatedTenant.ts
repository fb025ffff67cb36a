import { setTimeout as sleep } from 'node:timers/promises';
import type { Order } from '../../../src/utils/api/orderSchema';
import { createLetterPdf } from '../orders/support/createLetterPdf';
import { sampleEnvelope, samplePaymentRequest } from '../orders/support/orderFixtures';
import type { OrderServer } from '../orders/support/startOrderServer';
import { callFunction } from '../support/callFunction';
import type { Random } from './createRandom';
import { invokeWithFaults } from './invokeWithFaults';

const probabilities = {
  quit: 0.08,
  edit: 0.12,
  oversizedLetter: 0.03,
  decline: 0.15,
  pay: 0.75,
  cancel: 0.1,
};

/** One tenant with one letter. They repeat every call and try every payment page they have seen. */
export function createSimulatedTenant(server: OrderServer, random: Random, tenantIndex: number) {
  const { functions, stripe } = server;
  const installToken = `fault-run-install-token-${String(tenantIndex).padStart(10, '0')}`;
  const recipientName = `Muster ${tenantIndex} AG`;
  const checkoutUrls = new Set<string>();
  let versionCount = 0;
  let version: { idempotencyKey: string; isRegistered: boolean; pdfBase64: string } | null = null;
  let order: Order | undefined;
  let hasQuit = false;

  async function callServer(callable: typeof functions.startPayment, request: object) {
    const response = await invokeWithFaults(server, random, () =>
      callFunction(callable, request, installToken),
    );
    if (response?.checkoutUrl) checkoutUrls.add(response.checkoutUrl);
    order = response ?? order;
    return response;
  }

  async function createVersion() {
    versionCount += 1;
    const pageCount = random.drawBoolean(probabilities.oversizedLetter) ? 3 : 1;
    return {
      idempotencyKey: `version-${versionCount}`,
      isRegistered: random.drawBoolean(0.5),
      pdfBase64: await createLetterPdf({ recipientName, pageCount, text: `${versionCount}` }),
    };
  }

  async function prepareOrder() {
    const isEditing = order?.paymentStatus === 'failed' || random.drawBoolean(probabilities.edit);
    if (!version || isEditing) version = await createVersion();
    const { pdfBase64, ...terms } = version;

    const started = await callServer(functions.startPayment, { ...samplePaymentRequest, ...terms });
    if (started?.idempotencyKey !== terms.idempotencyKey) return;
    const { paymentId } = started;
    await callServer(functions.createMailing, { paymentId, pdfBase64, ...sampleEnvelope });
    await callServer(functions.getPaymentStatus, { paymentId });
  }

  async function tryPaymentPages() {
    for (const url of checkoutUrls) {
      if (random.drawBoolean(probabilities.decline)) await stripe.attemptPayment(url, 'declined');
      if (random.drawBoolean(probabilities.pay)) await stripe.attemptPayment(url, 'paid');
    }
  }

  return {
    recipientName,
    checkoutUrls,
    async playRound() {
      if (hasQuit) return;
      const isCancelling = order && random.drawBoolean(probabilities.cancel);
      const appCalls = isCancelling
        ? callServer(functions.cancelMailing, { mailingId: order?.mailingId })
        : prepareOrder();
      // The payment lands before, during or after the app's calls.
      await Promise.all([appCalls, sleep(random.drawInteger(0, 2000)).then(tryPaymentPages)]);
      hasQuit = random.drawBoolean(probabilities.quit);
    },
  };
}

export type SimulatedTenant = ReturnType<typeof createSimulatedTenant>;
