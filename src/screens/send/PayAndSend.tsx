import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { WizardHeader } from '../../components/layout/WizardHeader';
import { OrderFacts } from '../../components/send/OrderFacts';
import { PdfThumbnail } from '../../components/send/PdfThumbnail';
import { PriceCard } from '../../components/send/PriceCard';
import { SendProblemView } from '../../components/send/SendProblemView';
import { Button } from '../../components/ui/Button';
import { StatusView } from '../../components/ui/StatusView';
import { useLetterContent } from '../../hooks/send/useLetterContent';
import { useMailClass } from '../../hooks/send/useMailClass';
import { usePayAndSend } from '../../hooks/send/usePayAndSend';
import { useOpenPaymentPage } from '../../hooks/send/usePaymentPage';
import { useDraftPdf } from '../../hooks/send/usePdf';
import type { RootNavigation } from '../../navigation/Stack';
import { getWizardHeaderProps } from '../../navigation/wizardNavigation';
import type { RentCase } from '../../utils/case/caseSchema';
import type { IsoDate } from '../../utils/dates/isoDate';
import { formatChf } from '../../utils/format/formatNumbers';
import { findOrderedVersion } from '../../utils/orders/letterVersions';
import { calculateOrderPrice, type LetterKind } from '../../utils/prices';
import { NotificationHint } from '../notifications/NotificationHint';
import { LetterSummary } from './LetterSummary';
import { PreviewNotes } from './PreviewNotes';
import { ProblemActions } from './ProblemActions';

interface PayAndSendProps {
  rentCase: RentCase;
  kind: LetterKind;
  letterId: string;
  /** The day for which the letter was found ready. On a later one it may not be buildable. */
  today: IsoDate;
}

/** The preview of a letter that is ready, and the states between it and the payment page. */
export function PayAndSend({ rentCase, kind, letterId, today }: PayAndSendProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const caseId = rentCase.id;
  const mailClass = useMailClass(rentCase, kind);
  const { isRegistered } = mailClass;
  const { content } = useLetterContent({ rentCase, kind, letterDate: today, isRegistered });
  const pdf = useDraftPdf(caseId, content);
  const openPaymentPage = useOpenPaymentPage();
  const { isPreparing, problem, dismissProblem, startPayAndSend } = usePayAndSend(
    { caseId, letterId, kind, isRegistered },
    (checkoutUrl) => {
      navigation.navigate('Payment', { caseId, letterId });
      openPaymentPage(checkoutUrl);
    },
  );

  const isPaymentPossible = Boolean(findOrderedVersion(rentCase, letterId)?.order.checkoutUrl);
  const monthlySavingCents = rentCase.signedTerms?.claim.monthlySavingCents ?? 0;
  const price = calculateOrderPrice({ letterKind: kind, isRegistered, monthlySavingCents });
  const problemProps = problem ? { onBack: dismissProblem } : {};
  const header =
    kind === 'request' ? (
      <WizardHeader {...getWizardHeaderProps(rentCase, 'Preview')} {...problemProps} />
    ) : (
      <Header
        title={t(`common.letterKinds.${kind}`)}
        onBack={navigation.goBack}
        {...problemProps}
      />
    );

  if (problem) {
    const actions = { onRetry: startPayAndSend, onDismiss: dismissProblem };
    return (
      <Screen
        header={header}
        footer={<ProblemActions caseId={caseId} kind={kind} problem={problem} {...actions} />}
      >
        <SendProblemView problem={problem} isPaymentPossible={isPaymentPossible} />
      </Screen>
    );
  }

  const payLabel = t('send.preview.pay', { amount: formatChf(price.totalCents) });
  return (
    <Screen
      header={header}
      title={isPreparing ? undefined : t('send.preview.title')}
      footer={<Button label={payLabel} isLoading={isPreparing} onPress={startPayAndSend} />}
      footnote={t('send.preview.footnote')}
    >
      {isPreparing ? (
        <StatusView
          icon={FileCheck}
          title={t('send.preparing.title')}
          text={t('send.preparing.text')}
        >
          <OrderFacts isPaymentPossible={isPaymentPossible} />
          <NotificationHint />
        </StatusView>
      ) : (
        <>
          <PdfThumbnail
            uri={pdf.uri}
            isError={pdf.isError}
            onRetry={pdf.retryLoading}
            onPress={() =>
              navigation.navigate('DraftPdf', { caseId, letterKind: kind, isRegistered })
            }
          />
          <LetterSummary rentCase={rentCase} content={content} mailClass={mailClass} />
          <PriceCard price={price} />
          <PreviewNotes kind={kind} isPaymentPossible={isPaymentPossible} />
        </>
      )}
    </Screen>
  );
}
