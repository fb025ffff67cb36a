import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { RateChangeList } from '../../components/officialData/RateChangeList';
import { RateHero } from '../../components/officialData/RateHero';
import { RateOutlookCard } from '../../components/officialData/RateOutlookCard';
import { SectionHeading } from '../../components/officialData/SectionHeading';
import { AppText } from '../../components/ui/AppText';
import { LinkButton } from '../../components/ui/LinkButton';
import { useCases } from '../../hooks/app/useCases';
import { useOpenUrl } from '../../hooks/app/useOpenUrl';
import { useToday } from '../../hooks/app/useToday';
import { useIsRateStale } from '../../hooks/officialData/useIsRateStale';
import { useOfficialData } from '../../hooks/officialData/useOfficialData';
import { useRateCheck } from '../../hooks/officialData/useRateCheck';
import { useFormat } from '../../locales/useFormat';
import type { ScreenProps } from '../../navigation/Stack';
import { findOwnBaseRate } from '../../utils/officialData/findOwnBaseRate';
import { getNextPublicationDate } from '../../utils/officialData/publicationSchedule';
import { getNewestRow } from '../../utils/officialData/rateHistory';
import { getRateTableUrl } from '../../utils/officialData/sourceLinks';
import { StaleRateNotice } from './StaleRateNotice';

export function RateHistoryScreen({ navigation, route }: ScreenProps<'RateHistory'>) {
  const { t } = useTranslation();
  const { language, formatDate } = useFormat();
  const today = useToday();
  const cases = useCases();
  const openUrl = useOpenUrl();
  const officialData = useOfficialData();
  const isStale = useIsRateStale();
  const { checkRate, isChecking } = useRateCheck();
  const { rateHistory, rateCheckedDate } = officialData;
  const baseRateBasisPoints =
    route.params?.baseRateBasisPoints ?? findOwnBaseRate(cases, officialData);

  return (
    <Screen
      header={<Header title={t('officialData.history.title')} onBack={navigation.goBack} />}
      refresh={{ isRefreshing: isChecking, onRefresh: checkRate }}
    >
      <RateHero
        rateHistory={rateHistory}
        today={today}
        isStale={isStale}
        chartVariant="detailed"
        baseRateBasisPoints={baseRateBasisPoints}
      />
      <StaleRateNotice />
      {!isStale && (
        <RateOutlookCard
          rateBasisPoints={getNewestRow(rateHistory).rateBasisPoints}
          baseRateBasisPoints={baseRateBasisPoints}
          nextPublicationDate={getNextPublicationDate(rateHistory)}
          today={today}
        />
      )}
      <SectionHeading
        title={t('officialData.history.changes')}
        text={t('officialData.history.changesText')}
      />
      <RateChangeList rateHistory={rateHistory} />
      <View>
        <AppText variant="secondary" color="textSecondary">
          {t('officialData.history.source', { date: formatDate(rateCheckedDate) })}
        </AppText>
        <LinkButton
          role="link"
          variant="secondary"
          icon={ExternalLink}
          label={t('officialData.history.openTable')}
          onPress={() => openUrl(getRateTableUrl(language))}
        />
      </View>
    </Screen>
  );
}
