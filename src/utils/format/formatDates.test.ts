import { formatDate, formatMonth, formatMonthName } from './formatDates';

test.each([
  ['de', '2027-05-01', '1.\u00a0Mai 2027'],
  ['fr', '2027-05-01', '1er\u00a0mai 2027'],
  ['fr', '2027-08-21', '21\u00a0août 2027'],
  ['it', '2027-05-01', '1°\u00a0maggio 2027'],
  ['it', '2028-02-29', '29\u00a0febbraio 2028'],
  ['en', '2027-12-31', '31\u00a0December 2027'],
])('in %s, %s is %s', (language, date, expectedText) => {
  expect(formatDate(date, language)).toBe(expectedText);
});

test.each([
  ['medium', '26\u00a0Jan 2027'],
  ['dayMonth', '26\u00a0January'],
  ['short', '26\u00a0Jan'],
])('the %s style gives %s', (style, expectedText) => {
  expect(formatDate('2027-01-26', 'en', style)).toBe(expectedText);
});

test('a month is named with its year', () => {
  expect(formatMonth('2024-03', 'de')).toBe('März 2024');
});

test('month numbers start at 1', () => {
  expect([1, 12].map((month) => formatMonthName(month, 'fr'))).toEqual(['janvier', 'décembre']);
});
