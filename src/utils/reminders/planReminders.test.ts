import {
  createDeliveredCase,
  createDraftCase,
  createLease,
  createPaidCase,
  TEST_INSTANT,
} from '../../../test/fixtures/caseFixtures';
import { officialDataFixture } from '../../../dev/shared/officialDataFixture';
import { planReminders } from './planReminders';

function planAt(now, cases) {
  return planReminders(cases, officialDataFixture, new Date(now));
}

function createSelfSentCase(sentDate, id = 'case-1') {
  const selfSentRequest = { sentDate, isRegistered: false, deliveredDate: null };
  return createDraftCase({ id, selfSentRequest });
}

test.each([
  { name: 'before summer time', sentDate: '2027-02-25', expected: '2027-03-27T08:00:00Z' },
  { name: 'as summer time starts', sentDate: '2027-02-26', expected: '2027-03-28T07:00:00Z' },
  { name: 'before summer time ends', sentDate: '2027-09-30', expected: '2027-10-30T07:00:00Z' },
  { name: 'as summer time ends', sentDate: '2027-10-01', expected: '2027-10-31T08:00:00Z' },
])('fires the day 30 reminder at 09:00 in Zurich $name', ({ sentDate, expected }) => {
  const reminders = planAt(sentDate, [createSelfSentCase(sentDate)]);

  expect(reminders.find(({ kind }) => kind === 'noAnswer').fireAt).toEqual(new Date(expected));
});

test.each([
  { now: '2027-02-10T00:05:00+01:00', expectedDate: '2027-02-10' },
  { now: '2027-02-10T08:59:59+01:00', expectedDate: '2027-02-10' },
  { now: '2027-02-10T09:00:00+01:00', expectedDate: '2027-02-26' },
])('at $now the next reminder is on $expectedDate', ({ now, expectedDate }) => {
  expect(planAt(now, [createDeliveredCase()])[0].date).toBe(expectedDate);
});

test('keeps the earliest 64 reminders of all cases', () => {
  const cases = Array.from({ length: 11 }, (_, index) =>
    createSelfSentCase(`2027-01-${21 - index}`, `case-${index}`),
  );

  const reminders = planAt('2027-01-21', cases);

  // Of 66, the day 60 reminders of the requests of 20 and 21 January are left out.
  expect(reminders).toHaveLength(64);
  expect([reminders[0].date, reminders.at(-1).date]).toEqual(['2027-01-25', '2027-03-20']);
});

describe('a draft', () => {
  test('is reminded three days before its send-by date', () => {
    // Receipt by Friday 29 January, less three working days, is 26 January.
    expect(planAt(TEST_INSTANT, [createDraftCase()])).toMatchObject([
      { kind: 'sendBy', date: '2027-01-23', targetDate: '2027-01-26' },
    ]);
  });

  test('that was created just after midnight on that day is reminded on its send-by date', () => {
    const createdAt = '2027-01-22T23:05:00.000Z';

    expect(planAt(createdAt, [createDraftCase({ createdAt })])).toMatchObject([
      { date: '2027-01-26' },
    ]);
  });

  test('whose letter failed is reminded too', () => {
    expect(planAt(TEST_INSTANT, [createPaidCase({ mailingStatus: 'failed' })])).toMatchObject([
      { kind: 'sendBy' },
    ]);
  });

  test.each([
    ['without a lease', { lease: null }],
    ['without a claim', { lease: createLease({ baseRateBasisPoints: 125 }) }],
    ['that is closed', { closedDate: '2027-01-10' }],
  ])('%s is not reminded', (_, changes) => {
    expect(planAt(TEST_INSTANT, [createDraftCase(changes)])).toEqual([]);
  });

  test('that has a successor is not reminded', () => {
    const successorCase = createDraftCase({ id: 'case-2', previousCaseId: 'case-1' });

    expect(planAt(TEST_INSTANT, [createDraftCase(), successorCase])).toMatchObject([
      { caseId: 'case-2' },
    ]);
  });
});
