import dayjs from 'dayjs';

import { createErrorResponse } from '../../../test/createTestServer';
import { PACK } from '../../../test/purchases/createPurchaseServer';
import { launchPurchaseApp, MAX_POLL_DELAY_MS } from '../../../test/purchases/launchPurchaseApp';
import { selectWaitingStatus } from './purchaseStatus';

let app;

beforeEach(async () => {
  app = await launchPurchaseApp();
});

describe('a pending purchase', () => {
  beforeEach(() => app.buyPack('pending'));

  test.each(['pending', 'paid', 'failed'])('is not finished in the state %s', async (state) => {
    app.server.settleNewestPurchase(state);

    await app.purchases.syncPurchases();

    expect(await app.billing.listUnfinishedPurchases()).toHaveLength(1);
  });

  test('is polled until the server credits it', async () => {
    await jest.advanceTimersByTimeAsync(10 * MAX_POLL_DELAY_MS);
    app.server.settleNewestPurchase('credited');

    await jest.advanceTimersByTimeAsync(MAX_POLL_DELAY_MS);

    expect(app.getBalanceSec()).toBe(PACK.seconds);
  });

  test('is checked at launch although the store no longer lists it', async () => {
    app.server.settleNewestPurchase('credited');
    jest.spyOn(app.billing, 'listUnfinishedPurchases').mockResolvedValue([]);

    const relaunchedApp = await launchPurchaseApp(app);

    expect(relaunchedApp.getPurchaseState().purchases).toMatchObject([{ state: 'credited' }]);
  });

  test('reports its failure', async () => {
    app.server.settleNewestPurchase('failed');

    await app.purchases.syncPurchases();

    expect(app.getToast()).toEqual({ messageKey: 'purchases:toasts.failed', tone: 'error' });
  });

  test('does not report its failure again at the next launch', async () => {
    app.server.settleNewestPurchase('failed');
    await app.purchases.syncPurchases();

    const relaunchedApp = await launchPurchaseApp(app);

    expect(relaunchedApp.getToast()).toBeNull();
  });

  test('is dropped once a restore has moved it to another install', async () => {
    app.server.removePurchases();
    jest.spyOn(app.billing, 'listUnfinishedPurchases').mockResolvedValue([]);

    await app.purchases.syncPurchases();

    expect(app.getPurchaseState().purchases).toEqual([]);
  });
});

describe('a purchase that awaits approval', () => {
  beforeEach(() => app.buyPack('ask_to_buy'));

  test('is not sent to the server', () => {
    expect(app.routes['POST /purchases']).not.toHaveBeenCalled();
  });

  test('still shows after a relaunch', async () => {
    const relaunchedApp = await launchPurchaseApp(app);

    expect(selectWaitingStatus(relaunchedApp.getPurchaseState())).toBe('awaitingApproval');
  });

  test('is credited in the open app once approved', async () => {
    await app.billing.approvePendingPayments();

    await jest.advanceTimersByTimeAsync(MAX_POLL_DELAY_MS);

    expect(app.getBalanceSec()).toBe(PACK.seconds);
  });

  test('stops showing once approved', async () => {
    await app.billing.approvePendingPayments();

    await jest.advanceTimersByTimeAsync(MAX_POLL_DELAY_MS);

    expect(selectWaitingStatus(app.getPurchaseState())).toBeNull();
  });

  test('stops showing after 24 hours', async () => {
    jest.setSystemTime(dayjs().add(24, 'hour').toDate());

    await app.purchases.syncPurchases();

    expect(selectWaitingStatus(app.getPurchaseState())).toBeNull();
  });
});

describe('a refused receipt', () => {
  beforeEach(async () => {
    app.routes['POST /purchases'].mockImplementation(async () =>
      createErrorResponse(422, 'invalid_receipt'),
    );
    await app.payAtStore();
    await app.purchases.syncPurchases();
  });

  test("shows the server's reason", () => {
    expect(app.getToast()).toEqual({ messageKey: 'errors.invalid_receipt', tone: 'error' });
  });

  test('shows no error at the next launch', async () => {
    const relaunchedApp = await launchPurchaseApp(app);

    expect(relaunchedApp.getToast()).toBeNull();
    expect(relaunchedApp.getPurchaseState().failureCode).toBeNull();
  });

  test('is not finished', async () => {
    expect(await app.billing.listUnfinishedPurchases()).toHaveLength(1);
  });

  test('is not submitted again in the same launch', async () => {
    await app.purchases.syncPurchases();

    expect(app.routes['POST /purchases']).toHaveBeenCalledTimes(1);
  });

  test('is credited at a later launch if the server then accepts it', async () => {
    app.routes['POST /purchases'].mockImplementation(async ({ body }) =>
      app.server.submitReceipt(body.receipt),
    );

    const relaunchedApp = await launchPurchaseApp(app);

    expect(relaunchedApp.getBalanceSec()).toBe(PACK.seconds);
  });
});

describe('a receipt that is credited to another install', () => {
  beforeEach(async () => {
    app.routes['POST /purchases'].mockImplementation(async () =>
      createErrorResponse(409, 'receipt_already_used'),
    );
    await app.payAtStore();
  });

  test("shows the server's reason", async () => {
    await app.purchases.syncPurchases();

    expect(app.getToast()).toEqual({ messageKey: 'errors.receipt_already_used', tone: 'error' });
  });

  test('is finished', async () => {
    await app.purchases.syncPurchases();

    expect(await app.billing.listUnfinishedPurchases()).toEqual([]);
  });

  test('is finished by the next poll after finishPurchase fails', async () => {
    jest.spyOn(app.billing, 'finishPurchase').mockRejectedValueOnce(new Error('disconnected'));
    await app.purchases.syncPurchases();

    await jest.advanceTimersByTimeAsync(MAX_POLL_DELAY_MS);

    expect(await app.billing.listUnfinishedPurchases()).toEqual([]);
  });
});
