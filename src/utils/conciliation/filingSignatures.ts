import type { RentCase } from '../case/caseSchema';
import type { Signature } from '../case/signatureSchema';
import { buildConciliationLetter } from '../letters/buildConciliationLetter';
import { changeConciliation } from './changeConciliation';
import { getFiling } from './filing';

/** What the tenants put their names to: the recipient and the body, without date and enclosures. */
function getSignedText(rentCase: RentCase): string {
  const { recipientAddress, pages } = buildConciliationLetter(rentCase, {
    letterDate: rentCase.createdAt.slice(0, 10),
    isRegistered: true,
  });
  return JSON.stringify([recipientAddress, pages]);
}

/** Returns one entry per claimant: null if that tenant has not signed the filing as it now reads. */
export function getFilingSignatures(rentCase: RentCase): (Signature | null)[] {
  const { signing, claimantNames } = getFiling(rentCase);
  const signatures = signing?.signedText === getSignedText(rentCase) ? signing.signatures : [];
  return claimantNames.map((_name, index) => signatures[index] ?? null);
}

/** Null clears the signature at `claimantIndex`. */
export function recordFilingSignature(
  rentCase: RentCase,
  claimantIndex: number,
  signature: Signature | null,
): RentCase {
  const signatures = getFilingSignatures(rentCase).map((existing, index) =>
    index === claimantIndex ? signature : existing,
  );
  return changeConciliation(rentCase, {
    signing: { signedText: getSignedText(rentCase), signatures },
  });
}
