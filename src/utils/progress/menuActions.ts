import { getCaseDeadlines, getOpenFilingDeadline } from '../case/caseDeadlines';
import { findActiveLetter } from '../case/caseLetters';
import { getCaseActions } from './caseActions';
import type { CaseSummary, SummaryStatus } from './caseSummary';
import { hasFollowUpDetails } from './followUps';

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

const concludedStatuses: SummaryStatus[] = ['accepted', 'agreement', 'noAgreement'];

function canStartNewRequest({ rentCase, status, hasSuccessor }: CaseSummary): boolean {
  if (hasSuccessor) return false;
  if (concludedStatuses.includes(status)) return rentCase.lease !== null;
  const isReturned = findActiveLetter(rentCase, 'request')?.order.mailingStatus === 'returned';
  return isReturned && (status === 'returnedNotCollected' || status === 'noAnswer');
}

/** Returns the menu of Case Detail: the rarer actions that have no button in this status. */
export function getMenuActions(summary: CaseSummary): MenuAction[] {
  const { rentCase, status } = summary;
  const isOpenRequest = getCaseDeadlines(rentCase) !== null && status !== 'closed';
  const hasAnswerButton = getCaseActions(summary).includes('recordAnswer');
  const isSelfSent = rentCase.selfSentRequest !== null;
  const hasEditableDetails = isSelfSent && hasFollowUpDetails(rentCase);
  const actions: (MenuAction | false)[] = [
    isOpenRequest && !rentCase.answer && !hasAnswerButton && status !== 'queued' && 'recordAnswer',
    getOpenFilingDeadline(rentCase) !== null && status !== 'queued' && 'recordFiling',
    canStartNewRequest(summary) && 'startNewRequest',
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
