import { holdNextCall } from '../../../test/holdNextCall';
import { PACK } from '../../../test/purchases/createPurchaseServer';
import { launchPurchaseApp } from '../../../test/purchases/launchPurchaseApp';
import { selectFailureStatus, selectHasPurchase, selectWaitingStatus } from './purchaseStatus';

let app;

beforeEach(async () => {
  app = await launchPurchaseApp();
});

test('adds a paid pack to the balance', async () => {
  await app.buyPack('paid');

  expect(app.getBalanceSec()).toBe(PACK.seconds);
});

test('announces the credited minutes', async () => {
  await app.buyPack('paid');

  expect(app.getToast()).toMatchObject({
    messageKey: 'purchases:toasts.credited',
    values: { count: 30 },
  });
});

test('shows the confirming stage until the server answers', async () => {
  holdNextCall(app.routes['POST /purchases']);

  app.buyPack('paid');
  await jest.advanceTimersByTimeAsync(0);

  expect(app.getPurchaseState().checkout).toEqual({ packId: PACK.id, stage: 'confirming' });
});

test('ignores a second tap while a checkout is open', async () => {
  const buy = jest.spyOn(app.billing, 'buy');

  await Promise.all([app.buyPack('paid'), app.purchases.buyPack(PACK.id)]);

  expect(buy).toHaveBeenCalledTimes(1);
});

test('reports a cancellation as information', async () => {
  await app.buyPack('cancelled');

  expect(app.getToast()).toEqual({ messageKey: 'purchases:toasts.cancelled', tone: 'info' });
});

test('does not show a cancellation as a failure', async () => {
  await app.buyPack('cancelled');

  expect(selectFailureStatus(app.getPurchaseState())).toBeNull();
});

test('shows a declined payment as failed', async () => {
  await app.buyPack('declined');

  expect(selectFailureStatus(app.getPurchaseState())).toBe('failed');
});

test('does not show an unavailable store as a failed payment', async () => {
  await app.billing.setStorefront('unavailable');

  await app.purchases.buyPack(PACK.id);

  expect(selectFailureStatus(app.getPurchaseState())).toBeNull();
});

test('clears a failure when the next checkout starts', async () => {
  await app.buyPack('declined');

  await app.buyPack('cancelled');

  expect(selectFailureStatus(app.getPurchaseState())).toBeNull();
});

test("dismisses an earlier checkout's toast", async () => {
  await app.buyPack('paid');

  await app.buyPack('declined');

  expect(app.getToast()).toBeNull();
});

test.each([
  ['paid', null],
  ['pending', 'pending'],
  ['ask_to_buy', 'awaitingApproval'],
])('after a %s payment the waiting status is %s', async (outcome, expectedStatus) => {
  await app.buyPack(outcome);

  expect(selectWaitingStatus(app.getPurchaseState())).toBe(expectedStatus);
});

test.each([
  ['paid', true],
  ['pending', true],
  ['ask_to_buy', true],
  ['declined', false],
  ['cancelled', false],
])('a %s payment qualifies for the recovery code offer: %s', async (outcome, expected) => {
  await app.buyPack(outcome);

  expect(selectHasPurchase(app.getPurchaseState())).toBe(expected);
});
