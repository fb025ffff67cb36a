import { createHmac, timingSafeEqual } from 'node:crypto';

/** Compares `signature` with the lower-case hex HMAC-SHA256 of `payload`, in constant time. */
export function isHmacValid(payload: Buffer, key: string, signature: string): boolean {
  const expected = Buffer.from(createHmac('sha256', key).update(payload).digest('hex'));
  const actual = Buffer.from(signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
