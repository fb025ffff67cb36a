import * as v from 'valibot';
import { normalizeText } from '../input/normalizeText';
import { parsePostcode } from '../input/parsePostcode';
import { reportAllIssues } from '../input/reportAllIssues';
import { doesAddressFitWindow } from '../letters/addressWindow';
import { addressLimits, type Address, type NamedAddress } from './addressSchema';
import { filterByTown, findLocalities } from './localities';
import { normalizeAddress } from './normalizeAddress';

/** An address as typed. `name` stays empty in a form that does not ask for it. */
export interface AddressFormValues extends NamedAddress {
  /** True once the tenant has confirmed a postcode and town that the directory does not pair. */
  isTownConfirmed: boolean;
}
export type AddressField = keyof NamedAddress;

/** The messages of the schemas below. The catalogues translate them. */
export type AddressError =
  | 'nameMissing'
  | 'streetMissing'
  | 'postcodeMissing'
  | 'postcodeMalformed'
  | 'cityMissing'
  | 'unknownPostcode'
  | 'townMismatch'
  | 'tooLong'
  | 'exceedsWindow';

const emptyAddressValues: AddressFormValues = {
  name: '',
  careOf: '',
  street: '',
  houseNo: '',
  poBox: '',
  postcode: '',
  city: '',
  isTownConfirmed: false,
};

export function createAddressValues(address: Address | NamedAddress | null): AddressFormValues {
  return { ...emptyAddressValues, ...address, isTownConfirmed: address !== null };
}

/** Returns the distinct town names of a postcode. */
export function listTownNames(postcode: string): string[] {
  return [...new Set(findLocalities(postcode).map((locality) => locality.name))];
}

/** Fills in a postcode's only town, unless the tenant typed a town of their own. */
export function changePostcode(values: AddressFormValues, postcode: string): AddressFormValues {
  const isCityTyped = values.city !== '' && !listTownNames(values.postcode).includes(values.city);
  const townNames = listTownNames(postcode);
  const [onlyTownName = ''] = townNames.length === 1 ? townNames : [];
  const city = isCityTyped || townNames.includes(values.city) ? values.city : onlyTownName;
  return { ...values, postcode, city, isTownConfirmed: false };
}

/** Returns why a well-formed postcode and its town need the tenant's confirmation, if they do. */
export function findTownDoubt(address: Address): 'unknownPostcode' | 'townMismatch' | null {
  if (!parsePostcode(address.postcode) || normalizeText(address.city) === '') return null;
  const localities = findLocalities(address.postcode);
  if (localities.length === 0) return 'unknownPostcode';
  return filterByTown(localities, address.city).length === 0 ? 'townMismatch' : null;
}

function createTextSchema(field: keyof typeof addressLimits) {
  return v.pipe(v.string(), v.maxLength(addressLimits[field], 'tooLong'));
}

function createFormSchema(requirements: { hasName: boolean; isPoBoxAllowed: boolean }) {
  const hasWord = (text: string) => /\p{L}/u.test(text);
  const schema = v.pipe(
    v.custom<AddressFormValues>(() => true),
    v.transform((values) => ({ ...values, ...normalizeAddress(values) })),
    v.object({
      name: v.pipe(
        createTextSchema('name'),
        v.check((name) => !requirements.hasName || hasWord(name), 'nameMissing'),
      ),
      careOf: createTextSchema('careOf'),
      street: createTextSchema('street'),
      houseNo: createTextSchema('houseNo'),
      poBox: createTextSchema('poBox'),
      postcode: v.pipe(
        v.string(),
        v.nonEmpty('postcodeMissing'),
        v.check((postcode) => parsePostcode(postcode) !== null, 'postcodeMalformed'),
      ),
      city: v.pipe(createTextSchema('city'), v.check(hasWord, 'cityMissing')),
      isTownConfirmed: v.boolean(),
    }),
    v.forward(
      v.check(
        ({ street, poBox }) =>
          hasWord(street) || (requirements.isPoBoxAllowed && street === '' && poBox !== ''),
        'streetMissing',
      ),
      ['street'],
    ),
    v.forward(
      v.check(
        (address) => address.isTownConfirmed || findTownDoubt(address) === null,
        (issue) => findTownDoubt(issue.input) ?? '',
      ),
      ['city'],
    ),
    v.transform(({ isTownConfirmed, ...address }): NamedAddress => address),
  );
  return reportAllIssues(schema);
}

function omitName({ name, ...address }: NamedAddress): Address {
  return address;
}

/** A person or an office. It needs a street, a PO box or both. */
export const namedAddressFormSchema = createFormSchema({ hasName: true, isPoBoxAllowed: true });

/** A named address that has to fit the envelope's window. */
export const recipientFormSchema = v.pipe(
  namedAddressFormSchema,
  v.forward(v.check(doesAddressFitWindow, 'exceedsWindow'), ['name']),
);

export const postalAddressFormSchema = v.pipe(
  createFormSchema({ hasName: false, isPoBoxAllowed: true }),
  v.transform(omitName),
);

export const streetAddressFormSchema = v.pipe(
  createFormSchema({ hasName: false, isPoBoxAllowed: false }),
  v.transform(omitName),
);
