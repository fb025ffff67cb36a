import { calculateFilingDeadline, calculateResponseDeadline } from './deadlines';

test.each([
  ['registered mail counts from delivery', true, '2027-01-11', '2027-01-12', '2027-02-11'],
  ['registered mail counts from a late collection', true, '2027-01-11', '2027-01-19', '2027-02-18'],
  ['undelivered registered mail counts like priority mail', true, '2027-01-11', null, '2027-02-12'],
  ['priority mail counts from handover plus two days', false, '2027-01-11', null, '2027-02-12'],
  ['priority mail ignores a delivery date', false, '2027-01-11', '2027-01-12', '2027-02-12'],
  ['a leap day counts', false, '2028-01-31', null, '2028-03-03'],
  ['the start of summer time moves nothing', false, '2027-03-01', null, '2027-04-02'],
])('response deadline: %s', (_, isRegistered, sentDate, deliveredDate, expectedDate) => {
  expect(calculateResponseDeadline({ isRegistered, sentDate, deliveredDate })).toBe(expectedDate);
});

test.each([
  ['silence leaves 60 days', '2027-01-11', null, '2027-03-12'],
  ['an early answer leaves 30 days', '2027-01-11', '2027-01-20', '2027-02-19'],
  ['a late answer extends nothing', '2027-01-11', '2027-02-25', '2027-03-12'],
  ['a Sunday is not shifted', '2027-01-13', null, '2027-03-14'],
  ['a leap day counts', '2028-01-11', null, '2028-03-11'],
  ['the end of summer time moves nothing', '2027-09-30', null, '2027-11-29'],
])('filing deadline: %s', (_, sentDate, answerReceivedDate, expectedDate) => {
  expect(calculateFilingDeadline({ sentDate, answerReceivedDate })).toBe(expectedDate);
});
