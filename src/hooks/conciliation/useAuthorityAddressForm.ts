import { valibotResolver } from '@hookform/resolvers/valibot';
import * as v from 'valibot';
import { createAddressValues, namedAddressFormSchema } from '../../utils/address/addressForm';
import type { RentCase } from '../../utils/case/caseSchema';
import type { SelectedAuthority } from '../../utils/case/conciliationSchema';
import { changeConciliation } from '../../utils/conciliation/changeConciliation';
import { doesAddressFitWindow } from '../../utils/letters/addressWindow';
import { useDraftForm } from '../app/useDraftForm';
import { useFormValues } from '../app/useFormValues';

const recipientFormSchema = v.pipe(
  namedAddressFormSchema,
  v.forward(v.check(doesAddressFitWindow, 'exceedsWindow'), ['name']),
);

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
    resolver: valibotResolver(recipientFormSchema, { abortPipeEarly: false }),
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
