import FileDown from 'lucide-react-native/icons/file-down';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { PrintChecklist } from '../../components/conciliation/PrintChecklist';
import { TimingNotice } from '../../components/conciliation/TimingNotice';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { PdfThumbnail } from '../../components/send/PdfThumbnail';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useToday } from '../../hooks/app/useToday';
import { useDownloadWord } from '../../hooks/conciliation/useDownloadWord';
import { usePrintedFiling } from '../../hooks/conciliation/usePrintedFiling';
import { useShareFile } from '../../hooks/send/useShareFile';
import { getFilingTiming } from '../../utils/conciliation/filingRules';
import { PostedButton } from './PostedButton';
import { withFiling, type FilingScreenProps } from './withFiling';

function PrintAndSign({
  navigation,
  rentCase,
  filing,
  deadlines,
}: FilingScreenProps<'ConciliationPrint'>) {
  const { t } = useTranslation();
  const { pdf, file } = usePrintedFiling(rentCase);
  const { shareFile, printPdf } = useShareFile();
  const { downloadWord } = useDownloadWord(rentCase);
  const timing = getFilingTiming(rentCase, deadlines, useToday());

  return (
    <Screen
      header={<Header title={t('conciliation.header')} onBack={navigation.goBack} />}
      title={t('conciliation.print.title')}
      footer={
        <>
          {!pdf.isError && (
            <Button
              icon={Printer}
              label={t('conciliation.print.print')}
              isLoading={!file}
              onPress={() => file && printPdf(file)}
            />
          )}
          <PostedButton
            variant="secondary"
            caseId={rentCase.id}
            timing={timing}
            deadlines={deadlines}
          />
        </>
      }
    >
      {timing !== 'filed' && (
        <TimingNotice timing={timing} deadlines={deadlines} hasAnswer={rentCase.answer !== null} />
      )}
      {pdf.isError ? (
        <Notice
          tone="error"
          text={t('conciliation.print.failed')}
          action={{ label: t('common.retry'), onPress: pdf.retryLoading }}
        />
      ) : (
        <PdfThumbnail
          uri={pdf.uri}
          isError={false}
          onPress={() => navigation.navigate('ConciliationPdf', { caseId: rentCase.id })}
          onRetry={pdf.retryLoading}
        />
      )}
      <PrintChecklist filing={filing} />
      <RowCard>
        {file && (
          <ListRow
            icon={Share}
            title={t('conciliation.print.share')}
            onPress={() => shareFile(file)}
          />
        )}
        <ListRow
          icon={FileDown}
          title={t('conciliation.routes.word')}
          subtitle={t('conciliation.print.wordHint')}
          onPress={downloadWord}
        />
      </RowCard>
    </Screen>
  );
}

export const PrintScreen = withFiling(PrintAndSign);
