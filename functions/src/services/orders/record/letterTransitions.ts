import type { PartnerLetter } from '../PostalPartner';
import { isAwaitingHandover, type OrderChanges, type OrderRecord } from './OrderRecord';
import { endOrder, requestStop } from './orderTransitions';

/** Records that the partner has accepted the send instruction. */
export function markSubmitted(order: OrderRecord): OrderChanges {
  if (order.mailingStatus !== 'draft') return {};
  const mailingStatus = order.stopReason === 'cancelled' ? 'cancelling' : 'queued';
  return { mailingStatus, hasDraft: false };
}

function markMailed(
  mailingStatus: 'handedOver' | 'delivered' | 'returned',
  letter: PartnerLetter,
): OrderChanges {
  return {
    mailingStatus,
    stopReason: null,
    hasDraft: false,
    sentDate: letter.sentDate,
    deliveredDate: letter.deliveredDate,
    endedDate: letter.returnedDate,
    returnReason: letter.returnReason,
  };
}

function getStatusChanges(order: OrderRecord, letter: PartnerLetter): OrderChanges {
  const { state } = letter;
  if (state === 'handedOver' || state === 'delivered' || state === 'returned') {
    const canAdvance =
      isAwaitingHandover(order) ||
      order.mailingStatus === 'handedOver' ||
      order.mailingStatus === state;
    return canAdvance ? markMailed(state, letter) : {};
  }
  if (!isAwaitingHandover(order)) return {};

  const endChanges = { ...endOrder(order, order.stopReason ?? 'partnerFailure'), hasDraft: false };
  switch (state) {
    case 'inProduction':
    case 'onHold':
    case 'cancelling':
      return markSubmitted(order);
    case 'terminated':
      return endChanges;
    case 'deleted':
      // A submitted letter that nobody stopped should exist, so its absence waits for the timeout.
      return order.mailingStatus === 'draft' || order.stopReason ? endChanges : {};
    case 'refused':
      return requestStop(order, 'partnerFailure');
    case 'validating':
    case 'valid':
    case 'unknown':
      return {};
  }
}

/** Applies the partner's report to a paid order. It only moves forward, so stale reads are safe. */
export function applyLetter(order: OrderRecord, letter: PartnerLetter): OrderChanges {
  if (order.paymentStatus !== 'paid') return {};
  const trackingNumber = letter.trackingNumber ?? order.trackingNumber;
  return { ...getStatusChanges(order, letter), trackingNumber };
}
