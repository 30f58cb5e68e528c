import { createEventSocket } from '../../api/eventSocket';
import { createPackRepository } from '../../storage/packRepository';
import { createPurchaseRepository } from '../../storage/purchaseRepository';
import { createAccountRecovery } from './accountRecovery';
import { createCheckout } from './checkout';
import { createPackCatalog } from './packCatalog';
import { createPurchaseHistoryQuery } from './purchaseHistory';
import { createPurchaseReconciler } from './purchaseReconciler';
import { createPurchaseStore } from './purchaseStore';
import { createPurchaseSync } from './purchaseSync';

/** Wires the catalog, the checkout, the crediting of receipts, recovery and the event socket. */
export function createPurchaseService(core) {
  const {
    adapters,
    installId,
    database,
    api,
    queryClient,
    accountStore,
    accountQuery,
    toastStore,
  } = core;
  const { billing, appState } = adapters;

  const store = createPurchaseStore({
    purchaseRepository: createPurchaseRepository(database),
    toastStore,
  });
  const reconcilePurchases = createPurchaseReconciler({ ...core, store });
  const syncPurchases = createPurchaseSync({ reconcilePurchases, appState });
  const historyQuery = createPurchaseHistoryQuery({ api, store, syncPurchases });
  const packRepository = createPackRepository(database);
  const catalog = createPackCatalog({ api, billing, packRepository, toastStore });
  const refreshCatalog = () => queryClient.prefetchQuery(catalog.catalogQuery);

  const eventSocket = createEventSocket({
    baseUrl: adapters.apiBaseUrl,
    installId,
    openSocket: adapters.openSocket,
    onOpen() {
      accountQuery.refreshAccount();
      syncPurchases();
    },
    onEvent(event) {
      if (event.type === 'balance') accountStore.getState().applyBalance(event.balance);
      if (event.type === 'purchase') syncPurchases();
    },
  });

  return {
    store,
    historyQuery,
    ...catalog,
    ...createAccountRecovery({ ...core, historyQuery }),
    buyPack: createCheckout({ billing, store, toastStore, syncPurchases, refreshCatalog }),
    syncPurchases,
    connectEvents: eventSocket.connect,
    disconnectEvents: eventSocket.disconnect,
  };
}
