import pMap from 'p-map';
import { faultKinds, type Fault } from '../../../dev/fakes/provider/createFaultInjector';
import { HOUR_MS, MINUTE_MS } from '../orders/support/durations';
import type { OrderServer } from '../orders/support/startOrderServer';
import type { Random } from './createRandom';
import { invokeWithFaults } from './invokeWithFaults';

const probabilities = {
  providerFault: 0.06,
  lostWebhook: 0.25,
  duplicateWebhook: 0.2,
  lateTrigger: 0.25,
  partnerEvent: 0.3,
  partnerBehaviour: 0.2,
  pendingRefund: 0.4,
  expiredKeys: 0.3,
};
const roundDurationsMs = [
  5000,
  2 * MINUTE_MS,
  2 * MINUTE_MS,
  10 * MINUTE_MS,
  HOUR_MS,
  25 * HOUR_MS,
];
const CONCURRENCY = 25;

function selectFault(random: Random): Fault | null {
  if (!random.drawBoolean(probabilities.providerFault)) return null;
  return { kind: random.drawItem(faultKinds), retryAfterSeconds: 1 };
}

/** Sets how the providers misbehave during the next round. */
export function configureProviders({ stripe, pingen }: OrderServer, random: Random) {
  for (const provider of [stripe, pingen]) {
    provider.setWebhooksHeld(true);
    provider.setFaultSelector(() => selectFault(random));
    if (random.drawBoolean(probabilities.expiredKeys)) provider.forgetIdempotencyKeys();
  }
  if (random.drawBoolean(probabilities.expiredKeys)) pingen.revokeTokens();
  stripe.setRefundStatus(random.drawBoolean(probabilities.pendingRefund) ? 'pending' : 'succeeded');
  pingen.setBehaviour({
    isOutOfCredit: random.drawBoolean(probabilities.partnerBehaviour),
    isCancellationPaused: random.drawBoolean(probabilities.partnerBehaviour),
    isSendRefused: random.drawBoolean(probabilities.partnerBehaviour / 2),
    isValidationPaused: random.drawBoolean(probabilities.partnerBehaviour / 2),
  });
}

async function moveLetters({ pingen }: OrderServer, random: Random) {
  for (const { id } of pingen.listLetters()) {
    const { possibleEvents } = pingen.listLetters().find((letter) => letter.id === id)!;
    if (possibleEvents.length > 0 && random.drawBoolean(probabilities.partnerEvent)) {
      await pingen.emitLetterEvent(id, random.drawItem(possibleEvents));
    }
  }
}

async function deliverWebhooks({ stripe, pingen }: OrderServer, random: Random) {
  const deliveries = [...stripe.takeUndeliveredWebhooks(), ...pingen.takeUndeliveredWebhooks()]
    .filter(() => !random.drawBoolean(probabilities.lostWebhook))
    .flatMap((deliver) =>
      random.drawBoolean(probabilities.duplicateWebhook) ? [deliver, deliver] : [deliver],
    );
  await pMap(random.shuffleItems(deliveries), (deliver) => deliver(), { concurrency: CONCURRENCY });
}

async function runTasks(server: OrderServer, random: Random) {
  const tasks = await server.listTasks();
  await pMap(
    tasks.filter(() => !random.drawBoolean(probabilities.lateTrigger)),
    (task) => invokeWithFaults(server, random, () => server.runTask(task)),
    { concurrency: CONCURRENCY },
  );
}

/** Everything that happens without the app, while the tenants act. */
export async function runBackgroundWork(server: OrderServer, random: Random) {
  await deliverWebhooks(server, random);
  await Promise.all([runTasks(server, random), moveLetters(server, random)]);
}

export async function finishRound(server: OrderServer, random: Random) {
  server.clock.advanceTime(random.drawItem(roundDurationsMs));
  if (random.drawBoolean(0.5)) await invokeWithFaults(server, random, server.runReconciliation);
}
