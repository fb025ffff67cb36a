import type { ReturnReason } from '../api/orderSchema';
import {
  getCaseDeadlines,
  getFilingDate,
  isAnswerAccepted,
  type CaseDeadlines,
} from '../case/caseDeadlines';
import {
  findActiveLetter,
  findPendingLetter,
  isPaidLetter,
  isQueuedLetter,
} from '../case/caseLetters';
import type { RentCase } from '../case/caseSchema';
import type { IsoDate } from '../dates/isoDate';

export type CaseStatus =
  // No request is on its way.
  | 'draft'
  | 'paymentPending'
  | 'failed'
  | 'cancelled'
  | 'returnedWrongAddress'
  // The response deadline has not passed.
  | 'queued'
  | 'handedOver'
  | 'awaitingResponse'
  | 'returnedNotCollected'
  | 'returnedUnknown'
  // The tenant can apply for conciliation, or no longer can.
  | 'noAnswer'
  | 'partial'
  | 'refused'
  | 'filingLate'
  | 'filingMissed'
  // Conciliation is under way.
  | 'filingQueued'
  | 'filed'
  | 'hearingScheduled'
  | 'awaitingOutcome'
  // No deadline of the request remains.
  | 'accepted'
  | 'agreement'
  | 'noAgreement'
  | 'withdrawn'
  | 'closed';

const returnStatuses = {
  notCollected: 'returnedNotCollected',
  wrongAddress: 'returnedWrongAddress',
  unknown: 'returnedUnknown',
} as const satisfies Record<ReturnReason, CaseStatus>;

function getSettledStatus({ closedDate, conciliation, answer }: RentCase): CaseStatus | null {
  if (closedDate) return 'closed';
  const outcomeKind = conciliation?.outcome?.kind ?? null;
  // A tenant withdraws the filing when the landlord accepts before the hearing.
  return outcomeKind !== 'agreement' && isAnswerAccepted(answer) ? 'accepted' : outcomeKind;
}

function getConciliationStatus(rentCase: RentCase, today: IsoDate): CaseStatus | null {
  const hearingDate = rentCase.conciliation?.hearingDate;
  if (hearingDate) return today <= hearingDate ? 'hearingScheduled' : 'awaitingOutcome';
  if (getFilingDate(rentCase)) return 'filed';
  const letter = findActiveLetter(rentCase, 'conciliation');
  return letter && isQueuedLetter(letter) ? 'filingQueued' : null;
}

function getUnsentStatus(rentCase: RentCase): CaseStatus {
  if (findActiveLetter(rentCase, 'request')) return 'returnedWrongAddress';
  if (findPendingLetter(rentCase, 'request')) return 'paymentPending';
  const refundedLetter = rentCase.letters
    .filter(isPaidLetter)
    .filter((letter) => letter.kind === 'request')
    .at(-1);
  if (!refundedLetter) return 'draft';
  return refundedLetter.order.mailingStatus === 'cancelled' ? 'cancelled' : 'failed';
}

function getSentStatus(rentCase: RentCase, deadlines: CaseDeadlines, today: IsoDate): CaseStatus {
  if (today > deadlines.lateFilingDeadline) return 'filingMissed';
  if (today > deadlines.filingDeadline) return 'filingLate';
  if (rentCase.answer) return rentCase.answer.kind;
  if (today >= deadlines.firstFilingDate) return 'noAnswer';

  const order = findActiveLetter(rentCase, 'request')?.order;
  if (order?.mailingStatus === 'returned') return returnStatuses[order.returnReason ?? 'unknown'];
  if (deadlines.isSentDateProvisional) return 'queued';
  // Only a registered letter mailed through the partner gets a delivery event.
  return order && deadlines.isResponseDeadlineProvisional ? 'handedOver' : 'awaitingResponse';
}

/** Derives the status from the stored facts. A later stage takes precedence over an earlier one. */
export function getCaseStatus(rentCase: RentCase, today: IsoDate): CaseStatus {
  const laterStageStatus = getSettledStatus(rentCase) ?? getConciliationStatus(rentCase, today);
  if (laterStageStatus) return laterStageStatus;
  const deadlines = getCaseDeadlines(rentCase);
  return deadlines ? getSentStatus(rentCase, deadlines, today) : getUnsentStatus(rentCase);
}
