import type { TFunction } from 'i18next';
import type { AddressError, AddressField } from '../../utils/address/addressForm';
import { addressLimits } from '../../utils/address/addressSchema';

/** A form's errors for one address. Each `message` is an `AddressError`. */
export type AddressErrors = Partial<Record<AddressField, { message?: string }>>;

const POSTCODE_LENGTH = 4;
const fieldsInOrder = ['name', 'street', 'houseNo', 'postcode', 'city', 'careOf', 'poBox'] as const;

export function translateAddressError(
  t: TFunction,
  errors: AddressErrors | undefined,
  field: AddressField,
): string | undefined {
  const code = errors?.[field]?.message as AddressError | undefined;
  const maxLength = field === 'postcode' ? POSTCODE_LENGTH : addressLimits[field];
  return code && t(`wizard.address.errors.${code}`, { maxLength });
}

/** Returns the errors of the address called `label`, for an `ErrorSummary`. */
export function listAddressErrors(
  t: TFunction,
  label: string,
  errors: AddressErrors | undefined,
): { field: AddressField; message: string }[] {
  return fieldsInOrder.flatMap((field) => {
    const text = translateAddressError(t, errors, field);
    return text ? [{ field, message: t('wizard.labelledText', { label, text }) }] : [];
  });
}
