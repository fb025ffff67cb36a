import type { TFunction } from 'i18next';
import type { FieldErrors } from 'react-hook-form';
import type { AddressField } from '../../utils/address/addressForm';
import type { LocalAnswerError } from '../../utils/wizard/localAnswers';
import { tenantLimits, type TenantNameError } from '../../utils/wizard/partiesForm';
import type { PartiesStepValues } from '../../utils/wizard/partiesStep';
import { listAddressErrors } from '../address/addressErrors';

export type AddressName = 'rentalAddress' | 'returnAddress' | 'landlord' | 'propertyManager';

type PartiesErrors = FieldErrors<PartiesStepValues>;

export function getTenantLabel(t: TFunction, index: number): string {
  return index === 0
    ? t('wizard.parties.firstTenant')
    : t('wizard.parties.otherTenant', { number: index + 1 });
}

export function translateTenantError(t: TFunction, errors: PartiesErrors, index: number) {
  const code = errors.tenantNames?.[index]?.message as TenantNameError | undefined;
  const { minNameLength: minLength, maxNameLength: maxLength } = tenantLimits;
  return code && t(`wizard.parties.nameErrors.${code}`, { minLength, maxLength });
}

export function translateAnswerError(
  t: TFunction,
  errors: PartiesErrors,
  field: 'datesAnswer' | 'costsAnswer',
) {
  const code = errors[field]?.message as LocalAnswerError | undefined;
  return code && t(`wizard.local.errors.${code}`);
}

interface PartiesError {
  message: string;
  /** The text field that the error belongs to, if any. */
  tenantIndex?: number;
  address?: { name: AddressName; field: AddressField };
}

/** Returns all errors in the order of their fields on the screen. */
export function listPartiesErrors(
  t: TFunction,
  errors: PartiesErrors,
  tenantCount: number,
): PartiesError[] {
  const listTenantErrors = (tenantIndex: number) => {
    const text = translateTenantError(t, errors, tenantIndex);
    const label = getTenantLabel(t, tenantIndex);
    return text ? [{ message: t('wizard.labelledText', { label, text }), tenantIndex }] : [];
  };
  const listErrorsOfAddress = (name: AddressName) =>
    listAddressErrors(t, t(`wizard.parties.${name}`), errors[name]).map(({ field, message }) => ({
      message,
      address: { name, field },
    }));
  const listAnswerErrors = (field: 'datesAnswer' | 'costsAnswer') => {
    const message = translateAnswerError(t, errors, field);
    return message ? [{ message }] : [];
  };
  return [
    ...Array.from({ length: tenantCount }, (_, index) => listTenantErrors(index)).flat(),
    ...listErrorsOfAddress('rentalAddress'),
    ...listErrorsOfAddress('returnAddress'),
    ...listAnswerErrors('datesAnswer'),
    ...listAnswerErrors('costsAnswer'),
    ...listErrorsOfAddress('propertyManager'),
    ...listErrorsOfAddress('landlord'),
  ];
}
