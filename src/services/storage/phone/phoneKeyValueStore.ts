import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../KeyValueStore';

export const phoneKeyValueStore: KeyValueStore = {
  getKeys: () => AsyncStorage.getAllKeys(),

  async getValues(keys) {
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value ?? null);
  },

  setValue: (key, value) => AsyncStorage.setItem(key, value),

  deleteValues: (keys) => AsyncStorage.multiRemove(keys),
};
