import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CaseCard } from '../../components/cases/CaseCard';
import { useToday } from '../../hooks/app/useToday';
import type { RootNavigation } from '../../navigation/Stack';
import type { CaseSummary } from '../../utils/progress/caseSummary';
import { getReminderBadge } from '../../utils/progress/reminderPrompts';

export function CaseListItem({ summary }: { summary: CaseSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const today = useToday();
  const reminderBadge = getReminderBadge(summary, today);
  return (
    <CaseCard
      summary={summary}
      today={today}
      reminderLabel={reminderBadge ? t(`cases.home.reminders.${reminderBadge}`) : undefined}
      onPress={() => navigation.navigate('CaseDetail', { caseId: summary.rentCase.id })}
    />
  );
}
