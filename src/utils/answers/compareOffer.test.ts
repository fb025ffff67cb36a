import { createClaim } from '../../../test/fixtures/caseFixtures';
import { compareOffer } from './compareOffer';

// 6 % − 0.5 % inflation − 1 % costs (0.5 % a year for 24 months) = 4.5 % of CHF 2,000.
const claim = createClaim({
  netRentCents: 200_000,
  rateReductionPercent: 6,
  inflationOffsetPercent: 0.5,
  costMonthCount: 24,
  monthlySavingCents: 9000,
  newRentCents: 191_000,
  effectiveDate: '2027-05-01',
});

test('a smaller reduction gives the gap and the cost rate that it implies', () => {
  // The offer is 2.5 %, which leaves 3 % for costs over two years.
  expect(compareOffer(claim, { newRentCents: 195_000, startDate: '2027-05-01' })).toEqual({
    offeredSavingCents: 5000,
    monthlyGapCents: 4000,
    yearlyGapCents: 48_000,
    delayMonthCount: 0,
    delayCostCents: 0,
    impliedCostPercentPerYear: 1.5,
    isClaimMet: false,
  });
});

test('the full amount from a later date loses the months between', () => {
  expect(compareOffer(claim, { newRentCents: 191_000, startDate: '2027-10-01' })).toMatchObject({
    monthlyGapCents: 0,
    delayMonthCount: 5,
    delayCostCents: 45_000,
    impliedCostPercentPerYear: null,
    isClaimMet: false,
  });
});

test.each([
  { newRentCents: 191_000, startDate: '2027-05-01' },
  { newRentCents: 190_000, startDate: '2027-04-01' },
])('$newRentCents cents from $startDate meets the claim', (offer) => {
  expect(compareOffer(claim, offer)).toMatchObject({
    monthlyGapCents: 0,
    delayMonthCount: 0,
    isClaimMet: true,
  });
});

test('no cost rate is implied if no month has passed', () => {
  const offer = { newRentCents: 195_000, startDate: '2027-05-01' };
  expect(compareOffer({ ...claim, costMonthCount: 0 }, offer).impliedCostPercentPerYear).toBeNull();
});
