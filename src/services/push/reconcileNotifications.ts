import { createSerialQueue } from '../../utils/createSerialQueue';
import type { LocalNotification, PushChannel } from './PushChannel';

const enqueueTask = createSerialQueue();

interface ReconcileOptions {
  /**
   * Also schedules the notifications that the system lists, because a force stop on Android
   * cancels their alarms and keeps the list.
   */
  isForced: boolean;
  /** A notification whose id starts with one of these is never cancelled. */
  retainedIdPrefixes: string[];
}

/** Schedules `notifications`, whose ids must change with their content, and cancels the others. */
export function reconcileNotifications(
  pushChannel: PushChannel,
  notifications: LocalNotification[],
  { isForced, retainedIdPrefixes }: ReconcileOptions,
): Promise<void> {
  const isObsolete = (id: string) =>
    !notifications.some((notification) => notification.id === id) &&
    !retainedIdPrefixes.some((prefix) => id.startsWith(prefix));

  return enqueueTask(async () => {
    const scheduledIds = await pushChannel.getScheduledIds();
    // Cancelling first keeps the total within the limit of iOS.
    await Promise.all(
      scheduledIds.filter(isObsolete).map((id) => pushChannel.cancelNotification(id)),
    );
    // Those already scheduled stay, since the user can allow them again without opening the app.
    if ((await pushChannel.getPermission()) !== 'granted') return;
    await Promise.all(
      notifications
        .filter(({ id }) => isForced || !scheduledIds.includes(id))
        .map((notification) => pushChannel.scheduleNotification(notification)),
    );
  });
}
