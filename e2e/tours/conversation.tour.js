import { overrideTurnResult } from '../support/conversationActions';
import { getButton } from '../support/homeActions';
import { expect, test } from './tourFixtures';

const LONG_TEXT =
  'Go down the stairs on your left and through the ticket gate, then follow the blue signs. '.repeat(
    9,
  );

/** Holds the matching requests until the returned function is called. */
async function holdRequests(page, urlPattern) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, (route) => released.then(() => route.continue()));
  return releaseRequests;
}

async function tiltPhone(phone, partner, pitchDegrees, expectedShare) {
  const expectedHeight = phone.page.viewportSize().height * expectedShare;
  await phone.setTilt(pitchDegrees);
  await expect
    .poll(async () => (await partner.root.boundingBox()).height)
    .toBeCloseTo(expectedHeight, 0);
}

test('A turn', async ({ page, ui, microphone, inspectState }) => {
  const { owner, partner } = await ui.openConversation({ langB: 'ja' });
  await inspectState('conversation-invitation');

  const releaseUpload = await holdRequests(page, '**/turn');
  const releaseAudio = await holdRequests(page, '**/audio');
  await microphone.selectAudio('english-long.wav');
  await owner.talkButton.click();
  await expect(owner.talkButton).toHaveAccessibleName(ui.t('pane:talk.recording'));
  await inspectState('conversation-recording');

  await expect(owner.talkButton).toBeDisabled();
  await inspectState('conversation-processing');

  releaseUpload();
  await expect(owner.bubbles).toHaveCount(1);
  await inspectState('conversation-audio-loading');

  releaseAudio();
  await expect(getButton(owner.root, ui.t('pane:bubble.stop'))).toBeVisible();
  await inspectState('conversation-audio-playing');

  await expect(getButton(owner.root, ui.t('pane:bubble.replay'))).toBeVisible();
  await inspectState('conversation-invitation-with-translation');

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
  });
  await partner.talkButton.click();
  await inspectState('conversation-preparing');
});

test('Splits', async ({ page, phone, ui, inspectState }) => {
  const { owner, partner } = await ui.openConversation({ langB: 'ja' });
  await tiltPhone(phone, partner, 30, 0.3);
  await inspectState('conversation-invitation-compact');

  await tiltPhone(phone, partner, 0, 0.5);
  for (const pane of [owner, partner, owner]) await pane.speakSentence();
  await expect(getButton(owner.root, ui.t('pane:bubble.replay'))).toHaveCount(3);
  await inspectState('conversation-split-even');

  await tiltPhone(phone, partner, 30, 0.3);
  await inspectState('conversation-split-owner');

  await tiltPhone(phone, partner, -30, 0.7);
  await inspectState('conversation-split-partner');

  await partner.bubbles.last().getByRole('button').first().click();
  await owner.bubbles.last().getByRole('button').first().click();
  await inspectState('conversation-enlarged');

  await getButton(owner.root, ui.t('pane:bubble.close')).click();
  await partner.root.getByRole('button').last().click();
  await overrideTurnResult(page, { translatedText: LONG_TEXT, chargedSec: 84 });
  await partner.speakSentence();
  await inspectState('conversation-long-text');
});

for (const langB of ['ar', 'he', 'th', 'hi', 'bn']) {
  test(`Partner in ${langB}`, async ({ ui, inspectState }) => {
    const { owner, partner } = await ui.openConversation({ langB });
    await inspectState(`conversation-${langB}-invitation`);

    for (const pane of [owner, partner]) await pane.speakSentence();
    await inspectState(`conversation-${langB}`);
  });
}

test('Text only', async ({ page, ui, inspectState }) => {
  const { owner, partner } = await ui.openConversation({ langB: 'fr' });
  await page.getByRole('switch').click();
  for (const pane of [owner, partner]) await pane.speakSentence();
  await inspectState('conversation-text-only');
});
