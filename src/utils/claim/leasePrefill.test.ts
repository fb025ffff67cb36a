import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import {
  findAlternativeRates,
  listBaseCpiMonths,
  listBaseRates,
  prefillCpiMonth,
} from './leasePrefill';

const { rateHistory, cpiSeries } = officialDataFixture;

// 1.50 % was in force up to 2023-12-01 and again from 2025-03-04.
test.each([
  ['2024-07-01', [150, 125]],
  ['2023-12-01', [125]],
  ['2023-12-02', [150, 125]],
  ['2022-10-01', []],
  ['2027-01-01', [150]],
  ['2027-01-02', []],
  ['2009-01-01', []],
  ['2001-04-01', []],
])('the other rates in the 16 months before %s are %j', (date, expectedRates) => {
  expect(findAlternativeRates(rateHistory, date)).toEqual(expectedRates);
});

test.each([
  ['2024-07-01', '2024-06'],
  ['2024-01-31', '2023-12'],
  ['2026-12-01', '2026-11'],
  ['2027-04-01', '2026-11'],
])('the date %s prefills the index month %s', (date, expectedMonth) => {
  expect(prefillCpiMonth(cpiSeries, date)).toBe(expectedMonth);
});

test('the rate list has every quarter point from 1.25 % to 7 %', () => {
  const rates = listBaseRates(rateHistory);

  expect([rates[0], rates[1], rates.at(-1), rates.length]).toEqual([125, 150, 700, 24]);
});

test.each([
  ['2024-07-01', null, '2014-01'],
  ['2024-07-01', '2009-05', '2009-01'],
  ['1970-04-01', null, '1966-09'],
])('the month list for %s with %s selected runs from today back to %s', (date, month, first) => {
  const months = listBaseCpiMonths(date, '2027-01-10', month);

  expect([months[0], months.at(-1)]).toEqual(['2027-01', first]);
});
