import * as v from 'valibot';
import {
  orderSchema,
  type FailureReason,
  type Order,
} from '../../../../../src/utils/api/orderSchema';
import type { Language } from '../../../../../src/utils/language';
import type { LetterKind } from '../../../../../src/utils/prices';
import type { Envelope } from '../PostalPartner';

/** The document `orders/{paymentId}`: the app's `Order` plus what only the server reads. */
export interface OrderRecord extends Order {
  ownerId: string;
  /** Stored so that the operator can find the order that a tenant quotes. */
  reference: string;
  letterId: string;
  letterKind: LetterKind;
  isRegistered: boolean;
  language: Language;
  createdAtMs: number;
  /** The time of the last change that the app can see. */
  changedAtMs: number;
  /** The time at which a provider was last asked for the order's state. */
  checkedAtMs: number | null;
  lock: { lockId: string; expiresAtMs: number } | null;
  /** Part of each provider key. It increases after an error response, which providers replay. */
  keyGeneration: number;
  /** Why the order must end. It stays set until a provider confirms the end or it is too late. */
  stopReason: FailureReason | null;

  /** SHA-256 of the PDF and the addresses. */
  contentDigest: string | null;
  /** Kept for registered mail only, and only while `mailingStatus` is `draft`. */
  envelope: Envelope | null;
  uploadCount: number;
  partnerLetterId: string | null;
  /** True while the partner holds `partnerLetterId` as an unsent draft. */
  hasDraft: boolean;
  /** When to delete drafts whose id was lost. Null if no upload had an unknown outcome. */
  draftSweepAtMs: number | null;

  checkoutId: string | null;
  /** Stored before the page is created, so that a retry repeats the same request. */
  checkoutExpiresAtMs: number | null;
  chargeId: string | null;
  paidAtMs: number | null;
  /** True once the processor has a record of the refund. */
  isRefundCreated: boolean;
}

export type OrderChanges = Partial<OrderRecord>;

/** Returns the app's view. A page that is being closed is no longer offered. */
export function toOrder(record: OrderRecord): Order {
  const checkoutUrl = record.stopReason ? null : record.checkoutUrl;
  return v.parse(orderSchema, { ...record, checkoutUrl });
}

/** True for a paid letter that has neither been handed over nor ended. */
export function isAwaitingHandover({ paymentStatus, mailingStatus }: OrderRecord): boolean {
  return paymentStatus === 'paid' && ['draft', 'queued', 'cancelling'].includes(mailingStatus);
}
