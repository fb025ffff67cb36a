import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/layout/Toast';
import { useServices } from '../app/useServices';

export interface ExportedFile {
  /** ASCII only. */
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

/**
 * Shares or prints a plaintext copy, and tells the user if that fails. The copy stays until the
 * next launch, because on Android the receiving app reads it after the call has resolved.
 */
export function useShareFile() {
  const { t } = useTranslation();
  const { fileStore, sharing } = useServices();
  const showToast = useShowToast();

  async function exportFile(file: ExportedFile, openDialog: (uri: string) => Promise<void>) {
    try {
      await openDialog(
        await fileStore.writeTemporaryFile(file.fileName, file.bytes, file.mimeType),
      );
    } catch {
      showToast({ tone: 'error', text: t('common.shareFailed') });
    }
  }

  return {
    shareFile: (file: ExportedFile) =>
      exportFile(file, (uri) =>
        sharing.shareFile({ uri, fileName: file.fileName, mimeType: file.mimeType }),
      ),
    printPdf: (file: ExportedFile) => exportFile(file, (uri) => sharing.printPdf(uri)),
  };
}
