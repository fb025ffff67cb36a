import type { DevicePushToken, NotificationData } from '../../../../src/utils/api/pushSchema';

/** How long APNs and FCM keep a push for a device that is offline. */
export const PUSH_TTL_MS = 7 * 86_400_000;

export interface PushMessage {
  title: string;
  body: string;
  data: NotificationData;
  /** A push replaces an earlier one with the same id, in transit and on screen. At most 64 bytes. */
  collapseId: string;
}

type PushResult =
  | { kind: 'sent' }
  /** The app was uninstalled or the token expired. APNs reports since when; FCM does not. */
  | { kind: 'tokenExpired'; expiredAt: Date | null }
  /** The service refused this token or message, and a retry would get the same answer. */
  | { kind: 'rejected'; reason: string };

export interface PushSender {
  /** Rejects if a later attempt can succeed: an outage, a quota or wrong credentials. */
  sendPush(token: DevicePushToken, message: PushMessage): Promise<PushResult>;
}
