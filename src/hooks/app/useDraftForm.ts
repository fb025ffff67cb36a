import { useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { CaseUpdater } from '../../services/storage/createCaseStore';
import type { RentCase } from '../../utils/case/caseSchema';
import { useUpdateCase } from './useUpdateCase';

interface DraftFormOptions<Values extends FieldValues, Output> {
  rentCase: RentCase;
  /** The key in `rentCase.formDrafts`. */
  formName: string;
  /** JSON values, used where no draft exists. */
  defaultValues: Values;
  resolver?: Resolver<Values, unknown, Output>;
}

interface DraftForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Stores the submitted result and deletes the draft in one write. Resolves to success. */
  saveSubmission: (updater: CaseUpdater) => Promise<boolean>;
}

/** A form that validates on submit and stores every change, so that a killed app loses no input. */
export function useDraftForm<Values extends FieldValues, Output>({
  rentCase,
  formName,
  defaultValues,
  resolver,
}: DraftFormOptions<Values, Output>): DraftForm<Values, Output> {
  const updateCase = useUpdateCase(rentCase.id);
  const form = useForm<Values, unknown, Output>({
    defaultValues: { ...defaultValues, ...rentCase.formDrafts[formName] } as DefaultValues<Values>,
    resolver,
    shouldFocusError: false,
  });

  useEffect(() => {
    // Changes made while a write waits in the store's queue share that write.
    let isWriteQueued = false;
    return form.subscribe({
      formState: { values: true },
      callback: () => {
        if (isWriteQueued) return;
        isWriteQueued = true;
        void updateCase((storedCase) => {
          isWriteQueued = false;
          // The form mutates nested values in place, so the case keeps a copy.
          const draft = structuredClone(form.getValues());
          return { ...storedCase, formDrafts: { ...storedCase.formDrafts, [formName]: draft } };
        }).then(() => (isWriteQueued = false));
      },
    });
  }, [form, formName, updateCase]);

  function saveSubmission(updater: CaseUpdater) {
    return updateCase((storedCase) => {
      const formDrafts = { ...storedCase.formDrafts };
      delete formDrafts[formName];
      return updater({ ...storedCase, formDrafts });
    });
  }

  return { form, saveSubmission };
}
