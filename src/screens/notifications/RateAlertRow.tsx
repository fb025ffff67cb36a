import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useRateAlert } from '../../hooks/notifications/useRateAlert';

export function RateAlertRow() {
  const { t } = useTranslation();
  const { status, setRateAlertEnabled } = useRateAlert();
  const { permission, enableNotifications } = useNotificationPermission();
  return (
    <View>
      <SwitchRow
        icon={status === 'blocked' ? BellOff : BellRing}
        title={t('notifications.rateAlert.title')}
        subtitle={t(`notifications.rateAlert.${status}`)}
        value={status !== 'off'}
        onChange={(isEnabled) => void setRateAlertEnabled(isEnabled)}
      />
      {status === 'blocked' && (
        <Button
          variant="secondary"
          label={t(`notifications.enable.${permission === 'denied' ? 'openSettings' : 'allow'}`)}
          onPress={enableNotifications}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ button: { marginBottom: 12 } });
