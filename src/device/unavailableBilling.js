import { Platform } from 'react-native';

/**
 * The app store's side of a purchase. docs/billing.md states the contract.
 *
 * @typedef {object} Billing
 * @property {'app_store' | 'play_store'} platform
 * @property {(ids: string[]) => Promise<StoreProduct[]>} loadProducts Omits unknown ids.
 * @property {(packId: string) => Promise<PaymentResult>} buy Rejects if the payment fails. It and
 *   `loadProducts` reject with `code: 'store_unavailable'` if this phone cannot buy at all.
 * @property {() => Promise<StoreTransaction[]>} listUnfinishedPurchases
 * @property {(receipt: string) => Promise<void>} finishPurchase Idempotent.
 */

/** @typedef {{id: string, priceMinor: number, currency: string}} StoreProduct */

/**
 * @typedef {object} PaymentResult
 * @property {'paid' | 'pending' | 'cancelled'} status
 * @property {string | null} receipt Null if cancelled, or pending before a transaction exists.
 */

/**
 * @typedef {object} StoreTransaction
 * @property {string} transactionId Stable, whereas the App Store may sign `receipt` anew.
 * @property {string} packId
 * @property {string} receipt
 */

export function createStoreUnavailableError() {
  return Object.assign(new Error('store billing is unavailable'), { code: 'store_unavailable' });
}

/** @returns {Billing} The Billing of a build without a billing library: it sells nothing. */
export function createUnavailableBilling() {
  return {
    platform: Platform.OS === 'ios' ? 'app_store' : 'play_store',
    loadProducts: () => Promise.reject(createStoreUnavailableError()),
    buy: () => Promise.reject(createStoreUnavailableError()),
    listUnfinishedPurchases: async () => [],
    finishPurchase: async () => {},
  };
}
