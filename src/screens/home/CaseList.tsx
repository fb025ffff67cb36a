import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { useCaseSummaries } from '../../hooks/cases/useCaseSummaries';
import { usePullToRefresh } from '../../hooks/cases/usePullToRefresh';
import { useOfficialData } from '../../hooks/officialData/useOfficialData';
import { useOpenWizard } from '../../hooks/wizard/useOpenWizard';
import { useFormat } from '../../locales/useFormat';
import type { RootNavigation } from '../../navigation/Stack';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import type { RentCase } from '../../utils/case/caseSchema';
import { formatRate } from '../../utils/format/formatNumbers';
import { getLatestRate } from '../../utils/officialData/rateHistory';
import type { CaseSummary } from '../../utils/progress/caseSummary';
import { FileAgainCards } from '../notifications/FileAgainCards';
import { NotificationBanner } from '../notifications/NotificationBanner';
import { RateAlertRow } from '../notifications/RateAlertRow';
import { StaleRateNotice } from '../officialData/StaleRateNotice';
import { CaseListItem } from './CaseListItem';
import { HomeHeader } from './HomeHeader';
import { SelfSentLink } from './SelfSentLink';
import { UnreadableCasesNotice } from './UnreadableCasesNotice';

/** The cards that fit on a phone's screen. The list renders the others after the first frame. */
const INITIAL_CARD_COUNT = 4;
/** In screen heights. */
const RENDER_WINDOW_SIZE = 5;

function getCaseId({ rentCase }: CaseSummary) {
  return rentCase.id;
}

function renderCase({ item }: { item: CaseSummary }) {
  return <CaseListItem summary={item} />;
}

function ListHeader() {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <AppText variant="title">{t('cases.home.title')}</AppText>
      <UnreadableCasesNotice />
      <NotificationBanner />
      <FileAgainCards />
    </View>
  );
}

function ListFooter() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation<RootNavigation>();
  const { rateBasisPoints, publishedDate } = getLatestRate(useOfficialData().rateHistory);
  return (
    <View style={styles.section}>
      <StaleRateNotice />
      <RowCard>
        <ListRow
          icon={TrendingDown}
          title={t('cases.home.rate', { rate: formatRate(rateBasisPoints) })}
          subtitle={t('cases.home.ratePublished', { date: formatDate(publishedDate, 'medium') })}
          onPress={() => navigation.navigate('RateHistory')}
        />
        <RateAlertRow />
      </RowCard>
      <SelfSentLink />
    </View>
  );
}

export function CaseList({ cases }: { cases: RentCase[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const summaries = useCaseSummaries(cases);
  const { startCheck } = useOpenWizard();
  const { isRefreshing, onRefresh } = usePullToRefresh();
  return (
    <ScreenFrame
      header={<HomeHeader />}
      footer={<Button label={t('cases.home.newCheck')} icon={Plus} onPress={startCheck} />}
    >
      <FlatList
        data={summaries}
        keyExtractor={getCaseId}
        renderItem={renderCase}
        initialNumToRender={INITIAL_CARD_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        ListHeaderComponent={ListHeader}
        ListFooterComponent={ListFooter}
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={colors.textSecondary}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.cardGap,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: 8,
    paddingBottom: 12,
  },
  section: { gap: spacing.cardGap },
});
