import { notificationAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';
import { phoneDevice } from './phoneDevice';

jest.mock('expo-haptics');
jest.mock('expo-localization');
jest.mock('expo-network');

test('getLanguageCodes keeps the order and skips a locale without a language', () => {
  getLocales.mockReturnValue([
    { languageCode: 'rm' },
    { languageCode: null },
    { languageCode: 'it' },
  ]);

  expect(phoneDevice.getLanguageCodes()).toEqual(['rm', 'it']);
});

test.each([
  { state: { isConnected: true, isInternetReachable: true }, expected: true },
  { state: { isConnected: true, isInternetReachable: false }, expected: true },
  { state: { isConnected: false, isInternetReachable: false }, expected: false },
])('isOnline is $expected for $state', async ({ state, expected }) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await phoneDevice.isOnline()).toBe(expected);
});

test('playSuccessHaptic handles a rejection of the native module', async () => {
  const rejection = Promise.reject(new Error('No vibration motor'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  notificationAsync.mockReturnValue(rejection);

  phoneDevice.playSuccessHaptic();

  await expect(catchSpy.mock.results[0].value).resolves.toBeUndefined();
});
