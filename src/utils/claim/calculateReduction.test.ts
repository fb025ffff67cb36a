import fc from 'fast-check';
import { workedExamples } from '../../../test/fixtures/workedExamples';
import { calculateReduction } from './calculateReduction';

const baseInput = {
  netRentCents: 200_000,
  baseRateBasisPoints: 175,
  currentRateBasisPoints: 125,
  cpiBase: 100,
  cpiCurrent: 100,
  costMonthCount: 0,
  costPercentPerYear: 0,
};

function calculateRatePercent(baseRateBasisPoints, currentRateBasisPoints) {
  return calculateReduction({ ...baseInput, baseRateBasisPoints, currentRateBasisPoints })
    .rateReductionPercent;
}

describe('published calculations', () => {
  // A component is printed to 0.01. A printed net adds rounded components.
  const tolerances = {
    rateReductionPercent: 0.005,
    inflationOffsetPercent: 0.005,
    costOffsetPercent: 0.005,
    netReductionPercent: 0.01,
    monthlySavingCents: 0,
  };

  test.each(workedExamples)('$title', ({ input, expected }) => {
    const reduction = calculateReduction(input);

    for (const [field, expectedValue] of Object.entries(expected)) {
      expect(Math.abs(reduction[field] - expectedValue)).toBeLessThanOrEqual(tolerances[field]);
    }
  });
});

describe('rate', () => {
  test.each([
    { baseRate: 500, currentRate: 475, sumPercent: 3 },
    { baseRate: 525, currentRate: 500, sumPercent: 2.5 },
    { baseRate: 600, currentRate: 575, sumPercent: 2.5 },
    { baseRate: 625, currentRate: 600, sumPercent: 2 },
    { baseRate: 700, currentRate: 125, sumPercent: 15 * 3 + 4 * 2.5 + 4 * 2 },
  ])('$baseRate to $currentRate inverts $sumPercent %', ({ baseRate, currentRate, sumPercent }) => {
    expect(calculateRatePercent(baseRate, currentRate)).toBeCloseTo(
      (100 * sumPercent) / (100 + sumPercent),
      9,
    );
  });

  test('a base rate between two steps takes the lower one', () => {
    expect(calculateRatePercent(387.5, 325)).toBeCloseTo(5.66, 2);
  });

  test('an unchanged rate gives exactly zero', () => {
    expect(calculateReduction({ ...baseInput, baseRateBasisPoints: 125 })).toEqual({
      rateReductionPercent: 0,
      inflationOffsetPercent: 0,
      costOffsetPercent: 0,
      netReductionPercent: 0,
      monthlySavingCents: 0,
    });
  });

  test('a rise of two steps is the increase of 6 %, with a negative sign', () => {
    expect(calculateRatePercent(125, 175)).toBe(-6);
  });
});

describe('offsets', () => {
  test('an index ratio of 1.02 offsets 0.8 %', () => {
    const reduction = calculateReduction({ ...baseInput, cpiCurrent: 102 });

    expect(reduction).toMatchObject({ inflationOffsetPercent: 0.8, monthlySavingCents: 9720 });
  });

  test('deflation adds to the claim', () => {
    // 2000 × (5.6604 % + 0.4 %) = 121.21
    expect(calculateReduction({ ...baseInput, cpiCurrent: 99 }).monthlySavingCents).toBe(12_120);
  });

  test('costs accrue by the month', () => {
    const input = { ...baseInput, costMonthCount: 30, costPercentPerYear: 0.5 };

    expect(calculateReduction(input).costOffsetPercent).toBe(1.25);
  });

  test('offsets above the rate reduction give a negative saving', () => {
    // 2000 × (5.6604 % − 8 %) = −46.79
    expect(calculateReduction({ ...baseInput, cpiCurrent: 120 }).monthlySavingCents).toBe(-4680);
  });

  test.each([0, -1, NaN])('cpiBase %d is refused', (cpiBase) => {
    expect(() => calculateReduction({ ...baseInput, cpiBase })).toThrow(/cpiBase/);
  });
});

describe('rounding', () => {
  // Doubles give 7012.499999999999, 10627.499999999998 and 5182.499999999999 cents.
  test.each([
    // 1590 × 6 / 106 − 1590 × 1.25 % = 90 − 19.875
    { netRentCents: 159_000, rate: 175, cpiCurrent: 100, monthCount: 30, expectedCents: 7015 },
    // 2650 × 6 / 106 − 2650 × 1.65 % = 150 − 43.725
    { netRentCents: 265_000, rate: 175, cpiCurrent: 101, monthCount: 30, expectedCents: 10_630 },
    // 2575 × 3 / 103 − 2575 × 0.9 % = 75 − 23.175
    { netRentCents: 257_500, rate: 150, cpiCurrent: 101, monthCount: 12, expectedCents: 5185 },
  ])('an exact tie rounds up to $expectedCents cents', (row) => {
    const reduction = calculateReduction({
      ...baseInput,
      netRentCents: row.netRentCents,
      baseRateBasisPoints: row.rate,
      cpiCurrent: row.cpiCurrent,
      costMonthCount: row.monthCount,
      costPercentPerYear: 0.5,
    });

    expect(reduction.monthlySavingCents).toBe(row.expectedCents);
  });

  test('percentages are not rounded before the saving', () => {
    // 20000 × 6 / 106 = 1132.08, where 5.66 % would give 1132.00
    const input = { ...baseInput, netRentCents: 2_000_000 };

    expect(calculateReduction(input).monthlySavingCents).toBe(113_210);
  });
});

describe('properties', () => {
  const options = { seed: 270, numRuns: 1000 };
  const rate = fc.integer({ min: 1, max: 28 }).map((stepCount) => stepCount * 25);
  const cpi = fc.integer({ min: 900, max: 3600 }).map((tenths) => tenths / 10);
  const input = fc.record({
    netRentCents: fc.integer({ min: 20_000, max: 2_000_000 }),
    baseRateBasisPoints: rate,
    currentRateBasisPoints: rate,
    cpiBase: cpi,
    cpiCurrent: cpi,
    costMonthCount: fc.nat(480),
    costPercentPerYear: fc.nat(100).map((hundredths) => hundredths / 100),
  });

  test('a lower current rate never lowers the saving', () => {
    const property = fc.property(input, rate, (values, otherRate) => {
      const [lowerRateSaving, higherRateSaving] = [Math.min, Math.max].map(
        (selectRate) =>
          calculateReduction({
            ...values,
            currentRateBasisPoints: selectRate(values.currentRateBasisPoints, otherRate),
          }).monthlySavingCents,
      );
      expect(lowerRateSaving).toBeGreaterThanOrEqual(higherRateSaving);
    });
    fc.assert(property, options);
  });

  test('the saving is the multiple of 5 cents nearest to the net share of the rent', () => {
    const property = fc.property(input, (values) => {
      const result = calculateReduction(values);
      const netPercent =
        result.rateReductionPercent - result.inflationOffsetPercent - result.costOffsetPercent;
      const unroundedCents = (values.netRentCents * netPercent) / 100;
      expect(Math.abs(result.monthlySavingCents % 5)).toBe(0);
      expect(Math.abs(result.monthlySavingCents - unroundedCents)).toBeLessThan(2.500001);
    });
    fc.assert(property, options);
  });
});
