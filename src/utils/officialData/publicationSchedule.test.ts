import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { getNextPublicationDate, isPublicationDue, isRateStale } from './publicationSchedule';
import { getPublicationDate } from './rateHistory';

const createHistory = (validFrom: string) => [{ validFrom, rateBasisPoints: 125 }];

test('the schedule predicts every publication in the BWO table up to 2026', () => {
  const rows = officialDataFixture.rateHistory;
  const predictedDates = rows.slice(0, -1).map((row) => getNextPublicationDate([row]));
  expect(predictedDates).toEqual(rows.slice(1).map(getPublicationDate));
});

test.each([
  ['a Monday', '2026-12-02', '2027-03-01'],
  ['a Saturday', '2029-06-02', '2029-09-03'],
  ['Whit Monday', '2020-03-03', '2020-06-02'],
  ['a Monday, after an extraordinary row', '2027-01-12', '2027-03-01'],
])('the next publication when the 1st is %s', (_description, validFrom, expectedDate) => {
  expect(getNextPublicationDate(createHistory(validFrom))).toBe(expectedDate);
});

test.each([
  ['2026-12-02', '2027-03-01T06:59:59Z', false, false],
  ['2026-12-02', '2027-03-01T07:00:00Z', true, false],
  ['2026-12-02', '2027-03-01T07:59:59Z', true, false],
  ['2026-12-02', '2027-03-01T08:00:00Z', true, true],
  ['2026-12-02', '2027-04-15T00:00:00Z', true, true],
  ['2027-03-02', '2027-03-01T08:00:00Z', false, false],
  // Zurich is on summer time in June.
  ['2027-03-02', '2027-06-01T06:59:59Z', true, false],
  ['2027-03-02', '2027-06-01T07:00:00Z', true, true],
])('with the row of %s at %s, due is %s and stale is %s', (validFrom, instant, isDue, isStale) => {
  expect(isPublicationDue(createHistory(validFrom), new Date(instant))).toBe(isDue);
  expect(isRateStale(createHistory(validFrom), new Date(instant))).toBe(isStale);
});
