import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/layout/Toast';
import { createDataExport } from '../../services/privacy/createDataExport';
import { useServices } from '../app/useServices';
import { useToday } from '../app/useToday';
import { useShareFile } from '../send/useShareFile';

export function useExportData(): { exportData: () => void; isExporting: boolean } {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const { shareFile } = useShareFile();
  const fileName = `Senkli-${useToday()}.zip`;

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { zipBytes, skippedItemCount: count } = await createDataExport(services);
      // Shown first, so that a failure to share replaces it.
      if (count > 0) {
        showToast({ tone: 'warning', text: t('settings.exportData.incomplete', { count }) });
      }
      await shareFile({ fileName, mimeType: 'application/zip', bytes: zipBytes });
    },
    onError: () => showToast({ tone: 'error', text: t('common.shareFailed') }),
  });

  function exportData() {
    if (!isPending) mutate();
  }

  return { exportData, isExporting: isPending };
}
