import { saveConversation, shiftClock } from '../support/historyActions';
import { selectLanguage } from '../support/homeActions';

/** Saves a conversation that is `ageDays` old, from Home and back to Home. */
export async function addConversation({ phone, ui }, { langB, ageDays, speakers, hasAudio }) {
  const { page } = phone;
  const outputModeLabel = ui.t(hasAudio ? 'home.voiceAndText' : 'common.textOnly');
  await shiftClock(page, -ageDays);
  await selectLanguage(page, ui.t('home.theySpeak'), langB);
  await page.getByRole('radio', { name: outputModeLabel }).click();
  await saveConversation(phone, {
    speakers,
    hasAudio,
    startLabel: ui.t('home.start'),
    endLabel: ui.t('pane:controls.end'),
  });
  await shiftClock(page, 0);
  await ui.getButton('common.back').click();
}
