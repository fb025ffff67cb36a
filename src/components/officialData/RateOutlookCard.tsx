import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales/useFormat';
import { countRateSteps } from '../../utils/claim/calculateReduction';
import { countDays, type IsoDate } from '../../utils/dates/isoDate';
import { formatRate } from '../../utils/format/formatNumbers';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

function ComparisonRow({ rate, baseRate }: { rate: number; baseRate: number }) {
  const { t } = useTranslation();
  const stepCount = countRateSteps(rate, baseRate);
  return stepCount > 0 ? (
    <ListRow
      icon={TrendingDown}
      tone="success"
      title={t('officialData.history.stepsBelow', { count: stepCount })}
      subtitle={t('officialData.history.stepsBelowText')}
    />
  ) : (
    <ListRow
      icon={Equal}
      title={t('officialData.history.notBelow')}
      subtitle={t('officialData.history.notBelowText', { rate: formatRate(baseRate) })}
    />
  );
}

interface RateOutlookCardProps {
  rateBasisPoints: number;
  baseRateBasisPoints: number | undefined;
  nextPublicationDate: IsoDate;
  today: IsoDate;
}

/** How the current rate compares with the tenant's, and when BWO publishes the next one. */
export function RateOutlookCard({
  rateBasisPoints,
  baseRateBasisPoints,
  nextPublicationDate,
  today,
}: RateOutlookCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const dayCount = countDays(today, nextPublicationDate);
  const dateText =
    dayCount === 0
      ? t('officialData.history.nextPublicationToday')
      : t('officialData.history.nextPublicationDate', {
          date: formatDate(nextPublicationDate),
          count: dayCount,
        });
  return (
    <RowCard>
      {baseRateBasisPoints !== undefined && (
        <ComparisonRow rate={rateBasisPoints} baseRate={baseRateBasisPoints} />
      )}
      <ListRow
        icon={CalendarClock}
        title={t('officialData.history.nextPublication')}
        subtitle={dateText}
      />
    </RowCard>
  );
}
