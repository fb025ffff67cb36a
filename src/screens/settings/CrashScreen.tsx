import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { StatusView } from '../../components/ui/StatusView';
import { ContactRow } from './ContactRow';
import { ExportRow } from './ExportRow';

/** The error boundary's fallback. It offers the export, in case the error repeats on Home. */
export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('settings.crash.restart')} onPress={onRetry} />}>
      <StatusView
        icon={TriangleAlert}
        tone="warning"
        title={t('settings.crash.title')}
        text={t('settings.crash.text')}
      >
        <RowCard>
          <ExportRow />
          <ContactRow />
        </RowCard>
      </StatusView>
    </Screen>
  );
}
