import { holdNextCall } from '../../../test/holdNextCall';
import { PACK } from '../../../test/purchases/createPurchaseServer';
import { launchPurchaseApp, MAX_POLL_DELAY_MS } from '../../../test/purchases/launchPurchaseApp';

let app;

beforeEach(async () => {
  app = await launchPurchaseApp();
});

const refreshHistory = () => app.fetchQuery(app.purchases.historyQuery);

test('lists cached purchases newest first without the server', async () => {
  await app.buyPack('paid');
  jest.advanceTimersByTime(1000);
  await app.buyPack('pending');
  app.routes['POST /purchases'].mockRejectedValue(new Error('fetch failed'));
  app.routes['GET /purchases/{id}'].mockRejectedValue(new Error('fetch failed'));

  const relaunchedApp = await launchPurchaseApp(app);

  expect(relaunchedApp.getPurchaseState().purchases).toMatchObject([
    { state: 'pending' },
    { state: 'credited' },
  ]);
});

test('adds an earlier purchase', async () => {
  const { id } = app.server.submitReceipt('fake:minutes_30:earlier:paid');

  await refreshHistory();

  expect(app.getPurchaseState().purchases).toMatchObject([{ id }]);
});

test('does not announce an earlier purchase', async () => {
  app.server.submitReceipt('fake:minutes_30:earlier:paid');

  await refreshHistory();

  expect(app.getToast()).toBeNull();
});

test('removes purchases that moved to another install', async () => {
  await app.buyPack('paid');
  app.server.removePurchases();

  await refreshHistory();

  expect(app.getPurchaseState().purchases).toEqual([]);
});

test('keeps a purchase made while an older list is in transit', async () => {
  app.routes['GET /purchases'].mockResolvedValue([]);
  const heldRequest = holdNextCall(app.routes['GET /purchases']);
  const refresh = refreshHistory();
  await app.buyPack('paid');

  heldRequest.release();
  await refresh;

  expect(app.getPurchaseState().purchases).toHaveLength(1);
});

test('polls a pending purchase that a restore added until it is credited', async () => {
  app.server.submitReceipt('fake:minutes_30:restored:pending');
  await refreshHistory();

  app.server.settleNewestPurchase('credited');
  await jest.advanceTimersByTimeAsync(MAX_POLL_DELAY_MS);

  expect(app.getBalanceSec()).toBe(PACK.seconds);
});
