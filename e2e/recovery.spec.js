import { createPhone } from './support/createPhone';
import { test as baseTest, expect } from './support/fixtures';
import { getButton, openHome } from './support/homeActions';
import { buyPack, openBuyTime, openSettingsScreen } from './support/purchaseActions';
import { scaleText } from './tours/scaleText';

const test = baseTest.extend({
  thirdPhone: async ({ browser, request, safeAreaInsets }, provide) => {
    const page = await browser.newPage();
    await provide(await createPhone({ page, request, safeAreaInsets }));
    await page.close();
  },
});

const UNKNOWN_CODE = 'AAAA-BBBB-CCCC-DDDD-EEEE';

const getCodeField = (page) => page.getByRole('textbox', { name: 'Recovery code' });

async function buyTimeAndCopyCode(phone) {
  const { page } = phone;
  await openBuyTime(phone, { balanceSec: 0 });
  await buyPack(page, 30);
  await getButton(page, 'Save your recovery code').click();
  await getButton(page, 'Copy').click();
  await expect(page.getByTestId('toast')).toContainText('Copied');
  return page.evaluate(() => navigator.clipboard.readText());
}

async function restoreOnNewInstall(phone, input, { balanceSec = 0 } = {}) {
  await openHome(phone, { balanceSec });
  await openSettingsScreen(phone.page, 'Restore time');
  await getCodeField(phone.page).fill(input);
  await getButton(phone.page, 'Restore').click();
}

const expectRestoredBalance = ({ page }, duration) =>
  expect(page.getByTestId('toast')).toContainText(`Restored. You have ${duration}.`);

test('a balance moves to a new install by its recovery code, and on to a third', async ({
  phone,
  secondPhone,
  thirdPhone,
}) => {
  const recoveryCode = await buyTimeAndCopyCode(phone);

  await restoreOnNewInstall(secondPhone, recoveryCode, { balanceSec: 45 });
  await expectRestoredBalance(secondPhone, '30 min 45 s');
  await restoreOnNewInstall(thirdPhone, recoveryCode);
  await expectRestoredBalance(thirdPhone, '30 min 45 s');

  const phones = [phone, secondPhone, thirdPhone];
  const balancesSec = await Promise.all(phones.map(({ account }) => account.getBalanceSec()));
  expect(balancesSec).toEqual([0, 0, 1845]);
});

test('a code typed in lower case, with spaces and O for 0, is accepted', async ({
  phone,
  secondPhone,
}) => {
  const recoveryCode = await buyTimeAndCopyCode(phone);
  const input = recoveryCode.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o');

  await restoreOnNewInstall(secondPhone, input);

  await expectRestoredBalance(secondPhone, '30 min 0 s');
});

test('the old phone gets a new code once its code has moved', async ({
  phone,
  page,
  secondPhone,
}) => {
  const recoveryCode = await buyTimeAndCopyCode(phone);
  await restoreOnNewInstall(secondPhone, recoveryCode);
  await expectRestoredBalance(secondPhone, '30 min 0 s');

  await phone.relaunchApp();
  await openSettingsScreen(page, 'Recovery code');

  await expect(page.getByTestId('recovery-code')).toHaveText(/^[0-9A-Z]{20}$/);
  await expect(page.getByTestId('recovery-code')).not.toHaveText(recoveryCode.replaceAll('-', ''));
});

test('the old phone offers a code again when it buys time after its code has moved', async ({
  phone,
  page,
  secondPhone,
}) => {
  await restoreOnNewInstall(secondPhone, await buyTimeAndCopyCode(phone));
  await expectRestoredBalance(secondPhone, '30 min 0 s');
  await phone.relaunchApp();

  await getButton(page, 'Buy time').click();
  await buyPack(page, 10);
  await expect(page.getByTestId('toast')).toContainText('10 minutes added');

  await expect(getButton(page, 'Save your recovery code')).toBeVisible();
});

test('the recovery code is offered after a pending purchase', async ({ phone, page }) => {
  await openBuyTime(phone);

  await buyPack(page, 10, 'Slow test card');

  await expect(getButton(page, 'Save your recovery code')).toBeVisible();
});

test('a wrong code stays in the field with its error', async ({ phone, page }) => {
  await restoreOnNewInstall(phone, UNKNOWN_CODE);

  await expect(page.getByText('That code isn’t right.')).toBeVisible();
  await expect(getCodeField(page)).toHaveValue(UNKNOWN_CODE);
});

test('a partly typed code is kept when Restore is closed', async ({ phone, page }) => {
  await openHome(phone);
  await openSettingsScreen(page, 'Restore time');
  await getCodeField(page).fill('AAAA-BB');

  await getButton(page, 'Back').click();
  await getButton(page, 'Restore time').click();

  await expect(getCodeField(page)).toHaveValue('AAAA-BB');
});

test('the whole code is visible in the field at 200 % text', async ({ phone, page }) => {
  await page.addInitScript(scaleText, 2);
  await openHome(phone);
  await openSettingsScreen(page, 'Restore time');

  await getCodeField(page).fill(UNKNOWN_CODE);

  const overflow = await getCodeField(page).evaluate((field) => ({
    width: field.scrollWidth - field.clientWidth,
    height: field.scrollHeight - field.clientHeight,
  }));
  expect(overflow).toEqual({ width: 0, height: 0 });
});
