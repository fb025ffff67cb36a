import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakePlatform, type FakePlatform } from '../../fakes/createFakePlatform';
import { createDeliveredCase } from '../../fixtures/caseFixtures';
import { openScreen, renderApp, setAppState } from '../support/renderApp';

export function createGrantedPlatform() {
  const platform = createFakePlatform();
  platform.pushChannel.permission = 'granted';
  return platform;
}

/** Taps Pay & Send for the registered request of `case-1` and waits for the payment page. */
export async function openPaymentPage(platform: FakePlatform) {
  await openScreen('Preview', { caseId: 'case-1', letterKind: 'request' });
  fireEvent(await screen.findByLabelText('Registered mail'), 'valueChange', true);
  fireEvent.press(await screen.findByRole('button', { name: /^Pay/ }));
  await waitFor(() => expect(platform.paymentPage.openPage).toHaveBeenCalled());
}

export async function payForRequest(platform: FakePlatform) {
  await openPaymentPage(platform);
  await setAppState('background');
  const order = platform.serverApi.payOrder();
  await setAppState('active');
  return order;
}

export function getScheduledDates({ pushChannel }) {
  return pushChannel
    .getScheduledNotifications()
    .map(({ fireAt }) => fireAt.toISOString().slice(0, 10));
}

export function renderDeliveredCase(platform = createGrantedPlatform(), now = '2027-01-20') {
  return renderApp({ platform, cases: [createDeliveredCase()], now });
}
