import type { RentCase } from '../case/caseSchema';
import { getFilingSignatures } from '../conciliation/filingSignatures';
import type { LetterKind } from '../prices';
import { buildConciliationLetter } from './buildConciliationLetter';
import { buildDocRequestLetter } from './buildDocRequestLetter';
import { buildReminderLetter } from './buildReminderLetter';
import { buildRequestLetter } from './buildRequestLetter';
import { getFollowUpTerms } from './followUpTerms';
import type { LetterContent } from './LetterContent';
import { createLetterContext, type LetterOptions } from './letterContext';

/**
 * Builds the letter of `kind` as it is mailed. A request reads `rentCase.signedTerms`; follow-ups
 * read `getFollowUpTerms`. Throws if the case has no such terms.
 */
export function buildCaseLetter({
  rentCase,
  kind,
  ...options
}: LetterOptions & { rentCase: RentCase; kind: LetterKind }): LetterContent {
  const terms = kind === 'request' ? rentCase.signedTerms : getFollowUpTerms(rentCase);
  if (!terms) throw new TypeError(`Case ${rentCase.id} has no signed terms for a ${kind} letter`);
  switch (kind) {
    case 'request':
      return buildRequestLetter(createLetterContext(terms, options));
    case 'reminder':
      return buildReminderLetter(rentCase, createLetterContext(terms, options));
    case 'docRequest':
      return buildDocRequestLetter(rentCase, createLetterContext(terms, options));
    case 'conciliation':
      return buildConciliationLetter(rentCase, options, getFilingSignatures(rentCase));
  }
}
