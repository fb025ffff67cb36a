import { useController } from 'react-hook-form';
import type { RentCase } from '../../utils/case/caseSchema';
import type { LetterKind } from '../../utils/prices';
import { useDraftForm } from '../app/useDraftForm';

/** The registered-mail choice, kept with the draft. A conciliation request is always registered. */
export function useMailClass(rentCase: RentCase, kind: LetterKind) {
  const { form } = useDraftForm({
    rentCase,
    formName: `${kind}MailClass`,
    defaultValues: { isRegistered: false },
  });
  const { field } = useController({ control: form.control, name: 'isRegistered' });
  const isRequired = kind === 'conciliation';
  return { isRegistered: isRequired || field.value, isRequired, setIsRegistered: field.onChange };
}
