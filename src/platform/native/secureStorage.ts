import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../types';

/** Readable while the screen is locked during a sync, and never restored onto another device. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  // Android throws once the keystore has lost the key. The value is then gone for good, like a missing one.
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS).catch(() => null),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
