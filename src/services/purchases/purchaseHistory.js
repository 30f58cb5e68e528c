import { isAwaitingCredit } from './purchaseStore';

/** The query that adds purchases unknown to this phone and removes those that have left it. */
export function createPurchaseHistoryQuery({ api, store, syncPurchases }) {
  const { loadCache, findPurchase, savePurchase, removePurchase } = store.getState();

  async function refreshPurchases() {
    await loadCache();
    // Read before the request, so that a purchase made during it does not count as missing.
    const cachedIds = store.getState().purchases.map(({ id }) => id);
    const purchases = await api.listPurchases();
    // syncPurchases alone changes a state and announces it, so a late list cannot revert one.
    await syncPurchases();

    const missingIds = cachedIds.filter((id) => !purchases.some((purchase) => purchase.id === id));
    const unknownPurchases = purchases.filter(({ id }) => !findPurchase(id));
    await Promise.all([...missingIds.map(removePurchase), ...unknownPurchases.map(savePurchase)]);
    // Starts the polling of a purchase that a restore moved here before it was credited.
    if (unknownPurchases.some(isAwaitingCredit)) await syncPurchases();
    return purchases;
  }

  return { queryKey: ['purchases'], queryFn: refreshPurchases };
}
