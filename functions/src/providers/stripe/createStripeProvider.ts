import * as v from 'valibot';
import type { ServerContext } from '../../ServerContext';
import type { Charge, PaymentProvider } from '../../services/orders/PaymentProvider';
import {
  createHttpClient,
  isTransientFailure,
  parseBody,
  parseResponse,
  type HttpResponse,
} from '../http/createHttpClient';
import { parseStripeWebhook } from './parseStripeWebhook';
import { refundSchema, sessionSchema, toCheckout, toRefundStatus } from './stripeResources';

const STRIPE_VERSION = '2026-12-16.endive';

interface StripeSettings {
  apiUrl: string;
  secretKey: string;
  webhookSecret: string;
  /** The HTTPS address of `showReturnPage`. */
  returnUrl: string;
  clock: ServerContext['clock'];
}

function shouldRetry(response: HttpResponse | null): boolean {
  const instruction = response?.headers.get('Stripe-Should-Retry');
  if (instruction) return instruction === 'true';
  return isTransientFailure(response) || response?.status === 409;
}

/** Stripe Checkout over REST. A `chargeId` is the id of the session's PaymentIntent. */
export function createStripeProvider(settings: StripeSettings): PaymentProvider {
  const { apiUrl, secretKey, webhookSecret, returnUrl, clock } = settings;
  const sendRequest = createHttpClient(clock);

  function callStripe(
    method: 'GET' | 'POST',
    path: string,
    parameters: Record<string, string> = {},
    idempotencyKey?: string,
  ) {
    const form = new URLSearchParams(parameters);
    return sendRequest({
      operation: `Stripe ${method} ${path}`,
      method,
      url: method === 'GET' ? `${apiUrl}${path}?${form.toString()}` : `${apiUrl}${path}`,
      body: method === 'GET' ? undefined : form,
      headers: {
        Authorization: `Bearer ${secretKey}`,
        'Stripe-Version': STRIPE_VERSION,
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
      },
      shouldRetry,
    });
  }

  async function getPaymentStatus(checkoutId: string) {
    // Only the PaymentIntent records a declined attempt.
    const parameters = { 'expand[0]': 'payment_intent' };
    const response = await callStripe('GET', `/v1/checkout/sessions/${checkoutId}`, parameters);
    return toCheckout(parseResponse(response, sessionSchema));
  }

  async function getRefundStatus({ paymentId, chargeId, amountCents }: Charge) {
    const response = await callStripe('GET', '/v1/refunds', { payment_intent: chargeId });
    const { data } = parseResponse(response, v.object({ data: v.array(refundSchema) }));
    return toRefundStatus(
      data.filter(
        ({ amount, metadata }) => amount === amountCents || metadata.payment_id === paymentId,
      ),
    );
  }

  return {
    getPaymentStatus,
    getRefundStatus,

    async startPayment(request) {
      const { paymentId, language } = request;
      const parameters = {
        mode: 'payment',
        'line_items[0][quantity]': '1',
        'line_items[0][price_data][currency]': 'chf',
        'line_items[0][price_data][unit_amount]': String(request.amountCents),
        'line_items[0][price_data][product_data][name]': request.productName,
        'allowed_payment_method_types[0]': 'twint',
        'allowed_payment_method_types[1]': 'card',
        success_url: `${returnUrl}?language=${language}`,
        cancel_url: `${returnUrl}?language=${language}`,
        client_reference_id: paymentId,
        'metadata[payment_id]': paymentId,
        'payment_intent_data[metadata][payment_id]': paymentId,
        'payment_intent_data[metadata][reference]': request.reference,
        expires_at: String(Math.floor(request.expiresAtMs / 1000)),
        locale: language,
        origin_context: 'mobile_app',
        submit_type: 'pay',
        'adaptive_pricing[enabled]': 'false',
        'wallet_options[link][display]': 'never',
      };
      const path = '/v1/checkout/sessions';
      const response = await callStripe('POST', path, parameters, request.idempotencyKey);
      return toCheckout(parseResponse(response, sessionSchema));
    },

    async expirePayment(checkoutId) {
      const response = await callStripe('POST', `/v1/checkout/sessions/${checkoutId}/expire`);
      // Stripe refuses to expire a session that is no longer open.
      if (response.status >= 400) return getPaymentStatus(checkoutId);
      return toCheckout(parseResponse(response, sessionSchema));
    },

    async refundPayment(charge, idempotencyKey) {
      const { paymentId, chargeId } = charge;
      const parameters = { payment_intent: chargeId, 'metadata[payment_id]': paymentId };
      const response = await callStripe('POST', '/v1/refunds', parameters, idempotencyKey);
      if (response.status === 400) {
        const errorSchema = v.object({ error: v.object({ code: v.optional(v.string()) }) });
        const { code } = parseBody(response, errorSchema).error;
        if (code === 'charge_already_refunded') {
          const refundStatus = await getRefundStatus(charge);
          // `none` means that the operator's partial refunds add up to the whole amount.
          return refundStatus === 'none' ? 'refunded' : refundStatus;
        }
        if (code === 'charge_disputed') return 'failed';
      }
      return toRefundStatus([parseResponse(response, refundSchema)]);
    },

    parseWebhook: (rawBody, signature) =>
      parseStripeWebhook(rawBody, signature, webhookSecret, clock.getNow()),
  };
}
