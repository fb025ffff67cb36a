import * as v from 'valibot';
import type { RefundStatus } from '../../../../src/utils/api/orderSchema';
import type { Checkout } from '../../services/orders/PaymentProvider';

export const metadataSchema = v.nullish(v.object({ payment_id: v.optional(v.string()) }), {});

const paymentIntentSchema = v.object({
  id: v.string(),
  status: v.optional(v.string()),
  last_payment_error: v.nullish(v.object({})),
});

export const sessionSchema = v.object({
  id: v.string(),
  status: v.nullable(v.string()),
  payment_status: v.string(),
  url: v.nullish(v.string()),
  amount_total: v.nullable(v.number()),
  currency: v.nullable(v.string()),
  client_reference_id: v.nullish(v.string()),
  // An id unless the request expanded it.
  payment_intent: v.nullish(v.union([v.string(), paymentIntentSchema])),
});

export const refundSchema = v.object({
  amount: v.number(),
  status: v.nullable(v.string()),
  metadata: metadataSchema,
});

export function toCheckout(session: v.InferOutput<typeof sessionSchema>): Checkout {
  const { id: checkoutId, payment_intent: intentOrId } = session;
  const intent = typeof intentOrId === 'string' ? { id: intentOrId } : intentOrId;

  if (session.status === 'open' && session.url) {
    const isDeclined = Boolean(intent?.last_payment_error);
    return { checkoutId, status: 'open', url: session.url, isDeclined };
  }
  if (session.payment_status === 'paid' && intent) {
    const { amount_total: amountCents, currency } = session;
    return { checkoutId, status: 'paid', chargeId: intent.id, amountCents, currency };
  }
  // A completed session accepts no further attempt, so without a charge it equals an expired one.
  const isCompleteWithoutCharge =
    session.status === 'complete' &&
    (session.payment_status === 'no_payment_required' ||
      intent?.status === 'requires_payment_method' ||
      intent?.status === 'canceled');
  const isExpired = session.status === 'expired' || isCompleteWithoutCharge;
  return { checkoutId, status: isExpired ? 'expired' : 'processing' };
}

/** A charge has several refunds if the operator repeated a failed one. */
export function toRefundStatus(refunds: v.InferOutput<typeof refundSchema>[]): RefundStatus {
  if (refunds.length === 0) return 'none';
  if (refunds.some(({ status }) => status === 'succeeded')) return 'refunded';
  const haveAllFailed = refunds.every(({ status }) => status === 'failed' || status === 'canceled');
  return haveAllFailed ? 'failed' : 'pending';
}
