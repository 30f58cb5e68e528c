import { createUnavailableBilling } from './unavailableBilling';

const billing = createUnavailableBilling();

test('loadProducts reports the store as unavailable', async () => {
  await expect(billing.loadProducts(['minutes_30'])).rejects.toMatchObject({
    code: 'store_unavailable',
  });
});

test('buy reports the store as unavailable', async () => {
  await expect(billing.buy('minutes_30')).rejects.toMatchObject({ code: 'store_unavailable' });
});

test('lists no unfinished purchase', async () => {
  expect(await billing.listUnfinishedPurchases()).toEqual([]);
});
