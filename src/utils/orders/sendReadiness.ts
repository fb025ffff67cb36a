import { getCaseDeadlines } from '../case/caseDeadlines';
import { getRequestTerms } from '../case/caseLetters';
import type { RentCase } from '../case/caseSchema';
import { getFiling } from '../conciliation/filing';
import { canMailConciliation, listMissingItems } from '../conciliation/filingRules';
import { getFilingSignatures } from '../conciliation/filingSignatures';
import type { IsoDate } from '../dates/isoDate';
import { calculateReminderFinalDate } from '../letters/reminderFinalDate';
import type { OfficialData } from '../officialData/officialDataSchema';
import type { LetterKind } from '../prices';
import { getCurrentTerms, isFullySigned } from '../signature/signedTerms';

/** `noClaim` and `unsigned` name the wizard step to return to. `unavailable` is for follow-ups. */
export type SendReadiness = 'ready' | 'noClaim' | 'unsigned' | 'unavailable';

function canSendFollowUp(rentCase: RentCase, kind: LetterKind, today: IsoDate): boolean {
  const deadlines = getCaseDeadlines(rentCase);
  if (!deadlines || !isFullySigned(getRequestTerms(rentCase))) return false;
  if (kind === 'reminder') return calculateReminderFinalDate(deadlines, today) !== null;
  if (kind !== 'conciliation') return true;
  return (
    canMailConciliation(rentCase, today) &&
    listMissingItems(getFiling(rentCase)).length === 0 &&
    !getFilingSignatures(rentCase).includes(null)
  );
}

/** Decides whether a letter of `kind`, built from the case as it is, may be sold `today`. */
export function getSendReadiness(
  rentCase: RentCase,
  kind: LetterKind,
  officialData: OfficialData,
  today: IsoDate,
): SendReadiness {
  if (kind !== 'request') return canSendFollowUp(rentCase, kind, today) ? 'ready' : 'unavailable';
  const terms = getCurrentTerms(rentCase, officialData, today);
  if (!terms) return 'noClaim';
  return isFullySigned(terms) ? 'ready' : 'unsigned';
}
