import { useTranslation } from 'react-i18next';
import type { OfferFormValues } from '../../utils/answers/offerForm';
import {
  addMonthsToMonth,
  getFirstDayOfMonth,
  toYearMonth,
  type IsoDate,
} from '../../utils/dates/isoDate';
import { DateField } from '../form/DateField';
import { TextField } from '../form/TextField';

interface OfferFieldsProps {
  values: OfferFormValues;
  today: IsoDate;
  getError: (name: keyof OfferFormValues) => string | undefined;
  onChange: (changes: Partial<OfferFormValues>) => void;
}

export function OfferFields({ values, today, getError, onChange }: OfferFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('cases.answer.newRent')}
        hint={t('cases.answer.newRentHint')}
        prefix="CHF"
        inputMode="decimal"
        returnKeyType="done"
        value={values.newRent}
        error={getError('newRent')}
        onChangeText={(newRent) => onChange({ newRent })}
      />
      <DateField
        label={t('cases.answer.startDate')}
        value={values.startDate}
        initialDate={getFirstDayOfMonth(addMonthsToMonth(toYearMonth(today), 1))}
        error={getError('startDate')}
        onChange={(startDate) => onChange({ startDate })}
      />
    </>
  );
}
