import type { OrderContext } from '../OrderContext';
import type { Checkout } from '../PaymentProvider';
import type { OrderRecord } from '../record/OrderRecord';
import { getTimeoutAtMs } from '../record/orderSchedule';
import { updateOrder } from '../record/orderStore';
import { applyCheckout, isAmountCorrect, requestUnpaidStop } from '../record/orderTransitions';

export function recordCheckout(context: OrderContext, order: OrderRecord, checkout: Checkout) {
  const { paymentId } = order;
  const isUnexpectedPayment =
    checkout.status === 'paid' &&
    (checkout.checkoutId !== order.checkoutId ||
      !isAmountCorrect(order, checkout) ||
      order.paymentStatus === 'failed');
  if (isUnexpectedPayment) {
    const fields = { paymentId, chargeId: checkout.chargeId };
    context.logger.logAlert('unexpectedPayment', 'A payment does not match its order', fields);
  }
  return updateOrder(context, paymentId, (current) => applyCheckout(current, checkout));
}

/**
 * Reads the payment page of an unpaid order, or closes it if the order is stopped or timed out.
 * Both provider calls are repeatable, so it needs no lock.
 */
export async function syncPayment(context: OrderContext, order: OrderRecord): Promise<OrderRecord> {
  const { paymentProvider, clock } = context;
  if (order.paymentStatus !== 'pending') return order;

  const hasTimedOut = clock.getNow().getTime() >= getTimeoutAtMs(order);
  const current = hasTimedOut
    ? await updateOrder(context, order.paymentId, (latest) => requestUnpaidStop(latest, 'expired'))
    : order;
  if (!current.checkoutId) return current;

  const checkout = current.stopReason
    ? await paymentProvider.expirePayment(current.checkoutId)
    : await paymentProvider.getPaymentStatus(current.checkoutId);
  return recordCheckout(context, current, checkout);
}
