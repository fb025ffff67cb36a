import { valibotResolver } from '@hookform/resolvers/valibot';
import { useTranslation } from 'react-i18next';
import {
  createAnswerFormSchema,
  getAnswerFormValues,
  type AnswerFormError,
  type AnswerFormValues,
  type AnswerSubmission,
} from '../../utils/answers/answerForm';
import { recordAnswer } from '../../utils/answers/recordAnswer';
import { ANSWER_FORM_NAME } from '../../utils/answers/unsavedAnswer';
import type { RentCase } from '../../utils/case/caseSchema';
import type { IsoDate } from '../../utils/dates/isoDate';
import { getPreviousRentCents, getRequestedRent } from '../../utils/progress/agreedRent';
import { useDraftForm } from '../app/useDraftForm';
import { useToday } from '../app/useToday';
import { useFormValues } from '../app/useFormValues';

export function useAnswerForm(rentCase: RentCase, sentDate: IsoDate) {
  const { t } = useTranslation();
  const schema = createAnswerFormSchema({
    sentDate,
    today: useToday(),
    previousRentCents: getPreviousRentCents(rentCase),
    requestedRent: rentCase.selfSentRequest ? null : getRequestedRent(rentCase),
  });
  const { form, saveSubmission } = useDraftForm({
    rentCase,
    formName: ANSWER_FORM_NAME,
    defaultValues: getAnswerFormValues(rentCase),
    resolver: valibotResolver(schema),
  });
  const { errors } = form.formState;

  function getError(name: keyof AnswerFormValues) {
    const code = errors[name]?.message as AnswerFormError | undefined;
    return code && t(`cases.answer.errors.${code}`);
  }

  return {
    ...useFormValues(form),
    getError,
    submitAnswer: (onSaved: (submission: AnswerSubmission) => void) =>
      form.handleSubmit(async (submission) => {
        const isSaved = await saveSubmission((storedCase) => recordAnswer(storedCase, submission));
        if (isSaved) onSaved(submission);
      })(),
    removeAnswer: () => saveSubmission((storedCase) => ({ ...storedCase, answer: null })),
  };
}
