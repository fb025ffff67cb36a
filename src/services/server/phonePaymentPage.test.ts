import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { phonePaymentPage } from './phonePaymentPage';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(), dismissBrowser: jest.fn() }));

test('openPage keeps the page among the recent apps', async () => {
  await phonePaymentPage.openPage('https://checkout.example/session');

  expect(openBrowserAsync).toHaveBeenCalledWith(
    'https://checkout.example/session',
    expect.objectContaining({ showInRecents: true }),
  );
});

test('closePage dismisses only on iOS and resolves when no page is open', async () => {
  dismissBrowser.mockImplementation(() =>
    Platform.OS === 'ios' ? Promise.reject(new Error('There is no browser to dismiss')) : undefined,
  );

  await expect(phonePaymentPage.closePage()).resolves.toBeUndefined();
  expect(dismissBrowser).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
