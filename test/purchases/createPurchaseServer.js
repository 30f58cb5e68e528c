import { randomUUID } from 'node:crypto';

import { createErrorResponse, createTestServer } from '../createTestServer';

export const PACK = { id: 'minutes_30', seconds: 1800, priceMinor: 499, currency: 'USD' };

/** The scripted server with an empty account that credits each of the fake's receipts once. */
export function createPurchaseServer() {
  const purchasesByReceipt = new Map();
  const balance = { balanceSec: 0, balanceVersion: 0 };
  const listPurchases = () => [...purchasesByReceipt.values()].reverse();

  function settlePurchase(purchase, state) {
    purchase.state = state;
    if (state !== 'credited') return;
    balance.balanceSec += purchase.seconds;
    balance.balanceVersion += 1;
  }

  function submitReceipt(receipt) {
    if (!purchasesByReceipt.has(receipt)) {
      const purchase = {
        id: randomUUID(),
        packId: PACK.id,
        seconds: PACK.seconds,
        amountMinor: PACK.priceMinor,
        currency: PACK.currency,
        createdAt: new Date().toISOString(),
      };
      settlePurchase(purchase, receipt.endsWith(':paid') ? 'credited' : 'pending');
      purchasesByReceipt.set(receipt, purchase);
    }
    return { ...purchasesByReceipt.get(receipt), ...balance };
  }

  const routes = Object.assign(createTestServer(), {
    'GET /account': jest.fn(async () => ({ ...balance, supportId: '4H8R-T2WC' })),
    'GET /packs': jest.fn(async () => [PACK]),
    'GET /purchases': jest.fn(async () => listPurchases()),
    'GET /purchases/{id}': jest.fn(
      async ({ id }) =>
        listPurchases().find((purchase) => purchase.id === id) ??
        createErrorResponse(404, 'not_found'),
    ),
    'POST /purchases': jest.fn(async ({ body }) => submitReceipt(body.receipt)),
  });

  return {
    routes,
    submitReceipt,
    /** Does what the server's job does once the store has answered. */
    settleNewestPurchase: (state) => settlePurchase(listPurchases()[0], state),
    /** Does to the purchases what a restore on another phone does. */
    removePurchases: () => purchasesByReceipt.clear(),
  };
}
