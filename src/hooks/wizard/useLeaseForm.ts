import { valibotResolver } from '@hookform/resolvers/valibot';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useFormat } from '../../locales/useFormat';
import type { RentCase } from '../../utils/case/caseSchema';
import { defaultLeaseTerms } from '../../utils/claim/leasePrefill';
import { formatCompactChf } from '../../utils/format/formatNumbers';
import { getNewestCpiMonth } from '../../utils/officialData/cpiSeries';
import {
  applyPrefill,
  createLeaseFormSchema,
  createLeaseValues,
  getMaxAdjustmentDate,
  MIN_LEASE_DATE,
  netRentLimits,
  type LeaseError,
  type LeaseFormValues,
} from '../../utils/wizard/leaseForm';
import { formNames } from '../../utils/wizard/wizardProgress';
import { useDraftForm } from '../app/useDraftForm';
import { useFormValues } from '../app/useFormValues';
import { useClaimBasis } from './useClaimBasis';

/** `ensureStored` resolves to true once `rentCase` is in the store. */
export function useLeaseForm(rentCase: RentCase, ensureStored: () => Promise<boolean>) {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useFormat();
  const basis = useClaimBasis(rentCase);
  const schema = useMemo(() => createLeaseFormSchema(basis), [basis]);
  const [defaultValues] = useState(() => createLeaseValues(rentCase.lease, basis.officialData));
  const { form, saveSubmission } = useDraftForm({
    rentCase,
    formName: formNames.lease,
    defaultValues,
    resolver: valibotResolver(schema),
  });
  const { values, changeValues, submitCount } = useFormValues(form);
  const changeStoredValues = useCallback(
    (changes: Partial<LeaseFormValues>) => {
      // The store runs writes in order, so the case exists before its draft is written.
      void ensureStored();
      changeValues(changes);
    },
    [ensureStored, changeValues],
  );
  const formErrors: Partial<Record<string, { message?: string }>> = form.formState.errors;

  function translateError(field: string) {
    const code = formErrors[field]?.message as LeaseError | undefined;
    if (!code) return undefined;
    return t(`wizard.lease.errors.${code}`, {
      minRent: formatCompactChf(netRentLimits.minCents),
      maxRent: formatCompactChf(netRentLimits.maxCents),
      minDate: formatDate(MIN_LEASE_DATE),
      maxDate: formatDate(getMaxAdjustmentDate(basis.today)),
      newestMonth: formatMonth(getNewestCpiMonth(basis.officialData.cpiSeries)),
    });
  }

  // The rate and the month follow from the date, so a missing date is reported only once.
  const hasDate = values.lastAdjustmentDate !== null;
  const errors = {
    netRent: translateError('netRent'),
    lastAdjustmentDate: translateError('lastAdjustmentDate'),
    baseRate: hasDate ? translateError('baseRate') : undefined,
    baseCpiMonth: hasDate ? translateError('baseCpiMonth') : undefined,
    firstTerminationDate: translateError('firstTerminationDate'),
    noticeDate: translateError('noticeDate'),
  };

  async function submitLease(onSaved: () => void) {
    // `handleSubmit` renders the form twice, which would delay the result, so only errors use it.
    const parsed = v.safeParse(schema, form.getValues());
    if (!parsed.success) return form.handleSubmit(() => {})();
    if (!(await ensureStored())) return;
    const isSaved = await saveSubmission((storedCase) => ({
      ...storedCase,
      lease: { ...defaultLeaseTerms, ...storedCase.lease, ...parsed.output },
    }));
    if (isSaved) onSaved();
  }

  return {
    basis,
    values: { ...values, ...applyPrefill(values, basis.officialData) },
    errors,
    submitCount,
    changeValues: changeStoredValues,
    submitLease,
  };
}
