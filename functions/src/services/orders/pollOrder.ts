import { advanceOrder } from './advanceOrder';
import type { OrderContext } from './OrderContext';
import { ProviderError } from './ProviderError';
import { isLockConflict, isLocked, runWithLock } from './record/orderLock';
import { isAwaitingHandover, type OrderRecord } from './record/OrderRecord';
import { getDueAction, getTimeoutAtMs } from './record/orderSchedule';
import { readOwnOrder } from './record/orderStore';
import { needsCheckout, openCheckout } from './steps/openCheckout';
import { syncPayment } from './steps/syncPayment';

/** The shortest time between two provider reads for one order. Webhooks are the fast path. */
const readIntervalsMs = { validation: 200, active: 3000, tracking: 60_000 };

function getReadIntervalMs(order: OrderRecord): number {
  if (needsCheckout(order)) return readIntervalsMs.validation;
  if (order.paymentStatus === 'pending' || getDueAction(order)) return readIntervalsMs.active;
  const isOpen =
    isAwaitingHandover(order) ||
    order.mailingStatus === 'handedOver' ||
    order.refundStatus === 'pending';
  return isOpen ? readIntervalsMs.tracking : Infinity;
}

function isReadDue(context: OrderContext, order: OrderRecord): boolean {
  const elapsedMs = context.clock.getNow().getTime() - (order.checkedAtMs ?? 0);
  return elapsedMs >= getReadIntervalMs(order) && !isLocked(context, order);
}

function isInPreparation({ clock }: OrderContext, order: OrderRecord): boolean {
  const hasNoPage = order.paymentStatus === 'pending' && order.checkoutId === null;
  return hasNoPage && clock.getNow().getTime() < getTimeoutAtMs(order);
}

function readProviderState(context: OrderContext, { paymentId, paymentStatus }: OrderRecord) {
  const isDue = (order: OrderRecord) => isReadDue(context, order);
  if (paymentStatus !== 'pending') return advanceOrder(context, paymentId, isDue);
  // The trigger sends the letter, so a slow partner does not delay the answer `paid`.
  return runWithLock(context, paymentId, {
    claimStep: (order) => (isDue(order) ? { checkedAtMs: context.clock.getNow().getTime() } : null),
    async runStep(order) {
      await syncPayment(context, order);
    },
  });
}

/** Answers from the record, after a throttled read from the provider that the order waits for. */
async function refreshOrder(context: OrderContext, order: OrderRecord): Promise<OrderRecord> {
  if (isInPreparation(context, order) || !isReadDue(context, order)) return order;
  const { paymentId, ownerId } = order;
  try {
    return await readProviderState(context, order);
  } catch (error) {
    if (error instanceof ProviderError) {
      context.logger.logWarning('A poll failed at a provider', { paymentId, cause: error.message });
    } else if (!isLockConflict(error)) throw error;
    return readOwnOrder(context, paymentId, ownerId);
  }
}

export async function getMailingStatus(context: OrderContext, paymentId: string, ownerId: string) {
  return refreshOrder(context, await readOwnOrder(context, paymentId, ownerId));
}

/** Like `getMailingStatus`, but also creates the payment page, or rejects if it cannot. */
export async function getPaymentStatus(context: OrderContext, paymentId: string, ownerId: string) {
  const order = await readOwnOrder(context, paymentId, ownerId);
  if (!isInPreparation(context, order)) return refreshOrder(context, order);
  if (!needsCheckout(order) || !isReadDue(context, order)) return order;
  return openCheckout(context, paymentId).catch((error: unknown) => {
    if (isLockConflict(error)) return order;
    throw error;
  });
}
