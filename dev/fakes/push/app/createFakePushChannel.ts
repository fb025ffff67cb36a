import type { Clock } from '../../../../src/services/device/Clock';
import type {
  NotificationEvent,
  NotificationPermission,
  PushChannel,
} from '../../../../src/services/push/PushChannel';
import type { SecretStore } from '../../../../src/services/storage/SecretStore';
import type { RelayedPush } from '../relayProtocol';
import { createDeviceStore, type ShownNotification } from './createDeviceStore';

const POLL_INTERVAL_MS = 500;

interface FakePushChannelOptions {
  relayUrl: string;
  clock: Pick<Clock, 'getNow'>;
  secretStore: SecretStore;
}

export type FakePushChannel = ReturnType<typeof createFakePushChannel>;

/** Shows relayed pushes and due reminders in `FakeNotificationTray`. Its prompt always grants. */
export function createFakePushChannel({ relayUrl, clock, secretStore }: FakePushChannelOptions) {
  const store = createDeviceStore(secretStore);
  const hydration = store.persist.rehydrate();
  const listeners = new Set<(event: NotificationEvent) => void>();

  async function getState() {
    await hydration;
    return store.getState();
  }

  function emitEvent(kind: NotificationEvent['kind'], { id, data }: ShownNotification) {
    for (const listener of listeners) listener({ kind, notificationId: id, data });
  }

  function dismissNotification({ collapseId }: ShownNotification) {
    store.setState(({ shown }) => ({
      shown: shown.filter((other) => other.collapseId !== collapseId),
    }));
  }

  function showNotification(notification: ShownNotification) {
    if (store.getState().permission !== 'granted') return;
    dismissNotification(notification);
    store.setState(({ shown }) => ({ shown: [...shown, notification] }));
    emitEvent('received', notification);
  }

  function removeScheduled(id: string) {
    store.setState(({ scheduled }) => ({ scheduled: scheduled.filter((item) => item.id !== id) }));
  }

  function fireDueReminders() {
    const nowMs = clock.getNow().getTime();
    const dueReminders = store.getState().scheduled.filter(({ fireAtMs }) => fireAtMs <= nowMs);
    for (const reminder of dueReminders.sort((first, second) => first.fireAtMs - second.fireAtMs)) {
      removeScheduled(reminder.id);
      showNotification(reminder);
    }
  }

  async function receivePushes() {
    const { token, permission, receivedPushIds } = store.getState();
    if (permission !== 'granted') return;
    const response = await fetch(`${relayUrl}/pushes?token=${token}`);
    const pushes = (await response.json()) as RelayedPush[];
    const newPushes = pushes.filter(({ id }) => !receivedPushIds.includes(id));
    if (newPushes.length === 0) return;
    store.setState({ receivedPushIds: pushes.map(({ id }) => id) });
    newPushes.forEach(showNotification);
  }

  async function pollForever() {
    await hydration;
    for (;;) {
      fireDueReminders();
      // An unreachable relay is a phone without a connection: the pushes arrive later.
      await receivePushes().catch(() => undefined);
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }
  void pollForever();

  /** Changes the permission as the system settings do. */
  async function setPermission(permission: NotificationPermission) {
    await hydration;
    store.setState({ permission });
  }

  const channel: PushChannel = {
    setCategoryNames: () => Promise.resolve(),
    getPermission: async () => (await getState()).permission,
    async requestPermission() {
      if ((await getState()).permission === 'undetermined') await setPermission('granted');
      return store.getState().permission;
    },
    registerDevice: async () => ({ service: 'fcm', value: (await getState()).token }),
    addTokenListener: () => () => undefined,
    addNotificationListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async getScheduledIds() {
      await hydration;
      // After a clock jump the app reconciles at once, and must not cancel what has fallen due.
      fireDueReminders();
      return store.getState().scheduled.map(({ id }) => id);
    },
    async scheduleNotification({ fireAt, ...content }) {
      await hydration;
      removeScheduled(content.id);
      const reminder = { ...content, collapseId: content.id, fireAtMs: fireAt.getTime() };
      store.setState(({ scheduled }) => ({ scheduled: [...scheduled, reminder] }));
    },
    async cancelNotification(id) {
      await hydration;
      removeScheduled(id);
    },
  };

  return {
    ...channel,
    store,
    setPermission,
    dismissNotification,
    tapNotification(notification: ShownNotification) {
      dismissNotification(notification);
      emitEvent('tapped', notification);
    },
  };
}
