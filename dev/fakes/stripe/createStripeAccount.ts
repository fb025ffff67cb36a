import { createFakeId } from '../provider/createFakeId';

export const STRIPE_VERSION = '2026-12-16.endive';

/** The webhook for an API call arrives after that call's response, as it does from Stripe. */
const API_EVENT_DELAY_MS = 250;

export interface Session {
  id: string;
  status: 'open' | 'complete' | 'expired';
  amountCents: number;
  productName: string;
  paymentId: string | null;
  intentId: string | null;
  intentMetadata: object;
  isDeclined: boolean;
  url: string;
  successUrl: string;
  cancelUrl: string | null;
  expiresAtSeconds: number;
}

export interface Refund {
  id: string;
  object: 'refund';
  amount: number;
  currency: 'chf';
  payment_intent: string;
  status: 'pending' | 'succeeded' | 'failed';
  metadata: object;
}

function toIntentResource(session: Session) {
  return {
    id: session.intentId,
    object: 'payment_intent',
    status: session.status === 'complete' ? 'succeeded' : 'requires_payment_method',
    metadata: session.intentMetadata,
    last_payment_error: session.isDeclined ? { type: 'card_error', code: 'card_declined' } : null,
  };
}

export function toSessionResource(session: Session, isIntentExpanded = false) {
  return {
    id: session.id,
    object: 'checkout.session',
    mode: 'payment',
    status: session.status,
    payment_status: session.status === 'complete' ? 'paid' : 'unpaid',
    url: session.status === 'open' ? session.url : null,
    amount_total: session.amountCents,
    currency: 'chf',
    client_reference_id: session.paymentId,
    payment_intent:
      isIntentExpanded && session.intentId ? toIntentResource(session) : session.intentId,
    payment_method_types: ['card', 'twint'],
    expires_at: session.expiresAtSeconds,
    livemode: false,
  };
}

/** The sessions and refunds of the fake account, and the events that their changes cause. */
export function createStripeAccount(
  getNow: () => Date,
  sendWebhook: (body: string, delayMs: number) => Promise<void>,
) {
  const sessions = new Map<string, Session>();
  const refunds: Refund[] = [];
  const settings: { refundStatus: Refund['status'] } = { refundStatus: 'succeeded' };

  function emitEvent(type: string, object: object, delayMs = 0) {
    const event = { id: createFakeId('evt'), object: 'event', api_version: STRIPE_VERSION };
    return sendWebhook(JSON.stringify({ ...event, type, data: { object } }, null, 2), delayMs);
  }

  function expireSession(session: Session) {
    session.status = 'expired';
    void emitEvent('checkout.session.expired', toSessionResource(session), API_EVENT_DELAY_MS);
  }

  function findSession(sessionId = '') {
    const session = sessions.get(sessionId);
    const isOverdue = session && getNow().getTime() >= session.expiresAtSeconds * 1000;
    if (isOverdue && session.status === 'open') expireSession(session);
    return session;
  }

  /** Returns false if the page is no longer payable. */
  async function attemptPayment(sessionId: string, result: 'paid' | 'declined') {
    const session = findSession(sessionId);
    if (session?.status !== 'open') return false;
    session.intentId ??= createFakeId('pi');
    session.isDeclined = result === 'declined';
    if (session.isDeclined) {
      await emitEvent('payment_intent.payment_failed', toIntentResource(session));
    } else {
      session.status = 'complete';
      await emitEvent('checkout.session.completed', toSessionResource(session));
    }
    return true;
  }

  function getRefundableCents({ amountCents, intentId }: Session) {
    return refunds
      .filter((refund) => refund.payment_intent === intentId && refund.status !== 'failed')
      .reduce((remainingCents, refund) => remainingCents - refund.amount, amountCents);
  }

  function createRefund(intentId: string, amountCents: number, metadata: object): Refund {
    const refund: Refund = {
      id: createFakeId('re'),
      object: 'refund',
      amount: amountCents,
      currency: 'chf',
      payment_intent: intentId,
      status: settings.refundStatus,
      metadata,
    };
    refunds.push(refund);
    void emitEvent('refund.created', refund, API_EVENT_DELAY_MS);
    return refund;
  }

  async function settlePendingRefunds(status: 'succeeded' | 'failed') {
    for (const refund of refunds.filter((candidate) => candidate.status === 'pending')) {
      refund.status = status;
      await emitEvent(status === 'failed' ? 'refund.failed' : 'refund.updated', refund);
    }
  }

  return {
    sessions,
    refunds,
    settings,
    emitEvent,
    findSession,
    expireSession,
    attemptPayment,
    getRefundableCents,
    createRefund,
    settlePendingRefunds,
  };
}

export type StripeAccount = ReturnType<typeof createStripeAccount>;
