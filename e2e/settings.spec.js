import { expect, test } from './support/fixtures';
import {
  shiftClock,
  getHistoryRows,
  openHistoryFromSettings,
  openHistoryWithConversation,
  openSettingsFromHistory,
} from './support/historyActions';
import { getButton, openHome } from './support/homeActions';

test.describe('with a conversation saved 2 days ago', () => {
  const getPeriod = (page, name) => page.getByRole('radio', { name });

  test.beforeEach(async ({ page, phone }) => {
    await openHistoryWithConversation(phone);
    await shiftClock(page, 2);
    await openSettingsFromHistory(page);
  });

  test('turning saving off keeps it', async ({ page }) => {
    await page.getByRole('switch', { name: 'Save conversations' }).click();
    await openHistoryFromSettings(page);

    await expect(page.getByText('Saving is off')).toBeVisible();
    await expect(getHistoryRows(page)).toHaveCount(1);
  });

  test('a period that deletes nothing applies without a confirmation', async ({ page }) => {
    await getPeriod(page, '7 days').click();

    await expect(getPeriod(page, '7 days')).toBeChecked();
  });

  test('a shorter period deletes it after a confirmation with the count', async ({ page }) => {
    await getPeriod(page, '1 day').click();
    await getButton(page, 'Delete 1 conversation').click();
    await openHistoryFromSettings(page);

    await expect(page.getByText('No saved conversations')).toBeVisible();
  });

  test('cancelling a shorter period keeps the current one', async ({ page }) => {
    await getPeriod(page, '1 day').click();
    await getButton(page, 'Cancel').click();

    await expect(getPeriod(page, 'Never')).toBeChecked();
  });

  test('Delete all history deletes it after a confirmation', async ({ page, phone }) => {
    await getButton(page, 'Delete all history').click();
    await getButton(page, 'Delete all').click();
    await openHistoryFromSettings(page);

    await expect(page.getByText('No saved conversations')).toBeVisible();
    await expect.poll(() => phone.listAudioFiles('document')).toEqual([]);
  });

  test('cancelling Delete all history keeps it', async ({ page }) => {
    await getButton(page, 'Delete all history').click();
    await getButton(page, 'Cancel').click();
    await openHistoryFromSettings(page);

    await expect(getHistoryRows(page)).toHaveCount(1);
  });
});

test.describe('on a fresh install', () => {
  test.beforeEach(async ({ page, phone }) => {
    await openHome(phone);
    await getButton(page, 'Settings').click();
  });

  test('withdrawing consent disables Start', async ({ page }) => {
    await getButton(page, 'Withdraw consent').click();
    await getButton(page, 'Withdraw').click();
    await getButton(page, 'Close').click();

    await expect(getButton(page, 'Start')).toBeDisabled();
    await expect(page.getByText('Consent needed')).toBeVisible();
  });

  test('cancelling the withdrawal keeps Start enabled', async ({ page }) => {
    await getButton(page, 'Withdraw consent').click();
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Close').click();

    await expect(getButton(page, 'Start')).toBeEnabled();
  });

  test('consent can be given again', async ({ page }) => {
    await getButton(page, 'Withdraw consent').click();
    await getButton(page, 'Withdraw').click();

    await getButton(page, 'Give consent').click();
    await getButton(page, 'Agree').click();

    await expect(getButton(page, 'Withdraw consent')).toBeVisible();
  });

  test('copies the support ID', async ({ page, account }) => {
    const { supportId } = await account.requestRoute('GET', '/account');

    await getButton(page, `Copy support ID ${supportId}`).click();

    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(supportId);
  });

  test('lists 29 languages', async ({ page }) => {
    await getButton(page, 'Languages, 29').click();

    await expect(page.getByTestId('language-row')).toHaveCount(29);
  });

  test('marks the language without voice output', async ({ page }) => {
    await getButton(page, 'Languages, 29').click();

    const textOnlyRows = page.getByTestId('language-row').filter({ hasText: 'Text only' });
    await expect(textOnlyRows).toHaveText([/Bengali/]);
  });
});
