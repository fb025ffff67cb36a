import type { RefundStatus } from '../../../../src/utils/api/orderSchema';
import type { Language } from '../../../../src/utils/language';

/** A hosted payment page. `processing` means submitted, with the result still unknown. */
export type Checkout = { checkoutId: string } & (
  | { status: 'open'; url: string; isDeclined: boolean }
  | { status: 'processing' }
  | { status: 'expired' }
  | { status: 'paid'; chargeId: string; amountCents: number | null; currency: string | null }
);

interface CheckoutRequest {
  paymentId: string;
  /** The short code that the tenant quotes, made searchable on the charge. */
  reference: string;
  amountCents: number;
  productName: string;
  language: Language;
  expiresAtMs: number;
  idempotencyKey: string;
}

export interface Charge {
  paymentId: string;
  chargeId: string;
  amountCents: number;
}

export type PaymentEvent =
  | { kind: 'checkoutChanged'; paymentId: string; checkout: Checkout }
  | { kind: 'paymentDeclined'; paymentId: string }
  | { kind: 'refundChanged'; chargeId: string }
  | { kind: 'disputeCreated'; chargeId: string }
  | { kind: 'ignored' };

/** The card processor. A failed call rejects with a `ProviderError`. */
export interface PaymentProvider {
  startPayment(request: CheckoutRequest): Promise<Checkout>;
  getPaymentStatus(checkoutId: string): Promise<Checkout>;
  /** Closes the page and returns its state, which is `paid` if the payer was faster. */
  expirePayment(checkoutId: string): Promise<Checkout>;
  /** Ignores partial refunds that the operator issued. */
  getRefundStatus(charge: Charge): Promise<RefundStatus>;
  refundPayment(charge: Charge, idempotencyKey: string): Promise<RefundStatus>;
  /** Returns null if `signature` does not match `rawBody`. */
  parseWebhook(rawBody: Buffer, signature: string): PaymentEvent | null;
}
