import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { phoneSecretStore } from './phoneSecretStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(async () => 'value'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('every call binds the secret to this device', async () => {
  const expectedOptions = { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' };

  await phoneSecretStore.setSecret('name', 'value');
  expect(await phoneSecretStore.getSecret('name')).toBe('value');
  await phoneSecretStore.deleteSecret('name');

  expect(setItemAsync).toHaveBeenCalledWith('name', 'value', expectedOptions);
  expect(getItemAsync).toHaveBeenCalledWith('name', expectedOptions);
  expect(deleteItemAsync).toHaveBeenCalledWith('name', expectedOptions);
});
