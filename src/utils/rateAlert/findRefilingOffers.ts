import { getCaseDeadlines, isCaseFiled, isCaseSettled } from '../case/caseDeadlines';
import { findActiveLetter, findPendingLetter, getRequestTerms } from '../case/caseLetters';
import type { RentCase } from '../case/caseSchema';
import type { Lease } from '../case/leaseSchema';
import { calculateClaim } from '../claim/calculateClaim';
import { getNextLease } from '../claim/getNextLease';
import type { IsoDate } from '../dates/isoDate';
import { getZurichDate } from '../dates/zurichTime';
import type { OfficialData, RateRow } from '../officialData/officialDataSchema';
import { findRateOnDate, getLatestRate, getRateChanges } from '../officialData/rateHistory';

export interface RefilingOffer {
  rentCase: RentCase;
  netRentCents: number;
  monthlySavingCents: number;
  /** A case holds one request, so a second one needs a successor case. */
  hasSentRequest: boolean;
  /** The saving then includes what that request claims. */
  hasOpenRequest: boolean;
}

/** Returns the rate with which the tenant last calculated or sent this case. */
function getSeenRate(rentCase: RentCase, lease: Lease, rateHistory: RateRow[]): number | null {
  if (rentCase.selfSentRequest) {
    return findRateOnDate(rateHistory, rentCase.selfSentRequest.sentDate);
  }
  const signedRate = getRequestTerms(rentCase)?.claim.currentRateBasisPoints;
  const checkedRate =
    lease.checkedRateBasisPoints ??
    findRateOnDate(rateHistory, getZurichDate(new Date(rentCase.createdAt)));
  if (signedRate === undefined) return checkedRate;
  if (findActiveLetter(rentCase, 'request')) return signedRate;
  return Math.min(signedRate, checkedRate ?? signedRate);
}

function isRequestOpen(rentCase: RentCase, today: IsoDate): boolean {
  const deadlines = getCaseDeadlines(rentCase);
  if (!deadlines || isCaseSettled(rentCase)) return false;
  return isCaseFiled(rentCase) || today <= deadlines.filingDeadline;
}

function createOffer(
  rentCase: RentCase,
  officialData: OfficialData,
  today: IsoDate,
): RefilingOffer | null {
  if (!rentCase.lease || findPendingLetter(rentCase, 'request')) return null;
  const { rateHistory } = officialData;
  const seenRate = getSeenRate(rentCase, rentCase.lease, rateHistory);
  if (seenRate === null || getLatestRate(rateHistory).rateBasisPoints >= seenRate) return null;

  const lease = getNextLease(rentCase, officialData);
  const result = lease && calculateClaim({ lease, officialData, today });
  if (result?.kind !== 'claim') return null;
  return {
    rentCase,
    netRentCents: result.claim.netRentCents,
    monthlySavingCents: result.claim.monthlySavingCents,
    hasSentRequest: Boolean(rentCase.selfSentRequest ?? findActiveLetter(rentCase, 'request')),
    hasOpenRequest: isRequestOpen(rentCase, today),
  };
}

/** Returns each saved lease that has a claim at a rate lower than it has seen, largest first. */
export function findRefilingOffers(
  cases: readonly RentCase[],
  officialData: OfficialData,
  today: IsoDate,
): RefilingOffer[] {
  const replacedCaseIds = new Set(cases.map(({ previousCaseId }) => previousCaseId));
  return cases
    .filter(({ id }) => !replacedCaseIds.has(id))
    .flatMap((rentCase) => createOffer(rentCase, officialData, today) ?? [])
    .sort((first, second) => second.monthlySavingCents - first.monthlySavingCents);
}

/** True if the last change of the rate is a drop that became valid after `date`. */
export function hasRateDroppedAfter(rateHistory: readonly RateRow[], date: IsoDate): boolean {
  const [previousChange, lastChange] = getRateChanges(rateHistory).slice(-2);
  if (!previousChange || !lastChange) return false;
  return lastChange.validFrom > date && lastChange.rateBasisPoints < previousChange.rateBasisPoints;
}
