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

it('keeps the text with the corrected charge when synthesis failed', async () => {
  const { adapters, routes, speakSentence, getLastTurn } = await startTestConversation();
  adapters.files.download.mockRejectedValueOnce(new Error('status 410'));
  routes['GET /turns/{id}'].mockResolvedValueOnce({
    state: 'settled',
    audioState: 'failed',
    chargedSec: 2,
  });

  await speakSentence();

  expect(getLastTurn()).toMatchObject({
    translatedText: 'text in es',
    audioState: 'unavailable',
    chargedSec: 2,
  });
});
