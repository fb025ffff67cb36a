import { valibotResolver } from '@hookform/resolvers/valibot';
import { createAddressValues, recipientFormSchema } from '../../utils/address/addressForm';
import type { RentCase } from '../../utils/case/caseSchema';
import type { SelectedAuthority } from '../../utils/case/conciliationSchema';
import { changeConciliation } from '../../utils/conciliation/changeConciliation';
import { useDraftForm } from '../app/useDraftForm';
import { useFormValues } from '../app/useFormValues';

/** Saving an address also confirms it. */
export function useAuthorityAddressForm(
  rentCase: RentCase,
  authority: SelectedAuthority,
  onSaved: () => void,
) {
  const { form, saveSubmission } = useDraftForm({
    rentCase,
    formName: `authorityAddress-${authority.id}`,
    defaultValues: createAddressValues(authority.address),
    resolver: valibotResolver(recipientFormSchema),
  });
  return {
    ...useFormValues(form),
    errors: form.formState.errors,
    submitAddress: form.handleSubmit(async (address) => {
      const changes = { authority: { ...authority, address, isAddressConfirmed: true } };
      if (await saveSubmission((storedCase) => changeConciliation(storedCase, changes))) onSaved();
    }),
  };
}
