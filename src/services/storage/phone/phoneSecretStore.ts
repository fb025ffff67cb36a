import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { SecretStore } from '../SecretStore';

// Readable while the phone is locked during a payment, and never restored to another phone.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneSecretStore: SecretStore = {
  getSecret: (name) => getItemAsync(name, options),
  setSecret: (name, value) => setItemAsync(name, value, options),
  deleteSecret: (name) => deleteItemAsync(name, options),
};
