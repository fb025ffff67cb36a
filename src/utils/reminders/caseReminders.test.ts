import fc from 'fast-check';
import {
  createDeliveredCase,
  createDraftCase,
  createLetter,
  createPaidCase,
  deliveredOrderState,
} from '../../../test/fixtures/caseFixtures';
import { createEmptyConciliation } from '../case/conciliationSchema';
import { addDaysToDate } from '../dates/isoDate';
import { getCaseReminders, getDueReminder } from './caseReminders';

const pendingOrder = { paymentStatus: 'pending', mailingStatus: 'draft', paidDate: null };
const refusal = { kind: 'refused', receivedDate: '2027-01-20', reason: 'none' };
const partialAnswer = { ...refusal, kind: 'partial', offer: null, isOfferAccepted: false };

function getDates(rentCase) {
  return getCaseReminders(rentCase).map(({ date }) => date);
}

function createSelfSentCase(sentDate, changes = {}) {
  const selfSentRequest = { sentDate, isRegistered: false, deliveredDate: null };
  return createDraftCase({ selfSentRequest, ...changes });
}

function addLetter(rentCase, kind, letterDate, orderChanges = {}) {
  const letter = createLetter({ kind, letterDate }, orderChanges);
  return { ...rentCase, letters: [...rentCase.letters, letter] };
}

describe('getCaseReminders', () => {
  test('reminds on days 14, 30 and 60, and 14, 7 and 2 days before the filing deadline', () => {
    expect(getCaseReminders(createDeliveredCase())).toMatchObject([
      { kind: 'answerQuestion', date: '2027-01-25', isProvisional: false },
      { kind: 'noAnswer', date: '2027-02-10', targetDate: '2027-02-11' },
      { kind: 'filing', date: '2027-02-26', targetDate: '2027-03-12' },
      { kind: 'filing', date: '2027-03-05' },
      { kind: 'filing', date: '2027-03-10' },
      { kind: 'lastFilingDay', date: '2027-03-12' },
    ]);
  });

  test.each([
    { name: 'a month end', sentDate: '2027-01-31', day30: '2027-03-02', day60: '2027-04-01' },
    { name: 'a year end', sentDate: '2026-12-31', day30: '2027-01-30', day60: '2027-03-01' },
    { name: 'a leap day', sentDate: '2028-01-30', day30: '2028-02-29', day60: '2028-03-30' },
    { name: 'a leap day start', sentDate: '2028-02-29', day30: '2028-03-30', day60: '2028-04-29' },
  ])('counts calendar days across $name', ({ sentDate, day30, day60 }) => {
    const dates = getDates(createSelfSentCase(sentDate));

    expect([dates[1], dates.at(-1)]).toEqual([day30, day60]);
  });

  test.each([refusal, partialAnswer])('keeps only the filing reminders after $kind', (answer) => {
    // 20 January plus 30 days is 19 February.
    expect(getDates(createDeliveredCase({ answer }))).toEqual([
      '2027-02-05',
      '2027-02-12',
      '2027-02-17',
    ]);
  });

  test.each([
    ['an acceptance', { answer: { kind: 'accepted', receivedDate: '2027-01-20' } }],
    ['an accepted offer', { answer: { ...partialAnswer, isOfferAccepted: true } }],
    ['closing', { closedDate: '2027-01-20' }],
    [
      'a posted filing',
      { conciliation: { ...createEmptyConciliation(), postedDate: '2027-02-15' } },
    ],
  ])('has none after %s', (_, changes) => {
    expect(getDates(createDeliveredCase(changes))).toEqual([]);
  });

  test.each([
    { state: 'queued', order: {}, expectedCount: 6 },
    { state: 'failed', order: { mailingStatus: 'failed' }, expectedCount: 6 },
    {
      state: 'posted',
      order: { mailingStatus: 'handedOver', sentDate: '2027-02-16' },
      expectedCount: 0,
    },
  ])('has $expectedCount while a mailed filing is $state', ({ order, expectedCount }) => {
    const rentCase = addLetter(createDeliveredCase(), 'conciliation', '2027-02-15', order);

    expect(getDates(rentCase)).toHaveLength(expectedCount);
  });

  test('a follow-up and a request for more time move nothing', () => {
    const rentCase = createDeliveredCase({ extensionRequestDate: '2027-02-01' });

    expect(getDates(addLetter(rentCase, 'reminder', '2027-02-10'))).toEqual(
      getDates(createDeliveredCase()),
    );
  });

  test.each([
    ['pending', pendingOrder],
    ['queued', {}],
  ])('counts provisionally from the day of Pay & Send while the request is %s', (_, order) => {
    const reminders = getCaseReminders(createPaidCase(order));

    expect(reminders.at(-1).date).toBe('2027-03-11');
    expect(reminders.map(({ isProvisional }) => isProvisional)).toEqual(Array(6).fill(true));
  });

  test.each([
    ['an expired payment', { paymentStatus: 'failed', mailingStatus: 'failed' }, 0],
    ['a failed letter', { mailingStatus: 'failed' }, 0],
    ['a cancelled letter', { mailingStatus: 'cancelled' }, 0],
    [
      'a wrong address',
      { ...deliveredOrderState, mailingStatus: 'returned', returnReason: 'wrongAddress' },
      0,
    ],
    [
      'an uncollected letter',
      { ...deliveredOrderState, mailingStatus: 'returned', returnReason: 'notCollected' },
      6,
    ],
  ])('follows the deadlines after %s', (_, order, expectedCount) => {
    expect(getDates(createPaidCase(order))).toHaveLength(expectedCount);
  });

  test('reminds on the day before the hearing', () => {
    const conciliation = {
      ...createEmptyConciliation(),
      postedDate: '2027-02-15',
      hearingDate: '2027-04-01',
    };

    expect(getCaseReminders(createDeliveredCase({ conciliation }))).toMatchObject([
      { kind: 'hearing', date: '2027-03-31' },
    ]);
  });

  test('is in date order and never has two on one day', () => {
    const sentDay = fc.integer({ min: 0, max: 1500 });
    const answerDay = fc.option(fc.integer({ min: 0, max: 90 }));
    fc.assert(
      fc.property(sentDay, answerDay, (sentDayCount, answerDayCount) => {
        const sentDate = addDaysToDate('2027-01-01', sentDayCount);
        const receivedDate = addDaysToDate(sentDate, answerDayCount ?? 0);
        const answer = answerDayCount === null ? null : { ...refusal, receivedDate };
        const dates = getDates(createSelfSentCase(sentDate, { answer }));
        expect(dates).toEqual([...new Set(dates)].sort());
      }),
      { seed: 1 },
    );
  });
});

describe('getDueReminder', () => {
  test.each([
    ['2027-01-24', undefined],
    ['2027-01-25', 'answerQuestion'],
    ['2027-02-10', 'noAnswer'],
    ['2027-02-27', 'filing'],
    ['2027-03-12', 'lastFilingDay'],
    ['2027-03-13', undefined],
  ])('on %s returns %s', (today, expectedKind) => {
    expect(getDueReminder(createDeliveredCase(), today)?.kind).toBe(expectedKind);
  });

  test('a follow-up settles the day 30 reminder but not the filing reminders', () => {
    const rentCase = addLetter(createDeliveredCase(), 'reminder', '2027-02-10');

    expect(getDueReminder(rentCase, '2027-02-11')).toBeNull();
    expect(getDueReminder(rentCase, '2027-02-26').kind).toBe('filing');
  });

  test('ignores provisional reminders', () => {
    expect(getDueReminder(createPaidCase(pendingOrder), '2027-02-10')).toBeNull();
  });
});
