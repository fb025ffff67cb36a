import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { phonePaymentPage } from './phonePaymentPage';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(), dismissBrowser: jest.fn() }));

const removeUrlListener = jest.fn();
const addUrlListener = jest.spyOn(Linking, 'addEventListener');

beforeEach(() => {
  jest.resetAllMocks();
  addUrlListener.mockReturnValue({ remove: removeUrlListener });
});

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

if (Platform.OS === 'ios') {
  test('the link back to the app dismisses the open page', async () => {
    openBrowserAsync.mockReturnValue(
      new Promise((resolve) => dismissBrowser.mockImplementation(async () => resolve())),
    );
    const openedPage = phonePaymentPage.openPage('https://checkout.example/session');

    const [, emitUrl] = addUrlListener.mock.lastCall;
    emitUrl({ url: 'senkli://' });
    await openedPage;

    expect(dismissBrowser).toHaveBeenCalledTimes(1);
    expect(removeUrlListener).toHaveBeenCalled();
  });
}
