import X from 'lucide-react-native/icons/x';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { FakePushChannel } from './createFakePushChannel';

/** Shows the newest notification above the app, until it is tapped or dismissed. */
export function FakeNotificationTray({ channel }: { channel: FakePushChannel }) {
  const shown = useStore(channel.store, (state) => state.shown);
  const notification = shown.at(-1);
  if (!notification) return null;

  return (
    <View style={styles.tray}>
      <View style={styles.banner}>
        <Pressable
          role="button"
          testID="fake-notification"
          style={styles.content}
          onPress={() => channel.tapNotification(notification)}
        >
          <Text style={styles.appName}>
            {shown.length > 1 ? `Senkli · ${shown.length - 1} more` : 'Senkli'}
          </Text>
          <Text style={styles.title}>{notification.title}</Text>
          <Text style={styles.body}>{notification.body}</Text>
        </Pressable>
        <Pressable
          role="button"
          aria-label="Dismiss notification"
          style={styles.dismissButton}
          onPress={() => channel.dismissNotification(notification)}
        >
          <X size={18} color="#D1D1D6" />
        </Pressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    backgroundColor: '#000000',
    padding: 8,
    paddingTop: 8 + (initialWindowMetrics?.insets.top ?? 0),
  },
  banner: { backgroundColor: '#2C2C2E', borderRadius: 18, flexDirection: 'row' },
  content: { flex: 1, gap: 2, paddingLeft: 14, paddingVertical: 10 },
  appName: { color: '#D1D1D6', fontSize: 12 },
  title: { color: '#FFFFFF', fontSize: 15, fontWeight: '600' },
  body: { color: '#FFFFFF', fontSize: 14 },
  dismissButton: { alignItems: 'center', height: 48, justifyContent: 'center', width: 48 },
});
