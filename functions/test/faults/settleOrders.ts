import { defaultBehaviour } from '../../../dev/fakes/pingen/createPingenOrganisation';
import { DAY_MS, MINUTE_MS } from '../orders/support/durations';
import type { OrderServer } from '../orders/support/startOrderServer';

/** Lets every letter go out that the partner can still send, whatever the server believes. */
async function mailRemainingLetters({ pingen }: OrderServer) {
  for (const eventName of ['creditAdded', 'handedOver'] as const) {
    for (const { id, possibleEvents } of pingen.listLetters()) {
      if (possibleEvents.includes(eventName)) await pingen.emitLetterEvent(id, eventName);
    }
  }
}

/** Ends the faults and lets reconciliation finish alone: no app, no webhook and no trigger. */
export async function settleOrders(server: OrderServer) {
  const { stripe, pingen, clock } = server;
  stripe.setFaultSelector(null);
  pingen.setFaultSelector(null);
  pingen.setBehaviour(defaultBehaviour);

  for (const durationMs of [15 * MINUTE_MS, 15 * MINUTE_MS, DAY_MS, DAY_MS, 31 * DAY_MS]) {
    clock.advanceTime(durationMs);
    await server.runReconciliation();
    await mailRemainingLetters(server);
    await stripe.settlePendingRefunds('succeeded');
  }
}
