import { addConversation } from './historySteps';
import { expect, test } from './tourFixtures';

test('Settings', async ({ page, phone, ui, inspectState }) => {
  await ui.openHome({ isSavingOn: true });
  await addConversation({ phone, ui }, { langB: 'ja', ageDays: 2, hasAudio: false });
  await ui.getButton('home.settings').click();
  await expect(ui.getButton('history:settings.deleteAll')).toBeEnabled();
  await inspectState('settings');

  await page.getByRole('radio', { name: ui.t('history:settings.days', { count: 1 }) }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await inspectState('settings-auto-delete-confirmation');

  await ui.getButton('common.cancel').click();
  await ui.getButton('history:settings.deleteAll').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await inspectState('settings-delete-all-confirmation');
});

test('Withdrawing consent', async ({ page, ui, inspectState }) => {
  await ui.openHome();
  await ui.getButton('home.settings').click();
  await ui.getButton('history:settings.withdrawConsent').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await inspectState('settings-withdraw-confirmation');

  await ui.getButton('history:withdrawPrompt.confirm').click();
  await ui.getText('history:settings.supportId').scrollIntoViewIfNeeded();
  await inspectState('settings-consent-withdrawn');
});

test('Language list', async ({ page, ui, inspectState }) => {
  await ui.openHome();
  await ui.getButton('home.settings').click();
  await ui.getText('history:settings.languages').click();
  await expect(page.getByTestId('language-row').first()).toBeVisible();
  await inspectState('settings-languages');
});
