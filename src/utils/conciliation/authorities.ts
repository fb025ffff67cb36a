import directory from '../../data/authorities.json';
import type { NamedAddress } from '../address/addressSchema';
import { findAddressLocalities, type Locality } from '../address/localities';
import type { SelectedAuthority } from '../case/conciliationSchema';
import type { IsoDate } from '../dates/isoDate';
import type { LetterLanguage } from '../language';

export interface Authority {
  id: string;
  canton: string;
  address: NamedAddress;
  /** The languages of its proceedings, the main one first. */
  languages: LetterLanguage[];
  /** The municipalities that it serves, where the directory records them. */
  bfsNumbers: number[];
  /** True if the directory's sources disagree on the address. */
  requiresAddressCheck: boolean;
}

const authorities = directory.authorities as Authority[];

/** The date of the federal housing office's list. */
export const authorityDirectoryDate: IsoDate = directory.asOfDate;

export function getCantonAuthorities(canton: string): Authority[] {
  return authorities.filter((authority) => authority.canton === canton);
}

export function findAuthorityById(id: string): Authority | undefined {
  return authorities.find((authority) => authority.id === id);
}

/** A municipality without a recorded office gets its canton's list, nearest postcode first. */
function findLocalityAuthorities({ canton, bfsNumber, postcode, language }: Locality): Authority[] {
  const cantonAuthorities = getCantonAuthorities(canton);
  const competent = cantonAuthorities.filter(({ bfsNumbers }) => bfsNumbers.includes(bfsNumber));
  if (competent.length > 0) {
    const getLanguageRank = ({ languages }: Authority) => (languages[0] === language ? 0 : 1);
    return competent.sort((first, second) => getLanguageRank(first) - getLanguageRank(second));
  }
  const getDistance = ({ address }: Authority) =>
    Math.abs(Number(address.postcode) - Number(postcode));
  return cantonAuthorities.sort((first, second) => getDistance(first) - getDistance(second));
}

/** Returns the offices that can be competent for a rental address, most likely first. */
export function findAuthorities(address: { postcode: string; city: string }): Authority[] {
  return [...new Set(findAddressLocalities(address).flatMap(findLocalityAuthorities))];
}

/** Returns the municipalities of a rental address that `authority` is recorded to serve. */
export function listServedMunicipalities(
  authority: Authority,
  address: { postcode: string; city: string },
): string[] {
  const served = findAddressLocalities(address).filter(({ bfsNumber }) =>
    authority.bfsNumbers.includes(bfsNumber),
  );
  return [...new Set(served.map(({ municipality }) => municipality))];
}

/** Proceedings run in the authority's language (ZPO 129). A bilingual one takes the tenant's. */
export function selectAuthority(
  { id, canton, address, languages, requiresAddressCheck }: Authority,
  preferredLanguage: LetterLanguage,
): SelectedAuthority {
  const [mainLanguage = preferredLanguage] = languages;
  const language = languages.includes(preferredLanguage) ? preferredLanguage : mainLanguage;
  return { id, canton, address, language, isAddressConfirmed: !requiresAddressCheck };
}
