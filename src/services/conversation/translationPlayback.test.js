import { holdNextCall } from '../../../test/holdNextCall';
import { advanceTime, startTestConversation } from '../../../test/startTestConversation';
import { PARTNER } from '../../utils/speakers';

it('plays a translation once it is downloaded', async () => {
  const { adapters, speakSentence, getLastTurn } = await startTestConversation();

  await speakSentence();

  expect(adapters.player.listPlayingUris()).toEqual([`file:///cache/${getLastTurn().id}.mp3`]);
});

it('plays a saved translation from the document directory', async () => {
  const fixture = await startTestConversation({ saveEnabled: true });

  await fixture.speakSentence();

  const expectedUri = `file:///document/${fixture.getLastTurn().id}.mp3`;
  expect(fixture.adapters.player.listPlayingUris()).toEqual([expectedUri]);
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
  const fixture = await startTestConversation();
  await fixture.speakSentence();

  interruptPlayback(fixture);

  expect(fixture.adapters.player.listPlayingUris()).toEqual([]);
});

it.each(INTERRUPTIONS)(
  'does not play a download that ends after %s',
  async (_name, interruptPlayback) => {
    const fixture = await startTestConversation();
    const download = holdNextCall(fixture.adapters.files.download);
    await fixture.speakSentence();

    interruptPlayback(fixture);
    download.release();
    await advanceTime();

    expect(fixture.adapters.player.play).not.toHaveBeenCalled();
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
  const fixture = await startTestConversation();
  await fixture.speakSentence();
  await fixture.startRecording(PARTNER);

  fixture.conversation.playTurn(fixture.getLastTurn().id);

  expect(fixture.adapters.player.listPlayingUris()).toEqual([]);
});

it('does not play a download from before a lock when a later turn is cancelled', async () => {
  const { adapters, conversation, speakSentence, startRecording } = await startTestConversation();
  const download = holdNextCall(adapters.files.download);
  await speakSentence();
  ['background', 'active'].forEach(adapters.appState.emit);
  await startRecording();

  conversation.cancelTurn();
  download.release();
  await advanceTime();

  expect(adapters.player.play).not.toHaveBeenCalled();
});
