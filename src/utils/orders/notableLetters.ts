import type { Order } from '../api/orderSchema';
import { isCaseSettled } from '../case/caseDeadlines';
import type { RentCase } from '../case/caseSchema';
import { countDays, type IsoDate } from '../dates/isoDate';
import { letterKinds } from '../prices';
import { listOrderedLetters, type OrderedLetter } from './letterVersions';

/** How long a refunded or returned follow-up stays on Case Detail. The timeline keeps it after. */
const NOTICE_DAY_COUNT = 14;

/** True while the letter can still be paid or go out, so that cancelling it makes a difference. */
export function isCancellable({ order }: OrderedLetter): boolean {
  if (order.paymentStatus !== 'paid') return order.checkoutUrl !== null;
  return order.mailingStatus === 'draft' || order.mailingStatus === 'queued';
}

function isRefundOutstanding({ order }: OrderedLetter): boolean {
  const hasEnded = order.mailingStatus === 'failed' || order.mailingStatus === 'cancelled';
  return order.paymentStatus === 'paid' && hasEnded && order.refundStatus !== 'refunded';
}

/** Returns the letters whose payment, printing, refund or return the tenant should know about. */
export function listNotableLetters(rentCase: RentCase, today: IsoDate): OrderedLetter[] {
  const orderedLetters = listOrderedLetters(rentCase);
  const paidLetters = orderedLetters.filter(({ order }) => order.paymentStatus === 'paid');
  const newestPaidLetters = letterKinds.map((kind) =>
    paidLetters.filter((letter) => letter.kind === kind).at(-1),
  );

  function hasRelevantEnding(letter: OrderedLetter): boolean {
    const { endedDate } = letter.order;
    if (!endedDate || isCaseSettled(rentCase) || !newestPaidLetters.includes(letter)) return false;
    return letter.kind === 'request' || countDays(endedDate, today) <= NOTICE_DAY_COUNT;
  }

  return orderedLetters.filter(
    (letter) =>
      isCancellable(letter) ||
      letter.order.mailingStatus === 'cancelling' ||
      isRefundOutstanding(letter) ||
      hasRelevantEnding(letter),
  );
}

export type LetterState =
  | 'unconfirmed'
  | 'queued'
  | 'cancelling'
  | 'cancelled'
  | 'failed'
  | 'timedOut'
  | 'notCollected'
  | 'wrongAddress'
  | 'returnedUnknown'
  | 'returnedFollowUp'
  | 'returnedFiling';

function getReturnState({ kind, order: { returnReason } }: OrderedLetter): LetterState {
  if (kind === 'conciliation') return 'returnedFiling';
  if (kind !== 'request') return 'returnedFollowUp';
  return !returnReason || returnReason === 'unknown' ? 'returnedUnknown' : returnReason;
}

/** Describes one of `listNotableLetters`. */
export function getLetterState(letter: OrderedLetter): LetterState {
  const { paymentStatus, mailingStatus, failureReason } = letter.order;
  if (paymentStatus !== 'paid') return 'unconfirmed';
  if (mailingStatus === 'returned') return getReturnState(letter);
  if (mailingStatus === 'cancelling') return 'cancelling';
  if (mailingStatus !== 'failed' && mailingStatus !== 'cancelled') return 'queued';
  if (failureReason === 'timedOut') return 'timedOut';
  return failureReason === 'cancelled' ? 'cancelled' : mailingStatus;
}

export function getMoneyState({ paymentStatus, mailingStatus, refundStatus }: Order) {
  if (paymentStatus !== 'paid') return 'unconfirmed';
  if (mailingStatus === 'returned') return 'notRefundable';
  if (mailingStatus !== 'failed' && mailingStatus !== 'cancelled') return 'paid';
  if (refundStatus === 'failed') return 'refundFailed';
  return refundStatus === 'refunded' ? 'refunded' : 'refundPending';
}
