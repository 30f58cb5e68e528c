import { openConversation, overrideTurnResult } from './support/conversationActions';
import { expect, test } from './support/fixtures';
import { getButton } from './support/homeActions';

async function getHeightPercent(page, pane) {
  const { height } = await pane.root.boundingBox();
  return Math.round((100 * height) / page.viewportSize().height);
}

test('acceptance 4: a 7 s sentence in text only costs 7 s', async ({ page, phone, microphone }) => {
  await microphone.selectAudio('english-long.wav');
  const { owner } = await openConversation(phone, { balanceSec: 600, isTextOnly: true });

  await owner.speakSentence();

  await expect(owner.bubbles).toContainText('≈0:07');
  await expect(page.getByTestId('conversation-balance')).toHaveText('9 min 53 s left');
  expect(await phone.account.getBalanceSec()).toBe(593);
});

test("acceptance 5: the invitation ends with the partner's first turn", async ({ phone }) => {
  const { owner, partner } = await openConversation(phone);
  const invitation = partner.root.getByTestId('invitation');
  await expect(invitation).toBeVisible();

  await partner.speakSentence();
  await expect(invitation).toHaveCount(0);
  await owner.speakSentence();

  await expect(invitation).toHaveCount(0);
});

test('acceptance 6: the split follows the tilt', async ({ page, phone }) => {
  const { partner } = await openConversation(phone);

  await phone.setTilt(-30);
  await expect.poll(() => getHeightPercent(page, partner)).toBe(70);

  await phone.setTilt(0);
  await expect.poll(() => getHeightPercent(page, partner)).toBe(50);
});

test('acceptance 7: a lock discards the recording', async ({ phone, microphone }) => {
  await microphone.selectAudio('english-long.wav');
  const { owner } = await openConversation(phone);
  await owner.talkButton.click();
  await expect(owner.talkButton).toHaveAccessibleName('Listening');

  await phone.lockScreen();
  expect(await phone.isCapturing()).toBe(false);
  await phone.unlockScreen();

  await expect(owner.talkButton).toHaveAccessibleName('Tap to speak');
  expect(await phone.account.getBalanceSec()).toBe(600);
  expect(await phone.getPlaybackCount()).toBe(0);
});

test('each half shows a turn in its own language', async ({ phone }) => {
  const { owner, partner } = await openConversation(phone, { langB: 'ja' });

  await owner.speakSentence();

  await expect(owner.bubbles).toContainText('Which platform is for Kyoto?');
  await expect(partner.bubbles).toContainText('京都');
});

test('a translation is spoken without a tap', async ({ phone }) => {
  const { owner } = await openConversation(phone);

  await owner.speakSentence();

  await expect.poll(phone.getPlaybackCount).toBe(1);
});

test('a language without a voice gets text only', async ({ page, phone }) => {
  const { owner } = await openConversation(phone, { langB: 'bn' });
  const response = page.waitForResponse('**/turn');

  await owner.speakSentence();

  expect(await (await response).json()).toMatchObject({ audioUrl: null });
  await expect(getButton(owner.root, 'Play again')).toHaveCount(0);
});

test("the partner's button is disabled while the owner speaks", async ({ phone }) => {
  const { owner, partner } = await openConversation(phone);

  await owner.talkButton.click();

  await expect(partner.talkButton).toBeDisabled();
});

test('releasing a held talk button closes the turn mid-sentence', async ({
  page,
  phone,
  microphone,
}) => {
  await microphone.selectAudio('english-long.wav');
  const { owner } = await openConversation(phone, { isTextOnly: true });
  const response = page.waitForResponse('**/turn');

  await owner.talkButton.click({ delay: 3500 });

  expect((await (await response).json()).chargedSec).toBeLessThan(7);
});

test('a quiet room ends in "Didn’t hear anything"', async ({ phone, microphone }) => {
  await microphone.selectAudio('quiet.wav');
  const { owner } = await openConversation(phone);

  await owner.talkButton.click();

  await expect(owner.root.getByRole('alert')).toContainText('Didn’t hear anything');
});

test('an enlarged bubble copies its text', async ({ page, phone }) => {
  const { owner } = await openConversation(phone);
  await owner.speakSentence();
  await owner.root.getByText('Which platform is for Kyoto?').click();

  await getButton(owner.root, 'Copy').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Which platform is for Kyoto?');
});

test('Arabic that starts with a Latin word reads right to left', async ({ page, phone }) => {
  const { owner, partner } = await openConversation(phone, { langB: 'ar' });
  await overrideTurnResult(page, { translatedText: 'Wi-Fi متاح هنا؟' });

  await owner.speakSentence();

  await expect(partner.root.getByText('Wi-Fi')).toHaveCSS('direction', 'rtl');
});

test('a long conversation can be scrolled back to its first turn', async ({ page, phone }) => {
  test.slow();
  const { owner } = await openConversation(phone, { isTextOnly: true });
  const getSentence = (number) => owner.root.getByText(`Sentence ${number}`, { exact: true });
  for (let number = 1; number <= 14; number += 1) {
    await overrideTurnResult(page, { sourceText: `Sentence ${number}` });
    await owner.talkButton.click();
    await expect(getSentence(number)).toBeInViewport();
  }
  const scrollToTop = () =>
    owner.root.getByTestId('bubble-list').evaluate((list) => (list.scrollTop = 0));

  await scrollToTop();
  await expect(getSentence(1)).toBeAttached();
  await expect(getSentence(1)).not.toBeInViewport();
  await scrollToTop();

  await expect(getSentence(1)).toBeInViewport();
});

test.describe('on a 375 × 667 phone', () => {
  test.use({ viewport: { width: 375, height: 667 }, safeAreaInsets: { top: 20, bottom: 0 } });

  test('a long translation shows its beginning in the 30 % half', async ({ page, phone }) => {
    const { owner, partner } = await openConversation(phone);
    await overrideTurnResult(page, { translatedText: 'Take the next train. '.repeat(40) });
    await phone.setTilt(-30);
    await owner.speakSentence();

    await partner.speakSentence();

    const getTop = async (locator) => (await locator.boundingBox()).y;
    const list = owner.root.getByTestId('bubble-list');
    await expect
      .poll(async () => Math.abs((await getTop(owner.bubbles.last())) - (await getTop(list))))
      .toBeLessThan(2);
  });
});
