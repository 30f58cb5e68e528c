import { holdNextCall } from '../../../test/holdNextCall';
import { advanceTime, startTestConversation } from '../../../test/startTestConversation';
import { OWNER } from '../../utils/speakers';

describe('the talk button', () => {
  it('stays in preparing until the recorder runs', async () => {
    const { adapters, startRecording, getState } = await startTestConversation();
    holdNextCall(adapters.recorder.prepareRecording);

    await startRecording();

    expect(getState().activeTurn.status).toBe('preparing');
  });

  it('sends the turn on a second tap', async () => {
    const { conversation, startRecording, emitSpeech, getLastTurn } = await startTestConversation();
    await startRecording();
    await emitSpeech(1000);

    conversation.pressTalk(OWNER);
    await advanceTime();

    expect(getLastTurn().status).toBe('done');
  });

  it('sends the turn when a hold is released', async () => {
    const { conversation, emitSpeech, getLastTurn } = await startTestConversation();
    conversation.pressTalk(OWNER);
    await emitSpeech(2000);

    conversation.releaseTalk(OWNER);
    await advanceTime();

    expect(getLastTurn().status).toBe('done');
  });

  it('keeps a turn whose press ended during a slow prepare', async () => {
    const { adapters, conversation, getState } = await startTestConversation();
    const prepare = holdNextCall(adapters.recorder.prepareRecording);
    conversation.pressTalk(OWNER);
    await advanceTime(1000);

    conversation.releaseTalk(OWNER);
    prepare.release();
    await advanceTime();

    expect(getState().activeTurn.status).toBe('recording');
  });

  it('sends nothing on a double tap', async () => {
    const { conversation, routes, emitSpeech } = await startTestConversation();
    conversation.pressTalk(OWNER);
    await emitSpeech(200);

    conversation.pressTalk(OWNER);
    await advanceTime(3000);

    expect(routes['POST /turn']).not.toHaveBeenCalled();
  });

  it('releases the recorder after a second tap during prepare', async () => {
    const { adapters, conversation } = await startTestConversation();
    const prepare = holdNextCall(adapters.recorder.prepareRecording);
    conversation.pressTalk(OWNER);

    conversation.pressTalk(OWNER);
    prepare.release();
    await advanceTime();

    expect(adapters.recorder.getUnreleasedCount()).toBe(0);
  });

  it('keeps a new turn running when a cancelled prepare resolves late', async () => {
    const { adapters, conversation, startRecording, getState } = await startTestConversation();
    const prepare = holdNextCall(adapters.recorder.prepareRecording);
    conversation.pressTalk(OWNER);
    conversation.cancelTurn();
    await startRecording();

    prepare.release();
    await advanceTime();

    expect(getState().activeTurn.status).toBe('recording');
  });

  it('opens the connection while it records', async () => {
    const { routes, startRecording } = await startTestConversation();

    await startRecording();

    expect(routes['GET /healthz']).toHaveBeenCalledTimes(1);
  });
});

describe('without speech', () => {
  it('reports nothing heard after 6 s of quiet', async () => {
    const { startRecording, getState } = await startTestConversation();
    await startRecording();

    await advanceTime(5600);

    expect(getState()).toMatchObject({
      activeTurn: null,
      turns: [],
      notice: { speaker: OWNER, kind: 'nothingHeard' },
    });
  });

  it.each([undefined, -160])('sends the full duration on a tap with metering %s', async (level) => {
    const { adapters, conversation, startRecording, getUpload } = await startTestConversation();
    adapters.recorder.setLevelDb(level);
    await startRecording();
    await advanceTime(7500);

    conversation.pressTalk(OWNER);
    await advanceTime();

    expect(getUpload(0).speechSec).toBe('8');
  });
});

describe('caps', () => {
  async function speakUntilBalanceCap() {
    const fixture = await startTestConversation();
    fixture.setBalanceSec(6);
    await fixture.startRecording();
    await fixture.emitSpeech(8000);
    return fixture;
  }

  it('sends a turn that reaches 60 s as cut off', async () => {
    const { startRecording, emitSpeech, getLastTurn } = await startTestConversation();
    await startRecording();

    await emitSpeech(60_000);

    expect(getLastTurn()).toMatchObject({ status: 'done', isCutOff: true });
  });

  it('fails a turn that reaches the balance', async () => {
    const { getLastTurn } = await speakUntilBalanceCap();

    expect(getLastTurn()).toMatchObject({ status: 'failed', failureReason: 'balance' });
  });

  it('asks for time when a turn reaches the balance', async () => {
    const { getState } = await speakUntilBalanceCap();

    expect(getState().isBuyPromptVisible).toBe(true);
  });

  it('stops asking for time once the balance rises', async () => {
    const { setBalanceSec, getState } = await speakUntilBalanceCap();

    setBalanceSec(600);

    expect(getState().isBuyPromptVisible).toBe(false);
  });

  it('sends the kept recording on Retry after a purchase', async () => {
    const fixture = await speakUntilBalanceCap();
    fixture.setBalanceSec(600);

    fixture.conversation.retryTurn(fixture.getLastTurn());
    await advanceTime();

    expect(fixture.getState().turns).toMatchObject([{ status: 'done', isCutOff: true }]);
  });
});

describe('interruptions', () => {
  it.each(['inactive', 'background'])(
    'releases the recorder synchronously on %s',
    async (state) => {
      const { adapters, startRecording } = await startTestConversation();
      await startRecording();

      adapters.appState.emit(state);

      expect(adapters.recorder.getUnreleasedCount()).toBe(0);
    },
  );

  it('does not start a recorder that was preparing at the lock', async () => {
    const { adapters, conversation } = await startTestConversation();
    const prepare = holdNextCall(adapters.recorder.prepareRecording);
    conversation.pressTalk(OWNER);

    adapters.appState.emit('background');
    adapters.appState.emit('active');
    prepare.release();
    await advanceTime();

    expect(adapters.recorder.isCapturing()).toBe(false);
  });

  it('discards the turn when a phone call pauses the recorder', async () => {
    const { adapters, startRecording, emitSpeech, getState } = await startTestConversation();
    await startRecording();
    await emitSpeech(1000);

    adapters.recorder.interruptCapture();
    await advanceTime(3000);

    expect(getState()).toMatchObject({ activeTurn: null, turns: [] });
  });

  it('sends nothing when Cancel arrives while the recorder stops', async () => {
    const { adapters, routes, conversation, speakSentence } = await startTestConversation();
    const finish = holdNextCall(adapters.recorder.finishRecording);
    await speakSentence();

    conversation.cancelTurn();
    finish.release();
    await advanceTime();

    expect(routes['POST /turn']).not.toHaveBeenCalled();
  });

  it.each(['prepareRecording', 'finishRecording'])('reports a failure of %s', async (method) => {
    const { adapters, speakSentence, getState } = await startTestConversation();
    adapters.recorder[method].mockRejectedValueOnce(new Error('microphone in use'));

    await speakSentence();

    expect(getState()).toMatchObject({ activeTurn: null, notice: { kind: 'microphoneFailed' } });
  });
});

it('writes no metering sample to the store', async () => {
  const { conversation, startRecording, emitSpeech } = await startTestConversation();
  await startRecording();
  const listener = jest.fn();
  conversation.store.subscribe(listener);

  await emitSpeech(3000);

  expect(listener).not.toHaveBeenCalled();
});
