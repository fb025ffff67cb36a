import { valibotResolver } from '@hookform/resolvers/valibot';
import type { Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { OfferFormError } from '../../utils/answers/offerForm';
import type { RentCase } from '../../utils/case/caseSchema';
import type { Outcome } from '../../utils/case/conciliationSchema';
import { changeConciliation } from '../../utils/conciliation/changeConciliation';
import {
  createOutcomeSchema,
  createOutcomeValues,
  type OutcomeError,
  type OutcomeValues,
} from '../../utils/conciliation/outcomeForm';
import type { IsoDate } from '../../utils/dates/isoDate';
import { getPreviousRentCents } from '../../utils/progress/agreedRent';
import { useDraftForm } from '../app/useDraftForm';
import { useToday } from '../app/useToday';
import { useFormValues } from '../app/useFormValues';

export function useOutcomeForm(rentCase: RentCase, sentDate: IsoDate, onSaved: () => void) {
  const { t } = useTranslation();
  const today = useToday();
  const limits = { sentDate, previousRentCents: getPreviousRentCents(rentCase) };
  const { form, saveSubmission } = useDraftForm({
    rentCase,
    formName: 'outcome',
    defaultValues: createOutcomeValues(rentCase.conciliation, today),
    // The form holds the fields of all variants, and the schema reads those of the chosen one.
    resolver: valibotResolver(createOutcomeSchema(limits, today)) as Resolver<
      OutcomeValues,
      unknown,
      Outcome
    >,
  });
  const { errors } = form.formState;

  function getError(name: keyof OutcomeValues) {
    const code = errors[name]?.message;
    if (!code) return undefined;
    return name === 'kind' || name === 'date'
      ? t(`conciliation.outcome.${code as OutcomeError}`)
      : t(`cases.answer.errors.${code as OfferFormError}`);
  }

  async function saveOutcome(outcome: Outcome | null) {
    if (await saveSubmission((storedCase) => changeConciliation(storedCase, { outcome })))
      onSaved();
  }

  return {
    ...useFormValues(form),
    getError,
    submitOutcome: form.handleSubmit(saveOutcome),
    removeOutcome: () => saveOutcome(null),
  };
}
