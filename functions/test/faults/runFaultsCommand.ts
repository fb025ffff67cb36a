import { parseArgs } from 'node:util';
import { runFaults } from './runFaults';

function formatCounts(counts: Record<string, number>): string {
  return Object.entries(counts)
    .map(([name, count]) => `${name}=${count}`)
    .join(' ');
}

async function runCommand() {
  const { values } = parseArgs({
    options: {
      'order-count': { type: 'string', default: '1000' },
      seed: { type: 'string', default: '1' },
    },
  });
  const [orderCount, seed] = [Number(values['order-count']), Number(values.seed)];
  if (!Number.isInteger(orderCount) || orderCount < 1 || !Number.isInteger(seed)) {
    throw new Error('--order-count must be a positive integer and --seed an integer');
  }

  console.log(`Running ${orderCount} orders with seed ${seed}`);
  const { chargeCount, mailingCount, refundCount, ...violations } = await runFaults(
    orderCount,
    seed,
  );
  const { leftoverDraftCount, wrongRecordCount, ...moneyViolations } = violations;
  console.log(
    formatCounts({ chargeCount, mailingCount, refundCount, leftoverDraftCount, wrongRecordCount }),
  );
  console.log(formatCounts({ orderCount, ...moneyViolations }));
  process.exitCode = Object.values(violations).some((count) => count > 0) ? 1 : 0;
}

runCommand().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
