import type { Firestore, Timestamp, Transaction } from 'firebase-admin/firestore';
import type { MailingPushType } from '../../../../src/utils/api/pushSchema';
import type { IsoDate } from '../../../../src/utils/dates/isoDate';
import type { LetterKind } from '../../../../src/utils/prices';
import type { ServerContext } from '../../ServerContext';

export const PENDING_PUSH_COLLECTION = 'pendingPushes';
/** The sweep leaves a new push to its trigger for this long. */
const SWEEP_DELAY_MS = 60_000;

export interface MailingPush {
  type: MailingPushType;
  ownerId: string;
  mailingId: string;
  letterKind: LetterKind;
  isRegistered: boolean;
  /** The amount that a `failed` push names as the refund. */
  amountCents: number;
  deliveredDate: IsoDate | null;
}

export interface PendingPush extends MailingPush {
  stagedAt: Timestamp;
  /** The earliest time at which the sweep retries this push. */
  retryAt: Timestamp;
}

export function getPendingPushes(firestore: Firestore) {
  return firestore.collection(PENDING_PUSH_COLLECTION);
}

/**
 * Adds a push to the outbox in the transaction that changes the mailing's status. It only writes,
 * so it may follow the transaction's other writes. Repeated and reordered calls are safe.
 */
export function stageMailingPush(
  transaction: Transaction,
  { firestore, clock }: Pick<ServerContext, 'firestore' | 'clock'>,
  push: MailingPush,
): void {
  // Priority mail is not tracked, so a delivery event tells the tenant only that it was posted.
  const type = push.type === 'delivered' && !push.isRegistered ? 'handedOver' : push.type;
  const stagedAt = clock.getNow();
  transaction.set(getPendingPushes(firestore).doc(`${push.mailingId}-${type}`), {
    ...push,
    type,
    stagedAt,
    retryAt: new Date(stagedAt.getTime() + SWEEP_DELAY_MS),
  });
}
