import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import { ApiError } from '../../../../../src/utils/api/ApiError';
import type { ServerContext } from '../../../ServerContext';
import { LOCK_LIFETIME_SECONDS } from '../orderLimits';
import { ProviderError } from '../ProviderError';
import type { OrderChanges, OrderRecord } from './OrderRecord';
import { updateOrder, type OrderUpdate } from './orderStore';

const LOCK_WAIT_MS = 3000;

interface LockedStep {
  /** Returns the changes to store with the lock, or null if the step is not needed. */
  claimStep(
    order: OrderRecord,
    transaction: Transaction,
  ): OrderChanges | null | Promise<OrderChanges | null>;
  /** Calls the providers. A returned update is stored with the release of the lock. */
  runStep(order: OrderRecord): Promise<OrderUpdate | void>;
}

export function isLocked({ clock }: ServerContext, { lock }: OrderRecord): boolean {
  return lock !== null && lock.expiresAtMs > clock.getNow().getTime();
}

export function assertUnlocked(context: ServerContext, order: OrderRecord): void {
  if (isLocked(context, order))
    throw new ApiError('inProgress', `Order ${order.paymentId} is locked`);
}

export function isLockConflict(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'inProgress';
}

/** Runs one step under the order's expiring lock. Rejects with `inProgress` if it is held. */
export async function runWithLock(
  context: ServerContext,
  paymentId: string,
  step: LockedStep,
): Promise<OrderRecord> {
  const lockId = randomUUID();
  const claimedOrder = await updateOrder(context, paymentId, async (order, transaction) => {
    assertUnlocked(context, order);
    const changes = await step.claimStep(order, transaction);
    const expiresAtMs = context.clock.getNow().getTime() + LOCK_LIFETIME_SECONDS * 1000;
    return changes ? { ...changes, lock: { lockId, expiresAtMs } } : {};
  });
  if (claimedOrder.lock?.lockId !== lockId) return claimedOrder;

  const releaseLock = (getChanges: OrderUpdate | void) =>
    updateOrder(context, paymentId, async (order, transaction) => ({
      ...(getChanges ? await getChanges(order, transaction) : {}),
      ...(order.lock?.lockId === lockId && { lock: null }),
    }));

  const getResultChanges = await step.runStep(claimedOrder).catch(async (error: unknown) => {
    // An unknown outcome keeps its key, and so does a request that the provider still processes.
    const isKeySpent = error instanceof ProviderError && ![null, 409].includes(error.status);
    await releaseLock((order) => (isKeySpent ? { keyGeneration: order.keyGeneration + 1 } : {}));
    throw error;
  });
  return releaseLock(getResultChanges);
}

/** Repeats `runAttempt` for a few seconds while another call holds the lock. */
export function retryWhileLocked(runAttempt: () => Promise<OrderRecord>): Promise<OrderRecord> {
  return pRetry(runAttempt, {
    shouldRetry: ({ error }) => isLockConflict(error),
    minTimeout: 100,
    maxRetryTime: LOCK_WAIT_MS,
    randomize: true,
  });
}
