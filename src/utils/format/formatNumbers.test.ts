import {
  formatAmount,
  formatChf,
  formatCompactChf,
  formatCpiValue,
  formatPercent,
  formatRate,
  formatSignedPercent,
} from './formatNumbers';

test.each([
  [0, '0.00'],
  [5, '0.05'],
  [99_995, '999.95'],
  [206_075, '2’060.75'],
  [123_456_700, '1’234’567.00'],
  [-206_075, '−2’060.75'],
])('%i cents are %s', (cents, expectedText) => {
  expect(formatAmount(cents)).toBe(expectedText);
});

test('the currency stays on the line of its amount', () => {
  expect(formatChf(8925)).toBe('CHF\u00a089.25');
});

test.each([
  [107_100, 'CHF\u00a01’071'],
  [107_150, 'CHF\u00a01’071.50'],
  [100_000, 'CHF\u00a01’000'],
])('the compact form of %i cents is %s', (cents, expectedText) => {
  expect(formatCompactChf(cents)).toBe(expectedText);
});

test.each([
  [5.660377, '5.66'],
  [1.005, '1.01'],
  [-1.005, '−1.01'],
  [-0.004, '0.00'],
])('%d percent rounds to %s', (percent, expectedDigits) => {
  expect(formatPercent(percent)).toBe(`${expectedDigits}\u00a0%`);
});

test.each([
  [0.26, '+0.26'],
  [-4.15, '−4.15'],
  [0.004, '0.00'],
  [-0, '0.00'],
])('%d percent is signed as %s', (percent, expectedDigits) => {
  expect(formatSignedPercent(percent)).toBe(`${expectedDigits}\u00a0%`);
});

test('a rate keeps two decimals', () => {
  expect(formatRate(150)).toBe('1.50\u00a0%');
});

test('an index value keeps its published decimal', () => {
  expect(formatCpiValue(109)).toBe('109.0');
});
