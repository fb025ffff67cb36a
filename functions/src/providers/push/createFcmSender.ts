import { FirebaseMessagingError, type Messaging } from 'firebase-admin/messaging';
import { getNotificationCategory } from '../../../../src/utils/notificationCategory';
import { PUSH_TTL_MS, type PushSender } from './PushSender';

const rejectionCodes = ['messaging/invalid-argument', 'messaging/invalid-registration-token'];

export function createFcmSender(messaging: Messaging): PushSender {
  return {
    async sendPush(token, { title, body, data, collapseId }) {
      try {
        await messaging.send({
          token: token.value,
          // expo-notifications displays a data-only message itself and keeps its data for the tap.
          // It reads the visible text from `message` and `content.data` from the JSON in `body`.
          data: {
            title,
            message: body,
            body: JSON.stringify(data),
            channelId: getNotificationCategory(data),
            tag: collapseId,
          },
          android: { priority: 'high', ttl: PUSH_TTL_MS, collapseKey: collapseId },
        });
        return { kind: 'sent' };
      } catch (error) {
        if (!(error instanceof FirebaseMessagingError)) throw error;
        if (error.code === 'messaging/registration-token-not-registered') {
          return { kind: 'tokenExpired', expiredAt: null };
        }
        if (rejectionCodes.includes(error.code)) return { kind: 'rejected', reason: error.code };
        throw new Error(`FCM failed with code ${error.code}`, { cause: error });
      }
    },
  };
}
