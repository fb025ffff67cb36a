import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/layout/Toast';
import type { RentCase } from '../../utils/case/caseSchema';
import { buildPrintedFiling } from '../../utils/conciliation/buildPrintedFiling';
import { renderLetterDocx } from '../../utils/letters/rendering/renderLetterDocx';
import { useToday } from '../app/useToday';
import { useShareFile } from '../send/useShareFile';

const DOCX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

/** Hands the filing to the share sheet as a Word file, however incomplete it is. */
export function useDownloadWord(rentCase: RentCase) {
  const { t } = useTranslation();
  const today = useToday();
  const showToast = useShowToast();
  const { shareFile } = useShareFile();
  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      shareFile({
        fileName: `${t('send.pdf.fileNames.conciliation')}-${today}.docx`,
        mimeType: DOCX_MIME_TYPE,
        bytes: await renderLetterDocx(buildPrintedFiling(rentCase, today)),
      }),
    onError: () => showToast({ tone: 'error', text: t('common.shareFailed') }),
  });
  return { downloadWord: () => mutate(), isDownloading: isPending };
}
