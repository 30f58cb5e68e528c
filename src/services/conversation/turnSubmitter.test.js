import { createErrorResponse } from '../../../test/createTestServer';
import { holdNextCall } from '../../../test/holdNextCall';
import { advanceTime, startTestConversation } from '../../../test/startTestConversation';
import { OWNER, PARTNER } from '../../utils/speakers';

async function startWithFailedTurn() {
  const fixture = await startTestConversation();
  fixture.routes['POST /turn'].mockRejectedValueOnce(new Error('connection reset'));
  await fixture.speakSentence();
  return fixture;
}

it('sends the earlier turns as context', async () => {
  const { speakSentence, getUpload } = await startTestConversation();
  await speakSentence(OWNER);

  await speakSentence(PARTNER);

  expect(JSON.parse(getUpload(1).recentTurns)).toEqual([
    { sourceLang: 'en', sourceText: 'text in en', translatedText: 'text in es' },
  ]);
});

it.each([
  [402, 'insufficient_balance', 'balance'],
  [422, 'provider_refused', 'refused'],
  [422, 'no_speech', 'noSpeech'],
  [429, 'refund_limit_reached', 'rateLimited'],
  [503, 'provider_unavailable', 'unavailable'],
  [504, 'provider_timeout', 'timeout'],
])('fails the turn on %i %s with reason %s', async (status, code, failureReason) => {
  const { routes, speakSentence, getState } = await startTestConversation();
  routes['POST /turn'].mockResolvedValueOnce(createErrorResponse(status, code));

  await speakSentence();

  expect(getState()).toMatchObject({ activeTurn: null, turns: [{ failureReason }] });
});

it('fails the turn after 15 s without an answer', async () => {
  const { routes, speakSentence, getLastTurn } = await startTestConversation();
  holdNextCall(routes['POST /turn']);
  await speakSentence();

  await advanceTime(15_000);

  expect(getLastTurn().failureReason).toBe('timeout');
});

it('fails an upload at once when the phone goes offline', async () => {
  const { adapters, routes, speakSentence, getLastTurn } = await startTestConversation();
  holdNextCall(routes['POST /turn']);
  await speakSentence();

  adapters.network.emit(false);
  await advanceTime();

  expect(getLastTurn().failureReason).toBe('offline');
});

it('completes a turn whose recording outlasted a network handover', async () => {
  const { adapters, startRecording, emitSpeech, getLastTurn } = await startTestConversation();
  await startRecording();

  adapters.network.emit(false);
  await emitSpeech(1000);
  adapters.network.emit(true);
  await advanceTime(1500);

  expect(getLastTurn().status).toBe('done');
});

it('leaves no failed turn after Cancel', async () => {
  const { conversation, routes, speakSentence, getState } = await startTestConversation();
  holdNextCall(routes['POST /turn']);
  await speakSentence();

  conversation.cancelTurn();
  await advanceTime();

  expect(getState()).toMatchObject({ activeTurn: null, turns: [] });
});

it('ignores a second tap during the upload', async () => {
  const { conversation, routes, speakSentence, getState } = await startTestConversation();
  const upload = holdNextCall(routes['POST /turn']);
  await speakSentence();

  conversation.pressTalk(OWNER);
  upload.release();
  await advanceTime();

  expect(getState()).toMatchObject({ activeTurn: null, turns: [{ status: 'done' }] });
});

it('completes a turn that was uploading at the lock', async () => {
  const { adapters, routes, speakSentence, getLastTurn } = await startTestConversation();
  const upload = holdNextCall(routes['POST /turn']);
  await speakSentence();

  adapters.appState.emit('background');
  upload.release();
  await advanceTime();

  expect(getLastTurn().status).toBe('done');
});

describe('Retry', () => {
  it('sends the same recording', async () => {
    const { conversation, getLastTurn, getUpload } = await startWithFailedTurn();

    conversation.retryTurn(getLastTurn());
    await advanceTime();

    expect(await getUpload(1).audio.text()).toBe(await getUpload(0).audio.text());
  });

  it('uses a new turnId', async () => {
    const { conversation, getLastTurn, getUpload } = await startWithFailedTurn();

    conversation.retryTurn(getLastTurn());
    await advanceTime();

    expect(getUpload(1).turnId).not.toBe(getUpload(0).turnId);
  });

  it('uploads once on a double tap', async () => {
    const { conversation, routes, getLastTurn } = await startWithFailedTurn();
    const failedTurn = getLastTurn();

    conversation.retryTurn(failedTurn);
    conversation.retryTurn(failedTurn);
    await advanceTime();

    expect(routes['POST /turn']).toHaveBeenCalledTimes(2);
  });

  it('can be repeated after Cancel', async () => {
    const { conversation, routes, getLastTurn, getState } = await startWithFailedTurn();
    holdNextCall(routes['POST /turn']);
    conversation.retryTurn(getLastTurn());
    await advanceTime();
    conversation.cancelTurn();
    await advanceTime();

    conversation.retryTurn(getLastTurn());
    await advanceTime();

    expect(getState().turns).toMatchObject([{ status: 'done' }]);
  });

  it.each([
    [24_900, true],
    [25_000, false],
  ])('of 200 kB, after %i ms, is waiting: %s', async (elapsedMs, isWaiting) => {
    const { adapters, conversation, routes, getLastTurn, getState } = await startWithFailedTurn();
    adapters.recorder.createUploadPart.mockResolvedValueOnce(new Blob([new Uint8Array(200_000)]));
    holdNextCall(routes['POST /turn']);

    conversation.retryTurn(getLastTurn());
    await advanceTime(elapsedMs);

    expect(getState().activeTurn !== null).toBe(isWaiting);
  });
});
