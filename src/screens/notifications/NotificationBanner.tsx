import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { useCases } from '../../hooks/app/useCases';
import { useToday } from '../../hooks/app/useToday';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { getCaseReminders } from '../../utils/reminders/caseReminders';

/** Warns while a case has reminders that cannot be shown. `RateAlertRow` warns for the alert. */
export function NotificationBanner() {
  const { t } = useTranslation();
  const { permission, enableNotifications } = useNotificationPermission();
  const cases = useCases();
  const today = useToday();
  if (!permission || permission === 'granted') return null;
  const hasReminder = cases.some((rentCase) =>
    getCaseReminders(rentCase).some(({ date }) => date >= today),
  );
  if (!hasReminder) return null;

  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('notifications.banner.title')}
      text={t('notifications.banner.text')}
      action={{
        label: t(`notifications.enable.${permission === 'denied' ? 'openSettings' : 'allow'}`),
        onPress: enableNotifications,
      }}
    />
  );
}
