import fc from 'fast-check';
import { datedCaseArbitrary } from '../../../test/fixtures/caseArbitrary';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { getCalendarEntries } from '../calendar/getCalendarEntries';
import { getCaseDeadlines, getOpenFilingDeadline } from '../case/caseDeadlines';
import { findPendingLetter } from '../case/caseLetters';
import { countDays } from '../dates/isoDate';
import { getCaseReminders } from '../reminders/caseReminders';
import { getAgreedRent } from './agreedRent';
import { getCaseActions } from './caseActions';
import { summarizeCase } from './caseSummary';
import { findFollowUpObstacle } from './followUps';
import { buildTimeline } from './timeline';

const samples = fc.sample(datedCaseArbitrary, { seed: 1, numRuns: 2000 }).map((sample) => {
  const { rentCase, today, hasSuccessor } = sample;
  const context = { officialData: officialDataFixture, today, hasSuccessor };
  return { ...sample, ...summarizeCase(rentCase, context), deadlines: getCaseDeadlines(rentCase) };
});
const openSamples = samples.filter(
  ({ rentCase, today }) => (getOpenFilingDeadline(rentCase) ?? '') >= today,
);

/** Returns only the first counterexample, which keeps a failure readable. */
function findViolations(candidates, isValid) {
  expect(candidates.length).toBeGreaterThan(20);
  return candidates.filter((sample) => !isValid(sample)).slice(0, 1);
}

describe('a filing deadline that is still open', () => {
  test.each([
    [
      'is never earlier than the deadline shown',
      ({ nextDeadline, deadlines }) => nextDeadline.date <= deadlines.filingDeadline,
    ],
    [
      'leaves at least a week in which a filing is not premature',
      ({ deadlines }) => countDays(deadlines.firstFilingDate, deadlines.filingDeadline) >= 7,
    ],
    [
      'has its reminders 14, 7 and 2 days before it',
      ({ rentCase, deadlines }) =>
        getCaseReminders(rentCase)
          .filter(({ kind }) => kind === 'filing')
          .map(({ date }) => countDays(date, deadlines.filingDeadline))
          .join() === '14,7,2',
    ],
    [
      'is in the timeline and the calendar',
      ({ rentCase, today, deadlines }) =>
        [buildTimeline(rentCase, today), getCalendarEntries(rentCase, today)].every((events) =>
          events.some(
            ({ kind, date }) => kind === 'filingDeadline' && date === deadlines.filingDeadline,
          ),
        ),
    ],
    [
      'has a button that leads to the filing, unless a letter is queued',
      (sample) =>
        ['queued', 'filingQueued'].includes(sample.status) ||
        (getCaseActions(sample).includes('sendFollowUp') &&
          findFollowUpObstacle('conciliation', sample) === null),
    ],
  ])('%s', (_description, isValid) => {
    expect(findViolations(openSamples, isValid)).toEqual([]);
  });
});

describe('every case', () => {
  test.each([
    [
      'has a button, unless it is queued or has its lower rent',
      (sample) =>
        getCaseActions(sample).length > 0 ||
        ['queued', 'filingQueued', 'accepted', 'agreement'].includes(sample.status),
    ],
    [
      'with an agreed rent has a status that says so',
      ({ rentCase, status }) =>
        !getAgreedRent(rentCase) || ['accepted', 'agreement', 'closed'].includes(status),
    ],
    [
      'with a successor offers no second one',
      (sample) => !sample.hasSuccessor || !getCaseActions(sample).includes('startNewRequest'),
    ],
    [
      'has filing reminders only for an open deadline or a pending payment',
      ({ rentCase }) =>
        !getCaseReminders(rentCase).some(({ kind }) => kind === 'filing') ||
        Boolean(getOpenFilingDeadline(rentCase) ?? findPendingLetter(rentCase, 'request')),
    ],
    [
      'announces in its timeline only reminders that are scheduled',
      ({ rentCase, today }) =>
        buildTimeline(rentCase, today)
          .filter(({ kind, date }) => kind.endsWith('Reminder') && date > today)
          .every((event) => getCaseReminders(rentCase).some(({ date }) => date === event.date)),
    ],
  ])('%s', (_description, isValid) => {
    expect(findViolations(samples, isValid)).toEqual([]);
  });
});
