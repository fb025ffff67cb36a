import { getNewestCpiMonth, isCpiOverdue } from './cpiSeries';

const cpiSeries = {
  '2025-12': { '2026-11': 101.4, '2026-10': 101.7 },
  '2020-12': { '2026-10': 108.7 },
};

test('the newest month does not depend on the order of keys', () => {
  expect(getNewestCpiMonth(cpiSeries)).toBe('2026-11');
});

test.each([
  ['2027-01-18', false],
  ['2027-01-19', true],
])('on %s, December being overdue is %s', (today, isOverdue) => {
  expect(isCpiOverdue(cpiSeries, today)).toBe(isOverdue);
});
