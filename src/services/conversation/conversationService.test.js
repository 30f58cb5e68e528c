import { createTestServices } from '../../../test/createTestServices';
import { holdNextCall } from '../../../test/holdNextCall';
import { advanceTime, startTestConversation } from '../../../test/startTestConversation';
import { OWNER, PARTNER } from '../../utils/speakers';

describe('starting', () => {
  it('creates no conversation when the microphone is refused', async () => {
    const { services, adapters } = await createTestServices();
    adapters.recorder.requestPermission.mockResolvedValueOnce(false);

    await services.conversation.startConversation();

    expect(services.conversation.store.getState().conversation).toBeNull();
  });

  it('records nothing without consent', async () => {
    const { adapters, speakSentence } = await startTestConversation({ consentAt: null });

    await speakSentence();

    expect(adapters.recorder.prepareRecording).not.toHaveBeenCalled();
  });

  it('asks for time in place of a turn when the balance is under 5 s', async () => {
    const { setBalanceSec, startRecording, getState } = await startTestConversation();
    setBalanceSec(4);

    await startRecording();

    expect(getState()).toMatchObject({ activeTurn: null, isBuyPromptVisible: true });
  });

  it("ignores the other speaker's button during a turn", async () => {
    const { conversation, startRecording, getState } = await startTestConversation();
    await startRecording(OWNER);

    conversation.pressTalk(PARTNER);

    expect(getState().activeTurn).toMatchObject({ speaker: OWNER, status: 'recording' });
  });
});

describe('a finished turn', () => {
  it('passes through preparing, recording and processing', async () => {
    const { conversation, routes, speakSentence } = await startTestConversation();
    const upload = holdNextCall(routes['POST /turn']);
    const statuses = new Set();
    conversation.store.subscribe(({ activeTurn }) => statuses.add(activeTurn?.status));

    await speakSentence();
    upload.release();
    await advanceTime();

    expect([...statuses]).toEqual(['preparing', 'recording', 'processing', undefined]);
  });

  it("is translated from the speaker's language into the listener's", async () => {
    const { speakSentence, getLastTurn } = await startTestConversation();

    await speakSentence(PARTNER);

    expect(getLastTurn()).toMatchObject({ sourceText: 'text in es', translatedText: 'text in en' });
  });

  it("applies the server's balance", async () => {
    const { services, speakSentence } = await startTestConversation();

    await speakSentence();

    expect(services.accountStore.getState().balanceSec).toBe(597);
  });

  it('deletes its recording', async () => {
    const { adapters, speakSentence } = await startTestConversation();

    await speakSentence();

    expect(adapters.recorder.listStoredUris()).toEqual([]);
  });

  it('is announced to screen readers', async () => {
    const { adapters, speakSentence } = await startTestConversation();

    await speakSentence();

    expect(adapters.system.announce).toHaveBeenCalledWith('text in es');
  });

  it('keeps the invitation when the owner spoke', async () => {
    const { speakSentence, getState } = await startTestConversation();

    await speakSentence(OWNER);

    expect(getState().conversation.invitationShown).toBe(false);
  });

  it('ends the invitation when the partner spoke', async () => {
    const { speakSentence, getState } = await startTestConversation();

    await speakSentence(PARTNER);

    expect(getState().conversation).toMatchObject({
      invitationShown: true,
      partnerResponded: true,
    });
  });

  it('is stored at once when saving is on', async () => {
    const { services, speakSentence } = await startTestConversation({ saveEnabled: true });

    await speakSentence();

    expect(await services.database.getAll('SELECT id FROM turns')).toHaveLength(1);
  });

  it('never reaches SQLite when saving is off', async () => {
    const { adapters, speakSentence } = await startTestConversation({ saveEnabled: false });

    await speakSentence();

    const databaseBytes = Buffer.from((await adapters.openDatabase()).exportBytes());
    expect(databaseBytes.includes('text in en')).toBe(false);
  });
});

describe('End', () => {
  it('releases a recorder that was still preparing', async () => {
    const { adapters, conversation } = await startTestConversation();
    const prepare = holdNextCall(adapters.recorder.prepareRecording);
    conversation.pressTalk(OWNER);

    conversation.endConversation();
    prepare.release();
    await advanceTime();

    expect(adapters.recorder.getUnreleasedCount()).toBe(0);
  });

  it('cancels an upload on the server', async () => {
    const fixture = await startTestConversation();
    holdNextCall(fixture.routes['POST /turn']);
    await fixture.speakSentence();

    fixture.conversation.endConversation();
    await advanceTime();

    expect(fixture.listCancelledIds()).toEqual([fixture.getUpload(0).turnId]);
  });

  it('keeps a late response out of the next conversation', async () => {
    const { routes, conversation, speakSentence, getState } = await startTestConversation();
    const upload = holdNextCall(routes['POST /turn']);
    await speakSentence();

    conversation.endConversation();
    await conversation.startConversation();
    upload.release();
    await advanceTime();

    expect(getState().turns).toEqual([]);
  });

  it("deletes an unsaved conversation's audio", async () => {
    const { adapters, conversation, speakSentence } = await startTestConversation();
    await speakSentence();

    conversation.endConversation();

    expect(await adapters.files.list('cache')).toEqual([]);
  });

  it('leaves no file from an unsaved download in progress', async () => {
    const { adapters, conversation, speakSentence } = await startTestConversation();
    const download = holdNextCall(adapters.files.download);
    await speakSentence();

    conversation.endConversation();
    download.release();
    await advanceTime();

    expect(await adapters.files.list('cache')).toEqual([]);
  });

  it("lets a saved conversation's download finish", async () => {
    const fixture = await startTestConversation({ saveEnabled: true });
    const download = holdNextCall(fixture.adapters.files.download);
    await fixture.speakSentence();

    fixture.conversation.endConversation();
    download.release();
    await advanceTime();

    expect(await fixture.adapters.files.list('document')).toHaveLength(1);
  });

  it("deletes a failed turn's recording", async () => {
    const { adapters, routes, conversation, speakSentence } = await startTestConversation();
    routes['POST /turn'].mockRejectedValueOnce(new Error('connection reset'));
    await speakSentence();

    conversation.endConversation();

    expect(adapters.recorder.listStoredUris()).toEqual([]);
  });
});

it('deletes the audio that an app kill left behind at the next launch', async () => {
  const fixture = await startTestConversation();
  await fixture.speakSentence();

  await createTestServices(fixture);
  await advanceTime();

  expect(await fixture.adapters.files.list('cache')).toEqual([]);
});
