import { AgreedRentCard } from '../../components/answers/AgreedRentCard';
import { AnswerCard } from '../../components/answers/AnswerCard';
import { AdviceCard } from '../../components/cases/AdviceCard';
import { CaseHero } from '../../components/cases/CaseHero';
import { LeaseCard } from '../../components/cases/LeaseCard';
import { Timeline } from '../../components/cases/Timeline';
import { useCaseTitle } from '../../components/cases/useCaseTitle';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { RowCard } from '../../components/ui/Card';
import { useOpenUrl } from '../../hooks/app/useOpenUrl';
import { useToday } from '../../hooks/app/useToday';
import { useCaseSummary } from '../../hooks/cases/useCaseSummaries';
import { usePullToRefresh } from '../../hooks/cases/usePullToRefresh';
import { withCase, type CaseScreenProps } from '../../navigation/withCase';
import { getCaseActions } from '../../utils/progress/caseActions';
import { getAdvice } from '../../utils/progress/caseAdvice';
import { buildTrackingUrl } from '../../utils/progress/trackingUrl';
import { NotificationBanner } from '../notifications/NotificationBanner';
import { RateAlertRow } from '../notifications/RateAlertRow';
import { LetterStatusCards } from '../send/LetterStatusCards';
import { CaseActionButtons } from './CaseActionButtons';
import { CaseDocuments } from './CaseDocuments';
import { CaseMenu } from './CaseMenu';
import { CaseNotices } from './CaseNotices';

function CaseDetailView({ navigation, rentCase }: CaseScreenProps<'CaseDetail'>) {
  const today = useToday();
  const title = useCaseTitle(rentCase);
  const summary = useCaseSummary(rentCase);
  const refresh = usePullToRefresh();
  const openUrl = useOpenUrl();
  const actions = getCaseActions(summary);
  const caseId = rentCase.id;
  const isCheckOnly = summary.status === 'draft' || summary.status === 'noClaim';

  return (
    <Screen
      header={
        <Header title={title} onBack={navigation.goBack} action={<CaseMenu summary={summary} />} />
      }
      refresh={refresh}
      footer={actions.length > 0 && <CaseActionButtons rentCase={rentCase} actions={actions} />}
    >
      <CaseHero summary={summary} today={today} />
      <LetterStatusCards rentCase={rentCase} />
      <CaseNotices rentCase={rentCase} />
      {summary.nextDeadline && <NotificationBanner />}
      {summary.status === 'noClaim' && (
        <RowCard>
          <RateAlertRow />
        </RowCard>
      )}
      {isCheckOnly && rentCase.lease && <LeaseCard lease={rentCase.lease} />}
      <AgreedRentCard rentCase={rentCase} today={today} />
      {rentCase.answer && (
        <AnswerCard
          answer={rentCase.answer}
          onChangeAnswer={() => navigation.navigate('Answer', { caseId })}
          onChangeOffer={() => navigation.navigate('Offer', { caseId })}
        />
      )}
      <Timeline
        rentCase={rentCase}
        today={today}
        onTrackLetter={(trackingNumber) => openUrl(buildTrackingUrl(trackingNumber))}
      />
      <CaseDocuments rentCase={rentCase} />
      <AdviceCard advice={getAdvice(summary.status)} />
    </Screen>
  );
}

export const CaseDetailScreen = withCase(CaseDetailView);
