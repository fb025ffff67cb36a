import type { NamedAddress } from '../address/addressSchema';
import { findActiveLetter, isActiveLetter } from '../case/caseLetters';
import type { RentCase } from '../case/caseSchema';
import {
  createEmptyConciliation,
  type Conciliation,
  type Photo,
  type PhotoGroup,
  type SelectedAuthority,
} from '../case/conciliationSchema';
import type { Parties } from '../case/partiesSchema';
import type { SignedTerms } from '../case/signatureSchema';
import type { IsoDate } from '../dates/isoDate';
import { getFollowUpTerms } from '../letters/followUpTerms';
import type { LetterKind } from '../prices';
import { findAuthorities, selectAuthority } from './authorities';
import { getGroupPhotos } from './photos';

/** One set for the authority and one for the landlord (ZPO 131). */
const DEFAULT_SET_COUNT = 2;
const cantonSetCounts: Record<string, number> = { ZG: 4 };

export type Enclosure =
  | { kind: 'photos'; group: PhotoGroup; photos: Photo[] }
  | {
      kind: 'letter';
      letterKind: Exclude<LetterKind, 'conciliation'>;
      letterDate: IsoDate;
      fileName: string;
    };

/** The stored conciliation data, completed with what follows from the rest of the case. */
export interface Filing extends Conciliation {
  terms: SignedTerms;
  authority: SelectedAuthority | null;
  landlord: NamedAddress | null;
  /** The tenants who sign. */
  claimantNames: string[];
  enclosures: Enclosure[];
  setCount: number;
}

function preselectAuthority({ rentalAddress, letterLanguage }: Parties): SelectedAuthority | null {
  const [candidate, ...otherCandidates] = findAuthorities(rentalAddress);
  return candidate && otherCandidates.length === 0
    ? selectAuthority(candidate, letterLanguage)
    : null;
}

/** Returns the request, and the follow-ups that reached the post. */
function listSentLetters(rentCase: RentCase): Enclosure[] {
  const request = findActiveLetter(rentCase, 'request');
  return rentCase.letters
    .filter(isActiveLetter)
    .filter((letter) => letter === request || letter.order.sentDate !== null)
    .flatMap(({ kind: letterKind, letterDate, pdfFileName: fileName }) =>
      letterKind === 'conciliation' ? [] : [{ kind: 'letter', letterKind, letterDate, fileName }],
    );
}

/** These are always listed, so a tenant who prints without photos adds paper copies. */
export function getRequiredPhotoGroups({ selfSentRequest }: RentCase): PhotoGroup[] {
  return selfSentRequest ? ['lease', 'ownRequest'] : ['lease'];
}

function listEnclosures(rentCase: RentCase, allPhotos: Photo[]): Enclosure[] {
  const listPhotoGroup = (group: PhotoGroup): Enclosure[] => {
    const photos = getGroupPhotos(allPhotos, group);
    const isListed = photos.length > 0 || getRequiredPhotoGroups(rentCase).includes(group);
    return isListed ? [{ kind: 'photos', group, photos }] : [];
  };
  return [
    ...listPhotoGroup('lease'),
    ...listPhotoGroup('rentNotice'),
    ...listPhotoGroup('ownRequest'),
    ...listSentLetters(rentCase),
    ...listPhotoGroup('answer'),
  ];
}

/** Throws if the case has no signed request. */
export function getFiling(rentCase: RentCase): Filing {
  const terms = getFollowUpTerms(rentCase);
  if (!terms) throw new TypeError(`Case ${rentCase.id} has no signed terms to file`);
  const conciliation = rentCase.conciliation ?? createEmptyConciliation();
  const { nonSigningTenant } = conciliation;
  const authority = conciliation.authority ?? preselectAuthority(terms.parties);
  const baseSetCount = cantonSetCounts[authority?.canton ?? ''] ?? DEFAULT_SET_COUNT;
  return {
    ...conciliation,
    terms,
    authority,
    landlord: conciliation.landlord ?? terms.parties.landlord,
    claimantNames: terms.parties.tenantNames.filter(
      (_name, index) => index !== nonSigningTenant?.tenantIndex,
    ),
    enclosures: listEnclosures(rentCase, conciliation.photos),
    setCount: baseSetCount + (nonSigningTenant ? 1 : 0),
  };
}
