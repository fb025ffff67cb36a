import Clock from 'lucide-react-native/icons/clock';
import FileSearch from 'lucide-react-native/icons/file-search';
import Mail from 'lucide-react-native/icons/mail';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { FollowUpCard } from '../../components/cases/FollowUpCard';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/ui/Notice';
import { useToday } from '../../hooks/app/useToday';
import { useFollowUpTexts } from '../../hooks/cases/useFollowUpTexts';
import { useOpenFollowUp } from '../../hooks/cases/useOpenFollowUp';
import { useFormat } from '../../locales/useFormat';
import type { ScreenProps } from '../../navigation/Stack';
import { withSentRequest, type SentRequestScreenProps } from '../../navigation/withSentRequest';
import { getCaseStatus, type CaseStatus } from '../../utils/progress/caseStatus';
import {
  findFollowUpObstacle,
  hasFollowUpDetails,
  listFollowUps,
  recommendFollowUp,
} from '../../utils/progress/followUps';
import { CompleteDetailsNotice } from './CompleteDetailsNotice';

const icons = { reminder: Mail, docRequest: FileSearch, conciliation: Scale };

function getTitleKey(status: CaseStatus, isFollowUpDue: boolean) {
  if (status === 'noAnswer' || status === 'partial' || status === 'refused') return status;
  if (status !== 'handedOver' && status !== 'awaitingResponse') return 'other';
  return isFollowUpDue ? 'noAnswer' : 'waiting';
}

function FollowUpView({ navigation, rentCase, deadlines }: SentRequestScreenProps<'FollowUp'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const context = { rentCase, deadlines, today };
  const getTexts = useFollowUpTexts(context);
  const openFollowUp = useOpenFollowUp(rentCase);
  const status = getCaseStatus(rentCase, today);
  const recommendedKind = recommendFollowUp(context);
  const isFilingOpen = !findFollowUpObstacle('conciliation', context) && status !== 'filingLate';

  return (
    <Screen
      header={<Header title={t('cases.followUp.header')} onBack={navigation.goBack} />}
      title={t(`cases.followUp.titles.${getTitleKey(status, recommendedKind !== null)}`)}
    >
      {isFilingOpen && (
        <Notice
          tone="warning"
          icon={Clock}
          title={t(
            `cases.followUp.${today < deadlines.firstFilingDate ? 'deadlineAhead' : 'deadline'}`,
            {
              date: formatDate(deadlines.filingDeadline, 'dayMonth'),
            },
          )}
          text={t(
            rentCase.answer
              ? 'cases.followUp.deadlineText'
              : 'cases.followUp.deadlineUnansweredText',
          )}
        />
      )}
      {status === 'filingLate' && (
        <Notice tone="error" icon={Clock} text={t('cases.statuses.filingLate.nextStep')} />
      )}
      {!hasFollowUpDetails(rentCase) && (
        <CompleteDetailsNotice caseId={rentCase.id} text={t('cases.followUp.detailsMissing')} />
      )}
      {listFollowUps(context).map(({ kind, ...state }) => (
        <FollowUpCard
          key={kind}
          icon={icons[kind]}
          {...getTexts(kind)}
          {...state}
          onPress={() => openFollowUp(kind)}
        />
      ))}
    </Screen>
  );
}

export const FollowUpScreen = withSentRequest<ScreenProps<'FollowUp'>>(FollowUpView);
