import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/layout/Toast';
import { storeOrder } from '../../services/orders/storeOrder';
import { ApiError } from '../../utils/api/ApiError';
import type { Order } from '../../utils/api/orderSchema';
import { useServices } from '../app/useServices';
import { useRefreshOrders } from './useRefreshOrders';

/** Cancels an unpaid or queued order, and tells the tenant if that was not possible. */
export function useCancelOrder(caseId: string) {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const refreshOrders = useRefreshOrders();
  return useMutation({
    mutationFn: async ({ mailingId }: Order) =>
      storeOrder(services, caseId, await services.callServer('cancelMailing', { mailingId })),
    onError(error) {
      const isTooLate = error instanceof ApiError && error.code === 'tooLateToCancel';
      showToast({
        tone: 'error',
        text: t(isTooLate ? 'send.cancel.tooLate' : 'send.cancel.failed'),
      });
      void refreshOrders();
    },
  });
}
