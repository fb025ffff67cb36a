import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { PUSH_TTL_MS } from '../../providers/push/PushSender';
import { getPendingPushes, type PendingPush } from './mailingPushOutbox';
import type { PushContext } from './PushContext';
import { sendPendingPush } from './sendPendingPush';

const BATCH_SIZE = 1000;
const SEND_CONCURRENCY = 25;
const RETRY_INTERVAL_MS = 4 * 60_000;
const ALERT_AGE_MS = 3_600_000;

/** Returns true if the push is still pending and old enough to alert the operator. */
async function retryPush(context: PushContext, snapshot: QueryDocumentSnapshot): Promise<boolean> {
  const push = snapshot.data() as PendingPush;
  const fields = { mailingId: push.mailingId, type: push.type };
  const nowMs = context.clock.getNow().getTime();
  const ageMs = nowMs - push.stagedAt.toMillis();
  if (ageMs > PUSH_TTL_MS) {
    context.logger.logWarning('A pending push expired unsent', fields);
    await snapshot.ref.delete();
    return false;
  }

  try {
    // Moving `retryAt` first keeps failing entries from filling every batch.
    await snapshot.ref.update({ retryAt: new Date(nowMs + RETRY_INTERVAL_MS) });
    await sendPendingPush(context, snapshot.ref, push);
    return false;
  } catch (error) {
    context.logger.logWarning('A pending push failed', { ...fields, error: String(error) });
    return ageMs >= ALERT_AGE_MS;
  }
}

/** Sends what the outbox trigger has left behind. */
export async function retryPendingPushes(context: PushContext): Promise<void> {
  const { docs } = await getPendingPushes(context.firestore)
    .where('retryAt', '<=', context.clock.getNow())
    .orderBy('retryAt')
    .limit(BATCH_SIZE)
    .get();
  const results = await pMap(docs, (snapshot) => retryPush(context, snapshot), {
    concurrency: SEND_CONCURRENCY,
  });
  const overdueCount = results.filter((isOverdue) => isOverdue).length;
  if (overdueCount > 0) {
    context.logger.logAlert('pushOverdue', 'Pushes have been failing for an hour', {
      overdueCount,
    });
  }
}
