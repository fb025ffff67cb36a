import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';
import { RowSpinner } from '../../components/settings/RowSpinner';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useOfficialData } from '../../hooks/officialData/useOfficialData';
import { useRateCheck } from '../../hooks/officialData/useRateCheck';
import { useFormat } from '../../locales/useFormat';
import { formatRate } from '../../utils/format/formatNumbers';
import { getLatestRate } from '../../utils/officialData/rateHistory';

export function RateCheckRow() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { rateHistory, rateCheckedDate } = useOfficialData();
  const { checkRate, isChecking } = useRateCheck();
  return (
    <ListRow
      icon={TrendingDown}
      title={t('settings.rate.title')}
      subtitle={t('settings.rate.status', {
        rate: formatRate(getLatestRate(rateHistory).rateBasisPoints),
        date: formatDate(rateCheckedDate, 'medium'),
      })}
      trailing={isChecking ? <RowSpinner /> : <Icon icon={RefreshCw} size={20} />}
      onPress={checkRate}
    />
  );
}
