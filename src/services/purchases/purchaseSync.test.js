import { createErrorResponse } from '../../../test/createTestServer';
import { holdNextCall } from '../../../test/holdNextCall';
import { PACK } from '../../../test/purchases/createPurchaseServer';
import { launchPurchaseApp, MAX_POLL_DELAY_MS } from '../../../test/purchases/launchPurchaseApp';
import { selectWaitingStatus } from './purchaseStatus';

let app;

beforeEach(async () => {
  app = await launchPurchaseApp();
});

async function expectOneCompletedPurchase({ billing, getBalanceSec, getPurchaseState }) {
  expect(getBalanceSec()).toBe(PACK.seconds);
  expect(getPurchaseState().purchases).toMatchObject([{ state: 'credited' }]);
  expect(selectWaitingStatus(getPurchaseState())).toBeNull();
  expect(await billing.listUnfinishedPurchases()).toEqual([]);
}

function dropNextResponse() {
  app.routes['POST /purchases'].mockImplementationOnce(async ({ body }) => {
    app.server.submitReceipt(body.receipt);
    throw new Error('fetch failed');
  });
}

describe('the next launch completes a purchase after a kill', () => {
  test('before the receipt is sent', async () => {
    await app.payAtStore();

    await expectOneCompletedPurchase(await launchPurchaseApp(app));
  });

  test('before the response arrives', async () => {
    dropNextResponse();
    await app.buyPack('paid');

    await expectOneCompletedPurchase(await launchPurchaseApp(app));
  });

  test('before the purchase is finished', async () => {
    jest.spyOn(app.billing, 'finishPurchase').mockRejectedValueOnce(new Error('process ended'));
    await app.buyPack('paid');

    await expectOneCompletedPurchase(await launchPurchaseApp(app));
  });
});

describe('the open app completes a purchase without the socket after', () => {
  test.each([
    ['a network failure', () => Promise.reject(new Error('fetch failed'))],
    ['status 500', async () => createErrorResponse(500, 'internal_error')],
    ['status 429', async () => createErrorResponse(429, 'rate_limited')],
    ['store_not_configured', async () => createErrorResponse(422, 'store_not_configured')],
    ["a proxy's error page", async () => new Response('<html>', { status: 502 })],
  ])('%s', async (_name, failRequest) => {
    app.routes['POST /purchases'].mockImplementationOnce(failRequest);
    await app.buyPack('paid');

    await jest.advanceTimersByTimeAsync(MAX_POLL_DELAY_MS);

    await expectOneCompletedPurchase(app);
  });

  test.each(['listUnfinishedPurchases', 'finishPurchase'])('a failed %s', async (method) => {
    jest.spyOn(app.billing, method).mockRejectedValueOnce(new Error('store disconnected'));
    await app.buyPack('paid');

    await jest.advanceTimersByTimeAsync(MAX_POLL_DELAY_MS);

    await expectOneCompletedPurchase(app);
  });

  test('a lost response for a transaction that the server then consumes', async () => {
    dropNextResponse();
    await app.buyPack('paid');
    const [{ receipt }] = await app.billing.listUnfinishedPurchases();
    await app.billing.finishPurchase(receipt);

    await jest.advanceTimersByTimeAsync(MAX_POLL_DELAY_MS);

    await expectOneCompletedPurchase(app);
  });
});

test('shows a payment as unconfirmed while the server is unreachable', async () => {
  app.routes['POST /purchases'].mockRejectedValue(new Error('fetch failed'));

  await app.buyPack('paid');

  expect(selectWaitingStatus(app.getPurchaseState())).toBe('unconfirmed');
});

test('does not announce a credit again when it repeats a submission', async () => {
  jest.spyOn(app.billing, 'finishPurchase').mockRejectedValueOnce(new Error('process ended'));
  await app.buyPack('paid');

  const relaunchedApp = await launchPurchaseApp(app);

  expect(relaunchedApp.getToast()).toBeNull();
});

test('submits a receipt once when syncs overlap', async () => {
  await app.payAtStore();
  const heldRequest = holdNextCall(app.routes['POST /purchases']);
  app.purchases.syncPurchases();
  await jest.advanceTimersByTimeAsync(0);

  const secondSync = app.purchases.syncPurchases();
  heldRequest.release();
  await secondSync;

  expect(app.routes['POST /purchases']).toHaveBeenCalledTimes(1);
});

test('credits one receipt while another fails', async () => {
  await app.payAtStore();
  await app.payAtStore();
  app.routes['POST /purchases'].mockRejectedValueOnce(new Error('fetch failed'));

  await app.purchases.syncPurchases();

  expect(app.getBalanceSec()).toBe(PACK.seconds);
});

test('completes a purchase when the database cannot be written', async () => {
  const connection = await app.adapters.openDatabase();
  jest.spyOn(connection, 'runAsync').mockRejectedValue(new Error('database or disk is full'));

  await app.buyPack('paid');

  await expectOneCompletedPurchase(app);
});

test('stops polling once everything is settled', async () => {
  await app.buyPack('paid');
  const listUnfinishedPurchases = jest.spyOn(app.billing, 'listUnfinishedPurchases');

  await jest.advanceTimersByTimeAsync(MAX_POLL_DELAY_MS);

  expect(listUnfinishedPurchases).not.toHaveBeenCalled();
});

test('does not poll in the background', async () => {
  await app.buyPack('pending');
  app.adapters.appState.emit('background');

  await jest.advanceTimersByTimeAsync(MAX_POLL_DELAY_MS);

  expect(app.routes['GET /purchases/{id}']).not.toHaveBeenCalled();
});
