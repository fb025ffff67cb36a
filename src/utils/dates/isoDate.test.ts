import * as v from 'valibot';
import {
  addDaysToDate,
  addMonthsToDate,
  addMonthsToMonth,
  countDays,
  countMonths,
  getLastDayOfMonth,
  isoDateSchema,
} from './isoDate';

test.each([
  ['a month end', '2027-01-31', 1, '2027-02-01'],
  ['a year end', '2027-01-01', -1, '2026-12-31'],
  ['a leap day', '2028-02-28', 2, '2028-03-01'],
  ['the start of summer time', '2027-03-27', 2, '2027-03-29'],
  ['the end of summer time', '2027-10-30', 2, '2027-11-01'],
])('days are added and counted across %s', (_, startDate, dayCount, endDate) => {
  expect(addDaysToDate(startDate, dayCount)).toBe(endDate);
  expect(countDays(startDate, endDate)).toBe(dayCount);
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-01-31', 1, '2028-02-29'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2027-05-31', -3, '2027-02-28'],
])('%s plus %i months is clamped to %s', (date, monthCount, expectedDate) => {
  expect(addMonthsToDate(date, monthCount)).toBe(expectedDate);
});

test('months are added and counted across a year end', () => {
  expect(addMonthsToMonth('2027-01', -30)).toBe('2024-07');
  expect(countMonths('2024-07', '2027-01')).toBe(30);
});

test.each([
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
  ['2100-02', '2100-02-28'],
])('%s ends on %s', (month, expectedDate) => {
  expect(getLastDayOfMonth(month)).toBe(expectedDate);
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-04-31', false],
  ['10.01.2027', false],
])('the validity of %s is %s', (date, isValid) => {
  expect(v.is(isoDateSchema, date)).toBe(isValid);
});
