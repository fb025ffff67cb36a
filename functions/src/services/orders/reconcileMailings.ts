import pMap from 'p-map';
import { advanceOrder } from './advanceOrder';
import type { OrderContext } from './OrderContext';
import { ProviderError } from './ProviderError';
import { isLockConflict } from './record/orderLock';
import { getOrderCollection } from './record/orderStore';

const CONCURRENCY = 8;

// Orders with money or data at stake go first, so that a tracking backlog cannot delay them.
// The batch sizes keep a run within Pingen's 300 requests per minute.
const queues = [
  { isTracking: false, batchSize: 150 },
  { isTracking: true, batchSize: 250 },
];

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
  for (const { isTracking, batchSize } of queues) {
    const { docs } = await getOrderCollection(context)
      .where('isTracking', '==', isTracking)
      .where('nextCheckAtMs', '<=', nowMs)
      .orderBy('nextCheckAtMs')
      .limit(batchSize)
      .select()
      .get();
    await pMap(docs, ({ id }) => reconcileOrder(context, id), { concurrency: CONCURRENCY });
  }
}
