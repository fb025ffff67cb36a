import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { WizardHeader } from '../../components/layout/WizardHeader';
import { Button } from '../../components/ui/Button';
import { StatusView } from '../../components/ui/StatusView';
import { useFormat } from '../../locales/useFormat';
import { getWizardHeaderProps } from '../../navigation/wizardNavigation';
import type { RentCase } from '../../utils/case/caseSchema';
import type { YearMonth } from '../../utils/dates/isoDate';

interface MissingCpiViewProps {
  rentCase: RentCase;
  month: YearMonth;
  newestMonth: YearMonth;
}

export function MissingCpiView({ rentCase, month, newestMonth }: MissingCpiViewProps) {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const headerProps = getWizardHeaderProps(rentCase, 'Result');
  return (
    <Screen
      header={<WizardHeader {...headerProps} />}
      footer={<Button label={t('wizard.result.changeEntries')} onPress={headerProps.onBack} />}
    >
      <StatusView
        icon={CalendarSearch}
        title={t('wizard.result.missingCpi.title')}
        text={t('wizard.result.missingCpi.text', {
          month: formatMonth(month),
          newestMonth: formatMonth(newestMonth),
        })}
      />
    </Screen>
  );
}
