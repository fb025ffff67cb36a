import type { EndpointRequest } from '../../../../../src/utils/api/endpoints';
import { formatOrderReference } from '../../../../../src/utils/orders/orderState';
import { calculateOrderPrice } from '../../../../../src/utils/prices';
import { getOrderIds } from './orderIds';
import type { OrderRecord } from './OrderRecord';

export function createOrderRecord(
  request: EndpointRequest<'startPayment'>,
  ownerId: string,
  nowMs: number,
): OrderRecord {
  const order: Omit<OrderRecord, 'reference'> = {
    ...getOrderIds(ownerId, request.idempotencyKey),
    ownerId,
    idempotencyKey: request.idempotencyKey,
    letterId: request.letterId,
    letterKind: request.letterKind,
    isRegistered: request.isRegistered,
    language: request.language,
    amountCents: calculateOrderPrice(request).totalCents,
    revision: 1,
    paymentStatus: 'pending',
    mailingStatus: 'draft',
    refundStatus: 'none',
    isDeclined: false,
    checkoutUrl: null,
    failureReason: null,
    returnReason: null,
    trackingNumber: null,
    paidDate: null,
    sentDate: null,
    deliveredDate: null,
    endedDate: null,
    createdAtMs: nowMs,
    changedAtMs: nowMs,
    checkedAtMs: null,
    lock: null,
    keyGeneration: 0,
    stopReason: null,
    contentDigest: null,
    envelope: null,
    uploadCount: 0,
    partnerLetterId: null,
    hasDraft: false,
    draftSweepAtMs: null,
    checkoutId: null,
    checkoutExpiresAtMs: null,
    chargeId: null,
    paidAtMs: null,
    isRefundCreated: false,
  };
  return { ...order, reference: formatOrderReference(order) };
}
