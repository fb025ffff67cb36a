import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/layout/Toast';
import { useRefreshOfficialData } from '../officialData/useOfficialData';
import { useRefreshOrders } from '../send/useRefreshOrders';

/** Refreshes the open mailings and the official data, and says so if either fails. */
export function usePullToRefresh(): { isRefreshing: boolean; onRefresh: () => void } {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const refreshOrders = useRefreshOrders();
  const refreshOfficialData = useRefreshOfficialData();
  const reportFailure = () => showToast({ tone: 'error', text: t('cases.home.refreshFailed') });
  const { mutate, isPending } = useMutation({
    mutationFn: () => Promise.all([refreshOrders(), refreshOfficialData()]),
    onSuccess([areOrdersCurrent]) {
      if (!areOrdersCurrent) reportFailure();
    },
    onError: reportFailure,
  });
  return { isRefreshing: isPending, onRefresh: () => mutate() };
}
