import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import * as v from 'valibot';
import { notificationDataSchema, type DevicePushToken } from '../../utils/api/pushSchema';
import { getNotificationCategory, notificationCategories } from '../../utils/notificationCategory';
import type { NotificationEvent, NotificationPermission, PushChannel } from './PushChannel';

function toPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  // Android reports the status `denied` before its first prompt, so only `canAskAgain` is reliable.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function toDevicePushToken(token: Notifications.DevicePushToken): Promise<DevicePushToken> {
  const value = String(token.data);
  if (token.type === 'android') return { service: 'fcm', value };
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  return { service: environment === 'development' ? 'apnsSandbox' : 'apns', value };
}

function addNotificationListener(listener: (event: NotificationEvent) => void): () => void {
  function emitEvent(kind: NotificationEvent['kind'], { request }: Notifications.Notification) {
    const result = v.safeParse(notificationDataSchema, request.content.data);
    if (!result.success) return;
    // The pushes of one mailing share an identifier, so that each replaces the one before.
    const notificationId = `${request.identifier}:${result.output.type}`;
    listener({ kind, notificationId, data: result.output });
  }

  function emitTap({ notification }: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    emitEvent('tapped', notification);
  }

  const subscriptions = [
    Notifications.addNotificationReceivedListener((received) => emitEvent('received', received)),
    Notifications.addNotificationResponseReceivedListener(emitTap),
  ];
  // The response listener misses a tap that launched the app.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) emitTap(launchResponse);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createExpoPushChannel(): PushChannel {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async setCategoryNames(names) {
      for (const category of notificationCategories) {
        await Notifications.setNotificationChannelAsync(category, {
          name: names[category],
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
    },
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    registerDevice: async () => toDevicePushToken(await Notifications.getDevicePushTokenAsync()),
    addTokenListener(listener) {
      const subscription = Notifications.addPushTokenListener((token) => {
        void toDevicePushToken(token).then(listener);
      });
      return () => subscription.remove();
    },
    addNotificationListener,
    async getScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async scheduleNotification({ id, fireAt, title, body, data }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: getNotificationCategory(data),
        },
      });
    },
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
  };
}
