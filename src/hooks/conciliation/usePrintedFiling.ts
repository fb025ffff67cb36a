import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { RentCase } from '../../utils/case/caseSchema';
import { buildPrintedFiling } from '../../utils/conciliation/buildPrintedFiling';
import { useToday } from '../app/useToday';
import { PDF_MIME_TYPE, useDraftPdf } from '../send/usePdf';

/** Renders the bundle with blank signature lines. `file` is undefined until it is ready. */
export function usePrintedFiling(rentCase: RentCase) {
  const { t } = useTranslation();
  const today = useToday();
  const content = useMemo(() => buildPrintedFiling(rentCase, today), [rentCase, today]);
  const pdf = useDraftPdf(rentCase.id, content);
  const fileName = `${t('send.pdf.fileNames.conciliation')}-${today}.pdf`;
  return {
    content,
    pdf,
    file: pdf.bytes && { fileName, mimeType: PDF_MIME_TYPE, bytes: pdf.bytes },
  };
}
