import type { Secrets, TextStore } from '@harvest/field';
import * as SecureStore from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';

/** The background upload runs while the phone is locked, and a backup must not carry a session away. */
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const preferences: TextStore = {
  get: (key) => Storage.getItemAsync(key),
  set: (key, text) => Storage.setItemAsync(key, text),
  async remove(key) {
    await Storage.removeItemAsync(key);
  },
};

export const secrets: Secrets = {
  // Hermes interprets, and the hash is guarded by the keystore as well.
  passwordHashCost: 2 ** 12,
  get: (key) => SecureStore.getItemAsync(key, KEYCHAIN),
  set: (key, text) => SecureStore.setItemAsync(key, text, KEYCHAIN),
  remove: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN),
};
