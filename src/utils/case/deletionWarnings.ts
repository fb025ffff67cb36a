import type { IsoDate } from '../dates/isoDate';
import { isOrderOpen } from '../orders/orderState';
import { getCaseReminders } from '../reminders/caseReminders';
import { isActiveLetter, isPaidLetter, isQueuedLetter } from './caseLetters';
import type { RentCase } from './caseSchema';

/** What continues without the app once its cases are deleted. */
export interface DeletionWarnings {
  queuedLetterCount: number;
  hasPendingPayment: boolean;
  hasOpenRefund: boolean;
  hasOpenDeadlines: boolean;
}

export function getDeletionWarnings(cases: readonly RentCase[], today: IsoDate): DeletionWarnings {
  const letters = cases.flatMap((rentCase) => rentCase.letters);
  const paidLetters = letters.filter(isPaidLetter);
  return {
    queuedLetterCount: paidLetters.filter(isQueuedLetter).length,
    hasPendingPayment: letters.some(({ order }) => Boolean(order?.checkoutUrl)),
    hasOpenRefund: paidLetters.some(
      (letter) => isOrderOpen(letter.order, today) && !isActiveLetter(letter),
    ),
    hasOpenDeadlines: cases.flatMap(getCaseReminders).some(({ date }) => date >= today),
  };
}
