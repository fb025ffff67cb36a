import { createDeliveredCase, createPaidCase } from '../../../test/fixtures/caseFixtures';
import {
  addLetter,
  createFiledCase,
  createFollowUp,
  createSelfSentCase,
  partialAnswer,
  refusal,
  statusCases,
} from '../../../test/fixtures/statusCases';
import {
  getCaseDeadlines,
  getFilingDate,
  getOpenFilingDeadline,
  isCaseSettled,
} from './caseDeadlines';

describe('getCaseDeadlines', () => {
  test('counts the answer from delivery and the filing from handover', () => {
    expect(getCaseDeadlines(createDeliveredCase())).toMatchObject({
      responseDeadline: '2027-02-11',
      isResponseDeadlineProvisional: false,
      firstFilingDate: '2027-02-12',
      filingDeadline: '2027-03-12',
      lateFilingDeadline: '2027-03-26',
    });
  });

  test('takes the day of payment as the provisional sent date of a queued letter', () => {
    expect(getCaseDeadlines(createPaidCase())).toMatchObject({
      isSentDateProvisional: true,
      responseDeadline: '2027-02-11',
      filingDeadline: '2027-03-11',
    });
  });

  test('marks the response deadline of undelivered registered mail as provisional', () => {
    expect(getCaseDeadlines(statusCases.handedOver.rentCase)).toMatchObject({
      responseDeadline: '2027-02-12',
      isResponseDeadlineProvisional: true,
    });
  });

  test('gives a self-sent request final deadlines', () => {
    expect(getCaseDeadlines(createSelfSentCase())).toMatchObject({
      responseDeadline: '2027-02-05',
      isResponseDeadlineProvisional: false,
      filingDeadline: '2027-03-05',
    });
  });

  test.each([
    { receivedDate: '2027-01-20', firstFilingDate: '2027-01-20', filingDeadline: '2027-02-19' },
    { receivedDate: '2027-02-09', firstFilingDate: '2027-02-09', filingDeadline: '2027-03-11' },
    { receivedDate: '2027-03-01', firstFilingDate: '2027-02-12', filingDeadline: '2027-03-12' },
  ])('a refusal on $receivedDate gives $filingDeadline', ({ receivedDate, ...expected }) => {
    const rentCase = createDeliveredCase({ answer: { ...refusal, receivedDate } });
    expect(getCaseDeadlines(rentCase)).toMatchObject(expected);
  });

  test('follow-ups and a request for more time move no deadline', () => {
    const orderState = { mailingStatus: 'handedOver', sentDate: '2027-02-15' };
    const rentCase = addLetter(
      createDeliveredCase({ extensionRequestDate: '2027-02-01' }),
      createFollowUp('reminder', '2027-02-12', orderState),
    );
    expect(getCaseDeadlines(rentCase)).toEqual(getCaseDeadlines(createDeliveredCase()));
  });

  test.each(['draft', 'paymentPending', 'failed', 'cancelled', 'returnedWrongAddress'])(
    'is null for %s',
    (status) => expect(getCaseDeadlines(statusCases[status].rentCase)).toBeNull(),
  );
});

test.each([
  ['a printed filing', createFiledCase(), '2027-02-15'],
  ['a queued filing', statusCases.filingQueued.rentCase, null],
  [
    'a mailed filing',
    addLetter(
      createDeliveredCase(),
      createFollowUp('conciliation', '2027-02-15', {
        mailingStatus: 'handedOver',
        sentDate: '2027-02-16',
      }),
    ),
    '2027-02-16',
  ],
])('getFilingDate of %s', (_description, rentCase, expectedDate) => {
  expect(getFilingDate(rentCase)).toBe(expectedDate);
});

test.each([
  ['awaitingResponse', '2027-03-12'],
  ['returnedNotCollected', '2027-03-12'],
  ['returnedUnknown', '2027-03-12'],
  ['partial', '2027-02-19'],
  ['filingQueued', '2027-03-12'],
  ['filed', null],
  ['accepted', null],
  ['closed', null],
])('getOpenFilingDeadline for %s is %s', (status, expectedDate) => {
  expect(getOpenFilingDeadline(statusCases[status].rentCase)).toBe(expectedDate);
});

test.each([true, false])('a partial answer with isOfferAccepted %s', (isOfferAccepted) => {
  const rentCase = createDeliveredCase({ answer: { ...partialAnswer, isOfferAccepted } });
  expect(isCaseSettled(rentCase)).toBe(isOfferAccepted);
});
