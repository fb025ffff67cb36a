import type { OrderContext } from '../OrderContext';
import { STOP_TIMEOUT_MS } from '../orderLimits';
import { markSubmitted } from '../record/letterTransitions';
import { getProviderKey } from '../record/orderIds';
import { isAwaitingHandover, type OrderRecord } from '../record/OrderRecord';
import { getTimeoutAtMs } from '../record/orderSchedule';
import { updateOrder } from '../record/orderStore';
import { requestStop } from '../record/orderTransitions';
import { stopLetter } from './stopLetter';
import { syncLetter } from './syncLetter';

async function sendDraft(context: OrderContext, order: OrderRecord, letterId: string) {
  const { paymentId, envelope } = order;
  const idempotencyKey = getProviderKey(order, 'send');
  const result = await context.postalPartner.sendLetter({ letterId, envelope, idempotencyKey });
  if (result === 'accepted') return updateOrder(context, paymentId, markSubmitted);
  context.logger.logAlert('sendRefused', 'The partner refused a validated letter', { paymentId });
  return updateOrder(context, paymentId, (current) => requestStop(current, 'partnerFailure'));
}

/**
 * Sends, tracks or stops a paid letter. It always reads the letter first, so an earlier attempt
 * with an unknown outcome is never repeated blindly. The caller holds the lock.
 */
export async function advanceMailing(
  context: OrderContext,
  claimedOrder: OrderRecord,
): Promise<OrderRecord> {
  const { paymentId, partnerLetterId: letterId, mailingStatus } = claimedOrder;
  const isOpen = isAwaitingHandover(claimedOrder) || mailingStatus === 'handedOver';
  if (!isOpen || !letterId) return claimedOrder;

  const { order: syncedOrder, letter } = await syncLetter(context, paymentId, letterId);
  let order = syncedOrder;
  const overdueMs = context.clock.getNow().getTime() - getTimeoutAtMs(order);
  if (isAwaitingHandover(order) && overdueMs >= 0) {
    order = await updateOrder(context, paymentId, (current) => requestStop(current, 'timedOut'));
  }
  if (order.mailingStatus === 'draft' && !order.stopReason && letter.state === 'valid') {
    order = await sendDraft(context, order, letterId);
  }
  if (order.stopReason) order = await stopLetter(context, paymentId, letterId, letter);

  if (isAwaitingHandover(order) && overdueMs >= STOP_TIMEOUT_MS) {
    const fields = { paymentId, partnerStatus: letter.rawStatus };
    context.logger.logAlert('mailingStuck', 'An overdue letter cannot be cancelled', fields);
  }
  return order;
}
