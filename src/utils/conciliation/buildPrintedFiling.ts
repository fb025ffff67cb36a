import { getCaseDeadlines, getFilingDate } from '../case/caseDeadlines';
import type { RentCase } from '../case/caseSchema';
import { getLaterDate, type IsoDate } from '../dates/isoDate';
import type { Language } from '../language';
import { buildConciliationLetter } from '../letters/buildConciliationLetter';
import type { LetterContent } from '../letters/LetterContent';

/**
 * Builds the filing with blank signature lines. One prepared early is dated on its first posting
 * day, and one printed again after filing keeps the filing date.
 */
export function buildPrintedFiling(
  rentCase: RentCase,
  today: IsoDate,
  language?: Language,
): LetterContent {
  const firstFilingDate = getCaseDeadlines(rentCase)?.firstFilingDate ?? today;
  const letterDate = getFilingDate(rentCase) ?? getLaterDate(today, firstFilingDate);
  return buildConciliationLetter(rentCase, { letterDate, isRegistered: true, language });
}
