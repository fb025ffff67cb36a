import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../locales/useFormat';
import { toYearMonth, type IsoDate } from '../../utils/dates/isoDate';
import { formatRate } from '../../utils/format/formatNumbers';
import type { RateRow } from '../../utils/officialData/officialDataSchema';
import { getLatestRate } from '../../utils/officialData/rateHistory';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { RateChart } from './RateChart';

interface RateHeroProps {
  rateHistory: readonly RateRow[];
  today: IsoDate;
  /** Says that the rate may have changed, in place of the month since which it applies. */
  isStale: boolean;
  chartVariant?: 'compact' | 'detailed';
  baseRateBasisPoints?: number;
  onPress?: () => void;
}

/** The current reference rate with its publication date and its chart. */
export function RateHero({
  rateHistory,
  today,
  isStale,
  chartVariant = 'compact',
  baseRateBasisPoints,
  onPress,
}: RateHeroProps) {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useFormat();
  const { rateBasisPoints, publishedDate, validSince } = getLatestRate(rateHistory);
  const title = t('officialData.hero.title');
  const rate = formatRate(rateBasisPoints);
  const caption = t(isStale ? 'officialData.hero.staleCaption' : 'officialData.hero.caption', {
    date: formatDate(publishedDate, 'medium'),
    month: formatMonth(toYearMonth(validSince), 'medium').replace(' ', '\u00a0'),
  });

  const card = (
    <HeroCard>
      <View style={styles.titleRow}>
        <AppText variant="secondary" color="heroSecondary" style={styles.title}>
          {title}
        </AppText>
        {onPress && <Icon icon={ChevronRight} color="heroSecondary" size={20} />}
      </View>
      <AppText variant="amount" color="heroAmount">
        {rate}
      </AppText>
      <AppText variant="secondary" color="heroSecondary">
        {caption}
      </AppText>
      <RateChart
        rateHistory={rateHistory}
        today={today}
        variant={chartVariant}
        baseRateBasisPoints={baseRateBasisPoints}
      />
    </HeroCard>
  );
  if (!onPress) return card;
  return (
    <Touchable
      label={`${title} ${rate}, ${caption}`}
      accessibilityHint={t('officialData.history.title')}
      onPress={() => onPress()}
    >
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
