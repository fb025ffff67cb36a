import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { ApiError } from '../../../../../src/utils/api/ApiError';
import { getZurichDate } from '../../../../../src/utils/dates/zurichTime';
import type { ServerContext } from '../../../ServerContext';
import { dailyLimits, retentionMs } from '../orderLimits';

type Counter = keyof typeof dailyLimits;
type Quota = Partial<Record<Counter, number>> & { expiresAt: Date };

/**
 * Rejects with `dailyLimitExceeded` if the install has used up `counter` today. Otherwise returns
 * the function that counts this use, to be called after the transaction's last read.
 */
export async function checkDailyQuota(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
  ownerId: string,
  counter: Counter,
): Promise<() => void> {
  const now = clock.getNow();
  const path = `orderQuotas/${ownerId}_${getZurichDate(now)}`;
  const reference = firestore.doc(path) as DocumentReference<Quota>;
  const usedCount = (await transaction.get(reference)).data()?.[counter] ?? 0;
  if (usedCount >= dailyLimits[counter]) {
    throw new ApiError('dailyLimitExceeded', `${counter} has reached ${usedCount} for today`);
  }
  const expiresAt = new Date(now.getTime() + retentionMs.quota);
  return () => transaction.set(reference, { [counter]: usedCount + 1, expiresAt }, { merge: true });
}
