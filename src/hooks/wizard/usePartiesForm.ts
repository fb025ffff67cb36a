import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import type { Resolver } from 'react-hook-form';
import type { RentCase } from '../../utils/case/caseSchema';
import type { Lease } from '../../utils/case/leaseSchema';
import { calculateClaim } from '../../utils/claim/calculateClaim';
import { selectEffectiveDate } from '../../utils/claim/effectiveDate';
import { applyLocalAnswers, type LocalAnswers } from '../../utils/wizard/localAnswers';
import {
  createPartiesStepSchema,
  createPartiesStepValues,
  findResultChange,
  findStepQuestions,
  type PartiesStepValues,
  type PartiesSubmission,
  type ResultChange,
} from '../../utils/wizard/partiesStep';
import { formNames } from '../../utils/wizard/wizardProgress';
import { useDraftForm } from '../app/useDraftForm';
import { useFormValues } from '../app/useFormValues';
import { useClaimBasis } from './useClaimBasis';

interface PendingChange {
  change: ResultChange;
  submission: PartiesSubmission;
}

/** A submission that changes the result is stored only once the tenant has seen the change. */
export function usePartiesForm(rentCase: RentCase, lease: Lease, onSaved: () => void) {
  const basis = useClaimBasis(rentCase);
  const context = { lease, storedParties: rentCase.parties, today: basis.today };
  const [pendingChange, setPendingChange] = useState<PendingChange | null>(null);
  const resolver: Resolver<PartiesStepValues, unknown, PartiesSubmission> = (values, ...rest) =>
    valibotResolver(createPartiesStepSchema(findStepQuestions(values, context), lease))(
      values,
      ...rest,
    );
  const { form, saveSubmission } = useDraftForm({
    rentCase,
    formName: formNames.parties,
    defaultValues: createPartiesStepValues(context),
    resolver,
  });
  const formValues = useFormValues(form);
  const { values } = formValues;
  const questions = findStepQuestions(values, context);

  function applyAnswers(answers: Partial<LocalAnswers>) {
    return applyLocalAnswers(lease, questions, { ...values, ...answers });
  }

  async function storeSubmission(submission: PartiesSubmission) {
    if (!(await saveSubmission((storedCase) => ({ ...storedCase, ...submission })))) return;
    setPendingChange(null);
    onSaved();
  }

  return {
    ...formValues,
    errors: form.formState.errors,
    questions,
    previewEffectiveDate: (answers: Partial<LocalAnswers>) =>
      selectEffectiveDate(applyAnswers(answers), basis.receiptDate),
    previewSavingCents(answers: Partial<LocalAnswers>) {
      const result = calculateClaim({ ...basis, lease: applyAnswers(answers) });
      return result.kind === 'claim' ? result.claim.monthlySavingCents : 0;
    },
    submitParties: () =>
      form.handleSubmit(async (submission) => {
        const change = findResultChange(lease, submission.lease, basis);
        if (change) setPendingChange({ change, submission });
        else await storeSubmission(submission);
      })(),
    resultChange: pendingChange?.change ?? null,
    acceptChange: () => pendingChange && storeSubmission(pendingChange.submission),
    dismissChange: () => setPendingChange(null),
  };
}
