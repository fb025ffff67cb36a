import * as v from 'valibot';
import {
  createAddressValues,
  namedAddressFormSchema,
  postalAddressFormSchema,
  recipientFormSchema,
  rentalAddressFormSchema,
  type AddressFormValues,
} from '../address/addressForm';
import type { Address } from '../address/addressSchema';
import { findAddressLocalities, type Locality } from '../address/localities';
import type { Parties } from '../case/partiesSchema';
import { normalizeText } from '../input/normalizeText';
import { letterLanguages, type LetterLanguage } from '../language';

export const tenantLimits = { maxCount: 4, minNameLength: 2, maxNameLength: 80 };

export const recipientKinds = ['landlord', 'propertyManager', 'both'] as const;
type RecipientKind = (typeof recipientKinds)[number];

export type PartyValues = {
  tenantNames: string[];
  rentalAddress: AddressFormValues;
  hasReturnAddress: boolean;
  returnAddress: AddressFormValues;
  recipientKind: RecipientKind;
  landlord: AddressFormValues;
  propertyManager: AddressFormValues;
  /** Null while the language follows the rental address. */
  chosenLanguage: LetterLanguage | null;
};

/** The messages of the tenant name schema. The catalogues translate them. */
export type TenantNameError = 'missing' | 'tooShort' | 'tooLong';

export function findRentalLocality(values: { rentalAddress: Address }): Locality | undefined {
  return findAddressLocalities(values.rentalAddress)[0];
}

export function selectLetterLanguage(
  values: Pick<PartyValues, 'rentalAddress' | 'chosenLanguage'>,
): LetterLanguage {
  return values.chosenLanguage ?? findRentalLocality(values)?.language ?? 'de';
}

function getRecipientKind(parties: Parties | null): RecipientKind {
  if (!parties?.propertyManager) return 'landlord';
  return parties.landlord ? 'both' : 'propertyManager';
}

export function createPartyValues(parties: Parties | null): PartyValues {
  const rentalAddress = createAddressValues(parties?.rentalAddress ?? null);
  const localLanguage = selectLetterLanguage({ rentalAddress, chosenLanguage: null });
  return {
    tenantNames: parties?.tenantNames ?? [''],
    rentalAddress,
    hasReturnAddress: Boolean(parties?.returnAddress),
    returnAddress: createAddressValues(parties?.returnAddress ?? null),
    recipientKind: getRecipientKind(parties),
    landlord: createAddressValues(parties?.landlord ?? null),
    propertyManager: createAddressValues(parties?.propertyManager ?? null),
    chosenLanguage:
      parties && parties.letterLanguage !== localLanguage ? parties.letterLanguage : null,
  };
}

const tenantNameSchema = v.pipe(
  v.string(),
  v.transform(normalizeText),
  v.regex(/\p{L}/u, 'missing'),
  v.minLength(tenantLimits.minNameLength, 'tooShort'),
  v.maxLength(tenantLimits.maxNameLength, 'tooLong'),
);

const directPartiesSchema = v.object({
  tenantNames: v.array(tenantNameSchema),
  rentalAddress: rentalAddressFormSchema,
  returnAddress: v.nullable(postalAddressFormSchema),
  landlord: v.nullable(recipientFormSchema),
  propertyManager: v.nullable(recipientFormSchema),
  letterLanguage: v.picklist(letterLanguages),
});

/** The manager receives the letter, so the landlord's address need not fit the window. */
const managedPartiesSchema = v.object({
  ...directPartiesSchema.entries,
  landlord: v.nullable(namedAddressFormSchema),
});

/** Sections that the tenant switched off keep their text in the form and are not validated. */
export const partiesFormSchema = v.pipe(
  v.custom<PartyValues>(() => true),
  v.transform((values) => ({
    tenantNames: values.tenantNames,
    rentalAddress: values.rentalAddress,
    returnAddress: values.hasReturnAddress ? values.returnAddress : null,
    landlord: values.recipientKind === 'propertyManager' ? null : values.landlord,
    propertyManager: values.recipientKind === 'landlord' ? null : values.propertyManager,
    letterLanguage: selectLetterLanguage(values),
  })),
  v.lazy((parties) =>
    (parties as Parties).propertyManager ? managedPartiesSchema : directPartiesSchema,
  ),
);
