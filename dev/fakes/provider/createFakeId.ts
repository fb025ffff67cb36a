import { randomBytes } from 'node:crypto';

export function createFakeId(prefix: string): string {
  return `${prefix}_fake_${randomBytes(6).toString('hex')}`;
}
