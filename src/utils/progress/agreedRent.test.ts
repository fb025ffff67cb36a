import { createDeliveredCase, createLease } from '../../../test/fixtures/caseFixtures';
import {
  acceptance,
  createSelfSentCase,
  partialAnswer,
  statusCases,
} from '../../../test/fixtures/statusCases';
import { calculateSavings, getAgreedRent } from './agreedRent';

const requestedRent = { newRentCents: 206_075, startDate: '2027-05-01' };
const confirmedRent = { newRentCents: 205_000, startDate: '2027-04-15' };

test.each([
  ['an acceptance', statusCases.accepted.rentCase, requestedRent],
  [
    'an acceptance with its own figures',
    createDeliveredCase({ answer: { ...acceptance, offer: confirmedRent } }),
    confirmedRent,
  ],
  [
    'a closed acceptance',
    createDeliveredCase({ answer: acceptance, closedDate: '2027-06-01' }),
    requestedRent,
  ],
  [
    'an accepted offer',
    createDeliveredCase({ answer: { ...partialAnswer, isOfferAccepted: true } }),
    partialAnswer.offer,
  ],
  [
    'an agreement after an offer',
    { ...statusCases.agreement.rentCase, answer: partialAnswer },
    { newRentCents: 206_750, startDate: '2027-05-01' },
  ],
  ['an open offer', statusCases.partial.rentCase, null],
  ['a refusal', statusCases.refused.rentCase, null],
  ['a failed conciliation', statusCases.noAgreement.rentCase, null],
])('getAgreedRent after %s', (_description, rentCase, expectedRent) => {
  expect(getAgreedRent(rentCase)).toEqual(expectedRent);
});

describe('calculateSavings', () => {
  test.each([
    ['2027-04-30', 0],
    ['2027-05-01', 8925],
    ['2027-05-31', 8925],
    ['2027-06-01', 17_850],
    ['2028-04-30', 107_100],
  ])('CHF 89.25 from 2027-05-01 has saved by %s %d cents', (today, totalSavedCents) => {
    expect(calculateSavings(statusCases.accepted.rentCase, today)).toEqual({
      monthlySavingCents: 8925,
      totalSavedCents,
    });
  });

  test.each([
    ['2027-05-14', 10_000],
    ['2027-05-15', 20_000],
  ])('CHF 100 from 2027-04-15 has saved by %s %d cents', (today, expectedCents) => {
    const answer = { ...acceptance, offer: confirmedRent };
    const rentCase = createSelfSentCase({ answer, lease: createLease() });
    expect(calculateSavings(rentCase, today)?.totalSavedCents).toBe(expectedCents);
  });

  test('is null while the previous rent is unknown', () => {
    const rentCase = createSelfSentCase({ answer: { ...acceptance, offer: confirmedRent } });
    expect(calculateSavings(rentCase, '2028-01-01')).toBeNull();
  });
});
