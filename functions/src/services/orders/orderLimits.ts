import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { retentionDayCounts } from '../../../../src/utils/api/retention';

/** Per install and Zurich calendar day. */
export const dailyLimits = { paymentCount: 30, draftCount: 20 };

/** Across all installs. Beyond it, the oldest drafts without a payment page are evicted. */
export const MAX_UNPAID_DRAFT_COUNT = 1000;

/** Also the timeout of the callable functions, so that no call outlives its lock. */
export const LOCK_LIFETIME_SECONDS = 90;

export const CHECKOUT_LIFETIME_MS = 35 * millisecondsInMinute;
/** Stripe refuses a session that expires within 30 minutes. One more covers clock skew. */
export const MIN_CHECKOUT_LIFETIME_MS = 31 * millisecondsInMinute;
/** The time in which a new order must reach its payment page. */
export const PREPARATION_TIMEOUT_MS = millisecondsInHour;
export const HANDOVER_TIMEOUT_WORKING_DAY_COUNT = 2;
/** The time after that timeout in which the partner must have confirmed the cancellation. */
export const STOP_TIMEOUT_MS = 15 * millisecondsInMinute;
/** The time after which an upload with an unknown outcome has either arrived or never will. */
export const DRAFT_SWEEP_DELAY_MS = 10 * millisecondsInMinute;
/** How long a handed-over letter is polled in case its webhooks were lost. */
export const TRACKING_PERIOD_MS = 30 * millisecondsInDay;

export const retentionMs = {
  paidOrder: retentionDayCounts.paidOrder * millisecondsInDay,
  unpaidOrder: retentionDayCounts.unpaidOrder * millisecondsInDay,
  liveOrderReference: retentionDayCounts.liveOrderReference * millisecondsInDay,
  quota: 2 * millisecondsInDay,
  task: 7 * millisecondsInDay,
};
