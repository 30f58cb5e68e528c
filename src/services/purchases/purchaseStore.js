import { createStore } from 'zustand/vanilla';

/** @typedef {import('../../storage/purchaseRepository').Purchase} Purchase */

/** @param {Purchase} purchase */
export function isAwaitingCredit({ state }) {
  return state === 'pending' || state === 'paid';
}

function sortNewestFirst(purchases) {
  return [...purchases].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

/** Changes apply in memory first, so that a full disk cannot stop a purchase from completing. */
export function createPurchaseStore({ purchaseRepository: repository, toastStore }) {
  const { showStorageError } = toastStore.getState();

  return createStore((set, get) => ({
    isCacheLoaded: false,
    /** @type {Purchase[]} Newest first. */
    purchases: [],
    /** @type {import('../../storage/purchaseRepository').ApprovalRequest[]} */
    approvalRequests: [],
    /** @type {string[]} Store transactions whose refusal the owner has been shown. */
    refusedTransactionIds: [],
    /** @type {{packId: string, stage: 'paying'|'confirming'}|null} */
    checkout: null,
    /** The store has issued a receipt that the server has not answered for. */
    hasUnconfirmedReceipt: false,
    /** @type {string|null} `payment_failed`, or the code with which the server refused a receipt. */
    failureCode: null,

    /** Idempotent. */
    async loadCache() {
      if (get().isCacheLoaded) return;
      const [purchases, approvalRequests, refusedTransactionIds] = await Promise.all([
        repository.listPurchases().then(sortNewestFirst),
        repository.listApprovalRequests(),
        repository.listRefusedTransactionIds(),
      ]);
      if (get().isCacheLoaded) return;
      set({ isCacheLoaded: true, purchases, approvalRequests, refusedTransactionIds });
    },

    findPurchase: (purchaseId) => get().purchases.find(({ id }) => id === purchaseId),

    /** @param {Purchase} purchase */
    savePurchase(purchase) {
      const otherPurchases = get().purchases.filter(({ id }) => id !== purchase.id);
      set({ purchases: sortNewestFirst([purchase, ...otherPurchases]) });
      return repository.writePurchase(purchase).catch(showStorageError);
    },

    removePurchase(purchaseId) {
      set({ purchases: get().purchases.filter(({ id }) => id !== purchaseId) });
      return repository.deletePurchase(purchaseId).catch(showStorageError);
    },

    addApprovalRequest(packId) {
      const newRequest = { packId, requestedAt: new Date().toISOString() };
      const otherRequests = get().approvalRequests.filter((request) => request.packId !== packId);
      set({ approvalRequests: [...otherRequests, newRequest] });
      return repository.writeApprovalRequest(newRequest).catch(showStorageError);
    },

    removeApprovalRequest(packId) {
      set({
        approvalRequests: get().approvalRequests.filter((request) => request.packId !== packId),
      });
      return repository.deleteApprovalRequest(packId).catch(showStorageError);
    },

    addRefusedTransactionId(transactionId) {
      set({ refusedTransactionIds: [...get().refusedTransactionIds, transactionId] });
      return repository.writeRefusedTransactionId(transactionId).catch(showStorageError);
    },

    clearFailure: () => set({ failureCode: null }),
  }));
}
