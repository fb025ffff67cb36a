import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/layout/Toast';
import { formatRate } from '../../utils/format/formatNumbers';
import { isRateStale } from '../../utils/officialData/publicationSchedule';
import { getLatestRate } from '../../utils/officialData/rateHistory';
import { useServices } from '../app/useServices';
import { useRefreshOfficialData } from './useOfficialData';

/** A refresh that the user asks for. A toast reports its outcome. */
export function useRateCheck(): { checkRate: () => void; isChecking: boolean } {
  const { t } = useTranslation();
  const { clock } = useServices();
  const showToast = useShowToast();
  const { mutate, isPending } = useMutation({
    mutationFn: useRefreshOfficialData(),
    onSuccess({ rateHistory }) {
      const rate = formatRate(getLatestRate(rateHistory).rateBasisPoints);
      showToast(
        isRateStale(rateHistory, clock.getNow())
          ? { tone: 'warning', text: t('officialData.check.pending') }
          : { tone: 'success', text: t('officialData.check.current', { rate }) },
      );
    },
    onError: () => showToast({ tone: 'error', text: t('officialData.check.failed') }),
  });
  return { checkRate: () => mutate(), isChecking: isPending };
}
