import { describe, expect, test } from 'vitest';
import { createMetaData } from '../../src/providers/pingen/createMetaData';
import { HOUR_MS, MINUTE_MS } from './support/durations';
import { sampleEnvelope } from './support/orderFixtures';
import { endStates, setUpOrders } from './support/setUpOrders';

describe('access tokens', () => {
  test('concurrent calls share one token', async () => {
    const { providers, pingen } = await setUpOrders();

    await Promise.all([1, 2, 3].map(() => providers.postalPartner.findLetterIds('a.pdf')));

    expect(pingen.countRequests('createToken')).toBe(1);
  });

  test('a token is renewed a minute before its 12 hours end', async () => {
    const { providers, pingen, clock } = await setUpOrders();
    await providers.postalPartner.findLetterIds('a.pdf');

    clock.advanceTime(12 * HOUR_MS - MINUTE_MS);
    await providers.postalPartner.findLetterIds('a.pdf');

    expect(pingen.countRequests('createToken')).toBe(2);
    expect(pingen.countRequests('listLetters')).toBe(2);
  });

  test('a revoked token is renewed after the 401', async () => {
    const { providers, pingen } = await setUpOrders();
    await providers.postalPartner.findLetterIds('a.pdf');
    pingen.revokeTokens();

    expect(await providers.postalPartner.findLetterIds('a.pdf')).toEqual([]);
  });
});

describe('Retry-After', () => {
  test('a short one is waited for within the call', async () => {
    const orders = await setUpOrders();
    const requestTimesMs = [];
    const onRequest = () => requestTimesMs.push(performance.now());
    orders.pingen.injectFault('sendLetter', { kind: 'rateLimit', retryAfterSeconds: 2, onRequest });
    orders.pingen.injectFault('sendLetter', { onRequest });

    await orders.createQueuedOrder();

    expect(requestTimesMs[1] - requestTimesMs[0]).toBeGreaterThan(1900);
    expect(orders.getCounts()).toEqual(endStates.mailedOnce);
  });

  test('a long one suspends all requests until it has passed', async () => {
    const { providers, pingen, clock } = await setUpOrders();
    const findLetters = () => providers.postalPartner.findLetterIds('a.pdf');
    pingen.injectFault('listLetters', { kind: 'rateLimit', retryAfterSeconds: 30 });
    await expect(findLetters()).rejects.toMatchObject({ status: 429 });

    clock.advanceTime(29_000);
    await expect(findLetters()).rejects.toMatchObject({ status: 429 });
    expect(pingen.countRequests('listLetters')).toBe(1);

    clock.advanceTime(1000);
    expect(await findLetters()).toEqual([]);
  });
});

test('a send that times out but arrives later is not repeated', async () => {
  const orders = await setUpOrders();
  let resumeRequest;
  const stall = new Promise((resolve) => (resumeRequest = resolve));
  orders.pingen.injectFault('sendLetter', { onRequest: () => stall });
  await expect(orders.createQueuedOrder()).rejects.toThrow('received no response');

  resumeRequest();
  await orders.reconcileAfter(5 * MINUTE_MS);

  expect(orders.pingen.countRequests('sendLetter')).toBe(1);
  expect(orders.getCounts()).toEqual(endStates.mailedOnce);
});

test('an unknown status keeps the mailing status and is logged', async () => {
  const orders = await setUpOrders();
  const { order, letterId } = await orders.createQueuedOrder();
  orders.pingen.setLetterStatus(letterId, 'an_undocumented_status');

  await orders.reconcileAfter(5 * MINUTE_MS);

  expect(await orders.readRecord(order)).toMatchObject({ mailingStatus: 'queued' });
  expect(orders.logger.entries).toMatchObject([
    { severity: 'warning', fields: { partnerStatus: 'an_undocumented_status' } },
  ]);
});

describe('meta_data', () => {
  const { recipientAddress, senderAddress } = sampleEnvelope;

  test.each([
    {
      address: {},
      expected: { name: 'Muster Immobilien AG', street: 'Seestrasse', number: '12', zip: '8002' },
    },
    {
      address: { name: 'Paritätische Schlichtungsbehörde in Miet- und Pachtsachen' },
      expected: { name: 'Paritätische Schlichtungsbehörde in Miet- und' },
    },
    { address: { name: 'A'.repeat(80) }, expected: { name: 'A'.repeat(45) } },
    {
      address: { careOf: 'Beispiel AG' },
      expected: { name: 'Muster Immobilien AG c/o Beispiel AG' },
    },
    { address: { poBox: 'Postfach 12' }, expected: { pobox: 'Postfach 12' } },
  ])('the recipient $address becomes $expected', ({ address, expected }) => {
    const envelope = { recipientAddress: { ...recipientAddress, ...address }, senderAddress };

    expect(createMetaData(envelope).recipient).toMatchObject(expected);
  });

  test.each([
    { poBox: '', houseNo: '' },
    { poBox: 'P'.repeat(45), houseNo: '1'.repeat(10) },
  ])('the partner accepts addresses at every field limit with %o', async (deliveryPoint) => {
    const orders = await setUpOrders();
    const address = {
      name: 'Šarić Nguyễn '.repeat(10).slice(0, 120),
      careOf: 'C'.repeat(60),
      street: 'S'.repeat(60),
      postcode: '2300',
      city: 'V'.repeat(40),
      ...deliveryPoint,
    };

    await orders.createQueuedOrder({}, { recipientAddress: address, senderAddress: address });

    expect(orders.getCounts()).toEqual(endStates.mailedOnce);
  });
});
