import { createStore } from 'zustand/vanilla';

import { createStoreUnavailableError } from '../../src/device/unavailableBilling';
import { STOREFRONT_PRICES } from './storefronts';

const STORAGE_KEY = 'fakeBilling';
const INITIAL_RECORDS = { storefront: 'USD', transactions: [], approvalPackIds: [] };

/** @typedef {'paid' | 'declined' | 'pending' | 'ask_to_buy' | 'cancelled'} PaymentOutcome */
/** @typedef {keyof typeof STOREFRONT_PRICES | 'no_prices' | 'unavailable'} Storefront */

/**
 * A Billing whose receipts only the dev server accepts. `buy` waits for FakePaymentSheet to call
 * `completePayment`. Like a store, it keeps unfinished purchases across launches.
 */
export function createFakeBilling({ secureStore, createUuid, requestDevRoute }) {
  const sheetStore = createStore(() => ({ payment: null }));

  async function loadRecords() {
    return { ...INITIAL_RECORDS, ...JSON.parse(await secureStore.getItem(STORAGE_KEY)) };
  }

  async function updateRecords(getChanges) {
    const records = await loadRecords();
    await secureStore.setItem(STORAGE_KEY, JSON.stringify({ ...records, ...getChanges(records) }));
  }

  async function loadAvailableStorefront() {
    const { storefront } = await loadRecords();
    if (storefront === 'unavailable') throw createStoreUnavailableError();
    return storefront;
  }

  async function addTransaction(packId, status) {
    const transactionId = createUuid();
    const receipt = `fake:${packId}:${transactionId}:${status}`;
    await updateRecords(({ transactions }) => ({
      transactions: [...transactions, { transactionId, packId, receipt, status }],
    }));
    return receipt;
  }

  function removeTransaction(receipt) {
    return updateRecords(({ transactions }) => ({
      transactions: transactions.filter((transaction) => transaction.receipt !== receipt),
    }));
  }

  async function listPendingReceipts() {
    const { transactions } = await loadRecords();
    return transactions.filter(({ status }) => status === 'pending').map(({ receipt }) => receipt);
  }

  async function showPaymentSheet(packId) {
    const storefront = await loadAvailableStorefront();
    const currency = storefront === 'no_prices' ? 'USD' : storefront;
    const priceMinor = STOREFRONT_PRICES[currency][packId];
    const outcome = await new Promise((completePayment) => {
      sheetStore.setState({ payment: { packId, priceMinor, currency, completePayment } });
    });
    sheetStore.setState({ payment: null });
    return outcome;
  }

  return {
    platform: 'play_store',

    async loadProducts(ids) {
      const storefront = await loadAvailableStorefront();
      if (storefront === 'no_prices') throw new Error('the fake store returned no prices');
      const prices = STOREFRONT_PRICES[storefront];
      return ids
        .filter((id) => id in prices)
        .map((id) => ({ id, priceMinor: prices[id], currency: storefront }));
    },

    async buy(packId) {
      const outcome = await showPaymentSheet(packId);
      switch (outcome) {
        case 'paid':
        case 'pending':
          return { status: outcome, receipt: await addTransaction(packId, outcome) };
        case 'ask_to_buy':
          await updateRecords(({ approvalPackIds }) => ({
            approvalPackIds: [...approvalPackIds, packId],
          }));
          return { status: 'pending', receipt: null };
        case 'cancelled':
          return { status: 'cancelled', receipt: null };
        default:
          throw new Error('the test card was declined');
      }
    },

    listUnfinishedPurchases: async () => (await loadRecords()).transactions,
    finishPurchase: removeTransaction,

    // The remaining members are for the payment sheet and the dev panel.
    sheetStore,
    getStorefront: async () => (await loadRecords()).storefront,
    /** @param {Storefront} storefront */
    setStorefront: (storefront) => updateRecords(() => ({ storefront })),

    async approvePendingPayments() {
      for (const receipt of await listPendingReceipts()) {
        await requestDevRoute('POST', '/dev/receipts/approve', { receipt });
      }
      const { approvalPackIds } = await loadRecords();
      await updateRecords(() => ({ approvalPackIds: [] }));
      for (const packId of approvalPackIds) await addTransaction(packId, 'paid');
    },

    async declinePendingPayments() {
      for (const receipt of await listPendingReceipts()) {
        await requestDevRoute('POST', '/dev/receipts/decline', { receipt });
        await removeTransaction(receipt);
      }
      await updateRecords(() => ({ approvalPackIds: [] }));
    },
  };
}
