import { addDaysToDate } from './isoDate';
import { addWorkingDays, isWorkingDay } from './workingDays';

// 2035 and 2038 have a very early and the latest date. 2049 and 2076 are Gauss's two exceptions.
test.each([
  '2025-04-20',
  '2026-04-05',
  '2027-03-28',
  '2028-04-16',
  '2035-03-25',
  '2038-04-25',
  '2049-04-18',
  '2076-04-19',
])('the holidays around Easter Sunday %s are days off, and their neighbours are not', (easter) => {
  const isWorkingOffset = (offset) => isWorkingDay(addDaysToDate(easter, offset));

  expect([-2, 1, 39, 50].filter(isWorkingOffset)).toEqual([]);
  expect([-3, 2, 38, 40, 51].every(isWorkingOffset)).toBe(true);
});

test.each(['2029-01-01', '2029-01-02', '2029-08-01', '2029-12-25', '2029-12-26'])(
  'the weekday %s is a holiday',
  (date) => {
    expect(isWorkingDay(date)).toBe(false);
  },
);

test.each(['2029-05-01', '2029-12-24', '2029-12-31', '2028-02-29'])(
  '%s is a working day',
  (date) => {
    expect(isWorkingDay(date)).toBe(true);
  },
);

test.each([
  ['a weekend', '2027-01-15', 1, '2027-01-18'],
  ['a weekend, from Saturday', '2027-01-16', 3, '2027-01-20'],
  ['Easter', '2027-03-25', 1, '2027-03-30'],
  ['Easter, backwards', '2027-03-30', -1, '2027-03-25'],
  ['New Year', '2028-12-29', 1, '2029-01-03'],
])('working days skip %s', (_, date, dayCount, expectedDate) => {
  expect(addWorkingDays(date, dayCount)).toBe(expectedDate);
});
