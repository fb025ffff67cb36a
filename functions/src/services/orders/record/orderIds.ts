import { createHash } from 'node:crypto';
import type { OrderRecord } from './OrderRecord';

/** Returns 128 bits that identify `id` within one install. */
export function hashOwnedId(ownerId: string, id: string): string {
  return createHash('sha256').update(`${ownerId}:${id}`).digest('hex').slice(0, 32);
}

/** Both ids derive from the idempotency key, so a repeated call addresses the same document. */
export function getOrderIds(ownerId: string, idempotencyKey: string) {
  const hash = hashOwnedId(ownerId, idempotencyKey);
  return { paymentId: `pay_${hash}`, mailingId: `mail_${hash}` };
}

export function toPaymentId(mailingId: string): string {
  return mailingId.replace(/^mail_/, 'pay_');
}

/** Opaque, and unique even if the idempotency key is reused after the order's retention. */
export function getDraftFileName({ mailingId, createdAtMs }: OrderRecord): string {
  return `${mailingId}_${createdAtMs}.pdf`;
}

/** Returns a provider idempotency key within Pingen's limit of 64 characters. */
export function getProviderKey(order: OrderRecord, operation: string): string {
  return `${order.paymentId}-${operation}-${order.keyGeneration}`;
}
