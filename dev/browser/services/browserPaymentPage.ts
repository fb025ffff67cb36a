import type { PaymentPage } from '../../../src/services/server/PaymentPage';

const CLOSE_POLL_INTERVAL_MS = 100;

/** Shows the payment page in a popup. As on iOS, `openPage` resolves when the page closes. */
export function createBrowserPaymentPage(): PaymentPage {
  let popup: Window | null = null;

  return {
    async openPage(url) {
      const openedPopup = window.open(url, 'payment', 'popup,width=420,height=760');
      if (!openedPopup) throw new Error(`The browser blocked the popup for url=${url}`);
      popup = openedPopup;
      while (!openedPopup.closed) {
        await new Promise((resolve) => setTimeout(resolve, CLOSE_POLL_INTERVAL_MS));
      }
    },
    async closePage() {
      popup?.close();
    },
  };
}
