import { getCaseDeadlines } from '../case/caseDeadlines';
import { getRequestTerms } from '../case/caseLetters';
import type { RentCase } from '../case/caseSchema';
import { getFiling } from '../conciliation/filing';
import { canMailConciliation, listMissingItems } from '../conciliation/filingRules';
import { getFilingSignatures } from '../conciliation/filingSignatures';
import type { IsoDate } from '../dates/isoDate';
import type { OfficialData } from '../officialData/officialDataSchema';
import type { LetterKind } from '../prices';
import { findFollowUpObstacle, type FollowUpKind } from '../progress/followUps';
import { getCurrentTerms, isFullySigned } from '../signature/signedTerms';

/** `noClaim` and `unsigned` name the step to return to. `unavailable` is for follow-ups. */
export type SendReadiness = 'ready' | 'noClaim' | 'unsigned' | 'unavailable';

function getFollowUpReadiness(
  rentCase: RentCase,
  kind: FollowUpKind,
  today: IsoDate,
): SendReadiness {
  const deadlines = getCaseDeadlines(rentCase);
  if (!deadlines || !isFullySigned(getRequestTerms(rentCase))) return 'unavailable';
  if (findFollowUpObstacle(kind, { rentCase, deadlines, today })) return 'unavailable';
  if (kind !== 'conciliation') return 'ready';
  const isComplete = listMissingItems(getFiling(rentCase)).length === 0;
  if (!isComplete || !canMailConciliation(rentCase, today)) return 'unavailable';
  return getFilingSignatures(rentCase).includes(null) ? 'unsigned' : 'ready';
}

/** Decides whether a letter of `kind`, built from the case as it is, may be sold `today`. */
export function getSendReadiness(
  rentCase: RentCase,
  kind: LetterKind,
  officialData: OfficialData,
  today: IsoDate,
): SendReadiness {
  if (kind !== 'request') return getFollowUpReadiness(rentCase, kind, today);
  const terms = getCurrentTerms(rentCase, officialData, today);
  if (!terms) return 'noClaim';
  return isFullySigned(terms) ? 'ready' : 'unsigned';
}
