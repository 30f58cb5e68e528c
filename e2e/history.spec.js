import { openConversation } from './support/conversationActions';
import { expect, test } from './support/fixtures';
import {
  shiftClock,
  FIRST_SENTENCE,
  getHistoryRows,
  openHistoryFromSettings,
  openHistoryWithConversation,
  openSettingsFromHistory,
  saveConversation,
  SECOND_SENTENCE,
  swipeRowLeft,
} from './support/historyActions';
import { getButton, openHome } from './support/homeActions';

test('acceptance 11: with saving off, History is still empty after a conversation', async ({
  page,
  phone,
}) => {
  const { owner } = await openConversation(phone, { isSavingOn: false });
  await owner.speakSentence();
  await expect.poll(() => phone.listAudioFiles('cache')).toHaveLength(1);

  await getButton(page, 'End').click();
  await getButton(page, 'History').click();

  await expect(page.getByText('No saved conversations')).toBeVisible();
  await expect.poll(() => phone.listAudioFiles('cache')).toEqual([]);
  expect(await phone.listAudioFiles('document')).toEqual([]);
});

test('acceptance 12: a relaunch deletes a 2-day-old conversation and its audio', async ({
  page,
  phone,
}) => {
  await openHistoryWithConversation(phone);
  await openSettingsFromHistory(page);
  await page.getByRole('radio', { name: '1 day' }).click();
  await openHistoryFromSettings(page);
  await expect(page.getByText('Conversations are deleted after 1 day.')).toBeVisible();
  await shiftClock(page, 2);

  await phone.relaunchApp();
  await getButton(page, 'History').click();

  await expect(page.getByText('No saved conversations')).toBeVisible();
  await expect.poll(() => phone.listAudioFiles('document')).toEqual([]);
});

test('turns saving on from the empty History', async ({ page, phone }) => {
  await openHome(phone);
  await getButton(page, 'History').click();

  await getButton(page, 'Turn on saving').click();

  await expect(page.getByText('Saving is on.')).toBeVisible();
});

test('lists the finished turns of a conversation that an app kill interrupted', async ({
  page,
  phone,
}) => {
  const { owner } = await openConversation(phone, { isSavingOn: true });
  await owner.speakSentence();
  await expect.poll(() => phone.listAudioFiles('document')).toHaveLength(1);

  await phone.relaunchApp();
  await getButton(page, 'History').click();

  await expect(getHistoryRows(page)).toContainText(FIRST_SENTENCE.en);
  await expect(getHistoryRows(page)).toContainText('1 turn');
});

test.describe('with two conversations', () => {
  test.beforeEach(async ({ page, phone }) => {
    await openHistoryWithConversation(phone);
    await getButton(page, 'Back').click();
    await saveConversation(phone);
    await expect(getHistoryRows(page)).toHaveCount(2);
  });

  test('a search previews the sentence that matched', async ({ page }) => {
    await page.getByRole('searchbox').fill('DIEZ');

    await expect(getHistoryRows(page)).toHaveCount(1);
    await expect(page.getByText('El tren sale en diez minutos.', { exact: true })).toBeVisible();
  });

  test('a search without a match says so', async ({ page }) => {
    await page.getByRole('searchbox').fill('%');

    await expect(page.getByText('Nothing found')).toBeVisible();
  });

  test('swiping a row and tapping Delete removes only that conversation', async ({
    page,
    phone,
  }) => {
    await swipeRowLeft(getHistoryRows(page).filter({ hasText: SECOND_SENTENCE.en }));
    await getButton(page, 'Delete').click();

    await expect(getHistoryRows(page)).toHaveCount(1);
    await expect(getHistoryRows(page)).toContainText(FIRST_SENTENCE.en);
    await expect.poll(() => phone.listAudioFiles('document')).toHaveLength(1);
  });

  test('swiping a second row closes the first', async ({ page }) => {
    const firstRow = getHistoryRows(page).first();
    const expectedBox = await firstRow.boundingBox();
    await swipeRowLeft(firstRow);
    await expect(getButton(page, 'Delete')).toBeEnabled();

    await swipeRowLeft(getHistoryRows(page).last());

    await expect.poll(() => firstRow.boundingBox()).toEqual(expectedBox);
  });
});

test.describe('conversation detail', () => {
  test.beforeEach(({ phone }) => openHistoryWithConversation(phone));

  test('shows both texts and the charge while offline', async ({ page, phone }) => {
    const chargedSec = 600 - (await phone.account.getBalanceSec());
    await phone.setOffline(true);

    await getHistoryRows(page).click();

    const bubble = page.getByTestId('saved-turn');
    await expect(bubble).toContainText(FIRST_SENTENCE.en + FIRST_SENTENCE.es);
    await expect(bubble).toContainText(`You · ≈0:0${chargedSec}`);
  });

  test('replays a translation while offline', async ({ page, phone }) => {
    await phone.setOffline(true);
    await getHistoryRows(page).click();

    await getButton(page, 'Play translation').click();

    await expect.poll(phone.isPlaying).toBe(true);
  });

  test('stops the replay when the phone locks', async ({ page, phone }) => {
    await getHistoryRows(page).click();
    await getButton(page, 'Play translation').click();
    await expect.poll(phone.isPlaying).toBe(true);

    await phone.lockScreen();

    expect(await phone.isPlaying()).toBe(false);
  });

  test('copies both texts of a turn', async ({ page }) => {
    await getHistoryRows(page).click();

    await getButton(page, 'Copy').click();

    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe(`${FIRST_SENTENCE.en}\n${FIRST_SENTENCE.es}`);
  });

  test('shares the conversation as plain text', async ({ page }) => {
    // The browser's stand-in for the share sheet is an alert.
    const sharedText = page.waitForEvent('dialog').then(async (dialog) => {
      await dialog.dismiss();
      return dialog.message();
    });
    await getHistoryRows(page).click();

    await getButton(page, 'Share').click();

    expect(await sharedText).toContain(
      `English: ${FIRST_SENTENCE.en}\nSpanish: ${FIRST_SENTENCE.es}`,
    );
  });

  test('deletes the conversation after a confirmation', async ({ page, phone }) => {
    await getHistoryRows(page).click();

    await getButton(page, 'Delete').click();
    await getButton(page, 'Delete conversation').click();

    await expect(page.getByText('No saved conversations')).toBeVisible();
    await expect.poll(() => phone.listAudioFiles('document')).toEqual([]);
  });
});
