import type { OrderContext } from './OrderContext';
import type { PaymentEvent } from './PaymentProvider';
import { findOrder, readOrder, updateOrder } from './record/orderStore';
import { recordRefund } from './steps/advanceRefund';
import { recordLetter } from './steps/syncLetter';
import { recordCheckout } from './steps/syncPayment';

/** Refund events can arrive in any order, so the current status is read from the processor. */
async function syncRefund(context: OrderContext, chargeId: string): Promise<void> {
  const order = await findOrder(context, 'chargeId', chargeId);
  if (!order) return;
  const charge = { paymentId: order.paymentId, chargeId, amountCents: order.amountCents };
  await recordRefund(context, charge, await context.paymentProvider.getRefundStatus(charge));
}

/** Only records the event, because the processor holds the payer's redirect until it returns. */
export async function recordPaymentEvent(
  context: OrderContext,
  event: PaymentEvent,
): Promise<void> {
  if (event.kind === 'ignored') return;
  if (event.kind === 'refundChanged') return syncRefund(context, event.chargeId);
  if (event.kind === 'disputeCreated') {
    const { chargeId } = event;
    return context.logger.logAlert('paymentDisputed', 'A payer disputes a charge', { chargeId });
  }
  const order = await readOrder(context, event.paymentId);
  if (!order) return;
  if (event.kind === 'checkoutChanged') await recordCheckout(context, order, event.checkout);
  else await updateOrder(context, order.paymentId, () => ({ isDeclined: true }));
}

/** The partner's webhooks carry no timestamp and can be replayed, so they only prompt a read. */
export async function recordPostalEvent(
  context: OrderContext,
  { letterId }: { letterId: string | null },
): Promise<void> {
  if (!letterId) return;
  const [order, letter] = await Promise.all([
    findOrder(context, 'partnerLetterId', letterId),
    context.postalPartner.getLetter(letterId),
  ]);
  if (order) await recordLetter(context, order.paymentId, letter);
}
