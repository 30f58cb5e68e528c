import { randomUUID } from 'node:crypto';
import { getButton } from '../support/homeActions';
import { confirmPayment, setStorefront } from '../support/purchaseActions';
import { test as baseTest, expect } from './tourFixtures';

const test = baseTest.extend({
  /** Waits for the text under `purchases:<key>`, then inspects the state. */
  inspectWithText: ({ ui, inspectState }, provide) =>
    provide(async (stateName, key, values) => {
      await expect(ui.getText(`purchases:${key}`, values)).toBeVisible();
      await inspectState(stateName);
    }),

  buyTime: ({ page, ui }, provide) =>
    provide({
      async openScreen(storefront) {
        await ui.openHome({ balanceSec: 593 });
        await setStorefront(page, storefront);
        await ui.getButton('common.buyTime').click();
      },
      selectPack: (minutes) => ui.getText('purchases:buy.packMinutes', { minutes }).click(),
    }),
});

async function openSettingsRow(ui, rowName) {
  await ui.getButton('home.settings').click();
  await ui.getButton(`history:settings.${rowName}`).click();
}

test('Buy time, paying', async ({ page, buyTime, inspectWithText }) => {
  await buyTime.openScreen('EUR');
  await inspectWithText('buy-time-store-prices', 'buy.storePrices', { currency: 'EUR' });

  await buyTime.selectPack(30);
  await inspectWithText('buy-time-paying', 'buy.paying');

  await confirmPayment(page, 'Test card 0002');
  await inspectWithText('buy-time-failed', 'notices.failed.title');

  await buyTime.selectPack(30);
  await getButton(page, 'Cancel').click();
  await inspectWithText('buy-time-cancelled', 'toasts.cancelled');

  await buyTime.selectPack(30);
  const heldSubmission = new Promise((resolve) =>
    page.route('**/purchases', resolve, { times: 1 }),
  );
  await confirmPayment(page);
  await inspectWithText('buy-time-confirming', 'buy.confirming');

  await (await heldSubmission).continue();
  await inspectWithText('buy-time-credited', 'toasts.credited', { count: 30 });
});

test('Buy time, waiting', async ({ page, phone, buyTime, inspectWithText }) => {
  await buyTime.openScreen('JPY');
  await buyTime.selectPack(120);
  await confirmPayment(page, 'Ask to Buy');
  await inspectWithText('buy-time-awaiting-approval', 'notices.awaitingApproval.title');

  await buyTime.selectPack(30);
  await phone.setOffline(true);
  await confirmPayment(page, 'Slow test card');
  await inspectWithText('buy-time-unconfirmed', 'notices.unconfirmed.title');

  await phone.setOffline(false);
  await inspectWithText('buy-time-pending', 'notices.pending.title');
});

test('Buy time, without prices', async ({ page, phone, ui, buyTime, inspectWithText }) => {
  const heldRequest = new Promise((resolve) => page.route('**/packs', resolve));
  await buyTime.openScreen('no_prices');
  const heldRoute = await heldRequest;
  await inspectWithText('buy-time-loading', 'buy.terms');

  await page.route('**/packs', (route) => route.abort());
  await heldRoute.abort();
  await inspectWithText('buy-time-server-unreachable', 'notices.serverUnreachable.title');

  await page.unroute('**/packs');
  await ui.getButton('common.tryAgain').click();
  await inspectWithText('buy-time-fallback-prices', 'buy.fallbackPrices', { currency: 'USD' });

  await phone.setOffline(true);
  await inspectWithText('buy-time-offline', 'notices.offline.title');
});

test('Buy time, without a store', async ({ buyTime, inspectWithText }) => {
  await buyTime.openScreen('unavailable');
  await inspectWithText('buy-time-store-unavailable', 'notices.storeUnavailable.title');
});

test('Purchase history', async ({ page, phone, account, ui, inspectWithText }) => {
  await ui.openHome();
  await openSettingsRow(ui, 'purchaseHistory');
  await inspectWithText('purchase-history-empty', 'history.emptyTitle');

  const packs = await account.requestRoute('GET', '/packs');
  const purchases = ['pending', 'paid', 'credited', 'failed'].map((state, index) => {
    const { id: packId, seconds, priceMinor: amountMinor, currency } = packs[index % packs.length];
    const createdAt = `2026-11-${28 - 5 * index}T14:32:00Z`;
    return { id: randomUUID(), packId, seconds, amountMinor, currency, state, createdAt };
  });
  await page.route('**/purchases', (route) => route.fulfill({ json: purchases }));
  await page.route('**/purchases/*', (route) => route.abort());
  await ui.getButton('common.back').click();
  await ui.getButton('history:settings.purchaseHistory').click();
  await inspectWithText('purchase-history', 'history.states.failed');

  await phone.setOffline(true);
  await inspectWithText('purchase-history-offline', 'history.stale');
});

test('Recovery code and Restore', async ({ page, phone, ui, inspectState, inspectWithText }) => {
  await ui.openHome();
  await phone.setOffline(true);
  await openSettingsRow(ui, 'recoveryCode');
  await inspectWithText('recovery-code-offline', 'recovery.errorTitle');

  await phone.setOffline(false);
  await expect(page.getByTestId('recovery-code')).toBeVisible();
  await inspectState('recovery-code');

  await ui.getButton('purchases:recovery.restore').click();
  await inspectWithText('restore', 'restore.fieldHint');

  await page.getByRole('textbox').fill('4H8R-T2WC-0K1M-9XQ7-BD5Z');
  await page.keyboard.press('Enter');
  await expect(ui.getText('errors.invalid_recovery_code')).toBeVisible();
  await inspectState('restore-wrong-code');
});
