import { isPaidLetter } from '../case/caseLetters';
import type { RentCase } from '../case/caseSchema';
import type { IsoDate } from '../dates/isoDate';
import type { OfficialData } from '../officialData/officialDataSchema';
import { getCurrentTerms } from '../signature/signedTerms';

/**
 * Stores or corrects the dispatch. The claim rests on its dates, so signatures are dropped if the
 * figures change. A tenant who posted a refunded letter keeps the terms printed on it.
 */
export function recordSelfSentRequest(
  rentCase: RentCase,
  selfSentRequest: NonNullable<RentCase['selfSentRequest']>,
  officialData: OfficialData,
  today: IsoDate,
): RentCase {
  const updatedCase = { ...rentCase, selfSentRequest };
  const hasPrintedTerms = rentCase.letters.some(
    (letter) => letter.kind === 'request' && isPaidLetter(letter),
  );
  if (!rentCase.signedTerms || hasPrintedTerms) return updatedCase;
  return { ...updatedCase, signedTerms: getCurrentTerms(updatedCase, officialData, today) };
}
