import { valibotResolver } from '@hookform/resolvers/valibot';
import type { Resolver } from 'react-hook-form';
import type { RentCase } from '../../utils/case/caseSchema';
import { changeConciliation } from '../../utils/conciliation/changeConciliation';
import type { Filing } from '../../utils/conciliation/filing';
import {
  createFilingPartiesSchema,
  createFilingPartiesValues,
  type FilingParties,
  type FilingPartiesValues,
} from '../../utils/conciliation/filingPartiesForm';
import { useDraftForm } from '../app/useDraftForm';
import { useFormValues } from '../app/useFormValues';

export function useFilingPartiesForm(rentCase: RentCase, filing: Filing, onSaved: () => void) {
  const schema = createFilingPartiesSchema(filing.terms.parties.tenantNames);
  const { form, saveSubmission } = useDraftForm({
    rentCase,
    formName: 'filingParties',
    defaultValues: createFilingPartiesValues(filing),
    // The form holds the fields of both variants, and the schema reads those of the chosen one.
    resolver: valibotResolver(schema) as Resolver<FilingPartiesValues, unknown, FilingParties>,
  });
  return {
    ...useFormValues(form),
    errors: form.formState.errors,
    submitParties: form.handleSubmit(async (parties) => {
      if (await saveSubmission((storedCase) => changeConciliation(storedCase, parties))) onSaved();
    }),
  };
}
