import { normalizeText } from '../input/normalizeText';
import { parsePostcode } from '../input/parsePostcode';
import type { LetterLanguage } from '../language';
import type { NamedAddress } from './addressSchema';
import { filterByTown, findAddressLocalities, findLocalities } from './localities';
import { isSameTown } from './townNames';

const PO_BOX_WORDS: Record<LetterLanguage, string> = {
  de: 'Postfach',
  fr: 'Case postale',
  it: 'Casella postale',
};
const PO_BOX_LINE = /^(postfach|case postale|casella postale|p\.? ?o\.? box|pf|c\.?p)\.? ?\d*$/i;
const HOUSE_NUMBER = String.raw`\d{1,4} ?(?:[a-z]|bis|ter)?(?:[-/.]\d{1,4}[a-z]?)?`;
/** `Lindenstrasse 14a`, `Lindenstr.14`, `Via Nassa, 5` */
const TRAILING_HOUSE_NUMBER = new RegExp(`^(.*[^\\d ,/-]),? ?(${HOUSE_NUMBER})$`, 'i');
/** `14, rue du Lac` */
const LEADING_HOUSE_NUMBER = new RegExp(`^(${HOUSE_NUMBER}), ?(.+)$`, 'i');

function splitStreetLine(line: string): { street: string; houseNo: string } {
  const leading = LEADING_HOUSE_NUMBER.exec(line);
  if (leading) return { street: leading[2] ?? '', houseNo: leading[1] ?? '' };
  const trailing = TRAILING_HOUSE_NUMBER.exec(line);
  return { street: trailing?.[1] ?? line, houseNo: trailing?.[2] ?? '' };
}

/** Moves a house number or a PO box that was typed into the street field to its own field. */
function separateStreetParts({ street, houseNo, poBox }: NamedAddress) {
  if (poBox === '' && PO_BOX_LINE.test(street)) {
    return { street: '', houseNo: '', poBox: `${street} ${houseNo}`.trim() };
  }
  const parts = splitStreetLine(street);
  const compactNumber = (text: string) => text.replaceAll(' ', '').toLowerCase();
  const isOtherNumber = houseNo !== '' && compactNumber(houseNo) !== compactNumber(parts.houseNo);
  return isOtherNumber ? { street, houseNo, poBox } : { ...parts, poBox };
}

function splitTownLine(line: string): { postcode: string; city: string } | null {
  const [, postcodeText = '', city = ''] = /^(\D{0,5}\d{4}),? (\D.*)$/.exec(line) ?? [];
  const postcode = parsePostcode(postcodeText);
  return postcode ? { postcode, city } : null;
}

/** Separates `8004 Zürich` in either field, unless the other field contradicts it. */
function separateTownParts(address: NamedAddress) {
  const typed = {
    postcode: parsePostcode(address.postcode) ?? address.postcode,
    city: address.city,
  };
  const postcodeParts = splitTownLine(typed.postcode);
  if (postcodeParts && ['', postcodeParts.city].includes(typed.city)) return postcodeParts;
  const cityParts = splitTownLine(typed.city);
  return cityParts && ['', cityParts.postcode].includes(typed.postcode) ? cityParts : typed;
}

/** Returns the official spelling. A post office number (`Genève 3`) is never added or removed. */
function correctTownSpelling(postcode: string, city: string): string {
  const name = filterByTown(findLocalities(postcode), city)[0]?.name ?? city;
  return isSameTown(city, name) && !/\d/.test(city + name) ? name : city;
}

/** Brings an address as people type it into the form that is stored and printed. */
export function normalizeAddress(values: NamedAddress): NamedAddress {
  const address = {
    name: normalizeText(values.name),
    careOf: normalizeText(values.careOf).replace(/^(c ?\/ ?o|℅)[ .:]*/i, ''),
    street: normalizeText(values.street),
    houseNo: normalizeText(values.houseNo),
    poBox: normalizeText(values.poBox),
    postcode: normalizeText(values.postcode),
    city: normalizeText(values.city),
  };
  const { street, houseNo, poBox } = separateStreetParts(address);
  const { postcode, city } = separateTownParts(address);
  const language = findAddressLocalities({ postcode, city })[0]?.language ?? 'de';
  return {
    ...address,
    street,
    houseNo,
    poBox: /^\d+$/.test(poBox) ? `${PO_BOX_WORDS[language]} ${poBox}` : poBox,
    postcode,
    city: correctTownSpelling(postcode, city),
  };
}
