import type { Order } from '../api/orderSchema';
import { countDays, type IsoDate } from '../dates/isoDate';

/** Days after handover during which a delivery or a return can still be reported. */
const TRACKING_DAY_COUNT = 90;

/** True while the server can still change `order`. */
export function isOrderOpen(order: Order, today: IsoDate): boolean {
  if (order.paymentStatus !== 'paid') return order.paymentStatus === 'pending';
  switch (order.mailingStatus) {
    case 'draft':
    case 'queued':
    case 'cancelling':
      return true;
    case 'handedOver':
      return countDays(order.sentDate ?? today, today) <= TRACKING_DAY_COUNT;
    case 'failed':
    case 'cancelled':
      return order.refundStatus !== 'refunded';
    case 'delivered':
    case 'returned':
      return false;
  }
}

/** True while the server is working on `order` and will change it within moments. */
export function isOrderInTransition({
  paymentStatus,
  mailingStatus,
  refundStatus,
}: Order): boolean {
  if (paymentStatus !== 'paid') return false;
  if (mailingStatus === 'failed' || mailingStatus === 'cancelled') return refundStatus === 'none';
  return mailingStatus === 'draft' || mailingStatus === 'cancelling';
}

/** A short code that the tenant can quote to the operator: the end of `paymentId`. */
export function formatOrderReference({ paymentId }: Order): string {
  return paymentId.slice(-8).toUpperCase();
}
