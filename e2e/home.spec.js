import { expect, test } from './support/fixtures';
import { getButton, openHome, selectLanguage } from './support/homeActions';

const BRAND_GREEN = 'rgb(0, 66, 37)';

test('acceptance 1: Not now on a fresh install leaves Start disabled', async ({ page, phone }) => {
  await phone.launchApp();
  await expect(page.getByText('Speech goes to the cloud')).toBeVisible();

  await getButton(page, 'Not now').click();

  await expect(getButton(page, 'Start')).toBeDisabled();
  await expect(page.getByText('Consent needed')).toBeVisible();
});

test('acceptance 2: equal languages disable Start', async ({ page, phone }) => {
  await openHome(phone, { balanceSec: 600 });

  await selectLanguage(page, 'They speak', 'en');

  await expect(getButton(page, 'Start')).toBeDisabled();
  await expect(page.getByText('Choose two different languages')).toBeVisible();
});

test.describe('with the microphone denied', () => {
  test.use({ permissions: [] });

  test('acceptance 3: Start offers the settings and opens no conversation', async ({
    page,
    phone,
  }) => {
    await openHome(phone);

    await getButton(page, 'Start').click();

    await expect(getButton(page, 'Open settings')).toBeVisible();
    await expect(page.getByTestId('owner-pane')).toHaveCount(0);
  });
});

test('acceptance 9: a zero balance disables Start and highlights Buy time', async ({
  page,
  phone,
}) => {
  await openHome(phone, { balanceSec: 0 });

  await expect(getButton(page, 'Start')).toBeDisabled();
  await expect(page.getByText('No time left')).toBeVisible();
  await expect(getButton(page, 'Buy time')).toHaveCSS('background-color', BRAND_GREEN);
});

test('the consent reason leads to its remedy', async ({ page, phone }) => {
  await phone.launchApp();
  await getButton(page, 'Not now').click();

  await page.getByText('Consent needed').click();
  await getButton(page, 'Agree').click();

  await expect(getButton(page, 'Start')).toBeEnabled();
});

test('going offline disables Start', async ({ page, phone }) => {
  await openHome(phone);

  await phone.setOffline(true);

  await expect(getButton(page, 'Start')).toBeDisabled();
  await expect(page.getByText('You’re offline')).toBeVisible();
});

test('the cached balance shows while the server is unreachable', async ({ page, phone }) => {
  await openHome(phone, { balanceSec: 125 });
  await page.route('**/account', (route) => route.abort());
  await page.routeWebSocket('**/events', (socket) => socket.close());

  await phone.relaunchApp();

  await expect(page.getByText('Can’t reach Twofold')).toBeVisible();
  await expect(page.getByTestId('home-balance')).toHaveText('2 min 5 s');
});

test('Swap exchanges the two languages', async ({ page, phone }) => {
  await openHome(phone);

  await getButton(page, 'Swap languages').click();

  await expect(getButton(page, 'You speak: Spanish')).toBeVisible();
  await expect(getButton(page, 'They speak: English')).toBeVisible();
});

test('the picker finds a native name typed without accents', async ({ page, phone }) => {
  await openHome(phone);
  await getButton(page, 'They speak: Spanish').click();

  await page.getByRole('searchbox').fill('CESTINA ');

  await expect(page.getByTestId('cs')).toBeVisible();
  await expect(page.getByTestId('es')).toHaveCount(0);
});
