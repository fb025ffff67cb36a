import fc from 'fast-check';
import { getZurichDate, getZurichInstant } from './zurichTime';

test.each([
  ['before midnight in winter', '2027-01-10T22:59:59Z', '2027-01-10'],
  ['at midnight in winter', '2027-01-10T23:00:00Z', '2027-01-11'],
  ['before midnight in summer', '2027-06-30T21:59:59Z', '2027-06-30'],
  ['at midnight in summer', '2027-06-30T22:00:00Z', '2027-07-01'],
  ['on the first evening of summer time', '2027-03-28T22:30:00Z', '2027-03-29'],
  ['on the first evening of winter time', '2027-10-31T22:30:00Z', '2027-10-31'],
  ['at the start of a leap day', '2028-02-28T23:00:00Z', '2028-02-29'],
])('the Zurich date %s', (_, instant, expectedDate) => {
  expect(getZurichDate(new Date(instant))).toBe(expectedDate);
});

test.each([
  ['2027-03-27', '2027-03-27T08:00:00.000Z'],
  ['2027-03-28', '2027-03-28T07:00:00.000Z'],
  ['2027-10-30', '2027-10-30T07:00:00.000Z'],
  ['2027-10-31', '2027-10-31T08:00:00.000Z'],
])('09:00 in Zurich on %s is %s', (date, expectedInstant) => {
  expect(getZurichInstant(date, 9).toISOString()).toBe(expectedInstant);
});

test('the Zurich date agrees with the IANA time zone database', () => {
  const zurichFormat = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Europe/Zurich' });
  const instantNearMidnight = fc
    .tuple(fc.nat(4000), fc.integer({ min: 21 * 60, max: 24 * 60 }))
    .map(([day, minute]) => new Date(Date.UTC(2026, 0, day, 0, minute)));
  const property = fc.property(instantNearMidnight, (instant) => {
    expect(getZurichDate(instant)).toBe(zurichFormat.format(instant));
  });
  fc.assert(property, { seed: 942, numRuns: 2000 });
});
