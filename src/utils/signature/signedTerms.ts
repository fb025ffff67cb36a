import isEqual from 'fast-deep-equal';
import type { RentCase } from '../case/caseSchema';
import type { Signature, SignedTerms } from '../case/signatureSchema';
import { calculateCaseClaim } from '../claim/calculateCaseClaim';
import type { IsoDate } from '../dates/isoDate';
import type { OfficialData } from '../officialData/officialDataSchema';

/**
 * Returns what a request would state today, or null without parties or a claim. It keeps the
 * stored signatures only if they were given for exactly these parties and figures.
 */
export function getCurrentTerms(
  rentCase: RentCase,
  officialData: OfficialData,
  today: IsoDate,
): SignedTerms | null {
  const { parties, signedTerms } = rentCase;
  const result = calculateCaseClaim(rentCase, officialData, today);
  if (!parties || result?.kind !== 'claim') return null;
  const { claim } = result;
  if (signedTerms && isEqual(signedTerms.parties, parties) && isEqual(signedTerms.claim, claim)) {
    return signedTerms;
  }
  return { parties, claim, signatures: parties.tenantNames.map(() => null) };
}

export function isFullySigned(terms: SignedTerms | null): terms is SignedTerms {
  return terms !== null && !terms.signatures.includes(null);
}

export function replaceSignature(
  terms: SignedTerms,
  tenantIndex: number,
  signature: Signature | null,
): SignedTerms {
  const signatures = terms.signatures.map((existing, index) =>
    index === tenantIndex ? signature : existing,
  );
  return { ...terms, signatures };
}
