const PACK_ID = 'minutes_30';

/**
 * @typedef {object} BillingHarness
 * @property {() => import('../../src/device/unavailableBilling').Billing} launchBilling Each call
 *   is a new launch on the same phone.
 * @property {(billing: object, outcome: import('../../dev/billing/fakeBilling').PaymentOutcome) => Promise<void>} answerPaymentSheet
 * @property {(billing: object) => Promise<void>} approvePendingPayments
 */

/**
 * States what the app requires of any Billing that can sell.
 * @param {string} name
 * @param {() => BillingHarness} createHarness Called once per test.
 */
export function describeBillingContract(name, createHarness) {
  describe(`Billing contract: ${name}`, () => {
    let harness;
    let billing;

    beforeEach(() => {
      harness = createHarness();
      billing = harness.launchBilling();
    });

    async function buyWithOutcome(outcome) {
      const [result] = await Promise.all([
        billing.buy(PACK_ID),
        harness.answerPaymentSheet(billing, outcome),
      ]);
      return result;
    }

    test('names a platform that the server verifies', () => {
      expect(['app_store', 'play_store']).toContain(billing.platform);
    });

    test('prices a product in whole minor units of an ISO 4217 currency', async () => {
      const [product] = await billing.loadProducts([PACK_ID]);

      expect(product).toMatchObject({ id: PACK_ID, currency: expect.stringMatching(/^[A-Z]{3}$/) });
      expect(Number.isInteger(product.priceMinor)).toBe(true);
    });

    test('omits an unknown product', async () => {
      expect(await billing.loadProducts(['minutes_7'])).toEqual([]);
    });

    test('returns a receipt for a payment', async () => {
      expect(await buyWithOutcome('paid')).toEqual({ status: 'paid', receipt: expect.any(String) });
    });

    test('lists a payment as unfinished as soon as buy resolves', async () => {
      await buyWithOutcome('paid');

      expect(await billing.listUnfinishedPurchases()).toMatchObject([
        { packId: PACK_ID, transactionId: expect.any(String), receipt: expect.any(String) },
      ]);
    });

    test('keeps an unfinished purchase and its transactionId across launches', async () => {
      await buyWithOutcome('paid');
      const [{ transactionId }] = await billing.listUnfinishedPurchases();

      expect(await harness.launchBilling().listUnfinishedPurchases()).toMatchObject([
        { transactionId },
      ]);
    });

    test('gives a repeated purchase of one pack a new transactionId', async () => {
      await buyWithOutcome('paid');
      const [firstTransaction] = await billing.listUnfinishedPurchases();
      await billing.finishPurchase(firstTransaction.receipt);

      await buyWithOutcome('paid');

      const [secondTransaction] = await billing.listUnfinishedPurchases();
      expect(secondTransaction.transactionId).not.toBe(firstTransaction.transactionId);
    });

    test('never lists a finished purchase again', async () => {
      const { receipt } = await buyWithOutcome('paid');

      await billing.finishPurchase(receipt);

      expect(await harness.launchBilling().listUnfinishedPurchases()).toEqual([]);
    });

    test('accepts a repeated finishPurchase', async () => {
      const { receipt } = await buyWithOutcome('paid');
      await billing.finishPurchase(receipt);

      await expect(billing.finishPurchase(receipt)).resolves.toBeUndefined();
    });

    test('reports a cancellation as a result', async () => {
      expect(await buyWithOutcome('cancelled')).toEqual({ status: 'cancelled', receipt: null });
    });

    test('reports a declined payment as a rejection', async () => {
      await expect(buyWithOutcome('declined')).rejects.toThrow();
    });

    test.each(['cancelled', 'declined'])('lists no %s payment', async (outcome) => {
      await Promise.allSettled([buyWithOutcome(outcome)]);

      expect(await billing.listUnfinishedPurchases()).toEqual([]);
    });

    test.each(['pending', 'ask_to_buy'])('reports a %s payment as pending', async (outcome) => {
      expect(await buyWithOutcome(outcome)).toMatchObject({ status: 'pending' });
    });

    test.each(['pending', 'ask_to_buy'])('lists an approved %s payment once', async (outcome) => {
      await buyWithOutcome(outcome);

      await harness.approvePendingPayments(billing);

      expect(await billing.listUnfinishedPurchases()).toMatchObject([{ packId: PACK_ID }]);
    });
  });
}
