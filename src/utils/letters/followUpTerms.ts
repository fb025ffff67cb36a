import type { NamedAddress } from '../address/addressSchema';
import { getRequestTerms } from '../case/caseLetters';
import type { RentCase } from '../case/caseSchema';
import type { SignedTerms } from '../case/signatureSchema';

/** Returns the request's terms with the current addresses of the landlord and the manager. */
export function getFollowUpTerms(rentCase: RentCase): SignedTerms | null {
  const terms = getRequestTerms(rentCase);
  if (!terms) return null;
  const { landlord, propertyManager } = rentCase.parties ?? terms.parties;
  return { ...terms, parties: { ...terms.parties, landlord, propertyManager } };
}

/** Replaces the party that `getRecipient` returns, for follow-ups and for a successor case. */
export function changeRecipient(rentCase: RentCase, address: NamedAddress): RentCase {
  const { parties } = rentCase;
  if (!parties) return rentCase;
  const recipientName = parties.propertyManager ? 'propertyManager' : 'landlord';
  return { ...rentCase, parties: { ...parties, [recipientName]: address } };
}
