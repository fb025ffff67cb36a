import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import type { PaymentPage } from './PaymentPage';

export const phonePaymentPage: PaymentPage = {
  async openPage(url) {
    // Android: the page stays among the recent apps while the tenant confirms in the TWINT or
    // banking app.
    await openBrowserAsync(url, { showInRecents: true, dismissButtonStyle: 'close' });
  },

  async closePage() {
    // An Android custom tab cannot be closed by the app. iOS rejects only if no page is open.
    if (Platform.OS === 'ios') await dismissBrowser().catch(() => undefined);
  },
};
