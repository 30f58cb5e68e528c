import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';

// With the default accessibility, iOS throws on a read while the phone is locked. Only the first
// write of a key sets it.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

/** @type {import('./types').SecureStore} */
export const secureStore = {
  getItem: (key) => getItemAsync(key, OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, OPTIONS),
};
