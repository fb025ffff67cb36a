import { calculateFilingDeadline, calculateResponseDeadline } from '../dates/deadlines';
import { addDaysToDate, getEarlierDate, type IsoDate } from '../dates/isoDate';
import type { Answer } from './answerSchema';
import { findActiveLetter } from './caseLetters';
import type { RentCase } from './caseSchema';

/** Days after the safe filing deadline during which a filing may still be in time. */
const LATE_FILING_DAY_COUNT = 14;
/** Days before the filing deadline from which a filing is offered, however late the delivery. */
const MIN_FILING_DAY_COUNT = 7;

export interface RequestDispatch {
  sentDate: IsoDate;
  deliveredDate: IsoDate | null;
  isRegistered: boolean;
  /** True while the letter is queued and `sentDate` is the day of payment. */
  isSentDateProvisional: boolean;
}

export interface CaseDeadlines extends RequestDispatch {
  responseDeadline: IsoDate;
  /** True until handover and, for registered mail, until delivery. */
  isResponseDeadlineProvisional: boolean;
  /** The first day on which a filing is not premature. */
  firstFilingDate: IsoDate;
  filingDeadline: IsoDate;
  /** The last day on which a printed filing is still offered. */
  lateFilingDeadline: IsoDate;
}

/** Returns null if no request is on its way, which includes one returned for a wrong address. */
export function getRequestDispatch(rentCase: RentCase): RequestDispatch | null {
  if (rentCase.selfSentRequest)
    return { ...rentCase.selfSentRequest, isSentDateProvisional: false };
  const letter = findActiveLetter(rentCase, 'request');
  if (!letter) return null;
  // An answer proves receipt, whatever the post reported.
  if (letter.order.returnReason === 'wrongAddress' && !rentCase.answer) return null;
  const { sentDate, paidDate, deliveredDate } = letter.order;
  return {
    sentDate: sentDate ?? paidDate ?? letter.letterDate,
    deliveredDate,
    isRegistered: letter.isRegistered,
    isSentDateProvisional: sentDate === null,
  };
}

export function calculateDeadlines(
  dispatch: RequestDispatch,
  answerReceivedDate: IsoDate | null,
): CaseDeadlines {
  const responseDeadline = calculateResponseDeadline(dispatch);
  const filingDeadline = calculateFilingDeadline({ ...dispatch, answerReceivedDate });
  const firstDateAfterSilence = getEarlierDate(
    addDaysToDate(responseDeadline, 1),
    addDaysToDate(filingDeadline, -MIN_FILING_DAY_COUNT),
  );
  return {
    ...dispatch,
    responseDeadline,
    isResponseDeadlineProvisional:
      dispatch.isSentDateProvisional || (dispatch.isRegistered && !dispatch.deliveredDate),
    firstFilingDate: answerReceivedDate
      ? getEarlierDate(answerReceivedDate, firstDateAfterSilence)
      : firstDateAfterSilence,
    filingDeadline,
    lateFilingDeadline: addDaysToDate(filingDeadline, LATE_FILING_DAY_COUNT),
  };
}

/** Only the request and the answer set deadlines. Follow-ups and extensions move none. */
export function getCaseDeadlines(rentCase: RentCase): CaseDeadlines | null {
  const dispatch = getRequestDispatch(rentCase);
  return dispatch && calculateDeadlines(dispatch, rentCase.answer?.receivedDate ?? null);
}

/** Returns the day on which the conciliation request reached Swiss Post (ZPO 143), if it has. */
export function getFilingDate(rentCase: RentCase): IsoDate | null {
  const order = findActiveLetter(rentCase, 'conciliation')?.order;
  const mailedDate = order?.mailingStatus === 'returned' ? null : order?.sentDate;
  return rentCase.conciliation?.postedDate ?? mailedDate ?? null;
}

/** True once the filing has reached Swiss Post or a hearing is set, which implies that it has. */
export function isCaseFiled(rentCase: RentCase): boolean {
  return Boolean(getFilingDate(rentCase) ?? rentCase.conciliation?.hearingDate);
}

/** True if the landlord accepted the request or the tenant accepted the landlord's offer. */
export function isAnswerAccepted(answer: Answer | null): boolean {
  return answer?.kind === 'accepted' || (answer?.kind === 'partial' && answer.isOfferAccepted);
}

/** True once no deadline of the request needs the tenant any more. */
export function isCaseSettled({ answer, conciliation, closedDate }: RentCase): boolean {
  return closedDate !== null || isAnswerAccepted(answer) || Boolean(conciliation?.outcome);
}

/** Returns the filing deadline, passed or not, unless the case is settled or has been filed. */
export function getOpenFilingDeadline(rentCase: RentCase): IsoDate | null {
  if (isCaseFiled(rentCase) || isCaseSettled(rentCase)) return null;
  return getCaseDeadlines(rentCase)?.filingDeadline ?? null;
}
