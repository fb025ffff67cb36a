import {
  createDeliveredCase,
  createDraftCase,
  createLease,
} from '../../../test/fixtures/caseFixtures';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { getNextLease } from './getNextLease';

const receivedDate = '2027-01-20';
const offer = { newRentCents: 210_000, startDate: '2027-07-01' };

test('without an agreement the old lease stays the base, less its chosen date', () => {
  const rentCase = createDeliveredCase({
    lease: createLease({ chosenEffectiveDate: '2027-08-01' }),
    answer: { kind: 'refused', receivedDate, reason: 'none' },
  });

  expect(getNextLease(rentCase, officialDataFixture)).toEqual(createLease());
});

test('an accepted request makes its rent, rate, index and date the base', () => {
  const rentCase = createDeliveredCase({ answer: { kind: 'accepted', receivedDate } });

  expect(getNextLease(rentCase, officialDataFixture)).toMatchObject({
    netRentCents: 206_075,
    lastAdjustmentDate: '2027-05-01',
    baseRateBasisPoints: 125,
    isBaseRateConfirmed: true,
    baseCpiMonth: '2026-11',
  });
});

test('an accepted offer makes its rent and date the base', () => {
  const answer = { kind: 'partial', receivedDate, offer, isOfferAccepted: true, reason: 'costs' };

  expect(getNextLease(createDeliveredCase({ answer }), officialDataFixture)).toMatchObject({
    netRentCents: 210_000,
    lastAdjustmentDate: '2027-07-01',
  });
});

test('an unsigned self-sent request takes the rate and index of its day', () => {
  const rentCase = createDraftCase({
    selfSentRequest: { sentDate: '2025-08-20', isRegistered: false, deliveredDate: null },
    answer: { kind: 'accepted', receivedDate: '2025-09-10', offer },
  });

  expect(getNextLease(rentCase, officialDataFixture)).toMatchObject({
    baseRateBasisPoints: 150,
    baseCpiMonth: '2025-07',
  });
});
