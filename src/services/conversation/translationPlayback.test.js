import { holdNextCall } from '../../../test/holdNextCall';
import { advanceTime, startTestConversation } from '../../../test/startTestConversation';
import { PARTNER } from '../../utils/speakers';

it('plays a translation once it is downloaded', async () => {
  const { adapters, speakSentence, getLastTurn } = await startTestConversation();

  await speakSentence();

  expect(adapters.player.listPlayingUris()).toEqual([`file:///cache/${getLastTurn().id}.mp3`]);
});

it('plays a saved translation from the document directory', async () => {
  const phone = await startTestConversation({ saveEnabled: true });

  await phone.speakSentence();

  const expectedUri = `file:///document/${phone.getLastTurn().id}.mp3`;
  expect(phone.adapters.player.listPlayingUris()).toEqual([expectedUri]);
});

it('replays slowly on request', async () => {
  const { adapters, conversation, speakSentence, getLastTurn } = await startTestConversation();
  await speakSentence();

  conversation.playTurn(getLastTurn().id, { isSlow: true });

  expect(adapters.player.play.mock.lastCall[1].rate).toBeLessThan(1);
});

const INTERRUPTIONS = [
  ['a talk press', ({ conversation }) => conversation.pressTalk(PARTNER)],
  ['End', ({ conversation }) => conversation.endConversation()],
  ['a switch to text only', ({ conversation }) => conversation.setOutputMode('text')],
  ['a lock and unlock', ({ adapters }) => ['background', 'active'].map(adapters.appState.emit)],
];

it.each(INTERRUPTIONS)('stops playing on %s', async (_name, interruptPlayback) => {
  const phone = await startTestConversation();
  await phone.speakSentence();

  interruptPlayback(phone);

  expect(phone.adapters.player.listPlayingUris()).toEqual([]);
});

it.each(INTERRUPTIONS)(
  'does not play a download that ends after %s',
  async (_name, interruptPlayback) => {
    const phone = await startTestConversation();
    const download = holdNextCall(phone.adapters.files.download);
    await phone.speakSentence();

    interruptPlayback(phone);
    download.release();
    await advanceTime();

    expect(phone.adapters.player.play).not.toHaveBeenCalled();
  },
);

it('does not play a turn that was uploading at the lock', async () => {
  const { adapters, routes, speakSentence } = await startTestConversation();
  const upload = holdNextCall(routes['POST /turn']);
  await speakSentence();

  adapters.appState.emit('background');
  adapters.appState.emit('active');
  upload.release();
  await advanceTime();

  expect(adapters.player.play).not.toHaveBeenCalled();
});

it('refuses a replay during a recording', async () => {
  const phone = await startTestConversation();
  await phone.speakSentence();
  await phone.startRecording(PARTNER);

  phone.conversation.playTurn(phone.getLastTurn().id);

  expect(phone.adapters.player.listPlayingUris()).toEqual([]);
});
