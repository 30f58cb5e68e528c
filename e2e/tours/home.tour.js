import { selectLanguage } from '../support/homeActions';
import { expect, test } from './tourFixtures';

// The dropdown library accepts no name for its dialog. Screen readers get another list instead.
const DROPDOWN_INSPECTION = { disabledRuleIds: ['aria-dialog-name'] };

test('Consent', async ({ page, phone, ui, inspectState }) => {
  await phone.launchApp();
  await expect(ui.getButton('consent.agree')).toBeVisible();
  await inspectState('consent-first-run');

  await ui.getButton('common.notNow').click();
  await expect(page.getByTestId('home-balance')).toBeVisible();
  await inspectState('home-consent-needed');

  await ui.getText('home.blockers.consent.reason').click();
  await expect(ui.getButton('consent.agree')).toBeVisible();
  await inspectState('consent-reopened');
});

test('Home', async ({ page, phone, account, ui, inspectState }) => {
  await ui.openHome({ balanceSec: 593 });
  await selectLanguage(page, ui.t('home.theySpeak'), 'ja');
  await inspectState('home-ready');

  await phone.setOffline(true);
  await expect(ui.getText('home.blockers.offline.reason')).toBeVisible();
  await inspectState('home-offline');
  await phone.setOffline(false);

  await account.setBalanceSec(42);
  await expect(ui.getText('home.lowBalance')).toBeVisible();
  await inspectState('home-low-balance');

  await account.setBalanceSec(0);
  await expect(ui.getText('home.blockers.balance.reason')).toBeVisible();
  await inspectState('home-zero-balance');

  await selectLanguage(page, ui.t('home.youSpeak'), 'ja');
  await inspectState('home-equal-languages');
});

test('Language picker', async ({ page, ui, inspectState }) => {
  await ui.openHome();
  await page.getByRole('button', { name: `${ui.t('home.theySpeak')}:` }).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await inspectState('picker', DROPDOWN_INSPECTION);

  await page.getByRole('searchbox').fill('port');
  await inspectState('picker-search', DROPDOWN_INSPECTION);

  await page.getByRole('searchbox').fill('Klingon');
  await inspectState('picker-no-match', DROPDOWN_INSPECTION);
});

test('Language picker with a screen reader', async ({ page, ui, inspectState }) => {
  await ui.openHome();
  await page.evaluate(() => localStorage.setItem('screenReader', 'on'));
  const field = page.getByRole('button', { name: `${ui.t('home.theySpeak')}:` });
  await field.click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await inspectState('picker-screen-reader');

  await page.getByRole('radio', { name: ui.t('languages.da') }).click();
  await expect(field).toContainText(ui.t('languages.da'));
});

test('Home without the server', async ({ page, phone, ui, inspectState }) => {
  const pendingRoutes = [];
  await page.routeWebSocket('**/events', (socket) => socket.close());
  await page.route('**/account', (route) => pendingRoutes.push(route));
  await phone.launchApp();
  await ui.getButton('consent.agree').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await inspectState('home-balance-loading');

  await page.route('**/account', (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await expect(ui.getText('home.blockers.serverUnreachable.reason')).toBeVisible();
  await inspectState('home-server-unreachable');
});

test.describe(() => {
  test.use({ permissions: [] });

  test('Microphone sheet', async ({ ui, inspectState }) => {
    await ui.openHome();
    await ui.getButton('home.start').click();
    await expect(ui.getText('microphone.title')).toBeVisible();
    await inspectState('home-microphone-sheet');
  });
});
