import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { FakePushChannel } from '../fakes/push/app/createFakePushChannel';
import { FakeNotificationTray } from '../fakes/push/app/FakeNotificationTray';

export function withNotificationTray(App: ComponentType, channel: FakePushChannel): ComponentType {
  return function AppWithNotificationTray() {
    return (
      <View style={{ flex: 1 }}>
        <FakeNotificationTray channel={channel} />
        <App />
      </View>
    );
  };
}
