/** A store with no products and no purchases. */
export function createTestBilling() {
  return {
    platform: 'app_store',
    loadProducts: jest.fn(async () => []),
    buy: jest.fn(),
    listUnfinishedPurchases: jest.fn(async () => []),
    finishPurchase: jest.fn(async () => {}),
  };
}
