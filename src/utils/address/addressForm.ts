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
/** `rental` has no c/o and no PO box. `named` adds a name to `postal`. */
export type AddressVariant = 'rental' | 'postal' | 'named';

/** The messages of the schemas below. The catalogues translate them. */
export type AddressError =
  | 'nameMissing'
  | 'streetMissing'
  | 'postcodeMissing'
  | 'postcodeMalformed'
  | 'liechtenstein'
  | 'cityMissing'
  | 'unknownPostcode'
  | 'townMismatch'
  | 'tooLong'
  | 'exceedsWindow';

/** Liechtenstein uses Swiss postcodes, from 9485 to 9498, but has its own tenancy law. */
const LIECHTENSTEIN_POSTCODE = /^94(8[5-9]|9[0-8])$/;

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
function changePostcode(values: AddressFormValues, postcode: string): AddressFormValues {
  const isCityTyped = values.city !== '' && !listTownNames(values.postcode).includes(values.city);
  const townNames = listTownNames(postcode);
  const [onlyTownName = ''] = townNames.length === 1 ? townNames : [];
  const city = isCityTyped || townNames.includes(values.city) ? values.city : onlyTownName;
  return { ...values, postcode, city, isTownConfirmed: false };
}

/** A changed postcode or town needs a new confirmation. */
export function changeAddressField(
  values: AddressFormValues,
  field: AddressField,
  text: string,
): AddressFormValues {
  if (field === 'postcode') return changePostcode(values, text);
  return { ...values, [field]: text, isTownConfirmed: values.isTownConfirmed && field !== 'city' };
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

function createFormSchema(variant: AddressVariant) {
  const hasWord = (text: string) => /\p{L}/u.test(text);
  const isAbroad = (postcode: string) =>
    variant === 'rental' && LIECHTENSTEIN_POSTCODE.test(postcode);
  const schema = v.pipe(
    v.custom<AddressFormValues>(() => true),
    v.transform((values) => ({ ...values, ...normalizeAddress(values) })),
    v.object({
      name: v.pipe(
        createTextSchema('name'),
        v.check((name) => variant !== 'named' || hasWord(name), 'nameMissing'),
      ),
      careOf: createTextSchema('careOf'),
      street: createTextSchema('street'),
      houseNo: createTextSchema('houseNo'),
      poBox: createTextSchema('poBox'),
      postcode: v.pipe(
        v.string(),
        v.nonEmpty('postcodeMissing'),
        v.check((postcode) => parsePostcode(postcode) !== null, 'postcodeMalformed'),
        v.check((postcode) => !isAbroad(postcode), 'liechtenstein'),
      ),
      city: v.pipe(createTextSchema('city'), v.check(hasWord, 'cityMissing')),
      isTownConfirmed: v.boolean(),
    }),
    v.forward(
      v.check(
        ({ street, poBox }) =>
          hasWord(street) || (variant !== 'rental' && street === '' && poBox !== ''),
        'streetMissing',
      ),
      ['street'],
    ),
    v.forward(
      v.check(
        (address) =>
          address.isTownConfirmed || isAbroad(address.postcode) || findTownDoubt(address) === null,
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
export const namedAddressFormSchema = createFormSchema('named');

/** A named address that has to fit the envelope's window. */
export const recipientFormSchema = v.pipe(
  namedAddressFormSchema,
  v.forward(v.check(doesAddressFitWindow, 'exceedsWindow'), ['name']),
);

export const postalAddressFormSchema = v.pipe(createFormSchema('postal'), v.transform(omitName));

export const rentalAddressFormSchema = v.pipe(createFormSchema('rental'), v.transform(omitName));
