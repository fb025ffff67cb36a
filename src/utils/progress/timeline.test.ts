import {
  createDeliveredCase,
  createDraftCase,
  createPaidCase,
} from '../../../test/fixtures/caseFixtures';
import {
  addLetter,
  createFiledCase,
  createFollowUp,
  createSelfSentCase,
  refusal,
  statusCases,
} from '../../../test/fixtures/statusCases';
import { buildTimeline } from './timeline';

function listEvents(rentCase, today) {
  return buildTimeline(rentCase, today).map(({ date, kind, state }) => `${date} ${kind} ${state}`);
}

function listStatusEvents(status) {
  return listEvents(statusCases[status].rentCase, statusCases[status].date);
}

const deliveryEvents = [
  '2027-01-10 created fact',
  '2027-01-10 paid fact',
  '2027-01-11 handedOver fact',
  '2027-01-12 delivered fact',
];

test('a delivered request lists its reminders and both deadlines as upcoming', () => {
  expect(listStatusEvents('awaitingResponse')).toEqual([
    ...deliveryEvents,
    '2027-02-10 day30Reminder upcoming',
    '2027-02-11 responseDeadline upcoming',
    '2027-03-12 day60Reminder upcoming',
    '2027-03-12 filingDeadline upcoming',
  ]);
});

test('a letter paid on a Sunday is expected at the post on Monday and delivered on Tuesday', () => {
  expect(listStatusEvents('queued').slice(2, 4)).toEqual([
    '2027-01-11 handedOver upcoming',
    '2027-01-12 delivered upcoming',
  ]);
});

test('an overdue handover is expected today', () => {
  expect(listEvents(createPaidCase(), '2027-01-13')).toContain('2027-01-13 handedOver upcoming');
});

test('a deadline is upcoming on its day and elapsed after it', () => {
  expect(listEvents(createDeliveredCase(), '2027-02-11').slice(4, 6)).toEqual([
    '2027-02-10 day30Reminder elapsed',
    '2027-02-11 responseDeadline upcoming',
  ]);
});

test('a refusal cancels the reminders and advances the filing deadline', () => {
  expect(listStatusEvents('refused')).toEqual([
    ...deliveryEvents,
    '2027-01-20 refused fact',
    '2027-02-19 filingDeadline upcoming',
  ]);
});

test('a late refusal keeps the deadline that the landlord missed', () => {
  const rentCase = createDeliveredCase({ answer: { ...refusal, receivedDate: '2027-02-20' } });
  expect(listEvents(rentCase, '2027-02-21').slice(5)).toEqual([
    '2027-02-11 responseDeadline elapsed',
    '2027-02-20 refused fact',
    '2027-03-12 filingDeadline upcoming',
  ]);
});

test('an acceptance ends with the start of the lower rent', () => {
  expect(listStatusEvents('accepted').slice(4)).toEqual([
    '2027-01-20 accepted fact',
    '2027-05-01 newRent upcoming',
  ]);
});

test('a filing replaces the filing deadline with the hearing and its outcome', () => {
  expect(listStatusEvents('agreement').slice(6)).toEqual([
    '2027-02-15 filingPosted fact',
    '2027-04-06 hearing elapsed',
    '2027-04-06 agreement fact',
    '2027-05-01 newRent elapsed',
  ]);
});

test('a follow-up by priority mail expects no delivery', () => {
  const rentCase = addLetter(createDeliveredCase(), createFollowUp('reminder', '2027-02-12'));
  const events = buildTimeline(rentCase, '2027-02-12').filter(
    ({ letter }) => letter?.kind === 'reminder',
  );
  expect(events).toMatchObject([
    { kind: 'paid', date: '2027-02-12' },
    { kind: 'handedOver', date: '2027-02-15', state: 'upcoming' },
  ]);
});

test.each([
  ['failed', '2027-01-11 failed fact'],
  ['cancelled', '2027-01-11 cancelled fact'],
  ['returnedWrongAddress', '2027-01-21 returned fact'],
  ['closed', '2027-02-15 closed fact'],
  ['paymentPending', '2027-01-10 created fact'],
])('%s ends with "%s"', (status, expectedEvent) => {
  expect(listStatusEvents(status).at(-1)).toBe(expectedEvent);
});

test('a self-sent request starts before the case was created', () => {
  expect(listEvents(createSelfSentCase(), '2027-01-10').slice(0, 2)).toEqual([
    '2027-01-04 selfSent fact',
    '2027-01-10 created fact',
  ]);
});

test('a case created just after midnight in Zurich takes the Zurich date', () => {
  const rentCase = createDraftCase({ createdAt: '2027-01-09T23:05:00.000Z' });
  expect(listEvents(rentCase, '2027-01-10')).toEqual(['2027-01-10 created fact']);
});

test('a delivery that was never reported is expected for 14 days', () => {
  const { rentCase } = statusCases.handedOver;
  expect(listEvents(rentCase, '2027-01-25')).toContain('2027-01-25 delivered upcoming');
  expect(listEvents(rentCase, '2027-01-26').join()).not.toContain('delivered');
});

test('a hearing is left out if the conciliation ended before it', () => {
  const outcome = { kind: 'withdrawn', date: '2027-03-01' };
  const rentCase = createFiledCase({ hearingDate: '2027-04-06', outcome });
  expect(listEvents(rentCase, '2027-03-02').at(-1)).toBe('2027-03-01 withdrawn fact');
});
