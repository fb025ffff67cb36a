import * as v from 'valibot';
import { isoDateSchema } from '../dates/isoDate';

const paymentStatuses = ['pending', 'paid', 'failed'] as const;

const mailingStatuses = [
  'draft',
  'queued',
  'cancelling',
  'cancelled',
  'handedOver',
  'delivered',
  'returned',
  'failed',
] as const;

const refundStatuses = ['none', 'pending', 'refunded', 'failed'] as const;
export type RefundStatus = (typeof refundStatuses)[number];

const failureReasons = [
  /** The payment page or the unpaid draft expired, or the draft was evicted. */
  'expired',
  /** A newer order for the same `letterId` replaced this one. */
  'superseded',
  /** `cancelMailing` ended the order before the partner received the send instruction. */
  'cancelled',
  'addressRejected',
  'documentRejected',
  'tooManyPages',
  /** The partner could not print or send a paid letter. */
  'partnerFailure',
  /** A paid letter was not handed over within two working days. */
  'timedOut',
] as const;
export type FailureReason = (typeof failureReasons)[number];

const returnReasons = ['notCollected', 'wrongAddress', 'unknown'] as const;
export type ReturnReason = (typeof returnReasons)[number];

/** The state of one payment and its mailing, as every order function returns it. */
export const orderSchema = v.object({
  paymentId: v.string(),
  mailingId: v.string(),
  /** Identifies the frozen letter version that this order pays for. */
  idempotencyKey: v.string(),
  /** Increases with each change, so that a late response never replaces a newer one. */
  revision: v.number(),
  amountCents: v.number(),
  paymentStatus: v.picklist(paymentStatuses),
  /** True while the payment is pending and its last attempt was declined. */
  isDeclined: v.boolean(),
  /** Set while the payment page can be paid. */
  checkoutUrl: v.nullable(v.string()),
  mailingStatus: v.picklist(mailingStatuses),
  /** Set when `paymentStatus` or `mailingStatus` is `failed`. */
  failureReason: v.nullable(v.picklist(failureReasons)),
  returnReason: v.nullable(v.picklist(returnReasons)),
  refundStatus: v.picklist(refundStatuses),
  trackingNumber: v.nullable(v.string()),
  // All dates are Zurich calendar dates.
  paidDate: v.nullable(isoDateSchema),
  sentDate: v.nullable(isoDateSchema),
  deliveredDate: v.nullable(isoDateSchema),
  /** The day on which the mailing became `failed`, `cancelled` or `returned`. */
  endedDate: v.nullable(isoDateSchema),
});
export type Order = v.InferOutput<typeof orderSchema>;
