import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';
import { hide } from 'expo-splash-screen';
import { Linking } from 'react-native';
import type { Device } from './Device';

export const phoneDevice: Device = {
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),

  async isOnline() {
    // `isInternetReachable` is not used: Android reports false when a VPN or a filter blocks its
    // connectivity probe, although the server is reachable.
    const { isConnected } = await getNetworkStateAsync();
    return isConnected !== false;
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  openSystemSettings: () => Linking.openSettings(),

  playSuccessHaptic() {
    // A device without a vibration motor must not fail the action that the haptic confirms.
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
  },

  hideSplashScreen: () => hide(),
};
