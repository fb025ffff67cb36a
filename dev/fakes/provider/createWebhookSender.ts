import { setTimeout as sleep } from 'node:timers/promises';

const DELIVERY_TIMEOUT_MS = 30_000;

/** Sends the webhook, with a fresh signature, and returns the HTTP status or 0. Repeatable. */
type DeliverWebhook = () => Promise<number>;

export function createWebhookSender(
  webhookUrl: string,
  createSignatureHeader: (body: string) => Record<string, string>,
) {
  let isHolding = false;
  let undelivered: DeliverWebhook[] = [];
  const activeDeliveries = new Set<Promise<unknown>>();

  async function postWebhook(body: string): Promise<number> {
    const headers = { 'Content-Type': 'application/json', ...createSignatureHeader(body) };
    const signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
    try {
      const response = await fetch(webhookUrl, { method: 'POST', headers, body, signal });
      await response.text();
      return response.status;
    } catch {
      return 0;
    }
  }

  return {
    /** Never rejects. A held or refused webhook is kept for `takeUndeliveredWebhooks`. */
    async sendWebhook(body: string, delayMs = 0): Promise<void> {
      const deliverWebhook = () => postWebhook(body);
      if (isHolding) return void undelivered.push(deliverWebhook);
      const delivery = delayMs > 0 ? sleep(delayMs).then(deliverWebhook) : deliverWebhook();
      activeDeliveries.add(delivery);
      if ((await delivery) !== 200) undelivered.push(deliverWebhook);
      activeDeliveries.delete(delivery);
    },
    reset() {
      isHolding = false;
      undelivered = [];
    },
    controls: {
      setWebhooksHeld(isHeld: boolean) {
        isHolding = isHeld;
      },
      /** Hands the webhooks to the caller, who delivers them late, twice, reordered or never. */
      takeUndeliveredWebhooks: () => undelivered.splice(0),
      async waitForWebhooks() {
        await Promise.all(activeDeliveries);
      },
    },
  };
}
