import type { OrderContext } from '../OrderContext';
import type { PartnerLetter } from '../PostalPartner';
import { applyLetter } from '../record/letterTransitions';
import type { OrderRecord } from '../record/OrderRecord';
import { updateOrder } from '../record/orderStore';

function reportAnomalies({ logger }: OrderContext, order: OrderRecord, letter: PartnerLetter) {
  const fields = { paymentId: order.paymentId, partnerStatus: letter.rawStatus };
  if (letter.state === 'onHold') {
    logger.logAlert('partnerCreditExhausted', 'A paid letter waits for partner credit', fields);
  }
  if (
    letter.state === 'unknown' ||
    (letter.state === 'deleted' && order.mailingStatus === 'queued')
  ) {
    logger.logWarning('The partner status is unexpected, so mailingStatus is kept', fields);
  }
  if (letter.sentDate && !order.sentDate) {
    logger.logAlert('unexpectedMailing', 'An unpaid or ended order was mailed', fields);
  }
}

/** Applies the partner's report. The transitions make this safe without the lock. */
export async function recordLetter(
  context: OrderContext,
  paymentId: string,
  letter: PartnerLetter,
) {
  const order = await updateOrder(context, paymentId, (current) => applyLetter(current, letter));
  reportAnomalies(context, order, letter);
  return order;
}

/** Reads the partner's letter and applies it. */
export async function syncLetter(context: OrderContext, paymentId: string, letterId: string) {
  const letter = await context.postalPartner.getLetter(letterId);
  return { order: await recordLetter(context, paymentId, letter), letter };
}
