import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { useCases } from '../../hooks/app/useCases';
import { useToday } from '../../hooks/app/useToday';
import { useUpdateCase } from '../../hooks/app/useUpdateCase';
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
import { getDueReminder } from '../../utils/reminders/caseReminders';

function ReminderNotice({ rentCase }: { rentCase: RentCase }) {
  const { t } = useTranslation();
  const today = useToday();
  const openFollowUp = useOpenFollowUp(rentCase);
  const deadlines = getCaseDeadlines(rentCase);
  if (getDueReminder(rentCase, today)?.kind === 'answerQuestion') {
    return (
      <Notice
        tone="warning"
        icon={Bell}
        title={t('cases.detail.answerQuestion')}
        text={t('cases.detail.answerQuestionText')}
      />
    );
  }
  const isReminderRecommended =
    deadlines && recommendFollowUp({ rentCase, deadlines, today }) === 'reminder';
  if (!isReminderRecommended || !hasFollowUpDetails(rentCase)) return null;
  return (
    <Notice
      tone="warning"
      icon={Bell}
      title={t('cases.detail.followUpQuestion')}
      text={t('cases.detail.followUpQuestionText')}
      action={{ label: t('cases.detail.sendReminder'), onPress: () => openFollowUp('reminder') }}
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

function ExtensionNotice({ rentCase }: { rentCase: RentCase }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const updateCase = useUpdateCase(rentCase.id);
  if (!rentCase.extensionRequestDate || rentCase.answer) return null;
  return (
    <Notice
      tone="accent"
      icon={Clock}
      text={t('cases.detail.extension', { date: formatDate(rentCase.extensionRequestDate) })}
      action={{
        label: t('cases.detail.removeExtension'),
        onPress: () => updateCase((storedCase) => ({ ...storedCase, extensionRequestDate: null })),
      }}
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
      <ReminderNotice rentCase={rentCase} />
      <RunningReminderNotice rentCase={rentCase} />
      <ExtensionNotice rentCase={rentCase} />
      <EarlierDeadlineNotice rentCase={rentCase} />
    </>
  );
}
