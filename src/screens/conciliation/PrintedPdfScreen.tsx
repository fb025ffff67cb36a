import { useTranslation } from 'react-i18next';
import { PdfReader } from '../../components/send/PdfReader';
import { useToday } from '../../hooks/app/useToday';
import { usePrintedFiling } from '../../hooks/conciliation/usePrintedFiling';
import { useFormat } from '../../locales/useFormat';
import { buildPrintedFiling } from '../../utils/conciliation/buildPrintedFiling';
import { withFiling, type FilingScreenProps } from './withFiling';

function PrintedPdf({ navigation, rentCase }: FilingScreenProps<'ConciliationPdf'>) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const today = useToday();
  const { content, pdf } = usePrintedFiling(rentCase);
  return (
    <PdfReader
      title={t('common.letterKinds.conciliation')}
      pdf={pdf}
      errorText={t('conciliation.print.failed')}
      translation={
        content.language === language ? null : buildPrintedFiling(rentCase, today, language)
      }
      onBack={navigation.goBack}
    />
  );
}

export const PrintedPdfScreen = withFiling(PrintedPdf);
