import { isDeepStrictEqual } from 'node:util';
import { getZurichDate } from '../../../../../src/utils/dates/zurichTime';
import { toOrder, type OrderChanges, type OrderRecord } from './OrderRecord';

/** Merges `changes` into `order` and updates the fields that follow from the statuses. */
export function applyChanges(order: OrderRecord, changes: OrderChanges, now: Date): OrderRecord {
  const next = { ...order, ...changes };
  if (next.paymentStatus !== 'pending') {
    next.checkoutUrl = null;
    next.isDeclined = false;
  }
  if (next.paymentStatus === 'paid') {
    next.paidAtMs ??= now.getTime();
    next.paidDate ??= getZurichDate(now);
  }
  if (next.mailingStatus !== 'draft') next.envelope = null;
  if (['failed', 'cancelled', 'returned'].includes(next.mailingStatus)) {
    next.endedDate ??= getZurichDate(now);
  }
  if (!isDeepStrictEqual(toOrder(next), toOrder(order))) {
    next.revision += 1;
    next.changedAtMs = now.getTime();
  }
  return next;
}
