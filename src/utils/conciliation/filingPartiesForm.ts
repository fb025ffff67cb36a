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

export type FilingParties = Pick<Filing, 'phoneNumber' | 'landlord' | 'nonSigningTenant'>;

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

/** Typing a listed tenant's name counts as choosing that tenant, who cannot be on both sides. */
function findTenantIndex(tenantNames: string[], name: string): number | null {
  const index = tenantNames.findIndex(
    (tenantName) => tenantName.toLowerCase() === name.toLowerCase(),
  );
  return index >= 0 && tenantNames.length > 1 ? index : null;
}

export function createFilingPartiesSchema(tenantNames: string[]) {
  return v.pipe(
    v.variant('hasNonSigningTenant', [
      v.object({ ...commonEntries, hasNonSigningTenant: v.literal(false) }),
      v.object({
        ...commonEntries,
        hasNonSigningTenant: v.literal(true),
        nonSigningIndex: v.nullable(v.number()),
        nonSigningAddress: namedAddressFormSchema,
      }),
    ]),
    v.transform((values): FilingParties => {
      const { phoneNumber, landlord } = values;
      if (!values.hasNonSigningTenant) return { phoneNumber, landlord, nonSigningTenant: null };
      const address = values.nonSigningAddress;
      const tenantIndex = values.nonSigningIndex ?? findTenantIndex(tenantNames, address.name);
      return { phoneNumber, landlord, nonSigningTenant: { tenantIndex, address } };
    }),
  );
}
