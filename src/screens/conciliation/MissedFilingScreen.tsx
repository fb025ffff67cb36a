import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { StatusView } from '../../components/ui/StatusView';
import { useOpenWizard } from '../../hooks/wizard/useOpenWizard';
import { useFormat } from '../../locales/useFormat';
import type { FilingScreenProps } from './withFiling';

export function MissedFilingScreen({
  navigation,
  rentCase,
  deadlines,
}: FilingScreenProps<'Conciliation'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { startSuccessorCase } = useOpenWizard();
  return (
    <Screen
      header={<Header title={t('conciliation.header')} onBack={navigation.goBack} />}
      footer={
        <>
          <Button
            label={t('conciliation.timing.newRequest')}
            onPress={() => startSuccessorCase(rentCase.id)}
          />
          <Button
            variant="plain"
            label={t('conciliation.timing.alreadyPosted')}
            onPress={() => navigation.navigate('ConciliationProgress', { caseId: rentCase.id })}
          />
        </>
      }
    >
      <StatusView
        icon={CalendarX}
        tone="warning"
        title={t('conciliation.timing.missed.title')}
        text={t('conciliation.timing.missed.text', {
          lastDate: formatDate(deadlines.filingDeadline),
        })}
      />
    </Screen>
  );
}
