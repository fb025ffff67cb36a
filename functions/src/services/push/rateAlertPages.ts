import type { Firestore } from 'firebase-admin/firestore';
import type { RateDrop } from '../officialData/findRateDrop';

export interface RateAlertTask {
  pageId: string;
  rateDrop: RateDrop;
}

export interface RateAlertQueue {
  /** Does nothing if a task with the same `pageId` was enqueued before. */
  enqueueTask(task: RateAlertTask): Promise<void>;
}

/** `rateAlertPages/{pageId}`: the subscribers of one task who still need the push. */
export interface RateAlertPage {
  pendingOwnerIds: string[];
}

export function getRateAlertPages(firestore: Firestore) {
  return firestore.collection('rateAlertPages');
}
