import { PACK } from '../../../test/purchases/createPurchaseServer';
import { launchPurchaseApp } from '../../../test/purchases/launchPurchaseApp';

const FALLBACK_PACK = { ...PACK, priceSource: 'server' };
const YEN_PACK = { ...PACK, priceMinor: 800, currency: 'JPY', priceSource: 'store' };

let app;

beforeEach(async () => {
  app = await launchPurchaseApp();
});

async function fetchCatalog(storefront) {
  await app.billing.setStorefront(storefront);
  return app.fetchQuery(app.purchases.catalogQuery);
}

test("prefers the store's local price", async () => {
  expect(await fetchCatalog('JPY')).toEqual({ packs: [YEN_PACK], isStoreAvailable: true });
});

test("falls back to the server's price when the store gives none", async () => {
  expect(await fetchCatalog('no_prices')).toEqual({
    packs: [FALLBACK_PACK],
    isStoreAvailable: true,
  });
});

test("falls back to the server's price when the store times out", async () => {
  jest.spyOn(app.billing, 'loadProducts').mockReturnValue(new Promise(() => {}));

  const catalog = fetchCatalog('JPY');
  await jest.advanceTimersByTimeAsync(10_000);

  expect((await catalog).packs).toEqual([FALLBACK_PACK]);
});

test('keeps a cached store price when the store fails later', async () => {
  await fetchCatalog('JPY');

  expect((await fetchCatalog('no_prices')).packs).toEqual([YEN_PACK]);
});

test('reports an unavailable store', async () => {
  expect((await fetchCatalog('unavailable')).isStoreAvailable).toBe(false);
});

test('keeps packs and store prices across launches', async () => {
  await fetchCatalog('JPY');

  const { fetchQuery, purchases } = await launchPurchaseApp(app);

  expect(await fetchQuery(purchases.cachedPacksQuery)).toEqual([YEN_PACK]);
});
