import { createHmac } from 'node:crypto';
import express, { type Request } from 'express';
import { createFaultInjector } from '../provider/createFaultInjector';
import { createOperationFactory } from '../provider/createOperationFactory';
import { createWebhookSender } from '../provider/createWebhookSender';
import type { FakeProviderOptions } from '../provider/FakeProviderOptions';
import { startServer } from '../provider/startServer';
import { createCheckoutRouter } from './createCheckoutRouter';
import { createStripeAccount, STRIPE_VERSION, type Refund } from './createStripeAccount';
import { fakeStripeCredentials } from './credentials';
import {
  createStripeError,
  createStripeOperations,
  type StripeOperation,
} from './stripeOperations';

interface FakeStripeOptions extends FakeProviderOptions {
  /** The host in the payment page's URL. A phone needs this computer's LAN address. */
  pageHost?: string;
}

function checkRequest(request: Request) {
  if (request.get('Authorization') !== `Bearer ${fakeStripeCredentials.secretKey}`) {
    return createStripeError(401, 'api_key_expired');
  }
  const hasVersion = request.get('Stripe-Version') === STRIPE_VERSION;
  return hasVersion ? null : createStripeError(400, 'parameter_invalid', 'Stripe-Version');
}

/** Starts a local stand-in for Stripe Checkout, with its hosted page and signed webhooks. */
export async function startFakeStripe(options: FakeStripeOptions) {
  const { host, port, getNow, webhookUrl, pageHost = '127.0.0.1' } = options;
  const app = express();
  const server = await startServer(app, host, port);

  const webhooks = createWebhookSender(webhookUrl, (body) => {
    const timestamp = Math.floor(getNow().getTime() / 1000);
    const hmac = createHmac('sha256', fakeStripeCredentials.webhookSecret);
    const signature = hmac.update(`${timestamp}.${body}`).digest('hex');
    return { 'Stripe-Signature': `t=${timestamp},v1=${signature},v0=legacy` };
  });
  const account = createStripeAccount(getNow, (body, delayMs) =>
    webhooks.sendWebhook(body, delayMs),
  );
  const faults = createFaultInjector<StripeOperation>();
  const { defineOperation, forgetIdempotencyKeys } = createOperationFactory<StripeOperation>({
    getNow,
    checkRequest,
    takeFault: (operation) => faults.takeFault(operation),
    maxKeyLength: 255,
    contentType: 'application/json',
    createError: createStripeError,
  });
  const getPageUrl = (id: string) => `http://${pageHost}:${server.port}/checkout/${id}`;
  const operations = createStripeOperations(account, getNow, getPageUrl);
  const defineRoute = (name: StripeOperation) => defineOperation(name, operations[name]);

  app.use(express.urlencoded({ extended: true }));
  app.post('/v1/checkout/sessions', defineRoute('createSession'));
  app.get('/v1/checkout/sessions/:id', defineRoute('getSession'));
  app.post('/v1/checkout/sessions/:id/expire', defineRoute('expireSession'));
  app.post('/v1/refunds', defineRoute('createRefund'));
  app.get('/v1/refunds', defineRoute('listRefunds'));
  app.use('/checkout', createCheckoutRouter(account));

  const getSessionId = (checkoutUrl: string) => checkoutUrl.split('/').at(-1) ?? '';
  const listSessions = () =>
    [...account.sessions.values()].map((session) => ({
      ...session,
      refunds: account.refunds.filter((refund) => refund.payment_intent === session.intentId),
    }));

  return {
    url: server.url,
    close: () => server.close(),
    ...faults.controls,
    ...webhooks.controls,
    forgetIdempotencyKeys,
    listSessions,
    emitEvent: account.emitEvent,
    getCounts: () => ({
      chargeCount: listSessions().filter(({ status }) => status === 'complete').length,
      refundCount: account.refunds.filter(({ status }) => status !== 'failed').length,
    }),
    /** Acts as the payer on the page `checkoutUrl`. Returns false if it is no longer payable. */
    attemptPayment: (checkoutUrl: string, result: 'paid' | 'declined') =>
      account.attemptPayment(getSessionId(checkoutUrl), result),
    /** Sets the status with which new refunds are created. */
    setRefundStatus(status: Refund['status']) {
      account.settings.refundStatus = status;
    },
    settlePendingRefunds: account.settlePendingRefunds,
    /** Refunds a charge as the operator would in Stripe's dashboard. */
    refundFromDashboard: (intentId: string, amountCents: number) =>
      account.createRefund(intentId, amountCents, {}),
    reset() {
      account.sessions.clear();
      account.refunds.length = 0;
      account.settings.refundStatus = 'succeeded';
      forgetIdempotencyKeys();
      faults.reset();
      webhooks.reset();
    },
  };
}
