import type { OrderContext } from '../OrderContext';
import type { PartnerLetter } from '../PostalPartner';
import type { OrderRecord } from '../record/OrderRecord';
import { updateOrder } from '../record/orderStore';
import { syncLetter } from './syncLetter';

/** Deleting a letter in production might only hide it, so it is never taken as a cancellation. */
function isDeletable({ state, canDelete }: PartnerLetter): boolean {
  return canDelete && ['validating', 'valid', 'refused', 'onHold'].includes(state);
}

function isUnstoppable(letter: PartnerLetter): boolean {
  const isInTransition = letter.state === 'validating' || letter.state === 'cancelling';
  return !isInTransition && !letter.canCancel && !isDeletable(letter);
}

/** Asks the partner to stop a paid letter. Only the state read afterwards can end the order. */
export async function stopLetter(
  context: OrderContext,
  paymentId: string,
  letterId: string,
  letterBeforeStop: PartnerLetter,
): Promise<OrderRecord> {
  if (letterBeforeStop.canCancel) await context.postalPartner.cancelLetter(letterId);
  else if (isDeletable(letterBeforeStop)) await context.postalPartner.deleteLetter(letterId);

  const { order, letter } = await syncLetter(context, paymentId, letterId);
  if (order.mailingStatus !== 'cancelling' || !isUnstoppable(letter)) return order;
  return updateOrder(context, paymentId, ({ mailingStatus }) =>
    mailingStatus === 'cancelling' ? { mailingStatus: 'queued', stopReason: null } : {},
  );
}
