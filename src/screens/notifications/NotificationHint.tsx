import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';

/** Gives the reason for the system prompt that follows Pay & Send. */
export function NotificationHint() {
  const { t } = useTranslation();
  const { permission } = useNotificationPermission();
  if (permission !== 'undetermined') return null;
  return <Notice tone="accent" icon={Bell} text={t('notifications.hint')} />;
}
