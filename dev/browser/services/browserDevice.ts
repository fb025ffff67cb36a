import type { Device } from '../../../src/services/device/Device';
import { phoneDevice } from '../../../src/services/device/phoneDevice';
import type { FakePushChannel } from '../../fakes/push/app/createFakePushChannel';

export function createBrowserDevice(devServerUrl: string, pushChannel: FakePushChannel): Device {
  return {
    ...phoneDevice,
    // `navigator.onLine` is false on a host that has only a loopback interface.
    isOnline: () =>
      fetch(`${devServerUrl}/clock`).then(
        (response) => response.ok,
        () => false,
      ),
    /** Acts as a user who allows notifications there and returns to the app. */
    async openSystemSettings() {
      await pushChannel.setPermission('granted');
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}
