import type { RentCase } from '../case/caseSchema';
import { addMonthsToMonth, toYearMonth, type IsoDate } from '../dates/isoDate';
import { addWorkingDays } from '../dates/workingDays';
import type { OfficialData } from '../officialData/officialDataSchema';
import { getPublicationDate } from '../officialData/rateHistory';
import { calculateClaim, type ClaimInput, type ClaimResult } from './calculateClaim';
import { calculateExpectedReceiptDate } from './effectiveDate';

/** BFS has always published a month's index by this day of the next month. */
const LATEST_CPI_RELEASE_DAY = 15;

/** The official data and the dates on which a case's claim rests. */
export type ClaimBasis = Required<Omit<ClaimInput, 'lease'>>;

/** Drops the figures that were not certainly published on `date`. */
function truncateOfficialData(officialData: OfficialData, date: IsoDate): OfficialData {
  const monthLag = Number(date.slice(8)) >= LATEST_CPI_RELEASE_DAY ? 1 : 2;
  const newestMonth = addMonthsToMonth(toYearMonth(date), -monthLag);
  const cpiEntries = Object.entries(officialData.cpiSeries).map(([indexBaseMonth, values]) => [
    indexBaseMonth,
    Object.fromEntries(Object.entries(values).filter(([month]) => month <= newestMonth)),
  ]);
  return {
    rateHistory: officialData.rateHistory.filter(
      (row, index) => index === 0 || getPublicationDate(row) <= date,
    ),
    cpiSeries: Object.fromEntries(cpiEntries),
    rateCheckedDate: date,
  };
}

/** A request that the tenant posted without Senkli rests on the day on which it was sent. */
export function getClaimBasis(
  selfSentRequest: RentCase['selfSentRequest'],
  officialData: OfficialData,
  today: IsoDate,
): ClaimBasis {
  if (!selfSentRequest) {
    return { officialData, today, receiptDate: calculateExpectedReceiptDate(today) };
  }
  const { sentDate, deliveredDate } = selfSentRequest;
  return {
    officialData: truncateOfficialData(officialData, sentDate),
    today: sentDate,
    receiptDate: deliveredDate ?? addWorkingDays(sentDate, 1),
  };
}

/** Returns null while the case has no lease. */
export function calculateCaseClaim(
  { lease, selfSentRequest }: RentCase,
  officialData: OfficialData,
  today: IsoDate,
): ClaimResult | null {
  return lease && calculateClaim({ lease, ...getClaimBasis(selfSentRequest, officialData, today) });
}
