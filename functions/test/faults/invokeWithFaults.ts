import type { OrderServer } from '../orders/support/startOrderServer';
import type { Random } from './createRandom';

const probabilities = { crash: 0.08, duplicate: 0.04, lostResponse: 0.05 };

/** Invokes a function that may crash, run twice at once or lose its response (then `undefined`). */
export async function invokeWithFaults<Result>(
  server: OrderServer,
  random: Random,
  invoke: () => Promise<Result>,
): Promise<Result | undefined> {
  const invokeOnce = () => invoke().catch(() => undefined);
  if (random.drawBoolean(probabilities.crash)) {
    await server.runWithCrash(random.drawInteger(1, 7), invokeOnce);
    return undefined;
  }
  const invocationCount = random.drawBoolean(probabilities.duplicate) ? 2 : 1;
  const [result] = await Promise.all(Array.from({ length: invocationCount }, invokeOnce));
  return random.drawBoolean(probabilities.lostResponse) ? undefined : result;
}
