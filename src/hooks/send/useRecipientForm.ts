import { valibotResolver } from '@hookform/resolvers/valibot';
import { createAddressValues, recipientFormSchema } from '../../utils/address/addressForm';
import type { NamedAddress } from '../../utils/address/addressSchema';
import type { RentCase } from '../../utils/case/caseSchema';
import { useDraftForm } from '../app/useDraftForm';
import { useFormValues } from '../app/useFormValues';

export interface RecipientFormOptions {
  rentCase: RentCase;
  formName: string;
  address: NamedAddress;
  /** Returns `storedCase` with the submitted `address`. */
  applyAddress: (storedCase: RentCase, address: NamedAddress) => RentCase;
}

export function useRecipientForm(
  { rentCase, formName, address, applyAddress }: RecipientFormOptions,
  onSaved: () => void,
) {
  const { form, saveSubmission } = useDraftForm({
    rentCase,
    formName,
    defaultValues: createAddressValues(address),
    resolver: valibotResolver(recipientFormSchema),
  });
  return {
    ...useFormValues(form),
    errors: form.formState.errors,
    submitAddress: form.handleSubmit(async (submittedAddress) => {
      if (await saveSubmission((storedCase) => applyAddress(storedCase, submittedAddress))) {
        onSaved();
      }
    }),
  };
}
