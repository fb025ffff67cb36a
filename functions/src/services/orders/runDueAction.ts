import { advanceOrder } from './advanceOrder';
import type { OrderContext } from './OrderContext';
import { assertUnlocked, retryWhileLocked } from './record/orderLock';
import type { OrderRecord } from './record/OrderRecord';
import { getDueAction } from './record/orderSchedule';
import { readOrder } from './record/orderStore';

function hasDueAction(order: OrderRecord): boolean {
  return getDueAction(order) !== null;
}

/** Sends, stops, refunds or cleans up, whichever is due. Rejects if it must be repeated. */
export function runDueAction(context: OrderContext, paymentId: string): Promise<OrderRecord> {
  return retryWhileLocked(async () => {
    // A plain read does not contend with the transactions of the call that holds the lock.
    const order = await readOrder(context, paymentId);
    if (order && !hasDueAction(order)) return order;
    if (order) assertUnlocked(context, order);
    return advanceOrder(context, paymentId, hasDueAction);
  });
}
