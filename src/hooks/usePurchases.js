import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from './useServices';
import { useIsOnline } from './useStores';

export function usePurchaseStore(selector) {
  return useStore(useServices().purchases.store, selector);
}

function getCatalogBlocker({ data, isError }, isOnline) {
  if (!isOnline) return 'offline';
  if (isError) return 'serverUnreachable';
  return data?.isStoreAvailable === false ? 'storeUnavailable' : null;
}

/** The packs, from the cache until the server answers. `blocker` says why none can be bought. */
export function usePackCatalog() {
  const { catalogQuery, cachedPacksQuery } = useServices().purchases;
  const catalog = useQuery(catalogQuery);
  const cachedPacks = useQuery(cachedPacksQuery);
  const blocker = getCatalogBlocker(catalog, useIsOnline());
  const packs = catalog.data?.packs ?? cachedPacks.data ?? [];

  return {
    packs,
    blocker,
    isLoading: catalog.isPending && packs.length === 0 && blocker === null,
    isRefreshing: catalog.isFetching,
    refreshCatalog: () => catalog.refetch(),
  };
}

/** The cached purchases, refreshed from the server when it can be reached. */
export function usePurchaseHistory() {
  const { isLoading, isSuccess, refetch } = useQuery(useServices().purchases.historyQuery);
  const isOnline = useIsOnline();
  const purchases = usePurchaseStore((state) => state.purchases);

  return {
    purchases,
    isLoading,
    isStale: !isOnline || (!isLoading && !isSuccess),
    refreshHistory: () => refetch(),
  };
}
