import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../locales/useFormat';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import { allMonths } from '../../utils/claim/effectiveDate';
import { formatMonthName } from '../../utils/format/formatDates';
import { legalParameters } from '../../utils/law/legalParameters';
import { Chip } from '../form/Chip';
import { Field } from '../form/Field';
import { SelectField } from '../form/SelectField';
import { ChipRow } from './ChipRow';

const noticeMonthCounts = [...allMonths, 18, 24].filter(
  (monthCount) => monthCount >= legalParameters.minNoticeMonthCount.value,
);

interface NoticePeriodFieldProps {
  value: number;
  onChange: (noticeMonthCount: number) => void;
}

export function NoticePeriodField(fieldProps: NoticePeriodFieldProps) {
  const { t } = useTranslation();
  return (
    <SelectField
      {...fieldProps}
      label={t('wizard.dates.noticePeriod')}
      options={noticeMonthCounts.map((count) => ({
        value: count,
        label: t('wizard.dates.monthCount', { count }),
      }))}
    />
  );
}

interface TerminationMonthsFieldProps {
  value: number[];
  error: string | undefined;
  /** Receives the months in calendar order. */
  onChange: (terminationMonths: number[]) => void;
}

export function TerminationMonthsField({ value, error, onChange }: TerminationMonthsFieldProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const isTextLarge = useIsTextLarge();
  const label = t('wizard.dates.months');
  const toggleMonth = (toggledMonth: number) =>
    onChange(allMonths.filter((month) => value.includes(month) !== (month === toggledMonth)));
  return (
    <Field label={label} hint={t('wizard.dates.monthsHint')} error={error}>
      <ChipRow role="group" aria-label={label}>
        {allMonths.map((month) => (
          <Chip
            key={month}
            role="checkbox"
            label={formatMonthName(month, language, 'short')}
            accessibilityLabel={formatMonthName(month, language)}
            isSelected={value.includes(month)}
            onPress={() => toggleMonth(month)}
            style={[styles.month, isTextLarge && styles.wideMonth]}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  month: { flexGrow: 1, flexBasis: '21%', paddingHorizontal: 4 },
  wideMonth: { flexBasis: '30%' },
});
