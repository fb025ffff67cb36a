import { getRequestTerms } from '../case/caseLetters';
import type { RentCase } from '../case/caseSchema';
import type { Lease } from '../case/leaseSchema';
import type { OfficialData } from '../officialData/officialDataSchema';
import { findRateOnDate } from '../officialData/rateHistory';
import { getAgreedRent } from '../progress/agreedRent';
import { defaultLeaseTerms, prefillCpiMonth } from './leasePrefill';

/**
 * Returns the lease for a later check, or null if the case has none. An agreed rent replaces the
 * old base with the rate and index on which the request rested.
 */
export function getNextLease(rentCase: RentCase, officialData: OfficialData): Lease | null {
  if (!rentCase.lease) return null;
  const lease = { ...rentCase.lease, chosenEffectiveDate: null };
  const agreedRent = getAgreedRent(rentCase);
  if (!agreedRent) return lease;

  // A self-sent request that was never signed in the app has no stored claim.
  const claim = getRequestTerms(rentCase)?.claim;
  const requestDate = rentCase.selfSentRequest?.sentDate ?? agreedRent.startDate;
  return {
    ...lease,
    netRentCents: agreedRent.newRentCents,
    lastAdjustmentDate: agreedRent.startDate,
    noticeDate: null,
    baseRateBasisPoints:
      claim?.currentRateBasisPoints ??
      findRateOnDate(officialData.rateHistory, requestDate) ??
      lease.baseRateBasisPoints,
    isBaseRateConfirmed: true,
    baseCpiMonth: claim?.cpiCurrentMonth ?? prefillCpiMonth(officialData.cpiSeries, requestDate),
    costPercentPerYear: defaultLeaseTerms.costPercentPerYear,
    isCostRateConfirmed: false,
  };
}
