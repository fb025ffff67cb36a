import type { ServerContext } from '../../../ServerContext';
import { MAX_UNPAID_DRAFT_COUNT } from '../orderLimits';
import { getOrderCollection, updateOrder } from '../record/orderStore';
import { requestUnpaidStop } from '../record/orderTransitions';

/** Bounds the work of one request. More than one eviction lets a backlog shrink. */
const MAX_EVICTION_COUNT = 3;

/** Makes room for one more unpaid draft. It never refuses, or one script could stop all sales. */
export async function evictExcessDrafts(context: ServerContext): Promise<void> {
  const unpaidDrafts = getOrderCollection(context)
    .where('paymentStatus', '==', 'pending')
    .where('hasDraft', '==', true);
  const draftCount = (await unpaidDrafts.count().get()).data().count;
  const excessCount = draftCount + 1 - MAX_UNPAID_DRAFT_COUNT;
  if (excessCount <= 0) return;

  context.logger.logAlert('draftCapReached', 'Unpaid drafts are at their cap', { draftCount });
  const { docs } = await unpaidDrafts
    .where('checkoutId', '==', null)
    .orderBy('createdAtMs')
    .limit(Math.min(excessCount, MAX_EVICTION_COUNT))
    .get();
  for (const { id } of docs) {
    await updateOrder(context, id, (order) =>
      order.checkoutId ? {} : requestUnpaidStop(order, 'expired'),
    );
  }
}
