import * as v from 'valibot';
import {
  createAddressValues,
  namedAddressFormSchema,
  type AddressFormValues,
} from '../address/addressForm';
import type { Filing } from './filing';
import { parsePhoneNumber } from './parsePhoneNumber';

export type FilingPartiesValues = {
  phoneNumber: string;
  landlord: AddressFormValues;
  hasNonSigningTenant: boolean;
  nonSigningIndex: number | null;
  nonSigningAddress: AddressFormValues;
};

export type PhoneNumberError = 'phoneMissing' | 'phoneMalformed';

export function createFilingPartiesValues(filing: Filing): FilingPartiesValues {
  const { phoneNumber, landlord, nonSigningTenant, terms } = filing;
  return {
    phoneNumber: phoneNumber ?? '',
    landlord: createAddressValues(landlord),
    hasNonSigningTenant: nonSigningTenant !== null,
    nonSigningIndex: nonSigningTenant?.tenantIndex ?? null,
    nonSigningAddress: createAddressValues(
      nonSigningTenant?.address ?? terms.parties.rentalAddress,
    ),
  };
}

const commonEntries = {
  phoneNumber: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('phoneMissing'),
    v.transform(parsePhoneNumber),
    v.string('phoneMalformed'),
  ),
  landlord: namedAddressFormSchema,
};

export const filingPartiesSchema = v.pipe(
  v.variant('hasNonSigningTenant', [
    v.object({ ...commonEntries, hasNonSigningTenant: v.literal(false) }),
    v.object({
      ...commonEntries,
      hasNonSigningTenant: v.literal(true),
      nonSigningIndex: v.nullable(v.number()),
      nonSigningAddress: namedAddressFormSchema,
    }),
  ]),
  v.transform((values) => ({
    phoneNumber: values.phoneNumber,
    landlord: values.landlord,
    nonSigningTenant: values.hasNonSigningTenant
      ? { tenantIndex: values.nonSigningIndex, address: values.nonSigningAddress }
      : null,
  })),
);
export type FilingParties = v.InferOutput<typeof filingPartiesSchema>;
