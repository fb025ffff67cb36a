import type { Firestore } from 'firebase-admin/firestore';
import { getInstallations, readInstallation, type Installation } from './installationStore';
import type { PushContext } from './PushContext';
import { buildRateDropMessage } from './pushMessages';
import { pushToInstallation } from './pushToInstallation';
import { getRateAlertPages, type RateAlertPage, type RateAlertTask } from './rateAlertPages';

/** Sent concurrently between two checkpoints, so a crash repeats at most this many pushes. */
const CHUNK_SIZE = 100;

/** Leaves out the installs that have unsubscribed since the page was stored. */
async function readSubscribers(firestore: Firestore, ownerIds: string[]): Promise<Installation[]> {
  if (ownerIds.length === 0) return [];
  const references = ownerIds.map((ownerId) => getInstallations(firestore).doc(ownerId));
  const snapshots = await firestore.getAll(...references);
  return snapshots
    .flatMap((snapshot) => readInstallation(snapshot) ?? [])
    .filter(({ isRateAlertEnabled }) => isRateAlertEnabled);
}

/** Sends the alert to one page of subscribers. Rejects if some remain for the task's retry. */
export async function sendRateAlertPage(
  context: PushContext,
  { pageId, rateDrop }: RateAlertTask,
): Promise<void> {
  const reference = getRateAlertPages(context.firestore).doc(pageId);
  const page = (await reference.get()).data() as RateAlertPage | undefined;
  const subscribers = await readSubscribers(context.firestore, page?.pendingOwnerIds ?? []);

  const pendingOwnerIds = new Set(subscribers.map(({ ownerId }) => ownerId));
  let lastError: unknown;
  async function alertSubscriber(subscriber: Installation) {
    try {
      const message = buildRateDropMessage(rateDrop, subscriber.language);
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
