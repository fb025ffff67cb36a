import pMap from 'p-map';
import { startOrderServer } from '../orders/support/startOrderServer';
import { countOutcomes, type Outcomes } from './countOutcomes';
import { createRandom } from './createRandom';
import { createSimulatedTenant } from './createSimulatedTenant';
import { settleOrders } from './settleOrders';
import { configureProviders, finishRound, runBackgroundWork } from './simulateEnvironment';

/** The tenants of a batch share a database, a clock and the providers' behaviour. */
const BATCH_SIZE = 20;
const BATCH_CONCURRENCY = 10;
const ROUND_COUNT = 6;

async function runBatch(seed: string, tenantCount: number): Promise<Outcomes> {
  const server = await startOrderServer();
  try {
    const random = createRandom(seed);
    const tenants = Array.from({ length: tenantCount }, (_, index) =>
      createSimulatedTenant(server, createRandom(`${seed}:tenant-${index}`), index),
    );
    for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
      configureProviders(server, createRandom(`${seed}:providers-${roundIndex}`));
      await Promise.all([
        runBackgroundWork(server, random),
        ...tenants.map((tenant) => tenant.playRound()),
      ]);
      await finishRound(server, createRandom(`${seed}:clock-${roundIndex}`));
    }
    await settleOrders(server);
    return await countOutcomes(server, tenants);
  } finally {
    await server.close();
  }
}

function addOutcomes(total: Outcomes, outcomes: Outcomes): Outcomes {
  const names = Object.keys(total) as (keyof Outcomes)[];
  return Object.fromEntries(names.map((name) => [name, total[name] + outcomes[name]])) as Outcomes;
}

/** Runs `orderCount` letters under random faults. `seed` fixes the draws, but not their timing. */
export async function runFaults(orderCount: number, seed: number): Promise<Outcomes> {
  const tenantCounts = Array.from({ length: Math.ceil(orderCount / BATCH_SIZE) }, (_, index) =>
    Math.min(BATCH_SIZE, orderCount - index * BATCH_SIZE),
  );
  const results = await pMap(
    tenantCounts,
    (tenantCount, index) => runBatch(`${seed}:batch-${index}`, tenantCount),
    { concurrency: BATCH_CONCURRENCY },
  );
  return results.reduce(addOutcomes);
}
