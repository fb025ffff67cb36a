import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';
import type { MailingPushType } from '../../../../src/utils/api/pushSchema';
import { getInstallations, readInstallation, type Installation } from './installationStore';
import type { MailingPush } from './mailingPushOutbox';
import type { PushContext } from './PushContext';
import { buildMailingMessage } from './pushMessages';
import { pushToInstallation } from './pushToInstallation';

/** Longer than the timeout of every function that sends, so a running send keeps its lock. */
const PUSH_LOCK_DURATION_MS = 150_000;
/** Longer than any provider repeats a webhook. */
const STATE_RETENTION_MS = 90 * 86_400_000;

/** A push is never sent after one of a higher rank. */
const pushRanks: Record<MailingPushType, number> = {
  handedOver: 1,
  delivered: 2,
  returned: 3,
  failed: 3,
};

/** `pushStates/{mailingId}`: the highest-ranked push whose sending has started. */
interface PushState {
  type: MailingPushType;
  isSent: boolean;
  lockedUntil: Timestamp | null;
}

export class MailingLockedError extends Error {
  override readonly name = 'MailingLockedError';
}

function isObsolete(type: MailingPushType, state: PushState): boolean {
  return type === state.type ? state.isSent : pushRanks[type] <= pushRanks[state.type];
}

function getStateReference({ firestore }: PushContext, { mailingId }: MailingPush) {
  return firestore.collection('pushStates').doc(mailingId);
}

/** Locks the mailing and returns the recipient, or returns null if there is nothing to send. */
function claimPush(
  context: PushContext,
  reference: DocumentReference,
  push: MailingPush,
): Promise<Installation | null> {
  const { firestore, clock } = context;
  const stateReference = getStateReference(context, push);
  return firestore.runTransaction(async (transaction) => {
    const [pendingSnapshot, stateSnapshot, installationSnapshot] = await transaction.getAll(
      reference,
      stateReference,
      getInstallations(firestore).doc(push.ownerId),
    );
    if (!pendingSnapshot?.exists) return null;
    const state = stateSnapshot?.data() as PushState | undefined;
    const installation = installationSnapshot && readInstallation(installationSnapshot);
    if (!installation || (state && isObsolete(push.type, state))) {
      transaction.delete(reference);
      return null;
    }

    const nowMs = clock.getNow().getTime();
    if (state?.lockedUntil && state.lockedUntil.toMillis() > nowMs) {
      throw new MailingLockedError(`mailingId ${push.mailingId} is sending its ${state.type} push`);
    }
    transaction.set(stateReference, {
      type: push.type,
      isSent: false,
      lockedUntil: new Date(nowMs + PUSH_LOCK_DURATION_MS),
      expiresAt: new Date(nowMs + STATE_RETENTION_MS),
    });
    return installation;
  });
}

/**
 * Sends one outbox entry and deletes it. Rejects, keeping the entry, if it must be tried again.
 * After a crash between sending and deleting, the repeated push replaces the first on the device.
 */
export async function sendPendingPush(
  context: PushContext,
  reference: DocumentReference,
  push: MailingPush,
): Promise<void> {
  const installation = await claimPush(context, reference, push);
  if (!installation) return;

  const stateReference = getStateReference(context, push);
  try {
    const message = buildMailingMessage(push, installation.language);
    await pushToInstallation(context, installation, message);
  } catch (error) {
    await stateReference.update({ lockedUntil: null });
    throw error;
  }
  await context.firestore
    .batch()
    .update(stateReference, { isSent: true, lockedUntil: null })
    .delete(reference)
    .commit();
}
