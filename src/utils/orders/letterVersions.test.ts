import {
  createClaim,
  createLetter,
  createOrder,
  createParties,
  createSignedCase,
  createSignedTerms,
  deliveredOrderState,
  pendingOrderState,
} from '../../../test/fixtures/caseFixtures';
import { applyOrder, getCurrentLetterId } from './letterVersions';

const olderVersion = createLetter({ idempotencyKey: 'older' }, pendingOrderState);
const newerVersion = createLetter({ idempotencyKey: 'newer', order: null });
const editedCase = createSignedCase({ letters: [olderVersion, newerVersion] });

const getKeys = (rentCase) => rentCase.letters.map((letter) => letter.idempotencyKey);

describe('applyOrder', () => {
  test('ignores a response with an older revision', () => {
    const rentCase = createSignedCase({ letters: [createLetter({}, deliveredOrderState)] });

    expect(applyOrder(rentCase, createOrder({ revision: 4 }))).toBe(rentCase);
  });

  test('drops the older version once the newer one has an order', () => {
    const order = createOrder({ ...pendingOrderState, idempotencyKey: 'newer' });

    expect(getKeys(applyOrder(editedCase, order))).toEqual(['newer']);
  });

  test('keeps the newer version while the older one is merely pending', () => {
    const order = createOrder({ ...pendingOrderState, idempotencyKey: 'older', revision: 6 });

    expect(getKeys(applyOrder(editedCase, order))).toEqual(['older', 'newer']);
  });

  test('drops the newer version when the older one turns out paid', () => {
    const order = createOrder({ idempotencyKey: 'older', revision: 6 });

    expect(getKeys(applyOrder(editedCase, order))).toEqual(['older']);
  });

  test('restores the parties and figures of the paid version', () => {
    const parties = createParties({ tenantNames: ['Lea Muster'] });
    const signedTerms = createSignedTerms({ parties, claim: createClaim({ newRentCents: 1 }) });
    const order = createOrder({ idempotencyKey: 'older', revision: 6 });

    expect(applyOrder({ ...editedCase, parties, signedTerms }, order)).toMatchObject({
      parties: createParties(),
      signedTerms: createSignedTerms(),
    });
  });

  test('keeps a corrected recipient when a paid request moves on', () => {
    const parties = createParties({
      landlord: { ...createParties().landlord, street: 'Neugasse' },
    });
    const rentCase = createSignedCase({ parties, letters: [createLetter()] });

    const order = createOrder({ ...deliveredOrderState, revision: 6 });

    expect(applyOrder(rentCase, order).parties).toEqual(parties);
  });

  test.each([
    { paymentStatus: 'pending', expectedUrl: pendingOrderState.checkoutUrl },
    { paymentStatus: 'failed', expectedUrl: null },
  ])(
    'a $paymentStatus order without checkoutUrl stores $expectedUrl',
    ({ paymentStatus, expectedUrl }) => {
      const order = { ...olderVersion.order, paymentStatus, checkoutUrl: null, revision: 6 };

      expect(applyOrder(editedCase, order).letters[0].order.checkoutUrl).toBe(expectedUrl);
    },
  );

  test('leaves other letters untouched', () => {
    const reminder = createLetter({ kind: 'reminder', order: null });
    const rentCase = createSignedCase({ letters: [reminder, createLetter()] });

    const { letters } = applyOrder(rentCase, createOrder({ revision: 6 }));

    expect(letters[0]).toBe(reminder);
  });
});

describe('getCurrentLetterId', () => {
  test.each([
    { kind: 'request', state: 'pending', order: pendingOrderState, expectedId: 'case-1-request-0' },
    {
      kind: 'request',
      state: 'delivered',
      order: deliveredOrderState,
      expectedId: 'letter-request',
    },
    {
      kind: 'request',
      state: 'failed',
      order: { mailingStatus: 'failed' },
      expectedId: 'case-1-request-1',
    },
    { kind: 'reminder', state: 'queued', order: {}, expectedId: 'letter-reminder' },
    {
      kind: 'reminder',
      state: 'delivered',
      order: deliveredOrderState,
      expectedId: 'case-1-reminder-1',
    },
    {
      kind: 'conciliation',
      state: 'delivered',
      order: deliveredOrderState,
      expectedId: 'letter-conciliation',
    },
    {
      kind: 'conciliation',
      state: 'returned',
      order: { mailingStatus: 'returned' },
      expectedId: 'case-1-conciliation-1',
    },
  ])('after a $state $kind it is $expectedId', ({ kind, order, expectedId }) => {
    const rentCase = createSignedCase({ letters: [createLetter({ kind }, order)] });

    expect(getCurrentLetterId(rentCase, kind)).toBe(expectedId);
  });
});
