import { advanceOrder } from './advanceOrder';
import type { OrderContext } from './OrderContext';
import { retryWhileLocked } from './record/orderLock';
import type { OrderRecord } from './record/OrderRecord';
import { getDueAction } from './record/orderSchedule';

/** Sends, stops, refunds or cleans up, whichever is due. Rejects if it must be repeated. */
export function runDueAction(context: OrderContext, paymentId: string): Promise<OrderRecord> {
  return retryWhileLocked(() =>
    advanceOrder(context, paymentId, (order) => getDueAction(order) !== null),
  );
}
