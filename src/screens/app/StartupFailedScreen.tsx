import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { StatusView } from '../../components/ui/StatusView';

export function StartupFailedScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <StatusView
        icon={DatabaseZap}
        tone="error"
        title={t('common.startupFailed.title')}
        text={t('common.startupFailed.text')}
      />
    </Screen>
  );
}
