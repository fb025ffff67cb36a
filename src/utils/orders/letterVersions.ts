import type { Order } from '../api/orderSchema';
import { isActiveLetter, isPaidLetter, isQueuedLetter } from '../case/caseLetters';
import type { RentCase } from '../case/caseSchema';
import type { Letter } from '../case/letterSchema';
import type { LetterKind } from '../prices';

export type OrderedLetter = Letter & { order: Order };

/** True if `letter` makes another letter of its kind a duplicate. */
function excludesRepeat(letter: Letter): boolean {
  if (!isActiveLetter(letter)) return false;
  if (letter.kind === 'request') return true;
  if (letter.kind === 'conciliation') return letter.order.mailingStatus !== 'returned';
  return isQueuedLetter(letter);
}

/**
 * Returns the id under which a letter of `kind` is ordered now. The server takes one payment per
 * id, so the id is derived rather than random: it changes only after a payment is known here.
 */
export function getCurrentLetterId(rentCase: RentCase, kind: LetterKind): string {
  const paidLetters = rentCase.letters
    .filter((letter) => letter.kind === kind)
    .filter(isPaidLetter);
  return (
    paidLetters.find(excludesRepeat)?.letterId ?? `${rentCase.id}-${kind}-${paidLetters.length}`
  );
}

/** Returns the letter versions that the server knows, oldest first. */
export function listOrderedLetters(rentCase: RentCase): OrderedLetter[] {
  return rentCase.letters.filter((letter): letter is OrderedLetter => letter.order !== null);
}

/** Returns the paid version of a letter, or else the newest one that the server knows. */
export function findOrderedVersion(
  rentCase: RentCase,
  letterId: string,
): OrderedLetter | undefined {
  const versions = listOrderedLetters(rentCase).filter((letter) => letter.letterId === letterId);
  return versions.find(isPaidLetter) ?? versions.at(-1);
}

/**
 * The server withholds `checkoutUrl` as soon as it starts to close a page, before it knows whether
 * that page was paid. The phone keeps it until then, as its record that a charge is possible.
 */
function keepCheckoutUrl(order: Order, storedOrder: Order | null): Order {
  if (order.paymentStatus !== 'pending' || order.checkoutUrl) return order;
  return { ...order, checkoutUrl: storedOrder?.checkoutUrl ?? null };
}

/**
 * Stores `order` with the version that it pays for, unless a newer revision is stored. It drops
 * the unpaid versions that can no longer be paid: all of them once one is paid, and otherwise
 * the older ones, whose payment pages the server expired before it created `order`.
 */
export function applyOrder(rentCase: RentCase, order: Order): RentCase {
  const orderedIndex = rentCase.letters.findIndex(
    (letter) => letter.idempotencyKey === order.idempotencyKey,
  );
  const orderedLetter = rentCase.letters[orderedIndex];
  if (!orderedLetter) return rentCase;

  const isNewer = order.revision > (orderedLetter.order?.revision ?? -1);
  const updatedLetter = isNewer
    ? { ...orderedLetter, order: keepCheckoutUrl(order, orderedLetter.order) }
    : orderedLetter;
  const isObsolete = (letter: Letter, index: number) =>
    letter.letterId === updatedLetter.letterId &&
    !isPaidLetter(letter) &&
    (isPaidLetter(updatedLetter) || index < orderedIndex);
  const letters = rentCase.letters
    .map((letter) => (letter === orderedLetter ? updatedLetter : letter))
    .filter((letter, index) => !isObsolete(letter, index));
  if (!isNewer && letters.length === rentCase.letters.length) return rentCase;

  // The tenant may have edited the case after opening the page on which this version was paid.
  const isNewlyPaid = isActiveLetter(updatedLetter) && !isPaidLetter(orderedLetter);
  const paidTerms = isNewlyPaid ? updatedLetter.signedTerms : null;
  return paidTerms
    ? { ...rentCase, letters, signedTerms: paidTerms, parties: paidTerms.parties }
    : { ...rentCase, letters };
}
