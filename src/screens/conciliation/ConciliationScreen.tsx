import { useTranslation } from 'react-i18next';
import { FilingSteps } from '../../components/conciliation/FilingSteps';
import { TimingNotice } from '../../components/conciliation/TimingNotice';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/ui/Notice';
import { useToday } from '../../hooks/app/useToday';
import { getFilingTiming, isFilingMailed } from '../../utils/conciliation/filingRules';
import { MailRouteCard, PrintRouteCard, stepRoutes } from './FilingRouteCards';
import { MissedFilingScreen } from './MissedFilingScreen';
import { PostedButton } from './PostedButton';
import { withFiling, type FilingScreenProps } from './withFiling';

function FilingOverview(props: FilingScreenProps<'Conciliation'>) {
  const { navigation, rentCase, filing, deadlines } = props;
  const { t } = useTranslation();
  const timing = getFilingTiming(rentCase, deadlines, useToday());
  const hasAnswer = rentCase.answer !== null;
  const isMailed = isFilingMailed(rentCase);
  const hasRouteChoice = timing !== 'filed' && !isMailed;
  if (timing === 'missed') return <MissedFilingScreen {...props} />;
  return (
    <Screen
      header={<Header title={t('conciliation.header')} onBack={navigation.goBack} />}
      title={t('conciliation.title')}
      introduction={t('conciliation.introduction')}
    >
      {isMailed && timing === 'inTime' ? (
        <Notice tone="accent" text={t('conciliation.timing.queued')} />
      ) : (
        <TimingNotice timing={timing} deadlines={deadlines} hasAnswer={hasAnswer} />
      )}
      <FilingSteps
        filing={filing}
        hasAnswer={hasAnswer}
        onOpen={(step) => navigation.navigate(stepRoutes[step], { caseId: rentCase.id })}
      />
      <PrintRouteCard {...props} isRecommended={hasRouteChoice}>
        <PostedButton variant="plain" caseId={rentCase.id} timing={timing} deadlines={deadlines} />
      </PrintRouteCard>
      {hasRouteChoice && <MailRouteCard {...props} />}
    </Screen>
  );
}

export const ConciliationScreen = withFiling(FilingOverview);
