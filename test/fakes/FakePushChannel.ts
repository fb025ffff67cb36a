import type {
  LocalNotification,
  NotificationEvent,
  NotificationPermission,
  PushChannel,
} from '../../src/services/push/PushChannel';
import type { DevicePushToken, NotificationData } from '../../src/utils/api/pushSchema';

/** The operating system's notification centre, in memory. It outlives a rendered app. */
export class FakePushChannel implements PushChannel {
  permission: NotificationPermission = 'undetermined';
  /** What the user answers to the system prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  promptCount = 0;
  categoryNames: Record<string, string> = {};
  /** Null makes `registerDevice` reject. */
  token: DevicePushToken | null = { service: 'fcm', value: 'fake-push-token' };

  private readonly notificationsById = new Map<string, LocalNotification>();
  private readonly tokenListeners = new Set<(token: DevicePushToken) => void>();
  private readonly notificationListeners = new Set<(event: NotificationEvent) => void>();
  private launchTap: NotificationEvent | null = null;

  async setCategoryNames(names: Record<string, string>) {
    this.categoryNames = names;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async registerDevice() {
    if (!this.token) throw new Error('The platform issued no push token');
    return this.token;
  }

  addTokenListener(listener: (token: DevicePushToken) => void) {
    this.tokenListeners.add(listener);
    return () => void this.tokenListeners.delete(listener);
  }

  addNotificationListener(listener: (event: NotificationEvent) => void) {
    this.notificationListeners.add(listener);
    if (this.launchTap) listener(this.launchTap);
    this.launchTap = null;
    return () => void this.notificationListeners.delete(listener);
  }

  async getScheduledIds() {
    return [...this.notificationsById.keys()];
  }

  async scheduleNotification(notification: LocalNotification) {
    this.notificationsById.set(notification.id, notification);
  }

  async cancelNotification(id: string) {
    this.notificationsById.delete(id);
  }

  /** Returns the scheduled notifications, earliest first. */
  getScheduledNotifications(): LocalNotification[] {
    return [...this.notificationsById.values()].sort(
      (first, second) => first.fireAt.getTime() - second.fireAt.getTime(),
    );
  }

  /** Removes and returns the notifications that are due at `now`, earliest first. */
  fireDueNotifications(now: Date): LocalNotification[] {
    const dueNotifications = this.getScheduledNotifications().filter(({ fireAt }) => fireAt <= now);
    for (const { id, data } of dueNotifications) {
      this.notificationsById.delete(id);
      this.receiveNotification({ id, data });
    }
    return dueNotifications;
  }

  /** Delivers a notification to the app if it is running. */
  receiveNotification({ id, data }: { id: string; data: NotificationData }) {
    this.emitEvent({ kind: 'received', notificationId: id, data });
  }

  /** With no app running, the tap is reported to the next listener, as on a cold start. */
  tapNotification({ id, data }: { id: string; data: NotificationData }) {
    const event = { kind: 'tapped', notificationId: id, data } as const;
    if (this.notificationListeners.size === 0) this.launchTap = event;
    this.emitEvent(event);
  }

  rotateToken(token: DevicePushToken) {
    this.token = token;
    for (const listener of this.tokenListeners) listener(token);
  }

  private emitEvent(event: NotificationEvent) {
    for (const listener of this.notificationListeners) listener(event);
  }
}
