import { ApiError } from '../../../../src/utils/api/ApiError';
import type { OrderContext } from './OrderContext';
import type { OrderRecord } from './record/OrderRecord';
import { readOwnOrder, updateOrder } from './record/orderStore';
import { requestStop } from './record/orderTransitions';
import { runDueAction } from './runDueAction';

/**
 * Stops an order and refunds it if it was paid. The request is stored first, so the trigger and
 * reconciliation complete it even if this call fails.
 */
export async function cancelMailing(
  context: OrderContext,
  paymentId: string,
  ownerId: string,
): Promise<OrderRecord> {
  await readOwnOrder(context, paymentId, ownerId);
  await updateOrder(context, paymentId, (current) => requestStop(current, 'cancelled'));

  const order = await runDueAction(context, paymentId).catch(async (error: unknown) => {
    const current = await readOwnOrder(context, paymentId, ownerId);
    // Once the letter is stopped, a failed refund or clean-up is no failure of the cancellation.
    if (current.stopReason) throw error;
    return current;
  });

  if (order.mailingStatus === 'draft') {
    throw new ApiError('inProgress', `Order ${paymentId} is not stopped yet`);
  }
  if (['cancelling', 'cancelled', 'failed'].includes(order.mailingStatus)) return order;
  throw new ApiError('tooLateToCancel', `mailingStatus is ${order.mailingStatus}`);
}
