import type { CaseDeadlines } from '../case/caseDeadlines';
import { calculateExpectedReceiptDate } from '../claim/effectiveDate';
import {
  addDaysToDate,
  countDays,
  getEarlierDate,
  getLaterDate,
  type IsoDate,
} from '../dates/isoDate';

/** The landlord's usual time after the reminder arrives. */
const GRANTED_DAY_COUNT = 10;
/** The least time for which a reminder is still worth its price. */
const MIN_GRANTED_DAY_COUNT = 3;
/** The time that the tenant keeps for filing. */
const FILING_RESERVE_DAY_COUNT = 5;

/**
 * Returns the last date that a reminder sent `today` gives the landlord, or null if it is too late
 * for one. The date never shortens the statutory time to answer.
 */
export function calculateReminderFinalDate(
  { responseDeadline, filingDeadline }: Pick<CaseDeadlines, 'responseDeadline' | 'filingDeadline'>,
  today: IsoDate,
): IsoDate | null {
  const receiptDate = calculateExpectedReceiptDate(today);
  const finalDate = getEarlierDate(
    getLaterDate(addDaysToDate(receiptDate, GRANTED_DAY_COUNT), responseDeadline),
    addDaysToDate(filingDeadline, -FILING_RESERVE_DAY_COUNT),
  );
  return countDays(receiptDate, finalDate) >= MIN_GRANTED_DAY_COUNT ? finalDate : null;
}
