import type { Offer } from '../case/answerSchema';
import type { RentCase } from '../case/caseSchema';
import type { AnswerSubmission } from './answerForm';

/** Stores or corrects the answer. A corrected partial answer keeps its offer. */
export function recordAnswer(rentCase: RentCase, submission: AnswerSubmission): RentCase {
  switch (submission.kind) {
    case 'extension':
      return { ...rentCase, extensionRequestDate: submission.receivedDate };
    case 'refused':
      return { ...rentCase, answer: submission };
    case 'partial': {
      const previous = rentCase.answer?.kind === 'partial' ? rentCase.answer : undefined;
      const answer = { offer: null, isOfferAccepted: false, ...previous, ...submission };
      return { ...rentCase, answer };
    }
    case 'accepted': {
      const { kind, receivedDate, newRent, startDate } = submission;
      const offer = { newRentCents: newRent, startDate };
      return { ...rentCase, answer: { kind, receivedDate, offer } };
    }
  }
}

/** Has no effect unless the answer is partial. */
export function recordOffer(rentCase: RentCase, offer: Offer, isOfferAccepted: boolean): RentCase {
  if (rentCase.answer?.kind !== 'partial') return rentCase;
  return { ...rentCase, answer: { ...rentCase.answer, offer, isOfferAccepted } };
}
