import * as v from 'valibot';
import type { PaymentEvent } from '../../services/orders/PaymentProvider';
import { isHmacValid } from '../http/isHmacValid';
import { metadataSchema, sessionSchema, toCheckout } from './stripeResources';

const SIGNATURE_TOLERANCE_MS = 300_000;

const eventSchema = v.object({ type: v.string(), data: v.object({ object: v.unknown() }) });
const chargeReferenceSchema = v.object({ payment_intent: v.nullish(v.string()) });

function isSignatureValid(rawBody: Buffer, header: string, secret: string, now: Date): boolean {
  const fields = new URLSearchParams(header.replaceAll(',', '&'));
  const timestamp = fields.get('t');
  const isRecent = now.getTime() - Number(timestamp) * 1000 <= SIGNATURE_TOLERANCE_MS;
  const payload = Buffer.concat([Buffer.from(`${timestamp}.`), rawBody]);
  const signatures = fields.getAll('v1');
  return isRecent && signatures.some((signature) => isHmacValid(payload, secret, signature));
}

function toPaymentEvent({ type, data }: v.InferOutput<typeof eventSchema>): PaymentEvent {
  if (type.startsWith('checkout.session.')) {
    const session = v.parse(sessionSchema, data.object);
    const paymentId = session.client_reference_id;
    const hasFailed = type === 'checkout.session.async_payment_failed';
    const checkout = toCheckout(hasFailed ? { ...session, status: 'expired' } : session);
    if (paymentId) return { kind: 'checkoutChanged', paymentId, checkout };
  } else if (type === 'payment_intent.payment_failed') {
    const { metadata } = v.parse(v.object({ metadata: metadataSchema }), data.object);
    if (metadata.payment_id) return { kind: 'paymentDeclined', paymentId: metadata.payment_id };
  } else if (type.startsWith('refund.') || type === 'charge.dispute.created') {
    const chargeId = v.parse(chargeReferenceSchema, data.object).payment_intent;
    const kind = type === 'charge.dispute.created' ? 'disputeCreated' : 'refundChanged';
    if (chargeId) return { kind, chargeId };
  }
  return { kind: 'ignored' };
}

export function parseStripeWebhook(
  rawBody: Buffer,
  signatureHeader: string,
  webhookSecret: string,
  now: Date,
): PaymentEvent | null {
  if (!isSignatureValid(rawBody, signatureHeader, webhookSecret, now)) return null;
  return toPaymentEvent(v.parse(eventSchema, JSON.parse(rawBody.toString())));
}
