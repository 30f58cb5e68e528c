import { expect } from '@playwright/test';
import { getButton, openHome, selectLanguage } from './homeActions';

function locatePane(page, testId) {
  const root = page.getByTestId(testId);
  const talkButton = root.getByTestId('talk-button');
  const bubbles = root.getByTestId('turn-bubble');
  return {
    root,
    talkButton,
    bubbles,
    failedBubble: root.getByTestId('failed-bubble'),

    /** Taps the talk button and waits for the bubble of the microphone's sentence. */
    async speakSentence() {
      const bubbleCount = await bubbles.count();
      await talkButton.click();
      await expect(bubbles).toHaveCount(bubbleCount + 1);
    },
  };
}

export function locatePanes(page) {
  return { owner: locatePane(page, 'owner-pane'), partner: locatePane(page, 'partner-pane') };
}

/** Opens a fresh install and starts a conversation; English and Spanish by default. */
export async function openConversation(phone, { langA, langB, isTextOnly, ...homeOptions } = {}) {
  const { page } = phone;
  await openHome(phone, homeOptions);
  if (langA) await selectLanguage(page, 'You speak', langA);
  if (langB) await selectLanguage(page, 'They speak', langB);
  if (isTextOnly) await page.getByRole('radio', { name: 'Text only' }).click();
  await getButton(page, 'Start').click();

  const panes = locatePanes(page);
  await expect(panes.owner.talkButton).toBeVisible();
  return panes;
}

/** Replaces fields of the server's real answers to `POST /turn`, such as the texts. */
export function overrideTurnResult(page, fields) {
  return page.route('**/turn', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}
