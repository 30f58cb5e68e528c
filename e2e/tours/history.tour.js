import { getHistoryRows, swipeRowLeft } from '../support/historyActions';
import { addConversation } from './historySteps';
import { expect, test } from './tourFixtures';

const CONVERSATIONS = [
  { langB: 'ar', ageDays: 4, speakers: ['owner', 'partner'], hasAudio: false },
  { langB: 'th', ageDays: 0, speakers: ['owner', 'partner'], hasAudio: false },
  { langB: 'ja', ageDays: 0, speakers: ['owner', 'partner', 'owner', 'partner'], hasAudio: true },
];

test('Empty History', async ({ ui, inspectState }) => {
  await ui.openHome();
  await ui.getButton('home.history').click();
  await expect(ui.getText('history:empty.savingOff')).toBeVisible();
  await inspectState('history-empty-saving-off');

  await ui.getButton('history:empty.turnOnSaving').click();
  await expect(ui.getText('history:empty.savingOn')).toBeVisible();
  await inspectState('history-empty-saving-on');
});

test('History and conversation detail', async ({ page, phone, ui, inspectState }) => {
  test.slow();
  const rows = getHistoryRows(page);
  const bubbles = page.getByTestId('saved-turn');
  await ui.openHome({ isSavingOn: true });
  for (const conversation of CONVERSATIONS) await addConversation({ phone, ui }, conversation);

  await ui.getButton('home.history').click();
  await expect(rows).toHaveCount(3);
  await inspectState('history-list');

  await swipeRowLeft(rows.nth(1));
  await ui.getButton('history:delete').click({ trial: true });
  await inspectState('history-swiped');

  await page.getByRole('searchbox').fill('14');
  await expect(rows).toHaveCount(2);
  await inspectState('history-search');

  await page.getByRole('searchbox').fill('Osaka');
  await expect(ui.getText('history:noMatch.title')).toBeVisible();
  await inspectState('history-no-match');

  await ui.getButton('common.clearSearch').click();
  await rows.last().click();
  await expect(bubbles).toHaveCount(2);
  await inspectState('detail-text-only');

  await ui.getButton('common.back').click();
  await rows.first().click();
  await expect(bubbles).toHaveCount(4);
  await inspectState('detail-with-audio');

  await ui.getButton('history:detail.replay').first().click();
  await inspectState('detail-playing');

  await ui.getButton('history:delete').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await inspectState('detail-delete-confirmation');
});
