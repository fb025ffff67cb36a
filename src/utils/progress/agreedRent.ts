import type { Offer } from '../case/answerSchema';
import { isAnswerAccepted } from '../case/caseDeadlines';
import { getRequestTerms } from '../case/caseLetters';
import type { RentCase } from '../case/caseSchema';
import { addMonthsToDate, countMonths, toYearMonth, type IsoDate } from '../dates/isoDate';

/** Returns the rent and start date that the request asked for, if they are known. */
export function getRequestedRent(rentCase: RentCase): Offer | null {
  const claim = getRequestTerms(rentCase)?.claim;
  return claim ? { newRentCents: claim.newRentCents, startDate: claim.effectiveDate } : null;
}

/** Returns the rent settled in conciliation or by the answer. Closing the case keeps it. */
export function getAgreedRent(rentCase: RentCase): Offer | null {
  const { answer, conciliation } = rentCase;
  if (conciliation?.outcome?.kind === 'agreement') return conciliation.outcome.offer;
  if (answer?.kind === 'accepted') return answer.offer ?? getRequestedRent(rentCase);
  return answer?.kind === 'partial' && isAnswerAccepted(answer) ? answer.offer : null;
}

/** Returns the net rent before the request, which a self-sent case may not have yet. */
export function getPreviousRentCents(rentCase: RentCase): number | null {
  return getRequestTerms(rentCase)?.claim.netRentCents ?? rentCase.lease?.netRentCents ?? null;
}

export interface Savings {
  monthlySavingCents: number;
  totalSavedCents: number;
}

/** Rent is paid in advance, so a rental month counts from its first day. */
function countStartedMonths(startDate: IsoDate, today: IsoDate): number {
  if (today < startDate) return 0;
  const monthCount = countMonths(toYearMonth(startDate), toYearMonth(today));
  return addMonthsToDate(startDate, monthCount) <= today ? monthCount + 1 : monthCount;
}

/** Returns null unless both the previous and the agreed rent are known. */
export function calculateSavings(rentCase: RentCase, today: IsoDate): Savings | null {
  const agreedRent = getAgreedRent(rentCase);
  const previousRentCents = getPreviousRentCents(rentCase);
  if (!agreedRent || previousRentCents === null) return null;
  const monthlySavingCents = Math.max(previousRentCents - agreedRent.newRentCents, 0);
  return {
    monthlySavingCents,
    totalSavedCents: monthlySavingCents * countStartedMonths(agreedRent.startDate, today),
  };
}
