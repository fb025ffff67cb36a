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
const readIntervalsMs = { validation: 500, active: 3000, tracking: 60_000 };

function getReadIntervalMs(order: OrderRecord): number {
  if (needsCheckout(order)) return readIntervalsMs.validation;
  if (order.paymentStatus === 'pending' || getDueAction(order)) return readIntervalsMs.active;
  const isOpen =
    isAwaitingHandover(order) ||
    order.mailingStatus === 'handedOver' ||
    order.refundStatus === 'pending';
  return isOpen ? readIntervalsMs.tracking : Infinity;
}

function refreshOrder(context: OrderContext, order: OrderRecord): Promise<OrderRecord> | null {
  const { paymentId } = order;
  const nowMs = context.clock.getNow().getTime();
  const isReadDue = (current: OrderRecord) =>
    nowMs - (current.checkedAtMs ?? 0) >= getReadIntervalMs(current);

  if (isLocked(context, order) || !isReadDue(order)) return null;
  if (order.paymentStatus !== 'pending') return advanceOrder(context, paymentId, isReadDue);
  if (!order.checkoutId && nowMs < getTimeoutAtMs(order)) {
    return needsCheckout(order) ? openCheckout(context, paymentId) : null;
  }
  // The trigger sends the letter, so a slow partner does not delay the answer `paid`.
  return runWithLock(context, paymentId, {
    claimStep: (current) => (isReadDue(current) ? { checkedAtMs: nowMs } : null),
    runStep: async (claimedOrder) => void (await syncPayment(context, claimedOrder)),
  });
}

/** Answers a poll from the record, after a throttled read from the provider that it waits for. */
export async function pollOrder(
  context: OrderContext,
  paymentId: string,
  ownerId: string,
): Promise<OrderRecord> {
  const order = await readOwnOrder(context, paymentId, ownerId);
  try {
    return (await refreshOrder(context, order)) ?? order;
  } catch (error) {
    // Without a payment page the tenant cannot continue, so that failure is reported.
    const isProviderFailureTolerable = error instanceof ProviderError && !needsCheckout(order);
    if (!isProviderFailureTolerable && !isLockConflict(error)) throw error;
    context.logger.logWarning('A poll is answered from the record', {
      paymentId,
      cause: String(error),
    });
    return readOwnOrder(context, paymentId, ownerId);
  }
}
