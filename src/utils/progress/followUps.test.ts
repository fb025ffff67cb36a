import { createDeliveredCase, createSignedTerms } from '../../../test/fixtures/caseFixtures';
import {
  addLetter,
  createFollowUp,
  createSelfSentCase,
  statusCases,
} from '../../../test/fixtures/statusCases';
import { getCaseDeadlines } from '../case/caseDeadlines';
import {
  findFollowUpObstacle,
  followUpKinds,
  hasFollowUpDetails,
  recommendFollowUp,
} from './followUps';

function createContext(rentCase, today) {
  return { rentCase, deadlines: getCaseDeadlines(rentCase), today };
}

function addSentFollowUp(rentCase, kind, sentDate) {
  const orderState = { mailingStatus: 'handedOver', sentDate };
  return addLetter(rentCase, createFollowUp(kind, sentDate, orderState));
}

const unanswered = createDeliveredCase();
const refused = statusCases.refused.rentCase;
// A reminder of Wednesday 10 February arrives on the 15th and gives until the 25th.
const reminded = addSentFollowUp(unanswered, 'reminder', '2027-02-10');

test.each([
  ['day 29 of silence', unanswered, '2027-02-09', null],
  ['day 30 of silence', unanswered, '2027-02-10', 'reminder'],
  ['15 days before the filing deadline', unanswered, '2027-02-25', 'reminder'],
  ['14 days before the filing deadline', unanswered, '2027-02-26', 'conciliation'],
  ['the last day that a reminder gave', reminded, '2027-02-25', null],
  ['the day after', reminded, '2027-02-26', 'conciliation'],
  [
    'a returned reminder',
    addLetter(unanswered, createFollowUp('reminder', '2027-02-10', { mailingStatus: 'returned' })),
    '2027-02-18',
    'conciliation',
  ],
  ['a new refusal', refused, '2027-01-21', 'docRequest'],
  ['a new offer', statusCases.partial.rentCase, '2027-01-21', 'docRequest'],
  ['a refusal with 14 days left', refused, '2027-02-05', 'conciliation'],
  [
    'a refusal after a document request',
    addSentFollowUp(refused, 'docRequest', '2027-01-21'),
    '2027-01-25',
    'conciliation',
  ],
  ['a filing that may still be in time', unanswered, '2027-03-13', 'conciliation'],
  ['a missed deadline', unanswered, '2027-03-27', null],
  ['a filed case', statusCases.filed.rentCase, '2027-03-01', null],
  ['an accepted case', statusCases.accepted.rentCase, '2027-01-21', null],
])('recommendFollowUp on %s', (_description, rentCase, today, expectedKind) => {
  expect(recommendFollowUp(createContext(rentCase, today))).toBe(expectedKind);
});

// The expected obstacles are those of the reminder, the document request and the conciliation.
test.each([
  ['silence', unanswered, '2027-02-12', [null, null, null]],
  ['the last useful day for a reminder', unanswered, '2027-03-01', [null, null, null]],
  ['the day after', unanswered, '2027-03-02', ['tooLate', null, null]],
  ['a refusal', refused, '2027-01-21', ['answered', null, null]],
  [
    'a queued reminder',
    addLetter(unanswered, createFollowUp('reminder', '2027-02-12')),
    '2027-02-12',
    ['queued', null, null],
  ],
  [
    'a failed reminder',
    addLetter(unanswered, createFollowUp('reminder', '2027-02-12', { mailingStatus: 'failed' })),
    '2027-02-15',
    [null, null, null],
  ],
  ['a late filing', unanswered, '2027-03-13', ['tooLate', 'tooLate', null]],
  ['a missed deadline', unanswered, '2027-03-27', ['notOpen', 'notOpen', 'notOpen']],
  [
    'a queued request',
    statusCases.queued.rentCase,
    '2027-01-10',
    ['notOpen', 'notOpen', 'notOpen'],
  ],
  ['a queued filing', statusCases.filingQueued.rentCase, '2027-02-15', ['filed', 'filed', 'filed']],
])('findFollowUpObstacle on %s', (_description, rentCase, today, expectedObstacles) => {
  const context = createContext(rentCase, today);
  expect(followUpKinds.map((kind) => findFollowUpObstacle(kind, context))).toEqual(
    expectedObstacles,
  );
});

test.each([
  ['no terms', null, false],
  ['a missing signature', createSignedTerms({ signatures: [null, null] }), false],
  ['all signatures', createSignedTerms(), true],
])('hasFollowUpDetails of a self-sent case with %s', (_description, signedTerms, expected) => {
  expect(hasFollowUpDetails(createSelfSentCase({ signedTerms }))).toBe(expected);
});
