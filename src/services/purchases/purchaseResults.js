import { getPackMinutes } from '../../utils/packMinutes';

/** Records the server's answers and tells the owner of each result once. */
export function createPurchaseResults({ adapters, store, toastStore }) {
  const { showToast } = toastStore.getState();

  function showFailure(failureCode, messageKey) {
    store.setState({ failureCode });
    // During a checkout Buy time is open, and it shows failureCode itself.
    if (!store.getState().checkout) showToast({ messageKey, tone: 'error' });
  }

  return {
    /** @param {import('./purchaseStore').Purchase} purchase */
    async recordPurchase(purchase) {
      const { findPurchase, savePurchase } = store.getState();
      if (findPurchase(purchase.id)?.state === purchase.state) return;

      await savePurchase(purchase);
      if (purchase.state === 'failed') showFailure('payment_failed', 'purchases:toasts.failed');
      if (purchase.state === 'credited') {
        store.getState().clearFailure();
        const values = { count: getPackMinutes(purchase) };
        showToast({ messageKey: 'purchases:toasts.credited', values, tone: 'success' });
        adapters.system.playHaptic('success');
      }
    },

    /** @param {import('../../api/ApiError').ServerErrorCode} errorCode */
    async recordRefusal(transactionId, errorCode) {
      const { refusedTransactionIds, addRefusedTransactionId } = store.getState();
      if (refusedTransactionIds.includes(transactionId)) return;

      await addRefusedTransactionId(transactionId);
      showFailure(errorCode, `errors.${errorCode}`);
    },
  };
}
