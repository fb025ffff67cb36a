import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { useCases } from '../../hooks/app/useCases';
import { useToday } from '../../hooks/app/useToday';
import { useOpenFollowUp } from '../../hooks/cases/useOpenFollowUp';
import { useFormat } from '../../locales/useFormat';
import type { RootNavigation } from '../../navigation/Stack';
import { getCaseDeadlines, getOpenFilingDeadline } from '../../utils/case/caseDeadlines';
import type { RentCase } from '../../utils/case/caseSchema';
import { getCaseStatus } from '../../utils/progress/caseStatus';
import {
  findRunningReminderDate,
  hasFollowUpDetails,
  recommendFollowUp,
} from '../../utils/progress/followUps';
import { AnswerNotices } from './AnswerNotices';

/** Opens the recommended letter in one tap, which is what a reminder notification leads to. */
function FollowUpNotice({ rentCase }: { rentCase: RentCase }) {
  const { t } = useTranslation();
  const today = useToday();
  const openFollowUp = useOpenFollowUp(rentCase);
  const deadlines = getCaseDeadlines(rentCase);
  // After the deadline, the filing is the screen's primary button.
  if (!deadlines || today > deadlines.filingDeadline) return null;
  const kind = recommendFollowUp({ rentCase, deadlines, today });
  const isReady = kind === 'conciliation' || (kind === 'reminder' && hasFollowUpDetails(rentCase));
  if (!isReady) return null;
  const key = `cases.detail.followUpPrompts.${kind}` as const;
  return (
    <Notice
      tone="warning"
      icon={Bell}
      title={t(`${key}.title`)}
      text={t(`${key}.text`)}
      action={{ label: t(`${key}.action`), onPress: () => openFollowUp(kind) }}
    />
  );
}

function RunningReminderNotice({ rentCase }: { rentCase: RentCase }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const deadlines = getCaseDeadlines(rentCase);
  const finalDate = deadlines && findRunningReminderDate({ rentCase, deadlines, today });
  if (!finalDate || getCaseStatus(rentCase, today) !== 'noAnswer') return null;
  return (
    <Notice
      tone="accent"
      icon={Clock}
      text={t('cases.detail.reminderRunning', { date: formatDate(finalDate, 'dayMonth') })}
    />
  );
}

/** A returned letter may count as received, so a new request keeps its filing deadline visible. */
function EarlierDeadlineNotice({ rentCase }: { rentCase: RentCase }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation<RootNavigation>();
  const today = useToday();
  const previousCase = useCases().find(({ id }) => id === rentCase.previousCaseId);
  const filingDeadline = previousCase && getOpenFilingDeadline(previousCase);
  if (!filingDeadline || filingDeadline < today) return null;
  return (
    <Notice
      tone="warning"
      icon={Clock}
      text={t('cases.detail.earlierDeadline', { date: formatDate(filingDeadline) })}
      action={{
        label: t('cases.detail.openEarlierCase'),
        onPress: () => navigation.push('CaseDetail', { caseId: previousCase.id }),
      }}
    />
  );
}

export function CaseNotices({ rentCase }: { rentCase: RentCase }) {
  return (
    <>
      <AnswerNotices rentCase={rentCase} />
      <FollowUpNotice rentCase={rentCase} />
      <RunningReminderNotice rentCase={rentCase} />
      <EarlierDeadlineNotice rentCase={rentCase} />
    </>
  );
}
