import { createSerialQueue } from '../../utils/createSerialQueue';
import type { LocalNotification, PushChannel } from './PushChannel';

const enqueueTask = createSerialQueue();

/**
 * Makes the scheduled notifications equal `notifications`, whose ids must change with their content.
 * `isForced` also schedules those that the system lists, because a force stop on Android cancels
 * their alarms and keeps the list.
 */
export function reconcileNotifications(
  pushChannel: PushChannel,
  notifications: LocalNotification[],
  { isForced }: { isForced: boolean },
): Promise<void> {
  return enqueueTask(async () => {
    const scheduledIds = await pushChannel.getScheduledIds();
    const obsoleteIds = scheduledIds.filter((id) => !notifications.some((item) => item.id === id));
    // Cancelling first keeps the total within the limit of iOS.
    await Promise.all(obsoleteIds.map((id) => pushChannel.cancelNotification(id)));
    await Promise.all(
      notifications
        .filter(({ id }) => isForced || !scheduledIds.includes(id))
        .map((notification) => pushChannel.scheduleNotification(notification)),
    );
  });
}
