import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import type { PaymentPage } from './PaymentPage';

async function closePage() {
  // An Android custom tab cannot be closed by the app. iOS rejects only if no page is open.
  if (Platform.OS === 'ios') await dismissBrowser().catch(() => undefined);
}

async function openPage(url: string) {
  // iOS: the page covers the app and stays open when its link to `senkli://` is followed.
  // `openBrowserAsync` resolves there once the page is closed.
  const subscription = Linking.addEventListener('url', () => void closePage());
  try {
    // Android: the page stays among the recent apps while the tenant confirms in the TWINT or
    // banking app.
    await openBrowserAsync(url, { showInRecents: true, dismissButtonStyle: 'close' });
  } finally {
    subscription.remove();
  }
}

export const phonePaymentPage: PaymentPage = { openPage, closePage };
