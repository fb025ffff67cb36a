import { addDaysToDate, getEarlierDate, type IsoDate } from './isoDate';

/** The landlord's time to answer a request (OR 270a para. 2). */
export const RESPONSE_DAY_COUNT = 30;
/** The tenant's time to apply for conciliation (OR 270a para. 2; forfeiture: BGE 146 III 346). */
const FILING_DAY_COUNT = 30;
/** Days from handover to the assumed receipt of a letter without a delivery event. */
const ASSUMED_TRANSIT_DAY_COUNT = 2;

/** Returns the landlord's last day to answer. */
export function calculateResponseDeadline({
  isRegistered,
  sentDate,
  deliveredDate,
}: {
  isRegistered: boolean;
  sentDate: IsoDate;
  deliveredDate: IsoDate | null;
}): IsoDate {
  if (isRegistered && deliveredDate) return addDaysToDate(deliveredDate, RESPONSE_DAY_COUNT);
  return addDaysToDate(sentDate, ASSUMED_TRANSIT_DAY_COUNT + RESPONSE_DAY_COUNT);
}

/**
 * Returns the tenant's last safe day to post the conciliation request. It counts from handover,
 * the earliest possible receipt, and is never shifted for a weekend.
 */
export function calculateFilingDeadline({
  sentDate,
  answerReceivedDate,
}: {
  sentDate: IsoDate;
  answerReceivedDate: IsoDate | null;
}): IsoDate {
  const deadlineAfterSilence = addDaysToDate(sentDate, RESPONSE_DAY_COUNT + FILING_DAY_COUNT);
  if (!answerReceivedDate) return deadlineAfterSilence;
  return getEarlierDate(deadlineAfterSilence, addDaysToDate(answerReceivedDate, FILING_DAY_COUNT));
}
