import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { RateHero } from '../../components/officialData/RateHero';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { useToday } from '../../hooks/app/useToday';
import { usePullToRefresh } from '../../hooks/cases/usePullToRefresh';
import { useIsRateStale } from '../../hooks/officialData/useIsRateStale';
import { useOfficialData } from '../../hooks/officialData/useOfficialData';
import { useOpenWizard } from '../../hooks/wizard/useOpenWizard';
import type { RootNavigation } from '../../navigation/Stack';
import { formatChf } from '../../utils/format/formatNumbers';
import { MIN_REQUEST_PRICE_CENTS } from '../../utils/prices';
import { FileAgainCards } from '../notifications/FileAgainCards';
import { RateAlertRow } from '../notifications/RateAlertRow';
import { HomeHeader } from './HomeHeader';
import { SelfSentLink } from './SelfSentLink';
import { UnreadableCasesNotice } from './UnreadableCasesNotice';

export function EmptyHome() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { startCheck } = useOpenWizard();
  const { rateHistory } = useOfficialData();
  const today = useToday();
  const isRateStale = useIsRateStale();
  const refresh = usePullToRefresh();
  return (
    <Screen
      header={<HomeHeader />}
      title={t('cases.home.emptyTitle')}
      introduction={t('cases.home.emptyText')}
      refresh={refresh}
      footer={<Button label={t('cases.home.checkClaim')} onPress={startCheck} />}
      footnote={t('cases.home.privacyNote')}
      footnoteIcon={Lock}
    >
      <UnreadableCasesNotice />
      <FileAgainCards />
      <RateHero
        rateHistory={rateHistory}
        today={today}
        isStale={isRateStale}
        onPress={() => navigation.navigate('RateHistory')}
      />
      <RowCard>
        <ListRow
          icon={Calculator}
          title={t('cases.home.freeCheck')}
          subtitle={t('cases.home.freeCheckText')}
        />
        <ListRow
          icon={Send}
          title={t('cases.home.weSend')}
          subtitle={t('cases.home.weSendText', { price: formatChf(MIN_REQUEST_PRICE_CENTS) })}
        />
      </RowCard>
      <SelfSentLink />
      <RowCard>
        <RateAlertRow />
      </RowCard>
    </Screen>
  );
}
