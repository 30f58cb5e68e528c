import { createStore } from 'zustand/vanilla';

/**
 * @typedef {object} Toast
 * @property {string} messageKey An i18next key, such as `purchases:credited`.
 * @property {object} [values] The key's placeholders.
 * @property {'success'|'info'|'error'} tone
 */

export function createToastStore() {
  return createStore((set) => ({
    /** @type {Toast|null} */
    toast: null,
    /** @param {Toast} toast */
    showToast: (toast) => set({ toast }),
    showStorageError: () => set({ toast: { messageKey: 'errors.storage', tone: 'error' } }),
    dismissToast: () => set({ toast: null }),
  }));
}
