import * as v from 'valibot';
import { createFakeId } from '../provider/createFakeId';
import type { OperationHandler, Reply } from '../provider/createOperationFactory';
import { toSessionResource, type Session, type StripeAccount } from './createStripeAccount';

const MIN_LIFETIME_SECONDS = 30 * 60;
const MAX_LIFETIME_SECONDS = 24 * 3600;

const integerSchema = v.pipe(v.string(), v.digits(), v.transform(Number));
const urlSchema = v.pipe(v.string(), v.regex(/^https?:\/\//), v.maxLength(5000));
const metadataSchema = v.optional(v.record(v.string(), v.string()), {});

// Strict objects refuse unknown parameters, such as the removed `payment_method_types`.
const sessionRequestSchema = v.strictObject({
  mode: v.literal('payment'),
  line_items: v.strictTuple([
    v.strictObject({
      quantity: v.literal('1'),
      price_data: v.strictObject({
        currency: v.literal('chf'),
        unit_amount: integerSchema,
        product_data: v.strictObject({ name: v.string() }),
      }),
    }),
  ]),
  allowed_payment_method_types: v.optional(v.array(v.picklist(['card', 'twint']))),
  success_url: urlSchema,
  cancel_url: v.optional(urlSchema),
  client_reference_id: v.optional(v.pipe(v.string(), v.maxLength(200))),
  metadata: metadataSchema,
  payment_intent_data: v.optional(v.strictObject({ metadata: metadataSchema }), {}),
  expires_at: v.optional(integerSchema),
  locale: v.optional(v.picklist(['auto', 'de', 'fr', 'it', 'en', 'en-GB'])),
  origin_context: v.optional(v.picklist(['mobile_app', 'web'])),
  submit_type: v.optional(v.picklist(['auto', 'pay'])),
  adaptive_pricing: v.optional(v.strictObject({ enabled: v.picklist(['true', 'false']) })),
  wallet_options: v.optional(
    v.strictObject({ link: v.strictObject({ display: v.picklist(['auto', 'never']) }) }),
  ),
});

const refundRequestSchema = v.strictObject({
  payment_intent: v.string(),
  amount: v.optional(integerSchema),
  metadata: metadataSchema,
});

export function createStripeError(status: number, code: string, param?: string | null): Reply {
  const requestType = code === 'idempotency_error' ? code : 'invalid_request_error';
  const type = status >= 500 ? 'api_error' : requestType;
  return { status, body: { error: { type, code, param, message: `Fake Stripe: ${code}` } } };
}

function createParameterError([issue]: [v.BaseIssue<unknown>, ...v.BaseIssue<unknown>[]]): Reply {
  const code = issue.expected === 'never' ? 'parameter_unknown' : 'parameter_invalid';
  return createStripeError(400, code, v.getDotPath(issue));
}

export function createStripeOperations(
  account: StripeAccount,
  getNow: () => Date,
  getPageUrl: (sessionId: string) => string,
) {
  const notFoundReply = createStripeError(404, 'resource_missing');

  return {
    createSession({ body }) {
      const result = v.safeParse(sessionRequestSchema, body);
      if (!result.success) return createParameterError(result.issues);
      const parameters = result.output;
      const nowSeconds = Math.floor(getNow().getTime() / 1000);
      const expiresAtSeconds = parameters.expires_at ?? nowSeconds + MAX_LIFETIME_SECONDS;
      const lifetimeSeconds = expiresAtSeconds - nowSeconds;
      if (lifetimeSeconds < MIN_LIFETIME_SECONDS || lifetimeSeconds > MAX_LIFETIME_SECONDS) {
        return createStripeError(400, 'parameter_invalid', 'expires_at');
      }
      const id = createFakeId('cs_test');
      const price = parameters.line_items[0].price_data;
      const session: Session = {
        id,
        status: 'open',
        amountCents: price.unit_amount,
        productName: price.product_data.name,
        paymentId: parameters.client_reference_id ?? null,
        intentId: null,
        intentMetadata: parameters.payment_intent_data.metadata,
        isDeclined: false,
        url: getPageUrl(id),
        successUrl: parameters.success_url,
        cancelUrl: parameters.cancel_url ?? null,
        expiresAtSeconds,
      };
      account.sessions.set(id, session);
      return { status: 200, body: toSessionResource(session) };
    },

    getSession({ params, query }) {
      const session = account.findSession(params.id);
      if (!session) return notFoundReply;
      const isIntentExpanded = query['expand[0]'] === 'payment_intent';
      return { status: 200, body: toSessionResource(session, isIntentExpanded) };
    },

    expireSession({ params }) {
      const session = account.findSession(params.id);
      if (!session) return notFoundReply;
      if (session.status !== 'open') return createStripeError(400, 'session_not_open');
      account.expireSession(session);
      return { status: 200, body: toSessionResource(session) };
    },

    createRefund({ body }) {
      const result = v.safeParse(refundRequestSchema, body);
      if (!result.success) return createParameterError(result.issues);
      const { payment_intent: intentId, amount, metadata } = result.output;
      const session = [...account.sessions.values()].find((entry) => entry.intentId === intentId);
      if (session?.status !== 'complete') return notFoundReply;
      const refundableCents = account.getRefundableCents(session);
      if (refundableCents === 0) return createStripeError(400, 'charge_already_refunded');
      const refund = account.createRefund(intentId, amount ?? refundableCents, metadata);
      return { status: 200, body: refund };
    },

    listRefunds({ query }) {
      const data = account.refunds.filter((entry) => entry.payment_intent === query.payment_intent);
      return { status: 200, body: { object: 'list', data, has_more: false } };
    },
  } satisfies Record<string, OperationHandler>;
}

export type StripeOperation = keyof ReturnType<typeof createStripeOperations>;
