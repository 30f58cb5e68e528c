import { openConversation } from './support/conversationActions';
import { expect, test } from './support/fixtures';
import { getButton, openHome, selectLanguage } from './support/homeActions';
import {
  buyPack,
  getNotice,
  getPackButton,
  openBuyTime,
  openSettingsScreen,
  setStorefront,
  waitForSubmission,
} from './support/purchaseActions';

const getBalance = (page) => page.getByTestId('buy-time-balance');

/** Buys 30 minutes with the slow test card, and resolves with the pending receipt. */
async function buyPendingPack(page) {
  const submission = waitForSubmission(page);
  await buyPack(page, 30, 'Slow test card');
  await expect(getNotice(page, 'Payment pending')).toBeVisible();
  return (await submission).receipt;
}

test('acceptance 10: a 30-minute pack adds 1800 s, and a repeated confirmation adds nothing', async ({
  phone,
  page,
  account,
}) => {
  await openBuyTime(phone, { balanceSec: 600 });
  const submission = waitForSubmission(page);

  await buyPack(page, 30);
  await expect(page.getByTestId('toast')).toContainText('30 minutes added');
  const repeatedResult = await account.requestRoute('POST', '/purchases', await submission);

  expect(repeatedResult.state).toBe('credited');
  expect(await account.getBalanceSec()).toBe(2400);
  await expect(getBalance(page)).toContainText('40 min 0 s');
});

test('a sentence that ran out of time is translated by Retry after a purchase', async ({
  phone,
  page,
  microphone,
}) => {
  await microphone.selectAudio('english-long.wav');
  const { owner } = await openConversation(phone, { balanceSec: 6 });
  await owner.talkButton.click();

  await getButton(page.getByTestId('buy-time-prompt'), 'Buy time').click();
  await expect(page.getByTestId('wait-request').filter({ visible: true })).toHaveCount(1);
  await buyPack(page, 10);
  await expect(getBalance(page)).toContainText('10 min 6 s');
  await getButton(page, 'Close').click();
  await getButton(owner.root, 'Retry').click();

  await expect(owner.bubbles).toHaveCount(1);
  await expect(owner.failedBubble).toHaveCount(0);
});

test('a pending purchase that the job credits shows in the open app', async ({
  phone,
  page,
  account,
}) => {
  await openBuyTime(phone, { balanceSec: 0 });
  const receipt = await buyPendingPack(page);
  // The app can no longer submit the receipt, so only the job can credit it.
  await page.route('**/purchases', (route) => route.abort());

  await account.requestRoute('POST', '/dev/receipts/approve', { receipt });

  await expect(page.getByTestId('toast')).toContainText('30 minutes added');
  await expect(getBalance(page)).toContainText('30 min 0 s');
  await expect(getNotice(page, 'Payment pending')).toBeHidden();
});

test('a pending purchase completes without the socket', async ({ phone, page, account }) => {
  await page.routeWebSocket('**/events', (socket) => socket.close());
  await openBuyTime(phone, { balanceSec: 0 });
  const receipt = await buyPendingPack(page);

  await account.requestRoute('POST', '/dev/receipts/approve', { receipt });

  await expect(getBalance(page)).toContainText('30 min 0 s');
});

test('an approved Ask to Buy request is credited in the open app', async ({ phone, page }) => {
  await phone.launchApp({ balanceSec: 0, devPanel: 'visible' });
  await getButton(page, 'Agree').click();
  await getButton(page, 'Buy time').click();
  await buyPack(page, 30, 'Ask to Buy');
  await expect(getNotice(page, 'Waiting for approval')).toBeVisible();

  await getButton(page, 'Developer panel').click();
  await getButton(page, 'Approve').click();

  await expect(getBalance(page)).toContainText('30 min 0 s');
});

test('a balance change arrives over the socket', async ({ phone, page, account }) => {
  await openBuyTime(phone);
  await expect(getPackButton(page, 30)).toBeVisible();

  await account.setBalanceSec(95);

  await expect(getBalance(page)).toContainText('1 min 35 s');
});

for (const [stage, interceptRequest] of [
  ['before the server has the receipt', async () => {}],
  ['after the server has credited it', (route) => route.fetch()],
]) {
  test(`a reload straight after payment, ${stage}, credits once`, async ({
    phone,
    page,
    account,
  }) => {
    await openBuyTime(phone, { balanceSec: 0 });
    let hasIntercepted = false;
    await page.route('**/purchases', async (route) => {
      if (hasIntercepted || route.request().method() !== 'POST') return route.continue();
      await interceptRequest(route);
      hasIntercepted = true;
    });
    await buyPack(page, 30);
    await expect.poll(() => hasIntercepted).toBe(true);

    await phone.relaunchApp();

    await expect(page.getByTestId('toast')).toContainText('30 minutes added');
    await expect(page.getByTestId('home-balance')).toContainText('30 min 0 s');
    expect(await account.getBalanceSec()).toBe(1800);
  });
}

test('a payment made as the network drops is credited on reconnect', async ({ phone, page }) => {
  await openBuyTime(phone, { balanceSec: 0 });
  await getPackButton(page, 30).click();
  await phone.setOffline(true);
  await getButton(page, 'Pay').click();
  await expect(getNotice(page, 'Still confirming your purchase')).toBeVisible();

  await phone.setOffline(false);

  await expect(getBalance(page)).toContainText('30 min 0 s');
});

test('a declined card shows the failure and adds no time', async ({ phone, page, account }) => {
  await openBuyTime(phone, { balanceSec: 0 });

  await buyPack(page, 30, 'Test card 0002');

  await expect(getNotice(page, 'Payment didn’t go through')).toBeVisible();
  expect(await account.getBalanceSec()).toBe(0);
});

test('a pack shows its minutes for the chosen languages', async ({ phone, page }) => {
  await openHome(phone);
  await selectLanguage(page, 'They speak', 'ar');

  await getButton(page, 'Buy time').click();

  await expect(getPackButton(page, 30)).toContainText('About 23 min with your settings');
});

test("a pack shows the store's local price", async ({ phone, page }) => {
  await openHome(phone);
  await setStorefront(page, 'JPY');

  await getButton(page, 'Buy time').click();

  await expect(getPackButton(page, 120)).toContainText('¥2,200');
});

test('an unavailable store shows the support ID', async ({ phone, page, account }) => {
  await openHome(phone);
  await setStorefront(page, 'unavailable');
  const { supportId } = await account.requestRoute('GET', '/account');

  await getButton(page, 'Buy time').click();

  await expect(getNotice(page, 'The store isn’t available')).toContainText(supportId);
});

test('no pack can be bought offline', async ({ phone, page }) => {
  await openBuyTime(phone);
  await expect(getPackButton(page, 30)).toBeEnabled();

  await phone.setOffline(true);

  await expect(getPackButton(page, 30)).toBeDisabled();
});

test('purchase history is readable offline after a relaunch', async ({ phone, page }) => {
  await openBuyTime(phone);
  await buyPack(page, 30);
  await expect(page.getByTestId('toast')).toContainText('30 minutes added');
  await phone.relaunchApp();
  await expect(page.getByTestId('home-balance')).toBeVisible();
  await phone.setOffline(true);

  await openSettingsScreen(page, 'Purchase history');

  await expect(page.getByTestId('purchase-row')).toContainText(/30 minutes.*\$4\.99.*Added/);
});
