import pMap from 'p-map';
import { advanceOrder } from './advanceOrder';
import type { OrderContext } from './OrderContext';
import { ProviderError } from './ProviderError';
import { isLockConflict } from './record/orderLock';
import type { OrderQueue } from './record/orderSchedule';
import { getOrderCollection } from './record/orderStore';

const CONCURRENCY = 8;

// Sized for about 1,000 partner requests per run. Pingen allows 1,500 in five minutes.
const batchSizes: Record<OrderQueue, number> = { payment: 150, cleanup: 150, tracking: 200 };

async function reconcileOrder(context: OrderContext, paymentId: string): Promise<void> {
  try {
    await advanceOrder(context, paymentId, () => true);
  } catch (error) {
    const fields = { paymentId, cause: String(error) };
    if (error instanceof ProviderError) {
      context.logger.logAlert('providerFailure', 'An order waits for a provider', fields);
    } else if (!isLockConflict(error)) {
      context.logger.logAlert('reconciliationFailed', 'An order could not be advanced', fields);
    }
  }
}

/** Finishes what a crash or a lost webhook left open, and ends what has timed out. */
export async function reconcileMailings(context: OrderContext): Promise<void> {
  const nowMs = context.clock.getNow().getTime();
  for (const [queue, batchSize] of Object.entries(batchSizes)) {
    const { docs } = await getOrderCollection(context)
      .where('queue', '==', queue)
      .where('nextCheckAtMs', '<=', nowMs)
      .orderBy('nextCheckAtMs')
      .limit(batchSize)
      .select()
      .get();
    await pMap(docs, ({ id }) => reconcileOrder(context, id), { concurrency: CONCURRENCY });
  }
}
