import postcodes from '../../data/postcodes.json';
import { parsePostcode } from '../input/parsePostcode';
import { letterLanguages, type LetterLanguage } from '../language';
import { isIdenticalTown, isSameTown, isSimilarTown } from './townNames';

/** The part of a postal town that lies in one municipality. */
export interface Locality {
  postcode: string;
  /** The town as the address names it. */
  name: string;
  municipality: string;
  bfsNumber: number;
  canton: string;
  /** Romansh municipalities have `de`. */
  language: LetterLanguage;
  /** The share of the town's addresses that lie in this municipality. */
  addressSharePercent: number;
}

// Rows are strings, decoded on lookup, so that loading the directory creates few objects.
/** `name|canton|language` by BFS number. */
const municipalityRows: Record<string, string> = postcodes.municipalities;
/** `name|bfsNumber|addressSharePercent` by postcode, joined by `;`, largest share first. */
const localityRows: Record<string, string> = postcodes.localities;

function decodeLocality(postcode: string, row: string): Locality {
  const [name = '', bfsNumber = '', share] = row.split('|');
  const [municipality = '', canton = '', language] = municipalityRows[bfsNumber]?.split('|') ?? [];
  return {
    postcode,
    name,
    municipality,
    bfsNumber: Number(bfsNumber),
    canton,
    language: letterLanguages.find((candidate) => candidate === language) ?? 'de',
    addressSharePercent: Number(share),
  };
}

/** Returns a postcode's localities, largest share first. PO box and company postcodes have none. */
export function findLocalities(postcodeText: string): Locality[] {
  const postcode = parsePostcode(postcodeText);
  if (!postcode) return [];
  return localityRows[postcode]?.split(';').map((row) => decodeLocality(postcode, row)) ?? [];
}

/** Returns the entries that `city` names as a town or a municipality, by the closest kind of match. */
export function filterByTown(localities: Locality[], city: string): Locality[] {
  const comparisons = [
    [isIdenticalTown, 'name'],
    [isSameTown, 'name'],
    [isSameTown, 'municipality'],
    [isSimilarTown, 'name'],
    [isSimilarTown, 'municipality'],
  ] as const;
  for (const [isMatch, field] of comparisons) {
    const matches = localities.filter((locality) => isMatch(city, locality[field]));
    if (matches.length > 0) return matches;
  }
  return [];
}

/** A PO box or company postcode shares its first two digits with its town's postcodes. */
function findRegionLocalities(postcode: string): Locality[] {
  return Object.keys(localityRows)
    .filter((candidate) => candidate.startsWith(postcode.slice(0, 2)))
    .flatMap(findLocalities)
    .sort((first, second) => second.addressSharePercent - first.addressSharePercent);
}

/**
 * Returns the localities in which an address can lie, most likely first. The town narrows a known
 * postcode, and locates one that the directory lacks.
 */
export function findAddressLocalities(address: { postcode: string; city: string }): Locality[] {
  const postcode = parsePostcode(address.postcode);
  if (!postcode) return [];
  const localities = findLocalities(postcode);
  if (localities.length === 0) return filterByTown(findRegionLocalities(postcode), address.city);
  const matches = filterByTown(localities, address.city);
  return matches.length > 0 ? matches : localities;
}
