import type { Order } from '../../utils/api/orderSchema';
import type { AppServices } from '../createAppServices';
import { storeOrder } from './storeOrder';

/** Fetches and stores the state of `order`. A failure, "not found" included, changes nothing. */
export async function refreshOrder(
  services: AppServices,
  caseId: string,
  { paymentId, mailingId, checkoutUrl }: Order,
): Promise<Order> {
  // `getPaymentStatus` would create a payment page for an abandoned letter that has none.
  const order = checkoutUrl
    ? await services.callServer('getPaymentStatus', { paymentId })
    : await services.callServer('getMailingStatus', { mailingId });
  return storeOrder(services, caseId, order);
}
