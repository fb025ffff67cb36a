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

interface TimingNoticeProps {
  timing: FilingTiming;
  deadlines: CaseDeadlines;
  hasAnswer: boolean;
}

export function TimingNotice({ timing, deadlines, hasAnswer }: TimingNoticeProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const dates = {
    firstDate: formatDate(deadlines.firstFilingDate),
    lastDate: formatDate(deadlines.filingDeadline),
  };
  const text = t(`conciliation.timing.${timing}.text`, dates);
  const canMoveEarlier = !hasAnswer && (timing === 'tooEarly' || timing === 'inTime');
  return (
    <Notice
      tone={timingTones[timing]}
      icon={timing === 'filed' ? undefined : Clock}
      title={t(`conciliation.timing.${timing}.title`, dates)}
      text={canMoveEarlier ? `${text} ${t('conciliation.timing.earlierIfAnswered')}` : text}
    />
  );
}
