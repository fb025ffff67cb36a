import fc from 'fast-check';
import { calculateOrderPrice, calculateRequestPriceCents } from './prices';

test.each([
  { savingCents: 5, expectedCents: 990 },
  { savingCents: 3315, expectedCents: 990 },
  { savingCents: 3320, expectedCents: 1000 },
  { savingCents: 5045, expectedCents: 1510 },
  { savingCents: 5050, expectedCents: 1520 },
  { savingCents: 8925, expectedCents: 2680 },
  { savingCents: 9945, expectedCents: 2980 },
  { savingCents: 9950, expectedCents: 2990 },
  { savingCents: 500_000, expectedCents: 2990 },
])('a saving of $savingCents cents costs $expectedCents', ({ savingCents, expectedCents }) => {
  expect(calculateRequestPriceCents(savingCents)).toBe(expectedCents);
});

test('the price is a multiple of 10 cents within its bounds', () => {
  const property = fc.property(fc.integer({ min: -1000, max: 20_000 }), (savingCents) => {
    const priceCents = calculateRequestPriceCents(savingCents);
    expect(priceCents % 10).toBe(0);
    expect(priceCents).toBeGreaterThanOrEqual(990);
    expect(priceCents).toBeLessThanOrEqual(2990);
  });
  fc.assert(property, { seed: 990, numRuns: 1000 });
});

test.each([
  { letterKind: 'request', isRegistered: false, expectedCents: 2680 },
  { letterKind: 'request', isRegistered: true, expectedCents: 3470 },
  { letterKind: 'reminder', isRegistered: false, expectedCents: 690 },
  { letterKind: 'docRequest', isRegistered: true, expectedCents: 1480 },
  { letterKind: 'conciliation', isRegistered: true, expectedCents: 1480 },
])('$letterKind with isRegistered $isRegistered totals $expectedCents cents', (row) => {
  const price = calculateOrderPrice({ ...row, monthlySavingCents: 8925 });

  expect(price.totalCents).toBe(row.expectedCents);
});
