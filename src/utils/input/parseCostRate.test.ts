import { parseCostRate } from './parseCostRate';

test.each([
  ['0', 0],
  ['0.25', 0.25],
  [' 0,5 % ', 0.5],
  ['.5', 0.5],
  ['0.500', 0.5],
  ['1.', 1],
])('%j is %d percent', (text, percentPerYear) => {
  expect(parseCostRate(text)).toEqual({ kind: 'valid', percentPerYear });
});

test.each([
  ['', 'malformed'],
  ['-0.5', 'malformed'],
  ['0.5.1', 'malformed'],
  ['0.125', 'tooManyDecimals'],
  ['1.01', 'tooHigh'],
])('%j is refused as %s', (text, reason) => {
  expect(parseCostRate(text)).toEqual({ kind: 'invalid', reason });
});
