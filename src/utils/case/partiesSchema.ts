import * as v from 'valibot';
import { addressSchema, namedAddressSchema, type NamedAddress } from '../address/addressSchema';
import { letterLanguages } from '../language';

export const partiesSchema = v.object({
  tenantNames: v.pipe(v.array(v.string()), v.nonEmpty()),
  rentalAddress: addressSchema,
  /** Null when the tenants receive mail at `rentalAddress`. */
  returnAddress: v.nullable(addressSchema),
  // At least one of `landlord` and `propertyManager` is set.
  landlord: v.nullable(namedAddressSchema),
  propertyManager: v.nullable(namedAddressSchema),
  letterLanguage: v.picklist(letterLanguages),
});
export type Parties = v.InferOutput<typeof partiesSchema>;

/** Letters to the landlord's side go to the property manager if there is one. */
export function getRecipient(parties: Parties): NamedAddress {
  const recipient = parties.propertyManager ?? parties.landlord;
  if (!recipient) throw new TypeError('parties needs a landlord or a propertyManager');
  return recipient;
}

/** The envelope's sender is the first tenant. */
export function getSender(parties: Parties): NamedAddress {
  const [name = ''] = parties.tenantNames;
  return { name, ...(parties.returnAddress ?? parties.rentalAddress) };
}
