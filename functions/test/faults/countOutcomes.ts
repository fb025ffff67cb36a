import type { OrderServer } from '../orders/support/startOrderServer';
import type { SimulatedTenant } from './createSimulatedTenant';

/** Counts on the fakes, by payment page and printed address, so it does not trust the server. */
function countTenantEffects({ stripe, pingen }: OrderServer, tenant: SimulatedTenant) {
  const charges = stripe
    .listSessions()
    .filter(({ url, status }) => status === 'complete' && tenant.checkoutUrls.has(url));
  const refunds = charges.flatMap((charge) => charge.refunds);
  const mailings = pingen
    .listLetters()
    .filter(({ isMailing, recipient }) => isMailing && recipient?.startsWith(tenant.recipientName));
  return {
    chargeCount: charges.length,
    refundCount: refunds.filter(({ status }) => status === 'succeeded').length,
    mailingCount: mailings.length,
  };
}

/** Counts the records that are unfinished or would tell the tenant something untrue. */
async function countWrongRecords({ firestore, stripe, pingen }: OrderServer) {
  const [sessions, letters] = [stripe.listSessions(), pingen.listLetters()];
  const { docs } = await firestore.collection('orders').get();
  return docs.filter((document) => {
    const order = document.data();
    const charge = sessions.find(
      ({ paymentId, status }) => paymentId === order.paymentId && status === 'complete',
    );
    const isMailed = letters.some(
      ({ fileName, isMailing }) => isMailing && fileName.startsWith(order.mailingId),
    );
    return (
      order.expiresAt === null ||
      order.envelope !== null ||
      (order.paymentStatus === 'paid') !== Boolean(charge) ||
      (order.refundStatus === 'refunded') !== Boolean(charge?.refunds.length) ||
      (order.sentDate !== null) !== isMailed
    );
  }).length;
}

export async function countOutcomes(server: OrderServer, tenants: SimulatedTenant[]) {
  const effects = tenants.map((tenant) => countTenantEffects(server, tenant));
  const countTenants = (predicate: (effect: (typeof effects)[number]) => boolean) =>
    effects.filter(predicate).length;
  const { mailingCount, draftCount } = server.pingen.getCounts();
  return {
    ...server.stripe.getCounts(),
    mailingCount,
    doubleChargeCount: countTenants((effect) => effect.chargeCount > 1),
    doubleMailingCount: countTenants((effect) => effect.mailingCount > 1),
    unfulfilledPaymentCount: countTenants(
      (effect) => effect.chargeCount > effect.mailingCount + effect.refundCount,
    ),
    unpaidMailingCount: countTenants(
      (effect) => effect.mailingCount > effect.chargeCount - effect.refundCount,
    ),
    leftoverDraftCount: draftCount,
    wrongRecordCount: await countWrongRecords(server),
  };
}

export type Outcomes = Awaited<ReturnType<typeof countOutcomes>>;
