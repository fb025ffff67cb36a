import type { Order } from '../api/orderSchema';
import type { LetterKind } from '../prices';
import type { RentCase } from './caseSchema';
import type { Letter } from './letterSchema';
import type { SignedTerms } from './signatureSchema';

export type PaidLetter = Letter & { order: Order };

export function isPaidLetter(letter: Letter): letter is PaidLetter {
  return letter.order?.paymentStatus === 'paid';
}

/** True for a paid letter that went out or still can. */
export function isActiveLetter(letter: Letter): letter is PaidLetter {
  return (
    isPaidLetter(letter) &&
    letter.order.mailingStatus !== 'failed' &&
    letter.order.mailingStatus !== 'cancelled'
  );
}

/** True for a paid letter that has not been handed to the post yet. */
export function isQueuedLetter(letter: Letter): letter is PaidLetter {
  return isActiveLetter(letter) && letter.order.sentDate === null;
}

/** Returns the newest paid letter of `kind` that went out or still can. */
export function findActiveLetter(rentCase: RentCase, kind: LetterKind): PaidLetter | undefined {
  return rentCase.letters
    .filter(isActiveLetter)
    .filter((letter) => letter.kind === kind)
    .at(-1);
}

/** Returns the newest version of `kind` whose payment page may have been opened and is unresolved. */
export function findPendingLetter(rentCase: RentCase, kind: LetterKind): Letter | undefined {
  return rentCase.letters
    .filter((letter) => letter.kind === kind && letter.order?.paymentStatus === 'pending')
    .at(-1);
}

/** Returns what the request claims: the paid letter's frozen terms, or else the wizard's. */
export function getRequestTerms(rentCase: RentCase): SignedTerms | null {
  return findActiveLetter(rentCase, 'request')?.signedTerms ?? rentCase.signedTerms;
}
