import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { findRateOnDate, getLatestRate } from './rateHistory';

const { rateHistory } = officialDataFixture;

test('a confirming row moves the publication date but not the date of the last change', () => {
  expect(getLatestRate(rateHistory)).toEqual({
    rateBasisPoints: 125,
    validSince: '2025-09-02',
    publishedDate: '2026-12-01',
  });
});

test.each([
  ['2008-09-09', null],
  ['2008-09-10', 350],
  ['2025-09-01', 150],
  ['2025-09-02', 125],
])('the rate in force on %s is %s', (date, expectedBasisPoints) => {
  expect(findRateOnDate(rateHistory, date)).toBe(expectedBasisPoints);
});
