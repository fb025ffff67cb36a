import { isDeepStrictEqual } from 'node:util';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import { ApiError } from '../../../../../src/utils/api/ApiError';
import { mailingPushTypes } from '../../../../../src/utils/api/pushSchema';
import type { ServerContext } from '../../../ServerContext';
import { stageMailingPush } from '../../push/mailingPushOutbox';
import { retentionMs } from '../orderLimits';
import { applyChanges } from './applyChanges';
import type { OrderChanges, OrderRecord } from './OrderRecord';
import { getDueAction, getScheduleFields } from './orderSchedule';

export const ORDER_TASKS_COLLECTION = 'orderTasks';

/** Computes changes from the current record. It can run more than once, so it calls no provider. */
export type OrderUpdate = (
  order: OrderRecord,
  transaction: Transaction,
) => OrderChanges | Promise<OrderChanges>;

export function getOrderCollection({ firestore }: ServerContext) {
  return firestore.collection('orders') as CollectionReference<OrderRecord>;
}

export async function readOrder(context: ServerContext, paymentId: string) {
  return (await getOrderCollection(context).doc(paymentId).get()).data();
}

export async function findOrder(
  context: ServerContext,
  field: 'partnerLetterId' | 'chargeId',
  value: string,
) {
  const { docs } = await getOrderCollection(context).where(field, '==', value).limit(1).get();
  return docs[0]?.data();
}

/** Another install's order is indistinguishable from a missing one. */
export async function readOwnOrder(context: ServerContext, paymentId: string, ownerId: string) {
  const order = await readOrder(context, paymentId);
  if (order?.ownerId !== ownerId) throw new ApiError('notFound', `No order ${paymentId}`);
  return order;
}

export function writeOrder(context: ServerContext, transaction: Transaction, order: OrderRecord) {
  const document = { ...order, ...getScheduleFields(order) };
  transaction.set(getOrderCollection(context).doc(order.paymentId), document);
}

function stagePush(context: ServerContext, transaction: Transaction, order: OrderRecord) {
  const type = mailingPushTypes.find((candidate) => candidate === order.mailingStatus);
  if (!type || order.failureReason === 'cancelled') return;
  const { ownerId, mailingId, letterKind, isRegistered, amountCents, deliveredDate } = order;
  const push = { type, ownerId, mailingId, letterKind, isRegistered, amountCents, deliveredDate };
  stageMailingPush(transaction, context, push);
}

function stageTask(context: ServerContext, transaction: Transaction, { paymentId }: OrderRecord) {
  const expiresAt = new Date(context.clock.getNow().getTime() + retentionMs.task);
  const reference = context.firestore.collection(ORDER_TASKS_COLLECTION).doc();
  transaction.create(reference, { paymentId, expiresAt });
}

/** Writes `changes` together with the push and the follow-up task that they cause. */
export function stageChanges(
  context: ServerContext,
  transaction: Transaction,
  order: OrderRecord,
  changes: OrderChanges,
): OrderRecord {
  const next = applyChanges(order, changes, context.clock.getNow());
  if (isDeepStrictEqual(next, order)) return order;
  writeOrder(context, transaction, next);

  const hasStatusChanged =
    next.mailingStatus !== order.mailingStatus || next.paymentStatus !== order.paymentStatus;
  if (hasStatusChanged && next.paymentStatus === 'paid') stagePush(context, transaction, next);
  const dueAction = getDueAction(next);
  if (dueAction && (hasStatusChanged || dueAction !== getDueAction(order))) {
    stageTask(context, transaction, next);
  }
  return next;
}

/** Applies `getChanges` to the current record in a transaction and returns the result. */
export function updateOrder(
  context: ServerContext,
  paymentId: string,
  getChanges: OrderUpdate,
): Promise<OrderRecord> {
  return context.firestore.runTransaction(async (transaction) => {
    const order = (await transaction.get(getOrderCollection(context).doc(paymentId))).data();
    if (!order) throw new ApiError('notFound', `No order ${paymentId}`);
    return stageChanges(context, transaction, order, await getChanges(order, transaction));
  });
}
