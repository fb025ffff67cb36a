import { createSerialQueue } from '../../utils/createSerialQueue';
import type { KeyValueStore } from '../storage/KeyValueStore';

/** Holds the newest notification ids, one per line. */
const TAPS_KEY = 'tappedNotificationIds';
const MAX_TAP_COUNT = 20;

const enqueueTask = createSerialQueue();

/** Returns false for a tap that was recorded before: Android reports it again after a relaunch. */
export function recordTap(keyValueStore: KeyValueStore, notificationId: string): Promise<boolean> {
  return enqueueTask(async () => {
    const [record] = await keyValueStore.getValues([TAPS_KEY]);
    const ids = record?.split('\n') ?? [];
    if (ids.includes(notificationId)) return false;
    const newestIds = [...ids, notificationId].slice(-MAX_TAP_COUNT);
    await keyValueStore.setValue(TAPS_KEY, newestIds.join('\n'));
    return true;
  });
}
