import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { RowSpinner } from '../../components/settings/RowSpinner';
import { ListRow } from '../../components/ui/ListRow';
import { useCases } from '../../hooks/app/useCases';
import { useExportData } from '../../hooks/settings/useExportData';

export function ExportRow() {
  const { t } = useTranslation();
  const hasCases = useCases().length > 0;
  const { exportData, isExporting } = useExportData();
  return (
    <ListRow
      icon={Share}
      tone={hasCases ? 'accent' : 'neutral'}
      title={t('settings.exportData.title')}
      subtitle={t(hasCases ? 'settings.exportData.subtitle' : 'settings.exportData.nothing')}
      trailing={isExporting ? <RowSpinner /> : undefined}
      onPress={hasCases ? exportData : undefined}
    />
  );
}
