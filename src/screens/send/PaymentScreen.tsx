import CircleX from 'lucide-react-native/icons/circle-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { OrderFacts } from '../../components/send/OrderFacts';
import { SendProblemView } from '../../components/send/SendProblemView';
import { Button } from '../../components/ui/Button';
import { StatusView } from '../../components/ui/StatusView';
import { usePaymentPolling } from '../../hooks/send/useOrders';
import { useLeaveWhenPaid, useOpenPaymentPage } from '../../hooks/send/usePaymentPage';
import { withCase, type CaseScreenProps } from '../../navigation/withCase';
import { formatChf } from '../../utils/format/formatNumbers';
import { findOrderedVersion, type OrderedLetter } from '../../utils/orders/letterVersions';
import { findOrderProblem } from '../../utils/orders/sendProblem';

const appearances = {
  waiting: { icon: CreditCard, tone: 'accent' },
  declined: { icon: CircleX, tone: 'error' },
  unreachable: { icon: CloudOff, tone: 'warning' },
} as const;

/** Stands behind the payment page until the server confirms or ends the payment. */
function Payment({ rentCase, route, navigation }: CaseScreenProps<'Payment'>) {
  const { caseId, letterId } = route.params;
  const isPaid = useLeaveWhenPaid(rentCase, letterId);
  const letter = findOrderedVersion(rentCase, letterId);
  if (!letter || isPaid) return null;
  return (
    <UnpaidOrder
      caseId={caseId}
      letter={letter}
      onBack={navigation.goBack}
      onShowLetter={() => navigation.popTo('Preview', { caseId, letterKind: letter.kind })}
    />
  );
}

interface UnpaidOrderProps {
  caseId: string;
  letter: OrderedLetter;
  onBack: () => void;
  onShowLetter: () => void;
}

function UnpaidOrder({ caseId, letter: { order }, onBack, onShowLetter }: UnpaidOrderProps) {
  const { t } = useTranslation();
  const openPaymentPage = useOpenPaymentPage();
  const { isUnreachable } = usePaymentPolling(caseId, order);
  const header = <Header title={t('send.payment.title')} onBack={onBack} />;
  const problem = findOrderProblem(order);

  if (problem) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('send.backToLetter')} onPress={onShowLetter} />}
      >
        <SendProblemView problem={problem} isPaymentPossible={false} />
      </Screen>
    );
  }

  const { checkoutUrl, isDeclined } = order;
  const knownState = isDeclined ? 'declined' : 'waiting';
  const state = isUnreachable ? 'unreachable' : knownState;
  const openLabel = t('send.payment.open', { amount: formatChf(order.amountCents) });
  return (
    <Screen
      header={header}
      footer={
        <>
          {checkoutUrl && <Button label={openLabel} onPress={() => openPaymentPage(checkoutUrl)} />}
          <Button variant="plain" label={t('send.backToLetter')} onPress={onShowLetter} />
        </>
      }
    >
      <StatusView
        {...appearances[state]}
        title={t(`send.payment.${state}.title`)}
        text={t(`send.payment.${state}.text`)}
      >
        <OrderFacts isPaymentPossible={state !== 'declined'} />
      </StatusView>
    </Screen>
  );
}

export const PaymentScreen = withCase(Payment);
