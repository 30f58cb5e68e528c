/** Returns `buyPack(packId)`, which never rejects: its result shows in the store or as a toast. */
export function createCheckout({ billing, store, toastStore, syncPurchases, refreshCatalog }) {
  async function requestPayment(packId) {
    const { status, receipt } = await billing.buy(packId);
    if (status === 'cancelled') {
      toastStore.getState().showToast({ messageKey: 'purchases:toasts.cancelled', tone: 'info' });
      return;
    }
    if (receipt === null) await store.getState().addApprovalRequest(packId);
    else store.setState({ checkout: { packId, stage: 'confirming' }, hasUnconfirmedReceipt: true });
    await syncPurchases();
  }

  return async function buyPack(packId) {
    if (store.getState().checkout) return;
    store.setState({ checkout: { packId, stage: 'paying' }, failureCode: null });
    // An earlier checkout's toast would be read as this one's result.
    toastStore.getState().dismissToast();
    try {
      await requestPayment(packId);
    } catch (error) {
      if (error.code === 'store_unavailable') refreshCatalog();
      else store.setState({ failureCode: 'payment_failed' });
      // A store can fail after taking the payment, or because an earlier purchase is unfinished.
      syncPurchases();
    } finally {
      store.setState({ checkout: null });
    }
  };
}
