import { getCaseDeadlines, getFilingDate, getOpenFilingDeadline } from '../case/caseDeadlines';
import { isPaidLetter } from '../case/caseLetters';
import type { RentCase } from '../case/caseSchema';
import { addDaysToDate, type IsoDate } from '../dates/isoDate';
import { getZurichDate } from '../dates/zurichTime';
import { getAgreedRent } from './agreedRent';
import { getLetterEvents } from './letterEvents';
import { createFact, createScheduledEvent, type TimelineEvent } from './timelineEvent';

function getSelfSentEvents({ selfSentRequest }: RentCase): TimelineEvent[] {
  if (!selfSentRequest) return [];
  return [
    ...createFact('selfSent', selfSentRequest.sentDate),
    ...createFact('delivered', selfSentRequest.deliveredDate),
  ];
}

function getAnswerEvents({ answer, extensionRequestDate }: RentCase): TimelineEvent[] {
  return [
    ...createFact('extensionRequested', extensionRequestDate),
    ...(answer ? createFact(answer.kind, answer.receivedDate) : []),
  ];
}

function getConciliationEvents(rentCase: RentCase, today: IsoDate): TimelineEvent[] {
  if (!rentCase.conciliation) return [];
  const { postedDate, hearingDate, outcome } = rentCase.conciliation;
  const isHearingCancelled = outcome && hearingDate && outcome.date < hearingDate;
  return [
    ...createFact('filingPosted', postedDate),
    ...createScheduledEvent('hearing', isHearingCancelled ? null : hearingDate, today),
    ...(outcome ? createFact(outcome.kind, outcome.date) : []),
  ];
}

/** A deadline or reminder is left out if the case had moved past it before its date. */
function getDeadlineEvents(rentCase: RentCase, today: IsoDate): TimelineEvent[] {
  const deadlines = getCaseDeadlines(rentCase);
  if (!deadlines) return [];
  const { answer, closedDate } = rentCase;
  const filingDeadline = getOpenFilingDeadline(rentCase);
  // A hearing or an outcome can be recorded without the day of filing.
  const latestEndDate = filingDeadline ? null : addDaysToDate(today, 1);
  const endDates = [answer?.receivedDate, getFilingDate(rentCase), closedDate, latestEndDate];
  const isWaitingOn = (date: IsoDate) => endDates.every((endDate) => !endDate || date < endDate);

  const waitingEvents = [
    ...createScheduledEvent('day30Reminder', addDaysToDate(deadlines.sentDate, 30), today),
    ...createScheduledEvent('responseDeadline', deadlines.responseDeadline, today),
    ...createScheduledEvent('day60Reminder', addDaysToDate(deadlines.sentDate, 60), today),
  ];
  return [
    ...waitingEvents.filter(({ date }) => isWaitingOn(date)),
    ...createScheduledEvent('filingDeadline', filingDeadline, today),
  ];
}

/** Returns past and expected events by date. Events of one day keep their causal order. */
export function buildTimeline(rentCase: RentCase, today: IsoDate): TimelineEvent[] {
  const paidLetters = rentCase.letters.filter(isPaidLetter);
  const requests = paidLetters.filter((letter) => letter.kind === 'request');
  const followUps = paidLetters.filter((letter) => letter.kind !== 'request');
  return [
    ...createFact('created', getZurichDate(new Date(rentCase.createdAt))),
    ...getSelfSentEvents(rentCase),
    ...requests.flatMap((letter) => getLetterEvents(letter, today)),
    ...getDeadlineEvents(rentCase, today),
    ...getAnswerEvents(rentCase),
    ...followUps.flatMap((letter) => getLetterEvents(letter, today)),
    ...getConciliationEvents(rentCase, today),
    ...createScheduledEvent('newRent', getAgreedRent(rentCase)?.startDate ?? null, today),
    ...createFact('closed', rentCase.closedDate),
  ].sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}
