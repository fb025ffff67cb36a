import { useFocusEffect } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { StatusView } from '../../components/ui/StatusView';
import { useToday } from '../../hooks/app/useToday';
import { useLeaveWhenPaid } from '../../hooks/send/usePaymentPage';
import { useSendReadiness } from '../../hooks/send/useSendReadiness';
import { resetToCase } from '../../navigation/resetToCase';
import { withCase, type CaseScreenProps } from '../../navigation/withCase';
import { getCurrentLetterId } from '../../utils/orders/letterVersions';
import { PayAndSend } from './PayAndSend';

/** Offers Pay & Send while the letter can be sold, and otherwise leads to what is missing. */
function Preview({ rentCase, route, navigation }: CaseScreenProps<'Preview'>) {
  const { t } = useTranslation();
  const { caseId, letterKind } = route.params;
  // Fixed while this screen is open: a payment that is confirmed meanwhile must not start a new id.
  const [letterId] = useState(() => getCurrentLetterId(rentCase, letterKind));
  const isPaid = useLeaveWhenPaid(rentCase, letterId);
  const today = useToday();
  const readiness = useSendReadiness(rentCase, letterKind, today);
  const signingRoute = letterKind === 'conciliation' ? 'ConciliationSignatures' : 'Signatures';

  useFocusEffect(
    useCallback(() => {
      if (isPaid) return;
      if (readiness === 'noClaim') navigation.popTo('Result', { caseId });
      if (readiness === 'unsigned') navigation.popTo(signingRoute, { caseId });
    }, [caseId, isPaid, navigation, readiness, signingRoute]),
  );

  if (isPaid) return null;
  if (readiness === 'ready') {
    return <PayAndSend rentCase={rentCase} kind={letterKind} letterId={letterId} today={today} />;
  }
  if (readiness !== 'unavailable') return null;
  return (
    <Screen
      header={<Header title={t(`common.letterKinds.${letterKind}`)} onBack={navigation.goBack} />}
      footer={<Button label={t('send.backToCase')} onPress={() => resetToCase(caseId)} />}
    >
      <StatusView
        icon={CalendarX}
        tone="warning"
        title={t('send.unavailable.title')}
        text={t('send.unavailable.text')}
      />
    </Screen>
  );
}

export const PreviewScreen = withCase(Preview);
