import { isQueuedLetter, type PaidLetter } from '../case/caseLetters';
import { countDays, getLaterDate, type IsoDate } from '../dates/isoDate';
import { addWorkingDays } from '../dates/workingDays';
import { createFact, createScheduledEvent, type TimelineEvent } from './timelineEvent';

/** Days after handover beyond which a missing delivery event is no longer announced. */
const MAX_DELIVERY_DAY_COUNT = 14;

/** Printing and delivery each take one working day. An overdue step is expected today. */
function calculateExpectedDate(previousStepDate: IsoDate, today: IsoDate): IsoDate {
  return getLaterDate(addWorkingDays(previousStepDate, 1), today);
}

function getPaidDate(letter: PaidLetter): IsoDate {
  return letter.order.paidDate ?? letter.letterDate;
}

export function calculateExpectedHandoverDate(letter: PaidLetter, today: IsoDate): IsoDate {
  return calculateExpectedDate(getPaidDate(letter), today);
}

function getExpectedEvents(letter: PaidLetter, today: IsoDate): TimelineEvent[] {
  const { mailingStatus, sentDate } = letter.order;
  const handoverDate = sentDate ?? calculateExpectedHandoverDate(letter, today);
  const isQueued = isQueuedLetter(letter);
  const isInTransit =
    mailingStatus === 'handedOver' && countDays(handoverDate, today) <= MAX_DELIVERY_DAY_COUNT;
  const isDeliveryExpected = letter.isRegistered && (isQueued || isInTransit);
  const deliveryDate = isDeliveryExpected ? calculateExpectedDate(handoverDate, today) : null;
  return [
    ...createScheduledEvent('handedOver', isQueued ? handoverDate : null, today),
    ...createScheduledEvent('delivered', deliveryDate, today),
  ];
}

function getEndEvents(letter: PaidLetter): TimelineEvent[] {
  const { mailingStatus, endedDate, sentDate } = letter.order;
  const hasEnded =
    mailingStatus === 'returned' || mailingStatus === 'failed' || mailingStatus === 'cancelled';
  return hasEnded ? createFact(mailingStatus, endedDate ?? sentDate ?? getPaidDate(letter)) : [];
}

/** Returns the recorded and the expected steps of one letter, in order. */
export function getLetterEvents(letter: PaidLetter, today: IsoDate): TimelineEvent[] {
  return [
    ...createFact('paid', getPaidDate(letter)),
    ...createFact('handedOver', letter.order.sentDate),
    ...createFact('delivered', letter.order.deliveredDate),
    ...getExpectedEvents(letter, today),
    ...getEndEvents(letter),
  ].map((event) => ({ ...event, letter }));
}
