import * as SecureStore from 'expo-secure-store';

// Readable while the screen is locked, so an upload can finish, and never restored to another device.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore accepts only `[A-Za-z0-9._-]`. `_` is the escape character, so distinct keys stay distinct. */
function escapeKey(key) {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

export const nativeSecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(escapeKey(key), KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(escapeKey(key), value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(escapeKey(key), KEYCHAIN_OPTIONS),
};
