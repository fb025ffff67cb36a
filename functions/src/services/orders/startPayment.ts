import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { ApiError } from '../../../../src/utils/api/ApiError';
import type { EndpointRequest } from '../../../../src/utils/api/endpoints';
import { isStoredRateStale } from '../officialData/officialDataStore';
import type { OrderContext } from './OrderContext';
import { retentionMs } from './orderLimits';
import { createOrderRecord } from './record/createOrderRecord';
import { checkDailyQuota } from './record/dailyQuota';
import { hashOwnedId } from './record/orderIds';
import type { OrderRecord } from './record/OrderRecord';
import { getOrderCollection, stageChanges, writeOrder } from './record/orderStore';
import { requestStop } from './record/orderTransitions';
import { syncPayment } from './steps/syncPayment';

const orderTermNames = ['letterId', 'letterKind', 'isRegistered', 'amountCents'] as const;

/** `isBlocking` marks the letter's previous order, whose payment page must be closed first. */
interface Registration {
  order: OrderRecord;
  isBlocking: boolean;
}

function assertSameTerms(storedOrder: OrderRecord, newOrder: OrderRecord): void {
  const name = orderTermNames.find((termName) => storedOrder[termName] !== newOrder[termName]);
  if (name) throw new ApiError('conflict', `idempotencyKey was used with another ${name}`);
}

async function registerOrder(
  context: OrderContext,
  transaction: Transaction,
  newOrder: OrderRecord,
  isRateStale: boolean,
): Promise<Registration> {
  const { ownerId, letterId, paymentId } = newOrder;
  const readOrder = async (id: string) =>
    (await transaction.get(getOrderCollection(context).doc(id))).data();

  const storedOrder = await readOrder(paymentId);
  if (storedOrder) {
    assertSameTerms(storedOrder, newOrder);
    return { order: storedOrder, isBlocking: false };
  }

  const livePath = `liveOrders/${hashOwnedId(ownerId, letterId)}`;
  const liveReference = context.firestore.doc(livePath) as DocumentReference<{
    paymentId: string;
    expiresAt: Date;
  }>;
  const previousId = (await transaction.get(liveReference)).data()?.paymentId;
  const previousOrder = previousId ? await readOrder(previousId) : undefined;
  if (previousOrder?.paymentStatus === 'paid') return { order: previousOrder, isBlocking: false };

  if (isRateStale) throw new ApiError('rateStale', 'A due reference rate is not stored yet');
  const countPayment = await checkDailyQuota(context, transaction, ownerId, 'paymentCount');
  if (previousOrder) {
    const changes = requestStop(previousOrder, 'superseded');
    const order = stageChanges(context, transaction, previousOrder, changes);
    if (order.paymentStatus === 'pending') return { order, isBlocking: true };
  }

  countPayment();
  writeOrder(context, transaction, newOrder);
  const expiresAt = new Date(newOrder.createdAtMs + retentionMs.liveOrderReference);
  transaction.set(liveReference, { paymentId, expiresAt });
  return { order: newOrder, isBlocking: false };
}

/** Creates the letter's only payable order, or returns the order that already paid for it. */
export async function startPayment(
  context: OrderContext,
  request: EndpointRequest<'startPayment'>,
  ownerId: string,
): Promise<OrderRecord> {
  const newOrder = createOrderRecord(request, ownerId, context.clock.getNow().getTime());
  const isRateStale = request.letterKind === 'request' && (await isStoredRateStale(context));
  const runRegistration = () =>
    context.firestore.runTransaction((transaction) =>
      registerOrder(context, transaction, newOrder, isRateStale),
    );

  const firstResult = await runRegistration();
  if (!firstResult.isBlocking) return firstResult.order;

  await syncPayment(context, firstResult.order);
  const secondResult = await runRegistration();
  if (!secondResult.isBlocking) return secondResult.order;
  throw new ApiError('inProgress', `Order ${secondResult.order.paymentId} is still payable`);
}
