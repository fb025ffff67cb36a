import Scale from 'lucide-react-native/icons/scale';
import { useMemo, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { StatusView } from '../../components/ui/StatusView';
import type { ConciliationParamList } from '../../navigation/conciliationRoutes';
import type { ScreenProps } from '../../navigation/Stack';
import { withCase, type CaseScreenProps } from '../../navigation/withCase';
import { getCaseDeadlines, type CaseDeadlines } from '../../utils/case/caseDeadlines';
import { getRequestTerms } from '../../utils/case/caseLetters';
import { getFiling, type Filing } from '../../utils/conciliation/filing';

export type FilingScreenProps<Name extends keyof ConciliationParamList> = CaseScreenProps<Name> & {
  filing: Filing;
  deadlines: CaseDeadlines;
};

export function UnavailableScreen({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('conciliation.header')} onBack={onBack} />}>
      <StatusView
        icon={Scale}
        title={t('conciliation.unavailable')}
        text={t('conciliation.unavailableText')}
      />
    </Screen>
  );
}

/**
 * Like `withCase`, and adds the filing and the deadlines. A request can fail or be returned while
 * a screen is open, which leaves neither.
 */
export function withFiling<Name extends keyof ConciliationParamList>(
  FilingScreen: ComponentType<FilingScreenProps<Name>>,
) {
  return withCase<ScreenProps<keyof ConciliationParamList> & ScreenProps<Name>>(
    function FilingRoute(props) {
      const { rentCase, navigation } = props;
      const filing = useMemo(() => getRequestTerms(rentCase) && getFiling(rentCase), [rentCase]);
      const deadlines = getCaseDeadlines(rentCase);
      if (!filing || !deadlines) return <UnavailableScreen onBack={() => navigation.goBack()} />;
      return <FilingScreen {...props} filing={filing} deadlines={deadlines} />;
    },
  );
}
