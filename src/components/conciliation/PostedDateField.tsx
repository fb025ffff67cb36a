import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales/useFormat';
import type { CaseDeadlines } from '../../utils/case/caseDeadlines';
import type { IsoDate } from '../../utils/dates/isoDate';
import { DateField } from '../form/DateField';
import { Notice } from '../ui/Notice';

interface PostedDateFieldProps {
  value: IsoDate | null;
  deadlines: CaseDeadlines;
  today: IsoDate;
  onChange: (date: IsoDate) => void;
}

/** The day on which a printed filing was posted, with a warning if that was too early or late. */
export function PostedDateField({ value, deadlines, today, onChange }: PostedDateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { sentDate, firstFilingDate, filingDeadline } = deadlines;
  return (
    <>
      <DateField
        label={t('conciliation.posted.date')}
        hint={t('conciliation.posted.dateHint')}
        value={value}
        initialDate={today}
        minimumDate={sentDate}
        maximumDate={today}
        onChange={onChange}
      />
      {value && value < firstFilingDate ? (
        <Notice
          tone="warning"
          text={t('conciliation.posted.early', { firstDate: formatDate(firstFilingDate) })}
        />
      ) : null}
      {value && value > filingDeadline ? (
        <Notice
          tone="warning"
          text={t('conciliation.posted.late', { lastDate: formatDate(filingDeadline) })}
        />
      ) : null}
    </>
  );
}
