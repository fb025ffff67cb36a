import { useCallback } from 'react';
import { useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';

/** Binds a whole form to controlled fields. After a failed submit, each change validates again. */
export function useFormValues<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
) {
  const values = useWatch({ control: form.control, compute: (allValues: Values) => allValues });
  const { submitCount, isSubmitting } = form.formState;

  const changeValues = useCallback(
    (changes: Partial<Values>) => {
      form.setValues(changes);
      if (submitCount > 0) void form.trigger();
    },
    [form, submitCount],
  );

  return { values, changeValues, submitCount, isSubmitting };
}
