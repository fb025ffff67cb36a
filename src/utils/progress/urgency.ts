import type { CaseSummary, SummaryStatus } from './caseSummary';

/** A lower rank is more urgent. */
const urgencyRanks: Record<SummaryStatus, number> = {
  // The request is forfeited unless the tenant acts.
  filingLate: 0,
  noAnswer: 0,
  partial: 0,
  refused: 0,
  // The tenant acts next.
  failed: 1,
  paymentPending: 1,
  returnedWrongAddress: 1,
  returnedUnknown: 1,
  hearingScheduled: 1,
  awaitingOutcome: 1,
  noAgreement: 1,
  // Someone else acts next.
  queued: 2,
  handedOver: 2,
  awaitingResponse: 2,
  returnedNotCollected: 2,
  filingQueued: 2,
  filed: 2,
  // A request can be sent, and no period is running.
  draft: 3,
  cancelled: 3,
  filingMissed: 3,
  // A lower rent is agreed.
  accepted: 4,
  agreement: 4,
  // Nothing is open.
  noClaim: 5,
  withdrawn: 5,
  replaced: 5,
  closed: 5,
};

const LATEST_DATE = '9999-12-31';

function compareIsoStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Orders by who acts next, then by the earliest deadline, then by the newest case. */
export function compareUrgency(first: CaseSummary, second: CaseSummary): number {
  return (
    urgencyRanks[first.status] - urgencyRanks[second.status] ||
    compareIsoStrings(
      first.nextDeadline?.date ?? LATEST_DATE,
      second.nextDeadline?.date ?? LATEST_DATE,
    ) ||
    compareIsoStrings(second.rentCase.createdAt, first.rentCase.createdAt)
  );
}
