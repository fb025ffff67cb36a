import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { countDays } from '../../../../../src/utils/dates/isoDate';
import { addWorkingDays } from '../../../../../src/utils/dates/workingDays';
import { getZurichDate } from '../../../../../src/utils/dates/zurichTime';
import {
  HANDOVER_TIMEOUT_WORKING_DAY_COUNT,
  PREPARATION_TIMEOUT_MS,
  retentionMs,
  TRACKING_PERIOD_MS,
} from '../orderLimits';
import { isAwaitingHandover, type OrderRecord } from './OrderRecord';

const MIN_CHECK_INTERVAL_MS = millisecondsInMinute;
const MAX_ACTION_INTERVAL_MS = 15 * millisecondsInMinute;
const MAX_WAIT_INTERVAL_MS = 12 * millisecondsInHour;

/** Returns what the server must do next, or null if it waits for the payer or a provider. */
export function getDueAction(order: OrderRecord) {
  if (order.stopReason) return 'stop';
  if (order.paymentStatus === 'paid' && order.mailingStatus === 'draft') return 'send';
  if (order.refundStatus === 'pending' && !order.isRefundCreated) return 'refund';
  if (order.mailingStatus === 'failed' && order.hasDraft) return 'deleteDraft';
  return null;
}

/** Returns the time at which an order that is still unpaid or still unsent is stopped. */
export function getTimeoutAtMs(order: OrderRecord): number {
  if (order.paidAtMs !== null) {
    const paidDate = getZurichDate(new Date(order.paidAtMs));
    const timeoutDate = addWorkingDays(paidDate, HANDOVER_TIMEOUT_WORKING_DAY_COUNT);
    return order.paidAtMs + countDays(paidDate, timeoutDate) * millisecondsInDay;
  }
  if (order.checkoutId && order.checkoutExpiresAtMs) return order.checkoutExpiresAtMs;
  return order.createdAtMs + PREPARATION_TIMEOUT_MS;
}

/** The interval doubles for as long as the checks find no change. */
function getStatusCheckAtMs(order: OrderRecord): number | null {
  const lastActivityAtMs = Math.max(order.checkedAtMs ?? 0, order.changedAtMs);
  const unchangedMs = lastActivityAtMs - order.changedAtMs;
  const getBackoffAtMs = (maxIntervalMs: number) =>
    lastActivityAtMs + Math.min(Math.max(unchangedMs, MIN_CHECK_INTERVAL_MS), maxIntervalMs);

  if (getDueAction(order)) return getBackoffAtMs(MAX_ACTION_INTERVAL_MS);
  if (order.paymentStatus === 'pending' && !order.checkoutId) return getTimeoutAtMs(order);
  if (order.paymentStatus === 'pending' || isAwaitingHandover(order)) {
    return Math.min(getBackoffAtMs(MAX_WAIT_INTERVAL_MS), getTimeoutAtMs(order));
  }
  const isTracked = order.mailingStatus === 'handedOver' && unchangedMs < TRACKING_PERIOD_MS;
  const isRefundOpen = order.refundStatus === 'pending';
  return isTracked || isRefundOpen ? getBackoffAtMs(MAX_WAIT_INTERVAL_MS) : null;
}

/** Separate queues keep a backlog of abandoned or tracked orders from delaying a payer's order. */
export type OrderQueue = 'payment' | 'cleanup' | 'tracking';

function getQueue({
  paymentStatus,
  mailingStatus,
  stopReason,
  checkoutUrl,
}: OrderRecord): OrderQueue {
  if (['queued', 'handedOver'].includes(mailingStatus) && !stopReason) return 'tracking';
  return paymentStatus === 'paid' || checkoutUrl ? 'payment' : 'cleanup';
}

/** Returns the derived fields that `reconcileMailings` and the TTL policy query. */
export function getScheduleFields(order: OrderRecord) {
  const checkTimes = [getStatusCheckAtMs(order), order.draftSweepAtMs].filter(
    (timeMs) => timeMs !== null,
  );
  const isFinished = checkTimes.length === 0;
  const orderRetentionMs =
    retentionMs[order.paymentStatus === 'paid' ? 'paidOrder' : 'unpaidOrder'];
  return {
    nextCheckAtMs: isFinished ? null : Math.min(...checkTimes),
    queue: getQueue(order),
    expiresAt: isFinished ? new Date(order.changedAtMs + orderRetentionMs) : null,
  };
}
