import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales/useFormat';
import { usePlatformViews, type DatePickerProps } from '../platform/PlatformViews';
import { Field, type FieldProps } from './Field';
import { PickerBox } from './InputBox';

type DateFieldProps = FieldProps & Omit<DatePickerProps, 'children'>;

export function DateField({ hint, error, ...pickerProps }: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { DatePicker } = usePlatformViews();
  return (
    <Field label={pickerProps.label} hint={hint} error={error}>
      <DatePicker {...pickerProps}>
        <PickerBox
          text={pickerProps.value ? formatDate(pickerProps.value) : undefined}
          placeholder={t('common.chooseDate')}
          icon={Calendar}
          isInvalid={Boolean(error)}
        />
      </DatePicker>
    </Field>
  );
}
