import { createHmac } from 'node:crypto';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { eventSchema, letterSchema } from '../../src/providers/pingen/pingenResources';
import { toPartnerLetter } from '../../src/providers/pingen/toPartnerLetter';
import { parseStripeWebhook } from '../../src/providers/stripe/parseStripeWebhook';
import { toCheckout, toRefundStatus } from '../../src/providers/stripe/stripeResources';

// Provider states that the fakes do not produce.

function parseLetter(attributes, events = []) {
  return toPartnerLetter(
    v.parse(letterSchema, { id: 'letter', attributes }),
    events.map((event) => v.parse(eventSchema, { attributes: event })),
  );
}

test.each([
  {
    status: 'complete',
    payment_status: 'unpaid',
    intentStatus: 'processing',
    expected: 'processing',
  },
  {
    status: 'complete',
    payment_status: 'unpaid',
    intentStatus: 'requires_payment_method',
    expected: 'expired',
  },
  { status: 'complete', payment_status: 'no_payment_required', expected: 'expired' },
  { status: 'an_undocumented_status', payment_status: 'unpaid', expected: 'processing' },
])('a $status session that is $payment_status counts as $expected', (row) => {
  const { intentStatus, expected, ...session } = row;
  const paymentIntent = intentStatus && { id: 'pi', status: intentStatus };

  expect(toCheckout({ id: 'cs', payment_intent: paymentIntent, ...session }).status).toBe(expected);
});

test.each([
  { statuses: ['requires_action'], expected: 'pending' },
  { statuses: ['canceled'], expected: 'failed' },
  { statuses: ['failed', 'pending'], expected: 'pending' },
  { statuses: ['failed', 'succeeded'], expected: 'refunded' },
])('refunds in $statuses count as $expected', ({ statuses, expected }) => {
  expect(toRefundStatus(statuses.map((status) => ({ status })))).toBe(expected);
});

test('any v1 signature may match while the webhook secret is rolled', () => {
  const body = '{"type":"customer.created","data":{"object":{}}}';
  const signature = createHmac('sha256', 'secret').update(`1000.${body}`).digest('hex');
  const parseWebhook = (header) =>
    parseStripeWebhook(Buffer.from(body), header, 'secret', new Date(1_300_000));

  expect(parseWebhook(`t=1000,v1=${'0'.repeat(64)},v1=${signature}`)).toEqual({ kind: 'ignored' });
  expect(parseWebhook(`t=1000,v0=${signature}`)).toBeNull();
});

test('a letter to another country is refused for its address', () => {
  expect(parseLetter({ status: 'valid', country: 'DE' })).toMatchObject({
    state: 'refused',
    refusalReason: 'addressRejected',
  });
});

test.each([
  { event: { code: 'protected_border_area' }, expected: 'documentRejected' },
  {
    event: { code: 'content_failed_inspection', data: ['address_empty'] },
    expected: 'addressRejected',
  },
])('the event $event refuses a letter as $expected', ({ event, expected }) => {
  expect(parseLetter({ status: 'action_required' }, [event]).refusalReason).toBe(expected);
});

test('a handover at 00:30 in summer time has that Zurich date', () => {
  const event = { code: 'transferred_to_distributor', emitted_at: '2027-07-02T00:30:00+0200' };

  expect(parseLetter({ status: 'sent' }, [event]).sentDate).toBe('2027-07-02');
});

test('without the handover event the earlier submission date is used', () => {
  const attributes = {
    status: 'sent',
    submitted_at: '2027-01-11T14:05:09+0100',
    updated_at: '2027-01-12T17:00:00+0100',
  };

  expect(parseLetter(attributes).sentDate).toBe('2027-01-11');
});
