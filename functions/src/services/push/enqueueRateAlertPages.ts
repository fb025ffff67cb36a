import { createHash } from 'node:crypto';
import { FieldPath, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { ServerContext } from '../../ServerContext';
import type { RateDrop } from '../officialData/findRateDrop';
import { getInstallations } from './installationStore';
import { getRateAlertPages, type RateAlertQueue } from './rateAlertPages';

export const RATE_ALERT_PAGE_SIZE = 500;
/** Longer than the platform retries an event or a task. */
const RETENTION_MS = 30 * 86_400_000;

/** `rateAlertScans/{alertId}`: how far the subscribers have been divided into pages. */
interface ScanCheckpoint {
  pageId: string;
  lastOwnerId: string;
}

/** A hash, because Cloud Tasks slows down on ids with a common prefix. */
function getPageId(alertId: string, afterOwnerId: string | undefined): string {
  return createHash('sha256')
    .update(`${alertId}/${afterOwnerId ?? ''}`)
    .digest('hex');
}

/** Yields the subscribers' ids in ascending order, with one page in memory. */
async function* streamPages(firestore: Firestore, afterOwnerId: string | undefined) {
  const query = getInstallations(firestore)
    .where('isRateAlertEnabled', '==', true)
    .orderBy(FieldPath.documentId())
    .select();
  const stream = (afterOwnerId ? query.startAfter(afterOwnerId) : query).stream();
  let ownerIds: string[] = [];
  for await (const { id } of stream as unknown as AsyncIterable<QueryDocumentSnapshot>) {
    ownerIds.push(id);
    if (ownerIds.length < RATE_ALERT_PAGE_SIZE) continue;
    yield { ownerIds, lastOwnerId: id };
    ownerIds = [];
  }
  const lastOwnerId = ownerIds.at(-1);
  if (lastOwnerId) yield { ownerIds, lastOwnerId };
}

/** Enqueues one task for each page of subscribers. A repeated call continues at the checkpoint. */
export async function enqueueRateAlertPages(
  { firestore, clock }: ServerContext,
  queue: RateAlertQueue,
  { alertId, rateDrop }: { alertId: string; rateDrop: RateDrop },
): Promise<void> {
  const scanReference = firestore.collection('rateAlertScans').doc(alertId);
  let checkpoint = (await scanReference.get()).data() as ScanCheckpoint | undefined;
  // A crash may have come between storing the last page and enqueuing it.
  if (checkpoint) await queue.enqueueTask({ pageId: checkpoint.pageId, rateDrop });

  const expiresAt = new Date(clock.getNow().getTime() + RETENTION_MS);
  for await (const { ownerIds, lastOwnerId } of streamPages(firestore, checkpoint?.lastOwnerId)) {
    const pageId = getPageId(alertId, checkpoint?.lastOwnerId);
    checkpoint = { pageId, lastOwnerId };
    // Of two concurrent scans, `create` lets only one continue.
    await firestore
      .batch()
      .create(getRateAlertPages(firestore).doc(pageId), { pendingOwnerIds: ownerIds, expiresAt })
      .set(scanReference, { ...checkpoint, expiresAt })
      .commit();
    await queue.enqueueTask({ pageId, rateDrop });
  }
}
