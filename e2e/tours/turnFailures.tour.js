import { getButton } from '../support/homeActions';
import { expect, test } from './tourFixtures';

test('Provider failures', async ({ account, ui, inspectState }) => {
  const { owner, partner } = await ui.openConversation({ langB: 'es' });
  await account.setFaultMode('synthesis_failure');
  await owner.speakSentence();
  await expect(owner.bubbles).toContainText(ui.t('pane:bubble.audioUnavailable'));
  await inspectState('conversation-audio-unavailable');

  await account.setFaultMode('refusal');
  await partner.talkButton.click();
  await expect(partner.failedBubble).toBeVisible();
  await inspectState('conversation-failed-refusal');

  await account.setFaultMode('timeout');
  await owner.talkButton.click();
  await expect(owner.failedBubble).toBeVisible();
  await inspectState('conversation-failed-timeout');
});

test('Nothing heard, then offline', async ({ phone, microphone, ui, inspectState }) => {
  const { owner, partner } = await ui.openConversation({ langB: 'ja' });
  for (const pane of [owner, partner]) await pane.speakSentence();
  await microphone.selectAudio('quiet.wav');
  await owner.talkButton.click();
  await expect(ui.getText('pane:notice.nothingHeard')).toBeVisible();
  await inspectState('conversation-nothing-heard');

  await microphone.selectAudio('english-short.wav');
  await owner.talkButton.click();
  await phone.setOffline(true);
  await expect(owner.failedBubble).toBeVisible();
  await inspectState('conversation-offline');
});

test('Running out of time', async ({ account, microphone, ui, inspectState }) => {
  const { owner } = await ui.openConversation({ langB: 'ja', balanceSec: 6 });
  await inspectState('conversation-low-balance');

  await microphone.selectAudio('english-long.wav');
  await owner.talkButton.click();
  await expect(ui.getText('pane:notice.balanceCap')).toBeVisible();
  await inspectState('conversation-cap-warning');

  await expect(owner.root.getByTestId('buy-time-prompt')).toBeVisible();
  await inspectState('conversation-buy-time-prompt');

  await ui.getButton('pane:buyPrompt.buy').click();
  await inspectState('buy-time-during-conversation');

  await ui.getButton('common.close').click();
  await inspectState('conversation-failed-balance');

  await account.setBalanceSec(600);
  await expect(ui.getText('pane:notice.lowBalance')).toHaveCount(0);
  await getButton(owner.root, ui.t('pane:failure.retry')).click();
  await expect(owner.bubbles).toContainText(ui.t('pane:bubble.cutOff'));
  await inspectState('conversation-cut-off');
});
