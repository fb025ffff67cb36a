import { getCaseDeadlines, getOpenFilingDeadline } from '../case/caseDeadlines';
import { findActiveLetter } from '../case/caseLetters';
import type { CaseSummary, SummaryStatus } from './caseSummary';
import { hasFollowUpDetails } from './followUps';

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

export type MenuAction =
  | 'recordAnswer'
  | 'recordFiling'
  | 'startNewRequest'
  | 'recordSelfSent'
  | 'editSelfSent'
  | 'editLease'
  | 'editParties'
  | 'openHelp'
  | 'closeCase'
  | 'deleteCase';

/** Returns the menu of Case Detail: the rarer actions that have no button in this status. */
export function getMenuActions({ rentCase, status, hasSuccessor }: CaseSummary): MenuAction[] {
  const isOpenRequest = getCaseDeadlines(rentCase) !== null && status !== 'closed';
  const hasAnswerButton = actionsByStatus[status].includes('recordAnswer');
  const isReturned = findActiveLetter(rentCase, 'request')?.order.mailingStatus === 'returned';
  const isReplaceable = isReturned && (status === 'returnedNotCollected' || status === 'noAnswer');
  const isSelfSent = rentCase.selfSentRequest !== null;
  const hasEditableDetails = isSelfSent && hasFollowUpDetails(rentCase);
  const actions: (MenuAction | false)[] = [
    isOpenRequest && !rentCase.answer && !hasAnswerButton && status !== 'queued' && 'recordAnswer',
    getOpenFilingDeadline(rentCase) !== null && status !== 'queued' && 'recordFiling',
    isReplaceable && !hasSuccessor && 'startNewRequest',
    (status === 'failed' || status === 'cancelled') && 'recordSelfSent',
    isSelfSent && 'editSelfSent',
    hasEditableDetails && 'editLease',
    hasEditableDetails && 'editParties',
    'openHelp',
    (isOpenRequest || status === 'returnedWrongAddress') && 'closeCase',
    'deleteCase',
  ];
  return actions.filter((action) => action !== false);
}
