import { Notification, type Provider } from '@parse/node-apn';
import type { ServerContext } from '../../ServerContext';
import { PUSH_TTL_MS, type PushSender } from './PushSender';

interface ApnsSenderOptions {
  /** Holds the HTTP/2 connection and the provider token for one APNs environment. */
  provider: Provider;
  bundleId: string;
  clock: ServerContext['clock'];
}

export function createApnsSender({ provider, bundleId, clock }: ApnsSenderOptions): PushSender {
  return {
    async sendPush(token, { title, body, data, collapseId }) {
      const notification = new Notification({
        topic: bundleId,
        pushType: 'alert',
        priority: 10,
        expiry: Math.floor((clock.getNow().getTime() + PUSH_TTL_MS) / 1000),
        collapseId,
        alert: { title, body },
        sound: 'default',
        // expo-notifications reads `content.data` only from the top-level object `body`.
        payload: { body: data },
      });
      // The token comes from a client and becomes a segment of the request path.
      const { failed } = await provider.send(notification, encodeURIComponent(token.value));
      const [failure] = failed;
      if (!failure) return { kind: 'sent' };

      const { status, response, error } = failure;
      if (status === 410) {
        const expiredAt = response?.timestamp ? new Date(Number(response.timestamp)) : null;
        return { kind: 'tokenExpired', expiredAt };
      }
      const reason = response?.reason ?? error?.message ?? 'unknown';
      if (status === 400 || status === 413) return { kind: 'rejected', reason };
      throw new Error(`APNs failed with status ${status ?? 'none'} and reason ${reason}`);
    },
  };
}
