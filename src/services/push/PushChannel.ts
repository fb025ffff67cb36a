import type { DevicePushToken, NotificationData } from '../../utils/api/pushSchema';
import type { NotificationCategory } from '../../utils/notificationCategory';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  data: NotificationData;
}

export interface NotificationEvent {
  kind: 'received' | 'tapped';
  /** Equal for two events only if they concern the same notification. */
  notificationId: string;
  data: NotificationData;
}

export interface PushChannel {
  /** Creates or renames the categories that Android lists in its settings. Call it first. */
  setCategoryNames(names: Record<NotificationCategory, string>): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Returns the native push token. Rejects if the platform cannot issue one. */
  registerDevice(): Promise<DevicePushToken>;
  addTokenListener(listener: (token: DevicePushToken) => void): () => void;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  addNotificationListener(listener: (event: NotificationEvent) => void): () => void;
  getScheduledIds(): Promise<string[]>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
}
