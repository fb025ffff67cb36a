import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales/useFormat';
import { allMonths } from '../../utils/claim/effectiveDate';
import { listBaseCpiMonths } from '../../utils/claim/leasePrefill';
import type { IsoDate, YearMonth } from '../../utils/dates/isoDate';
import { formatMonthName } from '../../utils/format/formatDates';
import { SelectField } from '../form/SelectField';

interface CpiMonthFieldProps {
  prefillDate: IsoDate | null;
  today: IsoDate;
  value: YearMonth | null;
  error: string | undefined;
  onChange: (month: YearMonth) => void;
}

/** Memoised, because Android's picker would render its many items on each keystroke in the form. */
export const CpiMonthField = memo(function CpiMonthField({
  prefillDate,
  today,
  ...fieldProps
}: CpiMonthFieldProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { value } = fieldProps;
  const options = useMemo(() => {
    // Formatting each of the hundreds of months as a date would delay the first render.
    const monthNames = allMonths.map((monthNumber) => formatMonthName(monthNumber, language));
    return listBaseCpiMonths(prefillDate ?? today, today, value).map((month) => ({
      value: month,
      label: `${monthNames[Number(month.slice(5)) - 1]} ${month.slice(0, 4)}`,
    }));
  }, [language, prefillDate, today, value]);
  return (
    <SelectField
      {...fieldProps}
      label={t('wizard.lease.cpiMonth')}
      placeholder={t('wizard.lease.followsDate')}
      options={options}
    />
  );
});
