import BellDot from 'lucide-react-native/icons/bell-dot';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui/ListRow';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';

const appearances = {
  granted: { icon: CircleCheck, tone: 'success' },
  denied: { icon: BellOff, tone: 'warning' },
  undetermined: { icon: BellDot, tone: 'accent' },
} as const;

export function PermissionRow() {
  const { t } = useTranslation();
  const { permission, enableNotifications } = useNotificationPermission();
  return (
    <ListRow
      {...appearances[permission ?? 'undetermined']}
      title={t('settings.permission.title')}
      subtitle={permission && t(`settings.permission.${permission}`)}
      isExternal={permission === 'denied'}
      onPress={permission === 'granted' ? undefined : enableNotifications}
    />
  );
}
