import { createLease, TEST_DATE } from '../../../test/fixtures/caseFixtures';
import { findLocalities } from '../address/localities';
import { findLocalQuestions } from './localPractice';

function findQuestions(postcode, leaseChanges = {}) {
  const defaults = { areTerminationDatesConfirmed: false, isCostRateConfirmed: false };
  const lease = createLease({ ...defaults, ...leaseChanges });
  return findLocalQuestions(lease, findLocalities(postcode)[0], TEST_DATE);
}

test.each([
  ['the city of Zürich', '8004', [3, 9]],
  ['the rest of its canton', '8400', [3, 6, 9]],
  ['the city of Bern', '3011', [4, 10]],
  ['the district of Olten', '4600', [3, 6, 9]],
  ['the rest of Solothurn', '4500', [3, 9]],
  ['Vaud, whose dates are the first of a month', '1003', [3, 6, 9]],
  ['Geneva, which has no custom', '1201', []],
  ['Ticino, where it varies', '6900', []],
  ['an unknown place', '8036', []],
  ['Glarus, which matches the default', '8750', null],
])('the termination months asked about in %s', (_, postcode, expectedMonths) => {
  expect(findQuestions(postcode).customaryMonths).toEqual(expectedMonths);
});

test.each([
  ['2024-01-01', 0],
  ['2023-12-01', 0.25],
])('Lucerne’s flat rate after an adjustment on %s is %d', (lastAdjustmentDate, expectedRate) => {
  expect(findQuestions('6003', { lastAdjustmentDate }).lucerneCostPercentPerYear).toBe(
    expectedRate,
  );
});

test('costs are not asked about outside Lucerne', () => {
  expect(findQuestions('8004').lucerneCostPercentPerYear).toBeNull();
});

test('values that the tenant set are not asked about', () => {
  expect(
    findQuestions('6003', { areTerminationDatesConfirmed: true, isCostRateConfirmed: true }),
  ).toEqual({ customaryMonths: null, lucerneCostPercentPerYear: null });
});
