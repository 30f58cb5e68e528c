import { PACK } from '../../../test/purchases/createPurchaseServer';
import { launchPurchaseApp } from '../../../test/purchases/launchPurchaseApp';

let app;
let socket;

beforeEach(async () => {
  app = await launchPurchaseApp();
  socket = app.adapters.openSocket.mock.results[0].value;
});

test('applies a balance event', () => {
  socket.emitMessage({ type: 'balance', balance: { balanceSec: 45, balanceVersion: 7 } });

  expect(app.getBalanceSec()).toBe(45);
});

test('finishes a pending purchase on its event, before the next poll', async () => {
  await app.buyPack('pending');
  app.server.settleNewestPurchase('credited');
  const [purchase] = app.getPurchaseState().purchases;

  socket.emitMessage({ type: 'purchase', purchase: { ...purchase, state: 'credited' } });
  await jest.advanceTimersByTimeAsync(0);

  expect(await app.billing.listUnfinishedPurchases()).toEqual([]);
});

test('fetches a balance change that preceded the socket', async () => {
  app.server.submitReceipt('fake:minutes_30:earlier:paid');

  socket.emitOpen();
  await jest.advanceTimersByTimeAsync(0);

  expect(app.getBalanceSec()).toBe(PACK.seconds);
});

test('closes the socket in the background', () => {
  app.adapters.appState.emit('background');

  expect(socket.close).toHaveBeenCalledTimes(1);
});
