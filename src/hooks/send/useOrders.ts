import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';
import type { AppServices } from '../../services/createAppServices';
import { refreshOrder } from '../../services/orders/refreshOrder';
import type { Order } from '../../utils/api/orderSchema';
import { listOrderedLetters } from '../../utils/orders/letterVersions';
import { isOrderInTransition, isOrderOpen } from '../../utils/orders/orderState';
import { useCases } from '../app/useCases';
import { useOnResume } from '../app/useOnResume';
import { useServices } from '../app/useServices';
import { useToday } from '../app/useToday';
import { ORDER_QUERY_KEY, useRefreshOrders } from './useRefreshOrders';

const PAYMENT_POLL_INTERVAL_MS = 1500;
const TRANSITION_POLL_INTERVAL_MS = 3000;

/** The case store holds the order. The query only schedules and de-duplicates its refreshes. */
function getOrderQuery(services: AppServices, caseId: string, order: Order) {
  return queryOptions({
    queryKey: [ORDER_QUERY_KEY, order.paymentId],
    queryFn: () => refreshOrder(services, caseId, order),
    refetchIntervalInBackground: true,
  });
}

/** Refreshes the open orders of all cases on launch and on resume, so a lost push loses nothing. */
export function useOrderSync(): void {
  const services = useServices();
  const today = useToday();
  const refreshOrders = useRefreshOrders();
  const queries = useCases().flatMap((rentCase) =>
    listOrderedLetters(rentCase)
      .filter(({ order }) => isOrderOpen(order, today))
      .map(({ order }) => ({
        ...getOrderQuery(services, rentCase.id, order),
        refetchInterval: isOrderInTransition(order) && TRANSITION_POLL_INTERVAL_MS,
        notifyOnChangeProps: [],
      })),
  );
  useQueries({ queries });
  useOnResume(() => void refreshOrders());
}

/** Polls `order` while its payment is pending. */
export function usePaymentPolling(caseId: string, order: Order): { isUnreachable: boolean } {
  const { isError } = useQuery({
    ...getOrderQuery(useServices(), caseId, order),
    enabled: order.paymentStatus === 'pending',
    refetchInterval: PAYMENT_POLL_INTERVAL_MS,
  });
  return { isUnreachable: isError };
}
