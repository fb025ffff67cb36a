import type { FailureReason, RefundStatus } from '../../../../../src/utils/api/orderSchema';
import type { Checkout } from '../PaymentProvider';
import { isAwaitingHandover, type OrderChanges, type OrderRecord } from './OrderRecord';

type PaidCheckout = Extract<Checkout, { status: 'paid' }>;

/** Ends an order whose letter can never go out and whose page can never be paid. */
export function endOrder(order: OrderRecord, reason: FailureReason): OrderChanges {
  const changes = { stopReason: null, mailingStatus: 'failed', failureReason: reason } as const;
  if (order.paymentStatus !== 'paid') return { ...changes, paymentStatus: 'failed' };
  return {
    ...changes,
    ...(order.mailingStatus === 'cancelling' && {
      mailingStatus: 'cancelled',
      failureReason: null,
    }),
    refundStatus: order.refundStatus === 'none' ? 'pending' : order.refundStatus,
  };
}

/** Ends the order at once if it has no payment page. Otherwise a provider must confirm first. */
export function requestStop(order: OrderRecord, reason: FailureReason): OrderChanges {
  const isUnpaid = order.paymentStatus === 'pending';
  if (isUnpaid && !order.checkoutId) return endOrder(order, reason);
  if (!isUnpaid && !isAwaitingHandover(order)) return {};
  if (reason !== 'cancelled') return { stopReason: order.stopReason ?? reason };
  return {
    stopReason: reason,
    ...(order.mailingStatus === 'queued' && { mailingStatus: 'cancelling' }),
  };
}

/** Like `requestStop`, for reasons that no longer apply once the order is paid. */
export function requestUnpaidStop(order: OrderRecord, reason: FailureReason): OrderChanges {
  return order.paymentStatus === 'pending' ? requestStop(order, reason) : {};
}

export function isAmountCorrect(order: OrderRecord, checkout: PaidCheckout): boolean {
  return checkout.amountCents === order.amountCents && checkout.currency === 'chf';
}

function applyPayment(order: OrderRecord, checkout: PaidCheckout): OrderChanges {
  const changes = { paymentStatus: 'paid', chargeId: checkout.chargeId } as const;
  // The draft of a failed order is deleted, so a payment reported after its end is returned.
  if (order.paymentStatus === 'failed') return { ...changes, refundStatus: 'pending' };
  if (!isAmountCorrect(order, checkout)) return { ...changes, stopReason: 'partnerFailure' };
  // A payment beats an expiry or an edit, but not the tenant's cancellation.
  const isStopVoid = order.stopReason === 'expired' || order.stopReason === 'superseded';
  return { ...changes, stopReason: isStopVoid ? null : order.stopReason };
}

/** Applies the processor's report. It only moves forward, so reports may arrive in any order. */
export function applyCheckout(order: OrderRecord, checkout: Checkout): OrderChanges {
  if (checkout.checkoutId !== order.checkoutId || order.paymentStatus === 'paid') return {};
  if (checkout.status === 'paid') return applyPayment(order, checkout);
  if (order.paymentStatus === 'failed') return {};
  if (checkout.status === 'expired') return endOrder(order, order.stopReason ?? 'expired');
  return { isDeclined: checkout.status === 'open' && checkout.isDeclined };
}

/** Applies a refund that this server or the operator created. A refunded letter is not sent. */
export function applyRefund(order: OrderRecord, refundStatus: RefundStatus): OrderChanges {
  const isStaleReport = refundStatus === 'pending' && order.refundStatus === 'refunded';
  if (refundStatus === 'none' || isStaleReport) return {};
  return { ...requestStop(order, 'cancelled'), refundStatus, isRefundCreated: true };
}
