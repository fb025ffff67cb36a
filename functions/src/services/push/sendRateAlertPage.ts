import { createHash } from 'node:crypto';
import { FieldPath, type DocumentReference } from 'firebase-admin/firestore';
import type { RateDrop } from '../officialData/findRateDrop';
import { getInstallations, readInstallation, type Installation } from './installationStore';
import type { PushContext } from './PushContext';
import { buildRateDropMessage } from './pushMessages';
import { pushToInstallation } from './pushToInstallation';

export const RATE_ALERT_PAGE_SIZE = 500;
/** Sent concurrently between two checkpoints, so a crash repeats at most this many pushes. */
const CHUNK_SIZE = 100;
/** Longer than the queue retries a task. */
const PAGE_RETENTION_MS = 30 * 86_400_000;

export interface RateAlertTask {
  /** Shared by all tasks of one alert. */
  alertId: string;
  rateDrop: RateDrop;
  /** The page holds the subscribers after this id. Null for the first page. */
  afterOwnerId: string | null;
}

export interface RateAlertQueue {
  /** Does nothing if a task with `taskId` was enqueued before. */
  enqueueTask(task: RateAlertTask, taskId: string): Promise<void>;
}

/** `rateAlertPages/{taskId}` fixes a page's members, so subscription changes cannot shift it. */
interface StoredPage {
  pendingOwnerIds: string[];
  /** Null on the last page. */
  lastOwnerId: string | null;
}

interface Page {
  subscribers: Installation[];
  lastOwnerId: string | null;
}

/** A hash, because Cloud Tasks slows down on ids with a common prefix. */
export function getTaskId({ alertId, afterOwnerId }: RateAlertTask): string {
  return createHash('sha256').update(`${alertId}/${afterOwnerId}`).digest('hex');
}

function isSubscriber(installation: Installation | null): installation is Installation {
  return installation?.isRateAlertEnabled === true;
}

function getOwnerIds(installations: Installation[]): string[] {
  return installations.map(({ ownerId }) => ownerId);
}

async function createPage(
  { firestore, clock }: PushContext,
  reference: DocumentReference,
  afterOwnerId: string | null,
): Promise<Page> {
  const query = getInstallations(firestore)
    .where('isRateAlertEnabled', '==', true)
    .orderBy(FieldPath.documentId())
    .limit(RATE_ALERT_PAGE_SIZE);
  const { docs } = await (afterOwnerId ? query.startAfter(afterOwnerId) : query).get();
  const subscribers = docs.map(readInstallation).filter(isSubscriber);
  const lastOwnerId = docs[RATE_ALERT_PAGE_SIZE - 1]?.id ?? null;
  const expiresAt = new Date(clock.getNow().getTime() + PAGE_RETENTION_MS);
  await reference.create({ pendingOwnerIds: getOwnerIds(subscribers), lastOwnerId, expiresAt });
  return { subscribers, lastOwnerId };
}

async function resumePage({ firestore }: PushContext, storedPage: StoredPage): Promise<Page> {
  const { pendingOwnerIds, lastOwnerId } = storedPage;
  const references = pendingOwnerIds.map((ownerId) => getInstallations(firestore).doc(ownerId));
  const snapshots = references.length > 0 ? await firestore.getAll(...references) : [];
  return { subscribers: snapshots.map(readInstallation).filter(isSubscriber), lastOwnerId };
}

/** Sends the alert to one page of subscribers. Rejects if some remain for the task's retry. */
export async function sendRateAlertPage(
  context: PushContext,
  queue: RateAlertQueue,
  task: RateAlertTask,
): Promise<void> {
  const reference = context.firestore.collection('rateAlertPages').doc(getTaskId(task));
  const storedPage = (await reference.get()).data() as StoredPage | undefined;
  const { subscribers, lastOwnerId } = storedPage
    ? await resumePage(context, storedPage)
    : await createPage(context, reference, task.afterOwnerId);

  // The next page is enqueued first, so pages run in parallel and a failing one delays no other.
  if (lastOwnerId) {
    const nextTask = { ...task, afterOwnerId: lastOwnerId };
    await queue.enqueueTask(nextTask, getTaskId(nextTask));
  }

  const pendingOwnerIds = new Set(getOwnerIds(subscribers));
  let lastError: unknown;
  async function alertSubscriber(subscriber: Installation) {
    try {
      const message = buildRateDropMessage(task.rateDrop, subscriber.language);
      await pushToInstallation(context, subscriber, message);
      pendingOwnerIds.delete(subscriber.ownerId);
    } catch (error) {
      lastError = error;
    }
  }

  for (let index = 0; index < subscribers.length; index += CHUNK_SIZE) {
    await Promise.all(subscribers.slice(index, index + CHUNK_SIZE).map(alertSubscriber));
    await reference.update({ pendingOwnerIds: [...pendingOwnerIds] });
  }
  if (pendingOwnerIds.size > 0) {
    const counts = `${pendingOwnerIds.size} of ${subscribers.length}`;
    throw new Error(`The rate alert failed for ${counts} subscribers: ${String(lastError)}`);
  }
}
