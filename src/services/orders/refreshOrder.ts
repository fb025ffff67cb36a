import { ApiError } from '../../utils/api/ApiError';
import type { Order } from '../../utils/api/orderSchema';
import type { AppServices } from '../createAppServices';
import { storeOrder } from './storeOrder';

async function fetchOrder({ callServer }: AppServices, order: Order): Promise<Order> {
  try {
    // `getPaymentStatus` would create a payment page for an abandoned letter that has none.
    return order.checkoutUrl
      ? await callServer('getPaymentStatus', { paymentId: order.paymentId })
      : await callServer('getMailingStatus', { mailingId: order.mailingId });
  } catch (error) {
    // The server deletes an unpaid order after 30 days and keeps a paid one for over a year.
    const isNotFound = error instanceof ApiError && error.code === 'notFound';
    if (!isNotFound || order.paymentStatus !== 'pending') throw error;
    const expiry = {
      paymentStatus: 'failed',
      failureReason: 'expired',
      checkoutUrl: null,
    } as const;
    return { ...order, ...expiry, revision: order.revision + 1 };
  }
}

/** Fetches and stores the state of `order`. A failure never changes a paid order. */
export async function refreshOrder(
  services: AppServices,
  caseId: string,
  order: Order,
): Promise<Order> {
  return storeOrder(services, caseId, await fetchOrder(services, order));
}
