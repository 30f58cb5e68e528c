import { overrideTurnResult } from '../support/conversationActions';
import { expect, test } from './tourFixtures';

test('A failed start', async ({ page, phone, ui, inspectState }) => {
  await page.route('**/*.wasm', (route) => route.abort());
  await phone.launchApp();
  await expect(ui.getText('startup.title')).toBeVisible();
  await inspectState('app-startup-failure');
});

test('A render error', async ({ page, ui, inspectState }) => {
  const { owner } = await ui.openConversation({ langB: 'ja' });
  await overrideTurnResult(page, { sourceText: { isRenderable: false } });
  await owner.talkButton.click();
  await expect(ui.getText('crash.title')).toBeVisible();
  await inspectState('app-error-boundary');

  await ui.getButton('crash.restart').click();
  await expect(ui.getButton('home.start')).toBeEnabled();
});
