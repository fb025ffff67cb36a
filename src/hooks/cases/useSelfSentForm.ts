import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { recordSelfSentRequest } from '../../utils/answers/recordSelfSentRequest';
import {
  createSelfSentFormSchema,
  type SelfSentFormError,
  type SelfSentFormValues,
} from '../../utils/answers/selfSentForm';
import { createEmptyCase, type RentCase } from '../../utils/case/caseSchema';
import { useReportedWrite } from '../app/useReportedWrite';
import { useServices } from '../app/useServices';
import { useToday } from '../app/useToday';
import { useFormValues } from '../app/useFormValues';
import { useOfficialData } from '../officialData/useOfficialData';

const emptyValues: SelfSentFormValues = { sentDate: null, isRegistered: null, deliveredDate: null };

/** Creates a case from a request that the tenant posted, or corrects that of `rentCase`. */
export function useSelfSentForm(rentCase: RentCase | undefined) {
  const { t } = useTranslation();
  const { caseStore, clock, cryptography } = useServices();
  const reportWrite = useReportedWrite();
  const officialData = useOfficialData();
  const today = useToday();
  const schema = createSelfSentFormSchema(today, rentCase?.answer?.receivedDate ?? null);
  const form = useForm({
    defaultValues: rentCase?.selfSentRequest ?? emptyValues,
    resolver: valibotResolver(schema),
  });
  const { errors } = form.formState;

  function getError(name: keyof SelfSentFormValues) {
    const code = errors[name]?.message as SelfSentFormError | undefined;
    return code && t(`cases.selfSent.errors.${code}`);
  }

  function submitRequest(onSaved: (caseId: string) => void) {
    return form.handleSubmit(async (selfSentRequest) => {
      const caseId = rentCase?.id ?? cryptography.createUuid();
      const write = rentCase
        ? caseStore.updateCase(caseId, (storedCase) =>
            recordSelfSentRequest(storedCase, selfSentRequest, officialData, today),
          )
        : caseStore.addCase({ ...createEmptyCase(caseId, clock.getNow()), selfSentRequest });
      if (await reportWrite(write)) onSaved(caseId);
    })();
  }

  return { ...useFormValues(form), getError, submitRequest };
}
