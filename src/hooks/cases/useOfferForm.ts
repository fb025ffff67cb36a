import { valibotResolver } from '@hookform/resolvers/valibot';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import {
  createOfferFormSchema,
  getOfferFormValues,
  type OfferFormError,
  type OfferFormValues,
} from '../../utils/answers/offerForm';
import { recordOffer } from '../../utils/answers/recordAnswer';
import type { Offer } from '../../utils/case/answerSchema';
import type { RentCase } from '../../utils/case/caseSchema';
import type { IsoDate } from '../../utils/dates/isoDate';
import { getPreviousRentCents } from '../../utils/progress/agreedRent';
import { useDraftForm } from '../app/useDraftForm';
import { useFormValues } from '../app/useFormValues';

export function useOfferForm(rentCase: RentCase, sentDate: IsoDate) {
  const { t } = useTranslation();
  const { answer } = rentCase;
  const schema = createOfferFormSchema({
    sentDate,
    previousRentCents: getPreviousRentCents(rentCase),
  });
  const { form, saveSubmission } = useDraftForm({
    rentCase,
    formName: 'offer',
    defaultValues: getOfferFormValues(answer?.kind === 'partial' ? answer.offer : null),
    resolver: valibotResolver(schema),
  });
  const { errors } = form.formState;
  const binding = useFormValues(form);
  const parsedOffer = v.safeParse(schema, binding.values);

  function getError(name: keyof OfferFormValues) {
    const code = errors[name]?.message as OfferFormError | undefined;
    return code && t(`cases.answer.errors.${code}`);
  }

  return {
    ...binding,
    getError,
    /** The entered offer, as soon as both fields are valid. */
    offer: parsedOffer.success ? parsedOffer.output : null,
    submitOffer: (onValid: (offer: Offer) => unknown) => form.handleSubmit(onValid)(),
    saveOffer: (offer: Offer, isOfferAccepted: boolean) =>
      saveSubmission((storedCase) => recordOffer(storedCase, offer, isOfferAccepted)),
  };
}
