import type { OrderContext } from './OrderContext';
import { runWithLock } from './record/orderLock';
import type { OrderRecord } from './record/OrderRecord';
import { advanceMailing } from './steps/advanceMailing';
import { advanceRefund } from './steps/advanceRefund';
import { deleteUnusedDrafts } from './steps/deleteUnusedDrafts';
import { syncPayment } from './steps/syncPayment';

/**
 * Takes an order as far as the providers allow, from any state in which a crash can leave it.
 * Does nothing if `isDue` rejects the current record.
 */
export function advanceOrder(
  context: OrderContext,
  paymentId: string,
  isDue: (order: OrderRecord) => boolean,
): Promise<OrderRecord> {
  return runWithLock(context, paymentId, {
    claimStep: (order) => (isDue(order) ? { checkedAtMs: context.clock.getNow().getTime() } : null),
    async runStep(claimedOrder) {
      let order = await syncPayment(context, claimedOrder);
      order = await advanceMailing(context, order);
      order = await advanceRefund(context, order);
      const changes = await deleteUnusedDrafts(context, order);
      return () => changes;
    },
  });
}
