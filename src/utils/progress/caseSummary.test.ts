import {
  createDeliveredCase,
  createDraftCase,
  createLease,
  TEST_DATE,
} from '../../../test/fixtures/caseFixtures';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { createSelfSentCase, statusCases } from '../../../test/fixtures/statusCases';
import { summarizeCases } from './caseSummary';
import { compareUrgency } from './urgency';

function getSummary(today, ...cases) {
  return summarizeCases(cases, officialDataFixture, today)[0];
}

function getSortedIds(today, cases) {
  return summarizeCases(cases, officialDataFixture, today)
    .sort(compareUrgency)
    .map(({ rentCase }) => rentCase.id);
}

test.each([
  ['draft', 'sendBy', '2027-01-26'],
  ['failed', 'sendBy', '2027-01-26'],
  ['queued', 'response', '2027-02-11'],
  ['handedOver', 'response', '2027-02-12'],
  ['awaitingResponse', 'response', '2027-02-11'],
  ['returnedNotCollected', 'response', '2027-02-12'],
  ['returnedUnknown', 'filing', '2027-03-12'],
  ['noAnswer', 'filing', '2027-03-12'],
  ['partial', 'filing', '2027-02-19'],
  ['refused', 'filing', '2027-02-19'],
  ['filingLate', 'filing', '2027-03-12'],
  ['filingQueued', 'filing', '2027-03-12'],
  ['hearingScheduled', 'hearing', '2027-04-06'],
])('the next deadline of %s is %s on %s', (status, kind, date) => {
  const { date: today, rentCase } = statusCases[status];
  expect(getSummary(today, rentCase).nextDeadline).toMatchObject({ kind, date });
});

test.each(['returnedWrongAddress', 'filingMissed', 'filed', 'accepted', 'noAgreement', 'closed'])(
  '%s has no next deadline',
  (status) => {
    const { date, rentCase } = statusCases[status];
    expect(getSummary(date, rentCase).nextDeadline).toBeNull();
  },
);

test('a draft whose rate has not fallen has no claim', () => {
  const rentCase = createDraftCase({ lease: createLease({ baseRateBasisPoints: 125 }) });
  expect(getSummary(TEST_DATE, rentCase)).toMatchObject({ status: 'noClaim', nextDeadline: null });
});

test('a draft without a lease stays a draft', () => {
  expect(getSummary(TEST_DATE, createDraftCase({ lease: null })).status).toBe('draft');
});

test('a sent request keeps the saving that it claimed', () => {
  expect(getSummary('2027-03-01', createDeliveredCase()).claimedSavingCents).toBe(8925);
});

test.each([
  ['returnedWrongAddress', 'replaced'],
  ['filingMissed', 'replaced'],
  ['returnedUnknown', 'returnedUnknown'],
  ['filingLate', 'filingLate'],
  ['accepted', 'accepted'],
])('%s with a successor case is shown as %s', (status, expectedStatus) => {
  const { date, rentCase } = statusCases[status];
  const successor = createDraftCase({ id: 'case-2', previousCaseId: rentCase.id });
  expect(getSummary(date, rentCase, successor).status).toBe(expectedStatus);
});

describe('compareUrgency', () => {
  test('puts the cases in which the tenant must act first', () => {
    const expectedIds = ['refused', 'failed', 'awaitingResponse', 'draft', 'accepted', 'closed'];
    const cases = expectedIds.map((id) => ({ ...statusCases[id].rentCase, id })).reverse();
    expect(getSortedIds('2027-01-24', cases)).toEqual(expectedIds);
  });

  test('puts a conciliation without agreement, whose short deadline runs, before a draft', () => {
    const cases = ['draft', 'noAgreement'].map((id) => ({ ...statusCases[id].rentCase, id }));
    expect(getSortedIds('2027-04-07', cases)).toEqual(['noAgreement', 'draft']);
  });

  test('orders equally urgent cases by their deadline', () => {
    const cases = [createDeliveredCase({ id: 'march-12' }), createSelfSentCase({ id: 'march-5' })];
    expect(getSortedIds('2027-02-20', cases)).toEqual(['march-5', 'march-12']);
  });

  test('puts the newer of two otherwise equal cases first', () => {
    const newerCase = createDraftCase({ id: 'newer', createdAt: '2027-01-10T12:00:00.000Z' });
    expect(getSortedIds(TEST_DATE, [createDraftCase({ id: 'older' }), newerCase])).toEqual([
      'newer',
      'older',
    ]);
  });
});
