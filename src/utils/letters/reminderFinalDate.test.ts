import { calculateReminderFinalDate } from './reminderFinalDate';

const deadlines = { responseDeadline: '2027-02-11', filingDeadline: '2027-03-12' };

test.each([
  ['never before the response deadline', '2027-01-18', '2027-02-11'],
  ['10 days after receipt on 15 February', '2027-02-10', '2027-02-25'],
  ['5 days before the filing deadline', '2027-02-23', '2027-03-07'],
  ['3 days after receipt on 4 March', '2027-03-01', '2027-03-07'],
  ['absent if only 2 days remain', '2027-03-02', null],
])('the final date is %s', (_description, today, expectedDate) => {
  expect(calculateReminderFinalDate(deadlines, today)).toBe(expectedDate);
});
