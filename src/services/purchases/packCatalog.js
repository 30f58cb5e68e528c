import { runWithTimeout } from '../../utils/runWithTimeout';

const STORE_TIMEOUT_MS = 8000;

/** @returns {import('../../storage/packRepository').PricedPack} */
function applyStorePrice(pack, products) {
  const product = products.find(({ id }) => id === pack.id);
  if (!product) return { ...pack, priceSource: 'server' };
  const { priceMinor, currency } = product;
  return { ...pack, priceMinor, currency, priceSource: 'store' };
}

/** The query options for the packs on sale, and for the copy that shows until they arrive. */
export function createPackCatalog({ api, billing, packRepository, toastStore }) {
  function loadProducts(ids, signal) {
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', reject);
      billing.loadProducts(ids).then(resolve, reject);
    });
  }

  async function loadStorePrices(ids) {
    try {
      const products = await runWithTimeout((signal) => loadProducts(ids, signal), {
        timeoutMs: STORE_TIMEOUT_MS,
      });
      return { products, isStoreAvailable: true };
    } catch (error) {
      const cachedPacks = await packRepository.listPacks();
      return {
        products: cachedPacks.filter(({ priceSource }) => priceSource === 'store'),
        isStoreAvailable: error.code !== 'store_unavailable',
      };
    }
  }

  async function fetchCatalog() {
    const serverPacks = await api.listPacks();
    const { products, isStoreAvailable } = await loadStorePrices(serverPacks.map(({ id }) => id));
    const packs = serverPacks.map((pack) => applyStorePrice(pack, products));
    await packRepository.replacePacks(packs).catch(toastStore.getState().showStorageError);
    return { packs, isStoreAvailable };
  }

  return {
    catalogQuery: { queryKey: ['packs', 'current'], queryFn: fetchCatalog },
    cachedPacksQuery: {
      queryKey: ['packs', 'cached'],
      queryFn: packRepository.listPacks,
      networkMode: 'always',
    },
  };
}
