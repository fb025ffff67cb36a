import type { PushSender } from '../../../functions/src/providers/push/PushSender';

export function createFakePushSender(relayUrl: string): PushSender {
  return {
    async sendPush(token, message) {
      const response = await fetch(`${relayUrl}/pushes`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ ...message, token: token.value }),
      });
      if (!response.ok) throw new Error(`The push relay answered with status ${response.status}`);
      return { kind: 'sent' };
    },
  };
}
