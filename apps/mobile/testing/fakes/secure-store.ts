import type { SecureStoreOptions } from 'expo-secure-store';

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
const MAX_ITEM_BYTES = 2048;

const items = new Map<string, { text: string; opensLocked: boolean }>();

export const keychain = {
  isPhoneLocked: false,
  texts: (): string[] => [...items.values()].map(({ text }) => text),
  reset(): void {
    items.clear();
    keychain.isPhoneLocked = false;
  },
};

export const expoSecureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  async getItemAsync(key: string) {
    const item = items.get(key);
    if (keychain.isPhoneLocked && item?.opensLocked === false)
      throw new Error('User interaction is not allowed.');
    return item?.text ?? null;
  },
  async setItemAsync(key: string, text: string, options: SecureStoreOptions = {}) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
    if (Buffer.byteLength(text) > MAX_ITEM_BYTES) throw new Error('The item is too large.');
    if (options.requireAuthentication) throw new Error('This phone has only face unlock.');
    items.set(key, {
      text,
      opensLocked: options.keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async deleteItemAsync(key: string) {
    items.delete(key);
  },
};
