import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { useIsRateStale } from '../../hooks/officialData/useIsRateStale';
import { useOfficialData } from '../../hooks/officialData/useOfficialData';
import { useRateCheck } from '../../hooks/officialData/useRateCheck';
import { useFormat } from '../../locales/useFormat';
import { getNextPublicationDate } from '../../utils/officialData/publicationSchedule';

/** Warns, with a way to refresh, while the phone lacks a due publication. Otherwise it is empty. */
export function StaleRateNotice() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { rateHistory } = useOfficialData();
  const { checkRate, isChecking } = useRateCheck();
  const isStale = useIsRateStale();
  if (!isStale) return null;
  return (
    <Notice
      tone="warning"
      title={t('officialData.stale.title')}
      text={t('officialData.stale.text', { date: formatDate(getNextPublicationDate(rateHistory)) })}
      action={{
        label: t(isChecking ? 'officialData.check.running' : 'officialData.check.action'),
        onPress: checkRate,
      }}
    />
  );
}
