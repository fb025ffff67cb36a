import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { NotificationPermission } from '../../../../src/services/push/PushChannel';
import type { SecretStore } from '../../../../src/services/storage/SecretStore';
import type { NotificationData } from '../../../../src/utils/api/pushSchema';

export interface ShownNotification {
  id: string;
  /** A notification replaces an earlier one with the same id. */
  collapseId: string;
  title: string;
  body: string;
  data: NotificationData;
}

/** What an operating system keeps for an app while the app is not running. */
interface DeviceState {
  token: string;
  permission: NotificationPermission;
  scheduled: (ShownNotification & { fireAtMs: number })[];
  /** Oldest first. */
  shown: ShownNotification[];
  receivedPushIds: string[];
}

/** The state is kept in `secretStore` because the app's "Delete all data" must not reach it. */
export function createDeviceStore(secretStore: SecretStore) {
  return createStore<DeviceState>()(
    persist(
      (): DeviceState => ({
        token: `fake-push-token-${Math.random().toString(36).slice(2)}`,
        permission: 'undetermined',
        scheduled: [],
        shown: [],
        receivedPushIds: [],
      }),
      {
        name: 'fakeNotificationCenter',
        skipHydration: true,
        storage: createJSONStorage(() => ({
          getItem: (name) => secretStore.getSecret(name),
          setItem: (name, value) => secretStore.setSecret(name, value),
          removeItem: (name) => secretStore.deleteSecret(name),
        })),
      },
    ),
  );
}
