import {
  createDeliveredCase,
  createLetter,
  createPaidCase,
  createSignedCase,
  deliveredOrderState,
  pendingOrderState,
} from '../../../test/fixtures/caseFixtures';
import {
  acceptance,
  addLetter,
  createFiledCase,
  createFollowUp,
  createReturnedCase,
  createSelfSentCase,
  partialAnswer,
  refusal,
  statusCases,
} from '../../../test/fixtures/statusCases';
import { getCaseStatus } from './caseStatus';

test.each(Object.entries(statusCases))('derives %s', (expectedStatus, { rentCase, date }) => {
  expect(getCaseStatus(rentCase, date)).toBe(expectedStatus);
});

test.each([
  ['2027-02-11', 'awaitingResponse'],
  ['2027-02-12', 'noAnswer'],
  ['2027-03-12', 'noAnswer'],
  ['2027-03-13', 'filingLate'],
  ['2027-03-26', 'filingLate'],
  ['2027-03-27', 'filingMissed'],
])('without an answer, %s gives %s', (today, expectedStatus) => {
  expect(getCaseStatus(createDeliveredCase(), today)).toBe(expectedStatus);
});

test.each([
  ['2027-02-19', 'refused'],
  ['2027-02-20', 'filingLate'],
  ['2027-03-05', 'filingLate'],
  ['2027-03-06', 'filingMissed'],
])('after a refusal on 2027-01-20, %s gives %s', (today, expectedStatus) => {
  expect(getCaseStatus(createDeliveredCase({ answer: refusal }), today)).toBe(expectedStatus);
});

const failedCase = statusCases.failed.rentCase;
const priorityLetter = createLetter(
  { isRegistered: false },
  { mailingStatus: 'handedOver', sentDate: '2027-01-11' },
);

function addFiling(orderChanges) {
  return addLetter(
    createDeliveredCase(),
    createFollowUp('conciliation', '2027-02-15', orderChanges),
  );
}

test.each([
  [
    'an expired payment',
    createPaidCase({ paymentStatus: 'failed', mailingStatus: 'failed', failureReason: 'expired' }),
    'draft',
  ],
  [
    'a frozen letter without an order',
    createSignedCase({ letters: [createLetter({ order: null })] }),
    'draft',
  ],
  [
    'a new payment after a failure',
    addLetter(failedCase, createLetter({}, pendingOrderState)),
    'paymentPending',
  ],
  ['a paid retry after a failure', addLetter(failedCase, createLetter()), 'queued'],
  ['a paid letter that is not submitted yet', createPaidCase({ mailingStatus: 'draft' }), 'queued'],
  ['a cancellation in progress', createPaidCase({ mailingStatus: 'cancelling' }), 'queued'],
  [
    'priority mail after handover',
    createSignedCase({ letters: [priorityLetter] }),
    'awaitingResponse',
  ],
  ['a return without a reason', createReturnedCase(null), 'returnedUnknown'],
  [
    'an answer to a letter reported as undeliverable',
    createReturnedCase('wrongAddress', { answer: refusal }),
    'refused',
  ],
  [
    'a request for more time',
    createDeliveredCase({ extensionRequestDate: '2027-01-20' }),
    'awaitingResponse',
  ],
  [
    'an accepted offer',
    createDeliveredCase({ answer: { ...partialAnswer, isOfferAccepted: true } }),
    'accepted',
  ],
  [
    'a self-sent registered request without a delivery date',
    createSelfSentCase({
      selfSentRequest: { sentDate: '2027-01-04', isRegistered: true, deliveredDate: null },
    }),
    'awaitingResponse',
  ],
  [
    'a failed letter that the tenant then posted',
    { ...failedCase, selfSentRequest: createSelfSentCase().selfSentRequest },
    'awaitingResponse',
  ],
])('%s', (_description, rentCase, expectedStatus) => {
  expect(getCaseStatus(rentCase, '2027-01-24')).toBe(expectedStatus);
});

test.each([
  ['a queued letter that was never refreshed', createPaidCase(), 'noAnswer'],
  ['an uncollected letter', createReturnedCase('notCollected'), 'noAnswer'],
  ['a letter returned for an unknown reason', createReturnedCase('unknown'), 'noAnswer'],
  ['a wrong address', createReturnedCase('wrongAddress'), 'returnedWrongAddress'],
  [
    'a failed reminder',
    addLetter(
      createDeliveredCase(),
      createFollowUp('reminder', '2027-02-12', { mailingStatus: 'failed' }),
    ),
    'noAnswer',
  ],
  ['a mailed filing', addFiling({ ...deliveredOrderState, sentDate: '2027-02-16' }), 'filed'],
  ['an unpaid filing', addFiling(pendingOrderState), 'noAnswer'],
  ['a failed filing', addFiling({ mailingStatus: 'failed' }), 'noAnswer'],
  [
    'a returned filing',
    addFiling({ mailingStatus: 'returned', sentDate: '2027-02-16' }),
    'noAnswer',
  ],
  ['an acceptance after filing', { ...createFiledCase(), answer: acceptance }, 'accepted'],
])('%s, after the response deadline', (_description, rentCase, expectedStatus) => {
  expect(getCaseStatus(rentCase, '2027-02-25')).toBe(expectedStatus);
});

test.each(['accepted', 'filed', 'closed'])('%s never lapses', (status) => {
  expect(getCaseStatus(statusCases[status].rentCase, '2030-01-01')).toBe(status);
});

test('a hearing counts as scheduled on its day', () => {
  const rentCase = createFiledCase({ hearingDate: '2027-04-06' });
  expect(getCaseStatus(rentCase, '2027-04-06')).toBe('hearingScheduled');
});
