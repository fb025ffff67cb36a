import { fromUint8Array } from 'js-base64';
import { ApiError } from '../../utils/api/ApiError';
import type { Order } from '../../utils/api/orderSchema';
import type { Language } from '../../utils/language';
import type { AppServices } from '../createAppServices';
import type { FrozenLetter } from './freezeLetter';
import { storeOrder } from './storeOrder';

/** The partner validates a draft in milliseconds to minutes. These pauses add up to about 60 s. */
const VALIDATION_POLL_DELAYS_MS = [250, 500, 1000, 1000, ...Array<number>(28).fill(2000)];

function isAwaitingValidation(order: Order): boolean {
  return order.paymentStatus === 'pending' && order.checkoutUrl === null;
}

/**
 * Creates the order, hands the PDF to the partner as a draft and waits for the payment page.
 * Every call in it is idempotent, so it can be repeated after any failure. The result has a
 * `checkoutUrl`, has failed, or is an earlier version's order that turned out to be paid.
 */
export async function prepareCheckout(
  services: AppServices,
  caseId: string,
  { letter, pdfBytes }: FrozenLetter,
  language: Language,
): Promise<Order> {
  const { callServer } = services;
  const { idempotencyKey, letterId, isRegistered, recipientAddress, senderAddress } = letter;
  const startedOrder = await callServer('startPayment', {
    idempotencyKey,
    letterId,
    letterKind: letter.kind,
    isRegistered,
    monthlySavingCents: letter.signedTerms?.claim.monthlySavingCents ?? 0,
    language,
  });
  await storeOrder(services, caseId, startedOrder);
  if (startedOrder.idempotencyKey !== idempotencyKey || startedOrder.paymentStatus !== 'pending') {
    return startedOrder;
  }

  const { paymentId } = startedOrder;
  if (isAwaitingValidation(startedOrder)) {
    const pdfBase64 = fromUint8Array(pdfBytes);
    await callServer('createMailing', { paymentId, pdfBase64, recipientAddress, senderAddress });
  }
  for (const delayMs of VALIDATION_POLL_DELAYS_MS) {
    const order = await callServer('getPaymentStatus', { paymentId });
    if (!isAwaitingValidation(order)) return storeOrder(services, caseId, order);
    await new Promise((resolve) => setTimeout(resolve, delayMs));
  }
  throw new ApiError('timeout', `The draft of paymentId=${paymentId} was not validated in time`);
}
