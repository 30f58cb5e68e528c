import { holdNextCall } from '../../../test/holdNextCall';
import { advanceTime, startTestConversation } from '../../../test/startTestConversation';

it('shows the text while the audio is loading', async () => {
  const { adapters, speakSentence, getLastTurn } = await startTestConversation();
  holdNextCall(adapters.files.download);

  await speakSentence();

  expect(getLastTurn()).toMatchObject({ translatedText: 'text in es', audioState: 'loading' });
});

it('downloads nothing in text-only mode', async () => {
  const { adapters, speakSentence } = await startTestConversation({ outputMode: 'text' });

  await speakSentence();

  expect(adapters.files.download).not.toHaveBeenCalled();
});

it('repeats a failed download on reconnect', async () => {
  const { adapters, speakSentence, getLastTurn } = await startTestConversation();
  adapters.files.download.mockRejectedValueOnce(new Error('connection reset'));
  await speakSentence();

  adapters.network.emit(false);
  adapters.network.emit(true);
  await advanceTime();

  expect(getLastTurn().audioState).toBe('ready');
});

it('repeats a failed download without a reconnect', async () => {
  const { adapters, speakSentence, getLastTurn } = await startTestConversation();
  adapters.files.download.mockRejectedValueOnce(new Error('connection reset'));
  await speakSentence();

  await advanceTime(2000);

  expect(getLastTurn().audioState).toBe('ready');
});

it('does not repeat a download after a switch to text only', async () => {
  const { adapters, conversation, speakSentence } = await startTestConversation();
  adapters.files.download.mockRejectedValueOnce(new Error('connection reset'));
  await speakSentence();

  conversation.setOutputMode('text');
  await advanceTime(60_000);

  expect(adapters.files.download).toHaveBeenCalledTimes(1);
});

it("corrects a saved turn's charge when its audio expires after End", async () => {
  const { adapters, services, routes, conversation, speakSentence } = await startTestConversation({
    saveEnabled: true,
  });
  adapters.files.download.mockRejectedValue(new Error('connection reset'));
  await speakSentence();
  conversation.endConversation();

  routes['GET /turns/{id}'].mockResolvedValue({
    state: 'settled',
    audioState: 'failed',
    chargedSec: 2,
  });
  await advanceTime(2000);

  expect(await services.database.getAll('SELECT charged_sec FROM turns')).toEqual([
    { charged_sec: 2 },
  ]);
});

it("does not repeat an unsaved conversation's download after End", async () => {
  const { adapters, conversation, speakSentence } = await startTestConversation();
  adapters.files.download.mockRejectedValueOnce(new Error('connection reset'));
  await speakSentence();

  conversation.endConversation();
  await advanceTime(60_000);

  expect(adapters.files.download).toHaveBeenCalledTimes(1);
});

describe('when synthesis failed', () => {
  async function speakWithoutAudio() {
    const { adapters, routes, speakSentence, getLastTurn } = await startTestConversation();
    adapters.files.download.mockRejectedValueOnce(new Error('status 410'));
    routes['GET /turns/{id}'].mockResolvedValueOnce({
      state: 'settled',
      audioState: 'failed',
      chargedSec: 2,
    });
    await speakSentence();
    return getLastTurn();
  }

  it('keeps the text', async () => {
    expect(await speakWithoutAudio()).toMatchObject({
      translatedText: 'text in es',
      audioState: 'unavailable',
    });
  });

  it('shows the corrected charge', async () => {
    expect((await speakWithoutAudio()).chargedSec).toBe(2);
  });
});
