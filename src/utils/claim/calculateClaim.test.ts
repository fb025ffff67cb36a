import { createDraftCase, createLease, TEST_DATE } from '../../../test/fixtures/caseFixtures';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { calculateCaseClaim } from './calculateCaseClaim';
import { calculateClaim } from './calculateClaim';

function calculateResult(leaseChanges = {}, today = TEST_DATE) {
  const lease = createLease(leaseChanges);
  return calculateClaim({ lease, officialData: officialDataFixture, today });
}

test('CHF 2150 from 2024-07-01, checked on 2027-01-10, saves CHF 89.25 from 2027-05-01', () => {
  expect(calculateResult()).toMatchObject({
    kind: 'claim',
    claim: {
      currentRateBasisPoints: 125,
      currentRateValidSince: '2025-09-02',
      cpiBase: 107.7,
      cpiCurrent: 108.4,
      costMonthCount: 30,
      monthlySavingCents: 8925,
      newRentCents: 206_075,
      effectiveDate: '2027-05-01',
    },
    savingWithoutCostsCents: 11_610,
    sendByDate: '2027-01-26',
  });
});

test('the claim is the same on every day up to the send-by date', () => {
  expect(calculateResult({}, '2027-01-26').claim).toEqual(calculateResult().claim);
});

test('the day after the send-by date moves the effective date', () => {
  expect(calculateResult({}, '2027-01-27').claim.effectiveDate).toBe('2027-06-01');
});

test('the send-by date is never in the past', () => {
  // Paid for on Saturday 26 June, the letter arrives on Wednesday 30 June.
  expect(calculateResult({}, '2027-06-26')).toMatchObject({
    claim: { effectiveDate: '2027-10-01' },
    sendByDate: '2027-06-26',
  });
});

test.each([
  ['2026-01', '2025-12', 99.9, 101.4],
  ['2025-11', '2020-12', 107, 108.4],
  ['2020-11', '2015-12', 101, 109.4],
  ['2008-06', '2005-12', 104.6, 110.9],
  ['1995-03', '1993-05', 102.5, 123.8],
])('the base month %s is read on the index base %s', (month, indexBase, cpiBase, cpiCurrent) => {
  expect(calculateResult({ baseCpiMonth: month, baseRateBasisPoints: 550 }).claim).toMatchObject({
    cpiIndexBaseMonth: indexBase,
    cpiBase,
    cpiCurrent,
  });
});

test('an unpublished month is reported and not estimated', () => {
  expect(calculateResult({ baseCpiMonth: '2026-12' })).toEqual({
    kind: 'missingCpiValue',
    month: '2026-12',
    newestMonth: '2026-11',
  });
});

test.each([
  ['2024-07-31', 30],
  ['2027-01-01', 0],
  ['2027-04-01', 0],
])('an adjustment on %s counts %i cost months', (lastAdjustmentDate, monthCount) => {
  expect(calculateResult({ lastAdjustmentDate }).claim.costMonthCount).toBe(monthCount);
});

describe('no claim', () => {
  test('deflation alone gives none', () => {
    const result = calculateResult({ baseRateBasisPoints: 125, baseCpiMonth: '2026-10' });

    expect(result).toMatchObject({ kind: 'noClaim', reason: 'rateNotLower' });
  });

  test('a prefilled rate with alternatives has to be confirmed first', () => {
    const lease = { baseRateBasisPoints: 125, lastAdjustmentDate: '2025-10-01' };

    expect(calculateResult({ ...lease, isBaseRateConfirmed: false })).toEqual({
      kind: 'unconfirmedBaseRate',
      alternativeRates: [150, 175],
    });
  });

  test('a prefilled rate without alternatives needs no confirmation', () => {
    const lease = { baseRateBasisPoints: 125, lastAdjustmentDate: '2022-10-01' };

    expect(calculateResult({ ...lease, isBaseRateConfirmed: false }).reason).toBe('rateNotLower');
  });

  test('inflation above the reduction leaves none without costs either', () => {
    const result = calculateResult({ baseRateBasisPoints: 150, baseCpiMonth: '2017-09' });

    expect(result.reason).toBe('offsetsExceedReduction');
  });

  test('flat costs that remove the claim are named with the saving without them', () => {
    const result = calculateResult({ lastAdjustmentDate: '2015-10-01', baseCpiMonth: '2015-09' });

    expect(result).toMatchObject({ reason: 'costsExceedReduction', savingWithoutCostsCents: 4510 });
  });

  test('a saving that rounds to zero is none', () => {
    // 200 × (2.9126 − 3 × 0.97) % = 0.005
    const result = calculateResult({
      netRentCents: 20_000,
      baseRateBasisPoints: 150,
      baseCpiMonth: '2026-11',
      lastAdjustmentDate: '2024-01-01',
      costPercentPerYear: 0.97,
    });

    expect(result).toMatchObject({ kind: 'noClaim', figures: { monthlySavingCents: 0 } });
  });

  test.each(['stepped', 'fixedTerm', 'subsidised', 'luxury', 'holiday'])(
    'a %s lease has none',
    (leaseType) => {
      expect(calculateResult({ leaseType })).toEqual({
        kind: 'noClaim',
        reason: 'leaseType',
        leaseType,
      });
    },
  );
});

describe('calculateCaseClaim', () => {
  function calculateSelfSentClaim(sentDate, deliveredDate = null) {
    const selfSentRequest = { sentDate, deliveredDate, isRegistered: deliveredDate !== null };
    const rentCase = createDraftCase({ selfSentRequest });
    return calculateCaseClaim(rentCase, officialDataFixture, TEST_DATE).claim;
  }

  test('a case without a lease has no result', () => {
    const rentCase = createDraftCase({ lease: null });

    expect(calculateCaseClaim(rentCase, officialDataFixture, TEST_DATE)).toBeNull();
  });

  test('a self-sent request uses the figures that were published when it was sent', () => {
    expect(calculateSelfSentClaim('2025-08-20')).toMatchObject({
      currentRateBasisPoints: 150,
      cpiCurrentMonth: '2025-07',
      costMonthCount: 13,
      effectiveDate: '2025-12-01',
    });
  });

  test('a self-sent request counts the notice period from its delivery', () => {
    expect(calculateSelfSentClaim('2026-11-27', '2026-12-01').effectiveDate).toBe('2027-04-01');
  });
});
