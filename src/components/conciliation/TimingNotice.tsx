import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales/useFormat';
import type { Tone } from '../../theme/colors';
import type { CaseDeadlines } from '../../utils/case/caseDeadlines';
import type { FilingTiming } from '../../utils/conciliation/filingRules';
import { Notice } from '../ui/Notice';

const timingTones: Record<FilingTiming, Tone> = {
  tooEarly: 'accent',
  inTime: 'warning',
  mayStillBeInTime: 'error',
  missed: 'error',
  filed: 'success',
};

export function TimingNotice({
  timing,
  deadlines,
}: {
  timing: FilingTiming;
  deadlines: CaseDeadlines;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const dates = {
    firstDate: formatDate(deadlines.firstFilingDate),
    lastDate: formatDate(deadlines.filingDeadline),
  };
  return (
    <Notice
      tone={timingTones[timing]}
      icon={timing === 'filed' ? undefined : Clock}
      title={t(`conciliation.timing.${timing}.title`, dates)}
      text={t(`conciliation.timing.${timing}.text`, dates)}
    />
  );
}
