import { maxPageCounts } from '../../../../../src/utils/api/endpoints';
import type { FailureReason } from '../../../../../src/utils/api/orderSchema';
import { paymentTexts } from '../../../locales/payment/paymentTexts';
import type { OrderContext } from '../OrderContext';
import { CHECKOUT_LIFETIME_MS, MIN_CHECKOUT_LIFETIME_MS } from '../orderLimits';
import type { PartnerLetter } from '../PostalPartner';
import { getProviderKey } from '../record/orderIds';
import { runWithLock } from '../record/orderLock';
import type { OrderChanges, OrderRecord } from '../record/OrderRecord';
import type { OrderUpdate } from '../record/orderStore';
import { requestUnpaidStop } from '../record/orderTransitions';

export function needsCheckout(order: OrderRecord): boolean {
  return order.paymentStatus === 'pending' && order.hasDraft && order.checkoutId === null;
}

function getRejectionReason(order: OrderRecord, draft: PartnerLetter): FailureReason | null {
  if (draft.state === 'deleted' || draft.state === 'terminated') return 'documentRejected';
  if ((draft.pageCount ?? 0) > maxPageCounts[order.letterKind]) return 'tooManyPages';
  return draft.refusalReason;
}

/** Keeps the stored expiry, and with it the provider key, for as long as Stripe accepts it. */
function getExpiryChanges(order: OrderRecord, nowMs: number): OrderChanges {
  if ((order.checkoutExpiresAtMs ?? 0) - nowMs >= MIN_CHECKOUT_LIFETIME_MS) return {};
  const checkoutExpiresAtMs = nowMs + CHECKOUT_LIFETIME_MS;
  return { checkoutExpiresAtMs, keyGeneration: order.keyGeneration + 1 };
}

async function createCheckout(
  { paymentProvider, postalPartner }: OrderContext,
  order: OrderRecord,
): Promise<OrderUpdate | void> {
  const { partnerLetterId, checkoutExpiresAtMs: expiresAtMs, paymentId, language } = order;
  if (!partnerLetterId || !expiresAtMs) throw new Error(`Order ${paymentId} has no claimed draft`);

  const draft = await postalPartner.getLetter(partnerLetterId);
  const rejectionReason = getRejectionReason(order, draft);
  if (rejectionReason) return (current) => requestUnpaidStop(current, rejectionReason);
  if (draft.state !== 'valid' || draft.pageCount === null) return;

  const texts = paymentTexts[language];
  const mailClass = order.isRegistered ? texts.registeredMail : texts.priorityMail;
  const checkout = await paymentProvider.startPayment({
    paymentId,
    language,
    expiresAtMs,
    reference: order.reference,
    amountCents: order.amountCents,
    productName: `${texts.letterNames[order.letterKind]} (${mailClass})`,
    idempotencyKey: getProviderKey(order, 'checkout'),
  });
  if (checkout.status !== 'open') return;
  // If the order ended meanwhile, the URL is dropped. Nobody knows it, so nobody can pay it.
  return (current) =>
    needsCheckout(current) ? { checkoutId: checkout.checkoutId, checkoutUrl: checkout.url } : {};
}

/** Creates the payment page once the partner has validated the draft, or fails the order. */
export function openCheckout(context: OrderContext, paymentId: string): Promise<OrderRecord> {
  const nowMs = context.clock.getNow().getTime();
  return runWithLock(context, paymentId, {
    claimStep: (order) =>
      needsCheckout(order) ? { checkedAtMs: nowMs, ...getExpiryChanges(order, nowMs) } : null,
    runStep: (order) => createCheckout(context, order),
  });
}
