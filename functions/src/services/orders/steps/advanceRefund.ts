import type { RefundStatus } from '../../../../../src/utils/api/orderSchema';
import type { OrderContext } from '../OrderContext';
import type { Charge } from '../PaymentProvider';
import { getProviderKey } from '../record/orderIds';
import type { OrderRecord } from '../record/OrderRecord';
import { updateOrder } from '../record/orderStore';
import { applyRefund } from '../record/orderTransitions';

export function recordRefund(context: OrderContext, charge: Charge, refundStatus: RefundStatus) {
  const { paymentId, chargeId } = charge;
  if (refundStatus === 'failed') {
    context.logger.logAlert('refundFailed', 'A refund needs the operator', { paymentId, chargeId });
  }
  return updateOrder(context, paymentId, (current) => applyRefund(current, refundStatus));
}

/** Creates the due refund unless the processor already has one. The caller holds the lock. */
export async function advanceRefund(
  context: OrderContext,
  order: OrderRecord,
): Promise<OrderRecord> {
  const { paymentId, chargeId, amountCents } = order;
  if (order.refundStatus !== 'pending' || !chargeId) return order;

  const { paymentProvider } = context;
  const charge = { paymentId, chargeId, amountCents };
  const existingStatus = await paymentProvider.getRefundStatus(charge);
  const refundStatus =
    existingStatus === 'none'
      ? await paymentProvider.refundPayment(charge, getProviderKey(order, 'refund'))
      : existingStatus;
  return recordRefund(context, charge, refundStatus);
}
