import { expect } from '@playwright/test';
import dayjs from 'dayjs';
import { locatePanes } from './conversationActions';
import { getButton, openHome } from './homeActions';

// The first lines of the dev server's scripted dialogue.
export const FIRST_SENTENCE = {
  en: 'Which platform is for Kyoto?',
  es: '¿Cuál es el andén para Kioto?',
};
export const SECOND_SENTENCE = { en: "It's platform 14. The train leaves in ten minutes." };

export const getHistoryRows = (page) => page.getByTestId('history-row');

/** Holds a conversation from Home with saving on, and ends it once its audio is saved. */
export async function saveConversation(
  phone,
  { speakers = ['owner'], hasAudio = true, startLabel = 'Start', endLabel = 'End' } = {},
) {
  const { page } = phone;
  const listSavedFiles = () => phone.listAudioFiles('document');
  const expectedFileCount = (await listSavedFiles()).length + (hasAudio ? speakers.length : 0);

  await getButton(page, startLabel).click();
  for (const speaker of speakers) await locatePanes(page)[speaker].speakSentence();
  await expect.poll(listSavedFiles).toHaveLength(expectedFileCount);
  await getButton(page, endLabel).click();
  await expect(getHistoryRows(page).first()).toBeVisible();
}

/** Opens a fresh install and leaves it on History, with one saved conversation. */
export async function openHistoryWithConversation(phone, options) {
  await openHome(phone, { isSavingOn: true });
  await saveConversation(phone, options);
}

/** Sets the phone's clock to the real time plus `dayCount` days, which may be negative. */
export function shiftClock(page, dayCount) {
  return page.clock.setSystemTime(dayjs().add(dayCount, 'day').toDate());
}

export async function openSettingsFromHistory(page) {
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
}

export async function openHistoryFromSettings(page) {
  await getButton(page, 'Close').click();
  await getButton(page, 'History').click();
}

export async function swipeRowLeft(row) {
  const { mouse } = row.page();
  const { x, y, width, height } = await row.boundingBox();
  await mouse.move(x + width - 20, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2, y + height / 2, { steps: 12 });
  await mouse.up();
}
