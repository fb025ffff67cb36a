import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/layout/Toast';
import { createDataExport } from '../../services/privacy/createDataExport';
import { useServices } from '../app/useServices';
import { useToday } from '../app/useToday';

const MIME_TYPE = 'application/zip';

export function useExportData(): { exportData: () => void; isExporting: boolean } {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const fileName = `Senkli-${useToday()}.zip`;

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { zipBytes, skippedItemCount } = await createDataExport(services);
      const uri = await services.fileStore.writeTemporaryFile(fileName, zipBytes, MIME_TYPE);
      await services.sharing.shareFile({ uri, fileName, mimeType: MIME_TYPE });
      return skippedItemCount;
    },
    onSuccess(count) {
      if (count === 0) return;
      showToast({ tone: 'warning', text: t('settings.exportData.incomplete', { count }) });
    },
    onError: () => showToast({ tone: 'error', text: t('common.shareFailed') }),
  });

  function exportData() {
    if (!isPending) mutate();
  }

  return { exportData, isExporting: isPending };
}
