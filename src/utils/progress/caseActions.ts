import type { CaseSummary, SummaryStatus } from './caseSummary';

export type CaseAction =
  | 'continueDraft'
  | 'viewResult'
  | 'sendAgain'
  | 'recordAnswer'
  | 'checkOffer'
  | 'sendFollowUp'
  | 'prepareFiling'
  | 'recordHearing'
  | 'recordOutcome'
  | 'viewOutcome'
  | 'startNewRequest'
  | 'openSuccessor'
  | 'reopenCase';

const actionsByStatus: Record<SummaryStatus, CaseAction[]> = {
  draft: ['continueDraft'],
  noClaim: ['viewResult'],
  paymentPending: ['continueDraft'],
  failed: ['sendAgain'],
  cancelled: ['sendAgain'],
  returnedWrongAddress: ['startNewRequest'],
  queued: [],
  handedOver: ['recordAnswer', 'sendFollowUp'],
  awaitingResponse: ['recordAnswer', 'sendFollowUp'],
  returnedNotCollected: ['recordAnswer', 'sendFollowUp'],
  returnedUnknown: ['startNewRequest', 'sendFollowUp'],
  noAnswer: ['sendFollowUp', 'recordAnswer'],
  partial: ['checkOffer', 'sendFollowUp'],
  refused: ['sendFollowUp'],
  filingLate: ['prepareFiling', 'startNewRequest'],
  filingMissed: ['startNewRequest'],
  filingQueued: [],
  filed: ['recordHearing'],
  hearingScheduled: ['recordOutcome'],
  awaitingOutcome: ['recordOutcome'],
  accepted: [],
  agreement: [],
  noAgreement: ['viewOutcome'],
  withdrawn: ['startNewRequest'],
  replaced: ['openSuccessor'],
  closed: ['reopenCase'],
};

/** Returns the buttons of Case Detail. The first is the primary one. */
export function getCaseActions({ rentCase, status, hasSuccessor }: CaseSummary): CaseAction[] {
  // A new request must start from the offered rent if that has taken effect.
  if (status === 'filingMissed' && rentCase.answer?.kind === 'partial') {
    return ['checkOffer', 'startNewRequest'];
  }
  return actionsByStatus[status].map((action) =>
    action === 'startNewRequest' && hasSuccessor ? 'openSuccessor' : action,
  );
}
